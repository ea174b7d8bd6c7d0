import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const dataFile = (): File => new File(Paths.cache, 'autocross-data.json');

/** Offers the user's data to the share sheet, which can save it to files. */
export async function saveDataFile(json: string): Promise<void> {
  const file = dataFile();
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The app that received the file may read it after the sheet closes, so it stays until sign-out. */
export function removeDataFile(): void {
  const file = dataFile();
  if (file.exists) file.delete();
}
