import { readFile, stat } from 'node:fs/promises';
import { refuseLargeFile, refuseOver } from '../sport/limits';
import { FileRefusal } from '../sport/refusal';

/** The most that the server takes in one request. */
const MOST_ZIP_BYTES = 32 * 2 ** 20;

/** A file that is missing, locked or too large is refused like any other bad file. */
export async function readResultFile(path: string): Promise<Buffer> {
  try {
    const { size } = await stat(path);
    if (/\.zip$/i.test(path)) refuseOver(MOST_ZIP_BYTES, size, 'bytes');
    else refuseLargeFile(size);
    return await readFile(path);
  } catch (error) {
    throw error instanceof Error && 'syscall' in error ? new FileRefusal(error.message) : error;
  }
}
