import { winsClass } from '@autocross/rules/finish';
import { type Tally, tally } from '@autocross/rules/tally';
import type { Entry } from '../archive/archive';

export function isClassWin(entry: Entry): boolean {
  return entry.counts && winsClass(entry);
}

/** Counts any of one driver's entries, given in order of event. */
export function tallyOf(entries: readonly Entry[]): Tally {
  return tally(
    entries
      .filter(entry => entry.counts)
      .map(entry => ({ event: entry.event.id, win: winsClass(entry), trophy: entry.trophy })),
  );
}
