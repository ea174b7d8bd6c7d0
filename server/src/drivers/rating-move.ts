import type { Archive, Entry } from '../archive/archive';
import { shownGap, shownSteps } from '../ratings/rounding';
import type { ArchivedEvent } from '../sport/event';

/** What one event did to a driver's rating. Each class that they ran is a part of it. */
export interface RatingMove {
  before: number;
  after: number;
  /** Between the whole ratings that screens show. The parts add up to it. */
  shownChange: number;
  parts: { entry: Entry; shownChange: number }[];
}

/** From a driver's entries at one event. Null when none was rated. */
export function ratingMoveOver(entries: readonly Entry[]): RatingMove | null {
  const rated = entries.filter(entry => entry.ratingDelta !== null);
  if (!rated[0]) return null;
  const before = rated[0].ratingBefore;
  const deltas = rated.map(entry => entry.ratingDelta ?? 0);
  const after = deltas.reduce((rating, delta) => rating + delta, before);
  const steps = shownSteps(before, deltas);
  return {
    before,
    after,
    shownChange: shownGap(before, after),
    parts: rated.map((entry, at) => ({ entry, shownChange: steps[at]! })),
  };
}

export function entriesAt(archive: Archive, event: ArchivedEvent, driverId: number): Entry[] {
  const entries = [];
  for (let row = -1; (row = event.driverIds.indexOf(driverId, row + 1)) >= 0;) {
    entries.push(archive.entry(event, row));
  }
  return entries;
}
