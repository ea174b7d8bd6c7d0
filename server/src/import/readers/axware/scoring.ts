import { type RunPick, SCORINGS } from '@autocross/rules/counting-runs';
import { type Run, sumMs } from '@autocross/rules/run';
import { factorOf } from '../factor';
import { oneCourse } from '../run-scoring';
import type { PrintedEntry } from './listings';

/** One way of making a total from an entry's runs. */
export interface Scoring {
  /** False where the sessions shared a course, and the best run of any counts. */
  coursePerSession: boolean;
  pick: RunPick;
}

/** Commonest first, which settles it where several give the same totals. */
const CANDIDATES: Scoring[] = SCORINGS.flatMap(pick =>
  [true, false].map(coursePerSession => ({ coursePerSession, pick })),
);

export function runsUnder(scoring: Scoring, { runs }: PrintedEntry): Run[] {
  return scoring.coursePerSession ? runs : runs.map(oneCourse);
}

export interface Fit {
  /** What the runs give, or null if they give nothing. */
  timeMs: number | null;
  /** 1 where the total is that time, the index that makes it the total, or null if none does. */
  factor: number | null;
}

export function fitOf(scoring: Scoring, entry: PrintedEntry): Fit {
  const counting = scoring.pick(runsUnder(scoring, entry));
  if (counting.length === 0) return { timeMs: null, factor: null };
  const timeMs = sumMs(counting);
  return { timeMs, factor: factorOf(timeMs, entry.totalMs ?? 0, counting.length, entry.index) };
}

/**
 * The scoring that accounts for the most totals. Some three-decimal index fits about one total in
 * twenty by chance, so a class leaves the event's `usual` scoring only for a clearly better one.
 */
export function bestScoring(entries: PrintedEntry[], usual = CANDIDATES[0] as Scoring): Scoring {
  const totalled = entries.filter(entry => entry.totalMs !== null);
  let best = { scoring: usual, support: 0 };
  for (const scoring of [usual, ...CANDIDATES]) {
    const factors = totalled.flatMap(entry => fitOf(scoring, entry).factor ?? []);
    const exact = factors.filter(factor => factor === 1).length;
    const clear = exact > 0 || factors.length > Math.max(1, totalled.length / 2);
    const support = exact + factors.length;
    if (support > best.support && (clear || scoring === usual)) best = { scoring, support };
    if (exact === totalled.length) break;
  }
  return best.scoring;
}
