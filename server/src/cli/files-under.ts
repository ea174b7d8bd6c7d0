import { readdir, stat } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { isClutter } from '@autocross/rules/clutter';

const collator = new Intl.Collator('en', { numeric: true });

/** "opener" before "opener-v2" before "opener-v10". */
function byStem(a: string, b: string): number {
  const stem = (file: string): string => file.replace(/\.[a-z]+$/i, '');
  return collator.compare(stem(a), stem(b)) || collator.compare(a, b);
}

/** Each path, or for a folder its files in order of name, without hidden ones. */
export async function filesUnder(paths: readonly string[]): Promise<string[]> {
  const found: string[][] = [];
  for (const path of paths) {
    // A path that is not there stays in the list, to be refused by name when it is read.
    const isFolder = (await stat(path).catch(() => null))?.isDirectory();
    const inside = isFolder ? await readdir(path, { recursive: true, withFileTypes: true }) : null;
    const files = inside
      ?.filter(entry => !entry.isDirectory())
      .map(entry => join(entry.parentPath, entry.name))
      .filter(file => !isClutter(relative(path, file)));
    found.push(files?.sort(byStem) ?? [path]);
  }
  return found.flat();
}
