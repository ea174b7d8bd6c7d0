import { isNotebookEvent, isRunEntry, type NotebookRecord } from '@autocross/rules/notebook';
import { canonical, outlives, stampAfter, stampOf } from '@autocross/rules/notebook-merge';
import { saysTheSame, typedFields } from './changed-fields';
import {
  type Changes,
  type Entries,
  type Entry,
  isCurrent,
  isLiveRun,
  isUnsent,
  queuedOver,
  withChanges,
} from './entries';
import { isJudged, missingFields, offering, offeringOwn, withOffers } from './offers';

/** The server's version, keeping what the entry offers back. */
function confirmed(held: Entry | undefined, record: NotebookRecord): Entry {
  return withOffers({ record, pendingSync: false }, held?.offers);
}

/** Stamped after the deletion that took it, so that restoring it is later still. */
function asDeleted(held: Entry, deletion?: NotebookRecord): Entry {
  const updatedAt = stampAfter([held.record, deletion], 0);
  return confirmed(held, { ...held.record, deleted: true, updatedAt });
}

function revived(held: Entry): Entry {
  const updatedAt = stampAfter([held.record], 0);
  return queuedOver(held, { ...held.record, deleted: false, updatedAt });
}

function isBeingDeleted(entries: Entries, id: string): boolean {
  const held = entries.get(id);
  return !!held?.pendingSync && held.record.deleted;
}

/** The server has not seen pending runs, so the phone works out what an event's deletion means. */
function settlePendingRuns(entries: Entries, changes: Changes): void {
  const next = withChanges(entries, changes);
  const pending = [...next.values()].filter(isLiveRun).filter(run => run.pendingSync);
  for (const id of new Set(pending.map(run => run.record.notebookEventId))) {
    const event = next.get(id);
    if (!event?.record.deleted || event.pendingSync) continue;
    const runs = pending.filter(run => run.record.notebookEventId === id);
    if (isBeingDeleted(entries, id)) {
      for (const run of runs) changes.set(run.record.id, asDeleted(run));
    } else if (runs.some(run => outlives(run.record, event.record))) {
      changes.set(id, revived(event));
    } else {
      for (const run of runs)
        changes.set(run.record.id, offeringOwn(asDeleted(run, event.record), run));
    }
  }
}

/** Drops the offers whose values stand after all, and the deletions that nothing here needs. */
function tidied(entries: Entries, changes: Changes): Changes {
  settlePendingRuns(entries, changes);
  const next = withChanges(entries, changes);
  const needed = new Set<string>();
  for (const [id, entry] of next) {
    let kept = entry;
    if (entry.offers && isJudged(next, entry)) {
      const open = entry.offers.filter(offer => missingFields(next, entry, offer).length > 0);
      if (open.length < entry.offers.length) changes.set(id, (kept = withOffers(entry, open)));
    }
    if (!isUnsent(kept)) continue;
    needed.add(id);
    if (isRunEntry(kept.record)) needed.add(kept.record.notebookEventId);
  }
  for (const [id, { record }] of next) if (record.deleted && !needed.has(id)) changes.set(id, null);
  return changes;
}

/**
 * Takes the versions that the server chose, and offers back what lost to them. A record that was
 * edited again while it was on its way stays pending.
 */
export function confirm(
  entries: Entries,
  sent: readonly NotebookRecord[],
  merged: readonly NotebookRecord[],
): Changes {
  const unchanged = new Set(sent.filter(record => isCurrent(entries, record)).map(({ id }) => id));
  const changes: Changes = new Map();
  for (const record of merged.filter(({ id }) => unchanged.has(id))) {
    const held = entries.get(record.id)!;
    const entry = confirmed(held, record);
    const isGivenUp = isRunEntry(record) && isBeingDeleted(entries, record.notebookEventId);
    const hasLost = !saysTheSame(record, held.record) && !(isGivenUp && record.deleted);
    changes.set(record.id, hasLost ? offeringOwn(entry, held) : entry);
  }
  return tidied(entries, changes);
}

/** A pending entry waits for the server to judge it, and holds on to a version it may replace. */
function meet(held: Entry, record: NotebookRecord): Entry {
  const own = [held.record, ...(held.replaced ?? [])];
  if (own.some(version => saysTheSame(record, version))) return held;
  return offering(held, record, typedFields(record, held.base));
}

function received(entries: Entries, records: readonly NotebookRecord[]): Changes {
  const changes: Changes = new Map();
  for (const record of records) {
    const held = entries.get(record.id);
    if (held?.pendingSync) {
      const entry = meet(held, record);
      if (entry !== held) changes.set(record.id, entry);
    } else if (!held || canonical(held.record) !== canonical(record)) {
      // A deletion that waits here will take this run along, before the driver has seen it.
      const isDoomed = isRunEntry(record) && isBeingDeleted(entries, record.notebookEventId);
      const unseen = isDoomed ? typedFields(record, held?.record) : [];
      changes.set(record.id, offering(confirmed(held, record), record, unseen));
    }
  }
  return changes;
}

/** Other devices' changes. */
export function receive(entries: Entries, records: readonly NotebookRecord[]): Changes {
  return tidied(entries, received(entries, records));
}

/** Drops what the server has purged. An event with unsent work here returns, and its runs too. */
export function receiveFullCopy(entries: Entries, records: readonly NotebookRecord[]): Changes {
  const changes = received(entries, records);
  const onServer = new Set(records.map(record => record.id));
  const missing = [...entries.values()].filter(({ record }) => !onServer.has(record.id));
  const eventIdOf = ({ record }: Entry): string =>
    isNotebookEvent(record) ? record.id : record.notebookEventId;
  const returning = new Set(
    missing
      .filter(entry => entry.pendingSync && !entry.record.deleted)
      .map(eventIdOf)
      .filter(id => !onServer.has(id) && !isBeingDeleted(entries, id)),
  );
  for (const entry of missing.filter(({ pendingSync }) => !pendingSync)) {
    const returns = returning.has(eventIdOf(entry)) && !entry.record.deleted;
    changes.set(entry.record.id, returns ? queuedOver(entry, entry.record) : asDeleted(entry));
  }
  return tidied(entries, changes);
}

/** Drops nothing: whatever a restored server lacks, or has otherwise, is queued for it to judge. */
export function receiveRestoredCopy(entries: Entries, records: readonly NotebookRecord[]): Changes {
  const onServer = new Set(records.map(canonical));
  const again: Changes = new Map();
  for (const [id, entry] of entries) {
    const isLost = !entry.pendingSync && !onServer.has(canonical(entry.record));
    if (isLost && !entry.record.deleted) again.set(id, { ...entry, pendingSync: true });
  }
  // The restored server has an old version of the record, which this phone has seen replaced.
  const news = records.filter(record => {
    const held = entries.get(record.id);
    const known = held?.pendingSync ? held.base : held?.record;
    return !known || known.deleted || stampOf(record) >= stampOf(known);
  });
  return tidied(entries, new Map([...again, ...received(withChanges(entries, again), news)]));
}
