import type { Run } from '@autocross/rules/run';
import type { ParsedEntry } from '../../../sport/parsed-event';
import { LOWEST_FACTOR } from '../factor';
import { printedStatus } from '../printed-status';
import type { PrintedEntry } from './listings';
import { bestScoring, type Fit, fitOf, runsUnder, type Scoring } from './scoring';

/** What holds for the whole page. */
export interface PageHabits {
  scoring: Scoring;
  marksTrophies: boolean;
  /** False while a two-day event is on its first day, when every Total reads "dns". */
  printsTotals: boolean;
}

export function habitsOf(entries: PrintedEntry[]): PageHabits {
  return {
    scoring: bestScoring(entries),
    marksTrophies: entries.some(entry => entry.trophy),
    printsTotals: entries.some(entry => entry.totalMs !== null),
  };
}

export interface ClassResults {
  indexed: boolean;
  entries: Omit<ParsedEntry, 'carClass'>[];
}

/**
 * Works out what a class's Total column means, and from that each entry's time and PAX time.
 * `isGroup` is whether the class holds cars of other classes.
 */
export function resultsOf(
  printed: PrintedEntry[],
  habits: PageHabits,
  isGroup: boolean,
): ClassResults {
  const scoring = bestScoring(printed, habits.scoring);
  const fits = printed.map(entry => fitOf(scoring, entry));
  const totalsIndexed = totalsAreIndexed(printed, fits, isGroup);
  const runs = withoutEmptyCourses(printed.map(entry => runsUnder(scoring, entry)));
  const entries = printed.map((entry, at) => {
    const status = printedStatus(entry, entry.runs, habits.printsTotals);
    const placed = status === 'finished';
    return {
      ...entry.details,
      position: placed ? entry.position : null,
      trophy: habits.marksTrophies ? placed && entry.trophy : null,
      status,
      ...timesOf(entry, fits[at] as Fit, totalsIndexed),
      runs: runs[at] as Run[],
    };
  });
  const placedOnPax = inOrder(printed, 'paxMs') && !inOrder(printed, 'totalMs');
  return { indexed: totalsIndexed || placedOnPax, entries };
}

function totalsAreIndexed(entries: PrintedEntry[], fits: Fit[], isGroup: boolean): boolean {
  let votes = 0;
  entries.forEach(({ totalMs, paxMs, index }, at) => {
    const { timeMs, factor } = fits[at] as Fit;
    if (totalMs === null) return;
    const share = timeMs === null ? null : totalMs / timeMs;
    // A group may hold a car whose index is 1.000, so there an exact total says less.
    if (factor === 1) votes -= isGroup ? 0.5 : 1;
    else if ((totalMs === paxMs && index !== 1) || (factor !== null && (isGroup || factor < 1)))
      votes += 1;
    // Street-tire groups multiply two indexes, so no three decimals fit.
    else if (isGroup && (share === null || (share >= LOWEST_FACTOR && share < 1))) votes += 0.6;
    // Elsewhere one such total is more likely a run that the page does not show.
    else if (share !== null && share >= LOWEST_FACTOR && share < 0.9) votes += 0.4;
  });
  return votes > 0.4;
}

function inOrder(entries: PrintedEntry[], key: 'totalMs' | 'paxMs'): boolean {
  const times = entries.flatMap(entry => (entry.totalMs === null ? [] : (entry[key] ?? [])));
  return times.length > 0 && times.every((ms, at) => ms >= (times[at - 1] ?? 0));
}

function timesOf(
  { totalMs, paxMs, index }: PrintedEntry,
  fit: Fit,
  totalIndexed: boolean,
): Pick<ParsedEntry, 'timeMs' | 'paxMs' | 'index'> {
  if (totalMs === null) return { timeMs: null, paxMs: null, index };
  if (totalIndexed) return { timeMs: fit.timeMs, paxMs: totalMs, index: index ?? fit.factor };
  return { timeMs: totalMs, paxMs, index };
}

/** A class that ran only in the second session had one course, not two. */
function withoutEmptyCourses(entries: Run[][]): Run[][] {
  const courses = [...new Set(entries.flat().map(run => run.course))].sort((a, b) => a - b);
  const renumbered = new Map(courses.map((course, at) => [course, at + 1]));
  return entries.map(runs =>
    runs.map(run => ({ ...run, course: renumbered.get(run.course) ?? 1 })),
  );
}
