import { isNotebookEvent, type NotebookRecord } from '@autocross/rules/notebook';
import { afterDeletion, canonical } from '@autocross/rules/notebook-merge';
import {
  type Changes,
  type Entries,
  isCurrent,
  isLiveEvent,
  isLiveRun,
  queued,
  runsOf,
  withChanges,
} from './entries';

/** Takes the server's versions as they are. Only the server chooses between two versions. */
function adopt(entries: Entries, records: readonly NotebookRecord[]): Changes {
  const changes: Changes = new Map(
    records.map(record => [record.id, record.deleted ? null : { record, pendingSync: false }]),
  );
  const deletedEvents = records.filter(isNotebookEvent).filter(event => event.deleted);
  if (deletedEvents.length === 0) return changes;

  // The server has not seen pending runs, so the phone works out what a deletion means for them.
  const pending = new Map([...withChanges(entries, changes)].filter(([, e]) => e.pendingSync));
  for (const event of deletedEvents) {
    const runs = runsOf(pending, event.id).map(entry => entry.record);
    for (const record of afterDeletion(event, runs)) {
      changes.set(record.id, record.deleted ? null : { record, pendingSync: true });
    }
  }
  return changes;
}

/** A record that was edited again while it was on its way stays pending. */
export function confirm(
  entries: Entries,
  sent: readonly NotebookRecord[],
  merged: readonly NotebookRecord[],
): Changes {
  const unchanged = new Set(sent.filter(record => isCurrent(entries, record)).map(({ id }) => id));
  return adopt(
    entries,
    merged.filter(({ id }) => unchanged.has(id)),
  );
}

/** Other devices' changes. A pending entry is left for the server to judge when it is sent. */
export function receive(entries: Entries, records: readonly NotebookRecord[]): Changes {
  const isNews = (record: NotebookRecord): boolean => {
    const held = entries.get(record.id);
    if (!held) return true;
    if (held.pendingSync) return false;
    return !isCurrent(entries, record) || canonical(held.record) !== canonical(record);
  };
  return adopt(entries, records.filter(isNews));
}

/** Drops what the server no longer has, but queues again an event that a surviving run needs. */
export function receiveFullCopy(entries: Entries, records: readonly NotebookRecord[]): Changes {
  const changes = receive(entries, records);
  const onServer = new Set(records.map(record => record.id));
  const missing = [...entries.values()].filter(e => !e.pendingSync && !onServer.has(e.record.id));
  for (const { record } of missing) changes.set(record.id, null);

  const surviving = [...withChanges(entries, changes).values()].filter(isLiveRun);
  const needed = new Set(surviving.map(({ record }) => record.notebookEventId));
  for (const { record } of missing.filter(isLiveEvent)) {
    if (needed.has(record.id)) changes.set(record.id, { record, pendingSync: true });
  }
  return changes;
}

/** Drops nothing: whatever a restored server lacks, or has otherwise, is queued for it to judge. */
export function receiveRestoredCopy(entries: Entries, records: readonly NotebookRecord[]): Changes {
  const onServer = new Set(records.map(canonical));
  const confirmed = [...entries.values()].filter(e => !e.pendingSync).map(e => e.record);
  const again = queued(confirmed.filter(record => !onServer.has(canonical(record))));
  return new Map([...again, ...receive(withChanges(entries, again), records)]);
}
