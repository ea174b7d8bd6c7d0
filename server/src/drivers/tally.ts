import type { ResultStatus } from '@autocross/rules/event';
import type { Entry } from '../archive/archive';

export interface Tally {
  /** An event counts once, and gives at most one win, however often the driver entered it. */
  events: number;
  classWins: number;
  /** The class wins in which nobody else started. */
  unopposedWins: number;
  trophies: number;
  /** Class wins ÷ events, and 0 with no events. */
  winRate: number;
}

/** A win needs a time: some files print a 1 beside a lone entrant who has none. */
export function winsClass(status: ResultStatus, position: number | null): boolean {
  return position === 1 && status === 'finished';
}

export function isClassWin(entry: Entry): boolean {
  return entry.counts && winsClass(entry.status, entry.position);
}

export function isUnopposedWin(entry: Entry): boolean {
  return isClassWin(entry) && entry.class.fieldSize === 1;
}

export function tallyFrom(events: number, wins: number, opposed: number, trophies: number): Tally {
  const winRate = events === 0 ? 0 : wins / events;
  return { events, classWins: wins, unopposedWins: wins - opposed, trophies, winRate };
}

/** Counts any set of one driver's entries, such as a season or a class. */
export function tallyOf(entries: readonly Entry[]): Tally {
  const counting = entries.filter(entry => entry.counts);
  const wins = counting.filter(isClassWin);
  const eventsAmong = (some: Entry[]): number => new Set(some.map(entry => entry.event)).size;
  return tallyFrom(
    eventsAmong(counting),
    eventsAmong(wins),
    eventsAmong(wins.filter(entry => !isUnopposedWin(entry))),
    counting.filter(entry => entry.trophy).length,
  );
}
