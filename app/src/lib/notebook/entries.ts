import {
  isNotebookEvent,
  isRunEntry,
  type NotebookEvent,
  type NotebookRecord,
  type RunEntry,
} from '@autocross/rules/notebook';

/** A version that lost to someone who had not seen it, kept until it is restored or discarded. */
export interface Offer {
  record: NotebookRecord;
  /** The paths that were typed in it. */
  fields: string[];
}

/** A record as the phone holds it. It is pending until the server confirms this very version. */
export interface Entry<T extends NotebookRecord = NotebookRecord> {
  record: T;
  pendingSync: boolean;
  /** The server's version that a pending one was made from. */
  base?: NotebookRecord;
  /** This phone's last few versions since `base`. The server may have one, if a reply was lost. */
  replaced?: NotebookRecord[];
  offers?: Offer[];
}

/** By record ID. A deletion is held only while it, or one of its runs, is unsent. */
export type Entries = ReadonlyMap<string, Entry>;

/** By record ID. Null drops the entry. */
export type Changes = Map<string, Entry | null>;

const REPLACED_KEPT = 5;

export function queuedOver(held: Entry | undefined, record: NotebookRecord): Entry {
  if (!held) return { record, pendingSync: true };
  if (!held.pendingSync) return { ...held, record, pendingSync: true, base: held.record };
  const replaced = [...(held.replaced ?? []), held.record].slice(-REPLACED_KEPT);
  return { ...held, record, replaced };
}

/** Whether the entry holds something that only this phone has. */
export function isUnsent(entry: Entry): boolean {
  return entry.pendingSync || !!entry.offers;
}

export function withChanges(entries: Entries, changes: Changes): Entries {
  const next = new Map(entries);
  for (const [id, entry] of changes) {
    if (entry) next.set(id, entry);
    else next.delete(id);
  }
  return next;
}

export function pendingRecords(entries: Entries): NotebookRecord[] {
  return [...entries.values()].filter(entry => entry.pendingSync).map(entry => entry.record);
}

/** False once the record was edited again, since every edit has a later stamp. */
export function isCurrent(entries: Entries, record: NotebookRecord): boolean {
  return entries.get(record.id)?.record.updatedAt === record.updatedAt;
}

export function isLiveRun(entry: Entry): entry is Entry<RunEntry> {
  return isRunEntry(entry.record) && !entry.record.deleted;
}

export function isLiveEvent(entry: Entry): entry is Entry<NotebookEvent> {
  return isNotebookEvent(entry.record) && !entry.record.deleted;
}

export function inRunOrder({ record: a }: Entry<RunEntry>, { record: b }: Entry<RunEntry>): number {
  return a.runNumber - b.runNumber || (a.id < b.id ? -1 : 1);
}

export function runsOf(entries: Entries, eventId: string): Entry<RunEntry>[] {
  return [...entries.values()]
    .filter(isLiveRun)
    .filter(({ record }) => record.notebookEventId === eventId)
    .sort(inRunOrder);
}
