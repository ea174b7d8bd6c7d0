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

/** A run written after its event's deletion, on a phone that had not heard, brings the event back. */
export function outlives(run: NotebookRecord, deletion: NotebookRecord): boolean {
  return !run.deleted && stampOf(run) > stampOf(deletion);
}

/**
 * What follows for an event's runs when it goes from `before` to `event`. A deletion takes them
 * along under its own stamp, by which they are known and brought back if the event returns.
 */
export function followEvent(
  before: NotebookRecord | undefined,
  event: NotebookEvent,
  runs: readonly RunEntry[],
): NotebookRecord[] {
  const wentWith = (deletion: NotebookRecord | undefined, run: RunEntry): boolean =>
    !!deletion?.deleted && run.deleted && stampOf(run) === stampOf(deletion);

  if (event.deleted && !runs.some(run => outlives(run, event))) {
    return runs
      .filter(run => !run.deleted || (wentWith(before, run) && !wentWith(event, run)))
      .map(run => ({ ...run, deleted: true, updatedAt: event.updatedAt }));
  }
  const returning = runs.filter(run => wentWith(before, run) || wentWith(event, run));
  return [...returning, ...(event.deleted ? [event] : [])].map(record => ({
    ...record,
    deleted: false,
    updatedAt: stampAfter([record], 0),
  }));
}
