import { CONE_MS, isTimed, type Run } from '@autocross/rules/run';
import type { PrintedEntry } from './listings';

/** One way of making a total from an entry's runs. */
export interface Scoring {
  /** The runs, numbered by course so that the total is the sum of each course's best. */
  arrange(runs: Run[]): Run[];
  /** Of the arranged runs, those that may count. */
  eligible(runs: Run[]): Run[];
  coneMs: number;
}

const all = (runs: Run[]): Run[] => runs;
const oneCourse = (runs: Run[]): Run[] => runs.map(run => ({ ...run, course: 1 }));
const courseEach = (runs: Run[]): Run[] =>
  runs.filter(run => run.status !== 'rerun').map((run, at) => ({ ...run, course: at + 1 }));

function firstRuns(count: number): Scoring['eligible'] {
  return runs => {
    const taken = new Map<number, number>();
    return runs.filter(({ course, status }) => {
      if (status !== 'rerun') taken.set(course, (taken.get(course) ?? 0) + 1);
      return (taken.get(course) ?? 0) <= count;
    });
  };
}

function onlySession(session: number): Scoring['eligible'] {
  return runs => runs.filter(run => run.course === session);
}

/** Commonest first, which settles it where several give the same totals. */
export const SCORINGS: readonly Scoring[] = [CONE_MS, 1000].flatMap(coneMs => [
  { arrange: all, eligible: all, coneMs },
  { arrange: oneCourse, eligible: all, coneMs },
  ...[1, 2].map(session => ({ arrange: all, eligible: onlySession(session), coneMs })),
  ...[3, 4, 5, 6].map(count => ({ arrange: all, eligible: firstRuns(count), coneMs })),
  { arrange: courseEach, eligible: all, coneMs },
]);

/** The best time of each course that has one, cones added. */
export function courseBestsMs(scoring: Scoring, runs: Run[]): number[] {
  const bests = new Map<number, number>();
  for (const run of scoring.eligible(scoring.arrange(runs)).filter(isTimed)) {
    const ms = run.rawMs + run.cones * scoring.coneMs;
    bests.set(run.course, Math.min(ms, bests.get(run.course) ?? ms));
  }
  return [...bests.values()];
}

export interface Fit {
  /** What the runs give, or null if they give nothing. */
  timeMs: number | null;
  /** 1 where the total is that time, the index that makes it the total, or null if none does. */
  factor: number | null;
}

/** Wider than the national table, since clubs make up indexes for karts and street tires. */
const LOWEST_FACTOR = 0.6;
const HIGHEST_FACTOR = 1.05;

export function couldBeIndexed(timeMs: number, totalMs: number): boolean {
  const ratio = totalMs / timeMs;
  return ratio !== 1 && ratio >= LOWEST_FACTOR && ratio <= HIGHEST_FACTOR;
}

export function fitOf(scoring: Scoring, entry: PrintedEntry): Fit {
  const bests = courseBestsMs(scoring, entry.runs);
  if (bests.length === 0) return { timeMs: null, factor: null };
  const timeMs = bests.reduce((sum, ms) => sum + ms);
  const totalMs = entry.total.timesMs[0];
  if (totalMs === timeMs) return { timeMs, factor: 1 };
  if (totalMs === undefined || !couldBeIndexed(timeMs, totalMs)) return { timeMs, factor: null };
  const factor = entry.index ?? Math.round((totalMs / timeMs) * 1000) / 1000;
  // AXWare cuts each course's indexed time short at the thousandth.
  const fits = factor !== 1 && Math.abs(timeMs * factor - totalMs) <= bests.length + 0.01;
  return { timeMs, factor: fits ? factor : null };
}

/**
 * The scoring that accounts for the most totals. Some three-decimal index fits about one total in
 * twenty by chance, so such a fit counts for less than an exact one.
 */
export function bestScoring(entries: PrintedEntry[], usual?: Scoring): Scoring {
  const totalled = entries.filter(entry => entry.total.timesMs.length > 0);
  let best = { scoring: usual ?? (SCORINGS[0] as Scoring), support: 0 };
  for (const scoring of usual ? [usual, ...SCORINGS] : SCORINGS) {
    const factors = totalled.map(entry => fitOf(scoring, entry).factor).filter(fit => fit !== null);
    const exact = factors.filter(factor => factor === 1).length;
    const support = exact + factors.length;
    // A lone chance fit is no reason to leave the way that the rest of the event was scored.
    const margin = scoring === usual || exact > 0 || factors.length > 1 ? 0 : 1;
    if (support > best.support + margin) best = { scoring, support };
    if (factors.length === totalled.length && best.scoring === scoring) break;
  }
  return best.scoring;
}
