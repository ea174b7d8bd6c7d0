import { addDays, addYears, lightFormat, parseISO } from 'date-fns';
import type { Archive } from '../../archive/archive';
import { type Derived, inSteps, type Steps } from '../../archive/in-steps';
import { perArchive } from '../../archive/per-archive';

/** A driver is ranked with this many events in the last `RANKED_YEARS`. */
export const EVENTS_TO_RANK = 3;
const RANKED_YEARS = 2;

/** Where the events that help to hold a rank begin among the archive's. */
export function firstRecentEvent(archive: Archive, today: string): number {
  // As text, so that 29 February has a day to count back to.
  const since = `${Number(today.slice(0, 4)) - RANKED_YEARS}${today.slice(4)}`;
  return archive.events.findLastIndex(({ date }) => date < since) + 1;
}

/** The first day on which an event no longer helps to hold a rank. */
export function expiryOf(date: string): string {
  return lightFormat(addDays(addYears(parseISO(date), RANKED_YEARS), 1), 'yyyy-MM-dd');
}

export interface Daily<T> {
  (archive: Archive, today: string): T;
  prepare(archive: Archive, today: string): Promise<void>;
}

/** Like `inSteps`, for what also changes with the ISO date `today`. */
export function daily<T extends object>(
  derive: (archive: Archive, today: string) => Steps<T>,
): Daily<T> {
  const latestIn = perArchive((): { today?: string; derived?: Derived<T> } => ({}));
  function derivedOn(archive: Archive, today: string): Derived<T> {
    const latest = latestIn(archive);
    if (latest.today !== today || !latest.derived) {
      latest.derived = inSteps(() => derive(archive, today));
      latest.today = today;
    }
    return latest.derived;
  }
  return Object.assign((archive: Archive, today: string) => derivedOn(archive, today)(archive), {
    prepare: (archive: Archive, today: string) => derivedOn(archive, today).prepare(archive),
  });
}
