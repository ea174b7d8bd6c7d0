import { bestRuns, isTimed, sumMs, type Run, type TimedRun } from './run';

export interface CountingRuns {
  runs: TimedRun[];
  /** The time that the same scoring would have given had cones cost nothing. */
  coneFreeMs: number;
}

export type RunPick = (runs: readonly Run[]) => TimedRun[];

/** The ways that clubs make a total, the usual one first. */
export const SCORINGS: readonly RunPick[] = [
  bestRuns,
  ...[1, 2, 3, 4].map<RunPick>(
    course => runs => bestRuns(runs.filter(run => run.course === course)),
  ),
  runs => runs.filter(isTimed),
  runs => runs.slice(0, 3).filter(isTimed),
  runs => bestRuns(runs.slice(0, 3)),
];

/** The runs that make up a result's time, or null if no way of scoring them gives it. */
export function countingRuns(runs: readonly Run[], timeMs: number | null): CountingRuns | null {
  const scoring = SCORINGS.find(pick => sumMs(pick(runs)) === timeMs);
  if (!scoring) return null;
  const coneFreeMs = sumMs(scoring(runs.map(run => ({ ...run, cones: 0 }))));
  return { runs: scoring(runs), coneFreeMs };
}
