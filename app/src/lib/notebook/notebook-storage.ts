import type { Changes, Entries, Entry } from './entries';

/** The part of AsyncStorage that the notebook uses. */
export interface KeyValueStorage {
  multiGet: (keys: string[]) => Promise<readonly (readonly [string, string | null])[]>;
  multiSet: (pairs: [string, string][]) => Promise<void>;
  multiRemove: (keys: string[]) => Promise<void>;
}

const FORMAT_VERSION = 1;

/**
 * Records are spread over this many values, so that a save rewrites a small one. A single value
 * would pass Android's 2 MB limit on a row, and a value for each record would swell the one file
 * in which iOS keeps all short values. The count and the hash are part of the stored format.
 */
const BUCKETS = 256;

function bucketOf(id: string): number {
  let hash = 0;
  for (let at = 0; at < id.length; at++) hash = (hash * 31 + id.charCodeAt(at)) % 65_521;
  return hash % BUCKETS;
}

function pack(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Throws on what it cannot read, so that nothing is ever written over it. */
function unpack<T>(text: string | null): T | null {
  if (text === null) return null;
  const { version, value } = JSON.parse(text) as { version: unknown; value: T };
  if (version !== FORMAT_VERSION) throw new Error(`Unknown notebook format: ${String(version)}`);
  return value;
}

function unpackEntries(text: string | null): [string, Entry][] {
  return (unpack<Entry[]>(text) ?? []).map(entry => [entry.record.id, entry]);
}

/** The users who have a notebook among these storage keys. */
export function notebookOwners(keys: readonly string[]): string[] {
  return keys.flatMap(key => /^autocross\.notebook\.(.+)\.\w+$/.exec(key)?.[1] ?? []);
}

/** One user's notebook on the phone. The caller runs one call at a time. */
export class NotebookStorage {
  private readonly bucketKeys: string[];
  private readonly cursorKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly owner: string,
  ) {
    this.bucketKeys = Array.from({ length: BUCKETS }, (_, bucket) => this.key(bucket));
    this.cursorKey = this.key('cursor');
  }

  async load(): Promise<{ entries: Entries; cursor: string | null }> {
    const stored = new Map(await this.storage.multiGet([this.cursorKey, ...this.bucketKeys]));
    return {
      entries: new Map(this.bucketKeys.flatMap(key => unpackEntries(stored.get(key) ?? null))),
      cursor: unpack<string>(stored.get(this.cursorKey) ?? null),
    };
  }

  /** Those of the entries that another browser tab has changed since `known` was read. */
  async changedElsewhere(ids: Iterable<string>, known: Entries): Promise<Changes> {
    const wanted = [...ids];
    const buckets = await this.bucketsOf(wanted);
    const changes: Changes = new Map();
    for (const id of wanted) {
      const stored = buckets.get(this.key(bucketOf(id)))!.get(id);
      if (stored && JSON.stringify(stored) !== JSON.stringify(known.get(id)))
        changes.set(id, stored);
    }
    return changes;
  }

  /** Each bucket is read afresh, because another browser tab may have saved to it. */
  async write(changes: Changes): Promise<void> {
    const buckets = await this.bucketsOf([...changes.keys()]);
    for (const [id, entry] of changes) {
      const bucket = buckets.get(this.key(bucketOf(id)))!;
      if (entry) bucket.set(id, entry);
      else bucket.delete(id);
    }
    await this.storage.multiSet([...buckets].map(([key, held]) => [key, pack([...held.values()])]));
  }

  async writeCursor(cursor: string): Promise<void> {
    await this.storage.multiSet([[this.cursorKey, pack(cursor)]]);
  }

  /** The cursor goes first: left alone, it would claim that the phone has everything. */
  async erase(): Promise<void> {
    await this.storage.multiRemove([this.cursorKey, ...this.bucketKeys]);
  }

  private async bucketsOf(ids: string[]): Promise<Map<string, Map<string, Entry>>> {
    const keys = new Set(ids.map(id => this.key(bucketOf(id))));
    const stored = await this.storage.multiGet([...keys]);
    return new Map(stored.map(([key, text]) => [key, new Map(unpackEntries(text))]));
  }

  private key(part: number | string): string {
    return `autocross.notebook.${this.owner}.${part}`;
  }
}
