import { readFile, stat } from 'node:fs/promises';
import { refuseLargeFile } from '../sport/limits';
import { FileRefusal } from '../sport/refusal';

/** A file that is missing, locked or too large is refused like any other bad file. */
export async function readResultFile(path: string): Promise<Buffer> {
  try {
    refuseLargeFile((await stat(path)).size);
    return await readFile(path);
  } catch (error) {
    throw error instanceof Error && 'syscall' in error ? new FileRefusal(error.message) : error;
  }
}
