import type { ResultStatus } from '@autocross/rules/event';
import type { Entry } from '../archive/archive';
import type { ArchivedEvent } from '../sport/event';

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

function eventsAmong(entries: readonly Entry[], matters: (entry: Entry) => boolean): number {
  let events = 0;
  let last: ArchivedEvent | undefined;
  for (const entry of entries) {
    if (entry.event === last || !matters(entry)) continue;
    events++;
    last = entry.event;
  }
  return events;
}

/** Counts any of one driver's entries, such as a season's or a class's, given in order of event. */
export function tallyOf(entries: readonly Entry[]): Tally {
  return tallyFrom(
    eventsAmong(entries, entry => entry.counts),
    eventsAmong(entries, isClassWin),
    eventsAmong(entries, entry => isClassWin(entry) && !isUnopposedWin(entry)),
    entries.filter(entry => entry.counts && entry.trophy).length,
  );
}
