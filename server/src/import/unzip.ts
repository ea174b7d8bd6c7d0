import { buffer } from 'node:stream/consumers';
import { sumOf } from '@autocross/rules/collections';
import { type Entry, fromBufferPromise } from 'yauzl';
import { LIMITS, refuseOver } from '../sport/limits';
import { quoted } from '../sport/printable';
import { FileRefusal } from '../sport/refusal';
import { isClutter } from '@autocross/rules/clutter';

const ZIP_LIMITS = { files: 2000, unpackedBytes: 64 * 2 ** 20 } as const;

/** A workbook or an office document is a zip too, and has one of these. */
const OFFICE_PART = /^(\[Content_Types\]\.xml|mimetype|xl\/workbook\.xml)$/;

export interface NamedBytes {
  path: string;
  bytes: Buffer;
}

/** The files in a zip, as `results.zip/AS.html`, or any other file as it is. */
export async function unzipped(file: NamedBytes): Promise<NamedBytes[]> {
  if (file.bytes.toString('latin1', 0, 4) !== 'PK\x03\x04') return [file];
  try {
    return await filesInZip(file);
  } catch (error) {
    if (error instanceof FileRefusal) throw error;
    throw new FileRefusal(`The zip or workbook is damaged: ${(error as Error).message}.`);
  }
}

async function filesInZip(file: NamedBytes): Promise<NamedBytes[]> {
  const zip = await fromBufferPromise(file.bytes);
  const entries: Entry[] = [];
  for await (const entry of zip.eachEntry()) {
    if (OFFICE_PART.test(entry.fileName)) return [file];
    refuseOver(ZIP_LIMITS.files, entries.push(entry), 'files in it');
  }
  const wanted = entries.filter(({ fileName }) => !fileName.endsWith('/') && !isClutter(fileName));
  if (!wanted.length) throw new FileRefusal('The zip has no files in it.');
  // The library stops at an entry that unpacks to more than its stated size.
  const unpacked = sumOf(wanted, entry => entry.uncompressedSize);
  refuseOver(ZIP_LIMITS.unpackedBytes, unpacked, 'bytes when unpacked');

  const files = [];
  for (const entry of wanted) {
    if (entry.isEncrypted()) throw new FileRefusal('The zip has a password. Unpack it first.');
    refuseOver(LIMITS.fileBytes, entry.uncompressedSize, `bytes in ${quoted(entry.fileName)}`);
    const bytes = await buffer(await zip.openReadStreamPromise(entry));
    files.push({ path: `${file.path}/${entry.fileName}`, bytes });
  }
  return files;
}
