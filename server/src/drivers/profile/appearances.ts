import type { Archive, ArchivedEvent, Entry } from '../../archive/archive';
import { groupBy } from '@autocross/rules/group-by';

/** A driver's counting entries by event, oldest first. */
export type Appearances = Map<ArchivedEvent, Entry[]>;

export function appearancesOf(archive: Archive, driverId: number): Appearances {
  return appearancesIn(archive.entriesOf(driverId));
}

export function appearancesIn(entries: readonly Entry[]): Appearances {
  const counting = entries.filter(entry => entry.counts);
  return groupBy(counting, entry => entry.event);
}

/** The entry with the best overall PAX position, and failing that the best class position. */
export function bestEntry(entries: readonly Entry[]): Entry {
  return entries.reduce((best, entry) =>
    (byPlace(entry.overallPosition, best.overallPosition) ||
      byPlace(entry.position, best.position)) < 0
      ? entry
      : best,
  );
}

/** Negative when the first place is better. Any place beats none. */
export function byPlace(first: number | null, second: number | null): number {
  return first === second ? 0 : (first ?? Infinity) - (second ?? Infinity);
}
