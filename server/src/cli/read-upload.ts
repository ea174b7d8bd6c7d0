import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { LIMITS, refuseLargeFile } from '../import/limits';
import { FileRefusal } from '../import/refusal';

const CAUSES: Record<string, string> = {
  ENOENT: 'There is no such file.',
  EISDIR: 'This is a folder. Name the files in it.',
  EACCES: 'You do not have permission to read the file.',
};

/** A file's bytes, reading no further than the limit. Throws `FileRefusal`. */
export async function readUpload(path: string): Promise<Buffer> {
  const bytes = await buffer(createReadStream(path, { end: LIMITS.fileBytes })).catch(
    (error: NodeJS.ErrnoException) => {
      throw new FileRefusal(CAUSES[error.code ?? ''] ?? error.message);
    },
  );
  refuseLargeFile(bytes.length);
  return bytes;
}
