import { readdir, stat } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';

/** What macOS, Windows and an open Excel leave in a folder. */
const HIDDEN = /^(\.|~\$|(thumbs\.db|desktop\.ini)$)/i;

const collator = new Intl.Collator('en', { numeric: true });

/** "opener" before "opener-v2" before "opener-v10", so that a correction goes in last. */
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
      .filter(
        file =>
          !relative(path, file)
            .split(sep)
            .some(part => HIDDEN.test(part)),
      );
    found.push(files?.sort(byStem) ?? [path]);
  }
  return found.flat();
}
