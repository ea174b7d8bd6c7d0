import type { Archive, Entry } from '../../archive/archive';

/** A driver's entries at one event. */
export type Appearance = [Entry, ...Entry[]];

/** Entries come in order of event, so an event's are next to each other. */
export function byEvent(entries: readonly Entry[]): Appearance[] {
  const appearances: Appearance[] = [];
  for (const entry of entries) {
    const last = appearances.at(-1);
    if (last?.[0].event === entry.event) last.push(entry);
    else appearances.push([entry]);
  }
  return appearances;
}

/** Those that count, oldest first. */
export function appearancesIn(entries: readonly Entry[]): Appearance[] {
  return byEvent(entries.filter(entry => entry.counts));
}

export function appearancesOf(archive: Archive, driverId: number): Appearance[] {
  return appearancesIn(archive.entriesOf(driverId));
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
