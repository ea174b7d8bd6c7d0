import { stat } from 'node:fs/promises';
import { FileRefusal } from '../../sport/refusal';
import { filesUnder } from '../files-under';
import { readResultFile } from '../read-result-file';

/** How long a file must stay the same before it is taken for a whole save. */
const QUIET_MS = { usual: 200, shorter: 800, unended: 10_000 };
/** A memory stick dates its files to 2 s, so a fresh one is read again even if it looks the same. */
const COARSEST_DATE_MS = 2500;

export interface Save {
  path: string;
  bytes: Buffer;
  savedAt: Date;
}

interface Watched {
  /** Its size and date, and when they were first seen. */
  stamp: string;
  stampedAt: number;
  bytes?: Buffer;
  wholeAt: number;
  /** Its last whole save. */
  taken?: Buffer;
}

const opensPage = (bytes: Buffer): boolean => /<html/i.test(bytes.toString('latin1', 0, 2000));

/** Pronto's pages end with their table, and never close. */
const PAGE_ENDINGS = ['</html>', '</body>', '</table>', '</pre>'];

/** A closing tag, a line's end, or nothing. */
function endingOf(bytes: Buffer): string {
  const tail = bytes.subarray(-2000).toString('latin1').toLowerCase();
  return /<\/html>|<\/\w+>(?=\s*$)|\n$/.exec(tail)?.[0] ?? '';
}

/** Half of one never parses. */
function isWholeJson(bytes: Buffer): boolean {
  try {
    return typeof JSON.parse(bytes.toString()) === 'object';
  } catch {
    return false;
  }
}

/** A program ends each save as it ended the last, so one that ends otherwise is still being written. */
function quietNeeded(bytes: Buffer, taken: Buffer | undefined): number {
  const [ending, usual] = [endingOf(bytes), taken && endingOf(taken)];
  if (!bytes.length || (usual === '</html>' && ending !== usual)) return Infinity;
  if (ending === '</html>' || isWholeJson(bytes)) return QUIET_MS.usual;
  const unended = taken
    ? usual && ending !== usual
    : opensPage(bytes) && !PAGE_ENDINGS.includes(ending);
  if (unended) return QUIET_MS.unended;
  return taken && bytes.length < taken.length ? QUIET_MS.shorter : QUIET_MS.usual;
}

/** A file or a folder of them. It is polled, since a shared drive tells nobody of its changes. */
export class Saves {
  private readonly files = new Map<string, Watched>();

  constructor(
    private readonly path: string,
    private readonly onUnreadable: (path: string, cause: string) => void,
  ) {}

  /** The files that are in the middle of a save. */
  get unfinished(): string[] {
    return [...this.files].filter(([, file]) => file.bytes !== file.taken).map(([path]) => path);
  }

  /** The saves that have become whole since the last look, oldest first. */
  async look(now = Date.now()): Promise<Save[]> {
    // A folder can be gone for a moment, as when its pages are made afresh.
    const paths = await filesUnder([this.path]).catch((): string[] => []);
    for (const [path, file] of this.files) {
      if (!paths.includes(path)) Object.assign(file, { stamp: '', bytes: file.taken });
    }
    const saves = await Promise.all(paths.map(path => this.lookAt(path, now)));
    return saves.filter(save => !!save).sort((a, b) => +a.savedAt - +b.savedAt);
  }

  private async lookAt(path: string, now: number): Promise<Save | undefined> {
    const found = await stat(path).catch(() => undefined);
    if (!found) return undefined;
    const file = this.files.get(path) ?? { stamp: '', stampedAt: now, wholeAt: Infinity };
    this.files.set(path, file);

    const stamp = `${found.size} ${found.mtimeMs}`;
    if (stamp !== file.stamp) Object.assign(file, { stamp, stampedAt: now });
    else if (now > file.stampedAt + COARSEST_DATE_MS && file.bytes === file.taken) return undefined;

    const bytes = await this.read(path);
    // Windows lets nobody read a file that is being written, so it is tried again.
    if (!bytes) return void Object.assign(file, { stamp: '', bytes: undefined });
    if (!file.bytes?.equals(bytes)) {
      file.bytes = file.taken?.equals(bytes) ? file.taken : bytes;
      file.wholeAt = now + quietNeeded(bytes, file.taken);
    }
    if (file.bytes === file.taken || now < file.wholeAt) return undefined;
    file.taken = file.bytes;
    return { path, bytes, savedAt: found.mtime };
  }

  private read(path: string): Promise<Buffer | void> {
    return readResultFile(path).catch((error: unknown) => {
      if (!(error instanceof FileRefusal)) throw error;
      this.onUnreadable(path, error.message);
    });
  }
}
