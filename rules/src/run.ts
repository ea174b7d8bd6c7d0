import { sumOf } from './collections';

/** Off course is a DNF. Only a timed run counts. */
export const RUN_STATUSES = ['timed', 'dnf', 'rerun', 'dns', 'dsq'] as const;
export type RunStatus = (typeof RUN_STATUSES)[number];

export interface Run {
  /** From 1. An event with several courses or sessions adds the best run of each. */
  course: number;
  /** Without cones. A run that does not count may still have a time. */
  rawMs: number | null;
  cones: number;
  status: RunStatus;
}

export type TimedRun = Run & { rawMs: number; status: 'timed' };

export const CONE_MS = 2000;

export function isTimed(run: Run): run is TimedRun {
  return run.status === 'timed' && run.rawMs !== null;
}

/** 50.000 with two cones is 54.000. */
export function penalisedMs(rawMs: number, cones: number): number {
  return rawMs + cones * CONE_MS;
}

/** The best penalised run of each course that has one, in course order. */
export function bestRuns(runs: readonly Run[]): TimedRun[] {
  const best = new Map<number, TimedRun>();
  for (const run of runs.filter(isTimed)) {
    const held = best.get(run.course);
    if (!held || penalisedMs(run.rawMs, run.cones) < penalisedMs(held.rawMs, held.cones)) {
      best.set(run.course, run);
    }
  }
  return [...best.values()].sort((a, b) => a.course - b.course);
}

/** The runs' times with their cones, added. */
export function sumMs(runs: readonly TimedRun[]): number {
  return sumOf(runs, run => penalisedMs(run.rawMs, run.cones));
}

/** The best penalised run of each course, added. Null with no timed run. */
export function totalMs(runs: readonly Run[]): number | null {
  const best = bestRuns(runs);
  return best.length === 0 ? null : sumMs(best);
}
