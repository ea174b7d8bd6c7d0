import type { ResultStatus } from '@autocross/rules/event';
import type { Run } from '@autocross/rules/run';
import type { ParsedEntry } from '../../parsed-event';
import type { PrintedEntry } from './listings';
import { bestScoring, couldBeIndexed, type Fit, fitOf, type Scoring } from './scoring';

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
    printsTotals: entries.some(entry => entry.total.timesMs.length > 0),
  };
}

export interface ClassResults {
  indexed: boolean;
  entries: Omit<ParsedEntry, 'carClass'>[];
}

/** Works out what a class's Total column means, and from that each entry's time and PAX time. */
export function resultsOf(printed: PrintedEntry[], habits: PageHabits): ClassResults {
  const scoring = bestScoring(printed, habits.scoring);
  const fits = printed.map(entry => fitOf(scoring, entry));
  const indexed = isIndexed(printed, fits);
  const runs = withoutEmptyCourses(printed.map(entry => scoring.arrange(entry.runs)));
  const entries = printed.map((entry, at) => {
    const status = statusOf(entry, habits);
    const placed = status === 'finished';
    return {
      ...entry.details,
      position: placed ? entry.position : null,
      trophy: habits.marksTrophies ? placed && entry.trophy : null,
      status,
      ...timesOf(entry, fits[at] as Fit, indexed),
      runs: runs[at] as Run[],
    };
  });
  return { indexed, entries };
}

function isIndexed(entries: PrintedEntry[], fits: Fit[]): boolean {
  const mixed = new Set(entries.map(entry => entry.classCode)).size > 1;
  let votes = 0;
  entries.forEach(({ total, paxMs }, at) => {
    const { timeMs, factor } = fits[at] as Fit;
    const [totalMs] = total.timesMs;
    if (totalMs === undefined) return;
    // An index of 1.000 is rare, so cars of several classes on their own times outweigh it.
    if (factor === 1) votes -= mixed ? 0.5 : 1;
    else if (factor !== null || totalMs === paxMs) votes += 1;
    else if (timeMs === null ? mixed : couldBeIndexed(timeMs, totalMs) && totalMs < timeMs) {
      votes += 0.5;
    }
  });
  return votes > 0;
}

function timesOf(
  { total, paxMs, index }: PrintedEntry,
  fit: Fit,
  indexed: boolean,
): Pick<ParsedEntry, 'timeMs' | 'paxMs' | 'index'> {
  const [totalMs] = total.timesMs;
  if (totalMs === undefined) return { timeMs: null, paxMs: null, index };
  if (indexed) return { timeMs: fit.timeMs, paxMs: totalMs, index: index ?? fit.factor };
  return { timeMs: totalMs, paxMs, index };
}

function statusOf({ total, runs }: PrintedEntry, habits: PageHabits): ResultStatus | null {
  if (total.timesMs.length > 0) return 'finished';
  if (total.mark === 'dsq') return 'dsq';
  if (!habits.printsTotals) return null;
  return total.mark === 'dnf' || runs.some(run => run.status !== 'dns') ? 'dnf' : 'dns';
}

/** A class that ran only in the second session had one course, not two. */
function withoutEmptyCourses(entries: Run[][]): Run[][] {
  const courses = [...new Set(entries.flat().map(run => run.course))].sort((a, b) => a - b);
  const renumbered = new Map(courses.map((course, at) => [course, at + 1]));
  return entries.map(runs =>
    runs.map(run => ({ ...run, course: renumbered.get(run.course) ?? 1 })),
  );
}
