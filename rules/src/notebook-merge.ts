import type { NotebookEvent, NotebookRecord, RunEntry } from './notebook';

type Stamped = Pick<NotebookRecord, 'updatedAt'>;

export function stampOf(record: Stamped): number {
  return new Date(record.updatedAt).getTime();
}

/** Now, or just after the versions being changed if this clock is behind them. */
export function stampAfter(changed: readonly (Stamped | undefined)[], nowMs: number): string {
  const stamp = changed.reduce((ms, held) => (held ? Math.max(ms, stampOf(held) + 1) : ms), nowMs);
  return new Date(stamp).toISOString();
}

/** A stamp in the future counts as now, so that a fast clock cannot outvote tomorrow's edits. */
export function clamped<T extends Stamped>(record: T, held: Stamped | undefined, nowMs: number): T {
  const latest = { updatedAt: stampAfter([held], nowMs) };
  return stampOf(record) > stampOf(latest) ? { ...record, ...latest } : record;
}

/** Equal for equal records, whatever the order of their keys. */
export function canonical(record: NotebookRecord): string {
  return JSON.stringify(record, (_key, value: unknown) =>
    value && typeof value === 'object'
      ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
      : value,
  );
}

/** The later `updatedAt` wins. A tie goes to a deletion, and then to the text that sorts last. */
export function supersedes(record: NotebookRecord, held: NotebookRecord): boolean {
  const lead = stampOf(record) - stampOf(held) || Number(record.deleted) - Number(held.deleted);
  return lead === 0 ? canonical(record) > canonical(held) : lead > 0;
}

/**
 * What follows from an event's deletion, given its runs that still stand. Those written before it
 * are deleted too. One written after it, on a phone that had not heard, brings the event back.
 */
export function afterDeletion(event: NotebookEvent, runs: readonly RunEntry[]): NotebookRecord[] {
  const earlier = runs.filter(run => stampOf(run) <= stampOf(event));
  const deleted = earlier.map(run => ({ ...run, deleted: true, updatedAt: event.updatedAt }));
  if (earlier.length === runs.length) return deleted;
  return [...deleted, { ...event, deleted: false, updatedAt: stampAfter([event], 0) }];
}
