import { CONE_MS, type Run, totalMs } from '@autocross/rules/run';
import type { ParsedEntry } from '../../sport/parsed-event';
import { factorOf } from './factor';

type Reading = (run: Run) => Run;

const asPrinted: Reading = run => run;
export const conesIncluded: Reading = run =>
  run.rawMs === null ? run : { ...run, rawMs: run.rawMs - run.cones * CONE_MS };
export const oneCourse: Reading = run => ({ ...run, course: 1 });

/** The first wins where the totals do not tell them apart. */
const READINGS: readonly Reading[] = [
  asPrinted,
  conesIncluded,
  oneCourse,
  run => oneCourse(conesIncluded(run)),
];

/**
 * Files differ on whether a run's time has its cones in it, and on whether days are added or the
 * best of them counts. This rewrites the runs in the way that gives most of the printed totals.
 */
export function settleRunScoring(entries: readonly ParsedEntry[]): void {
  const checkable = entries.filter(
    ({ timeMs, paxMs, runs }) => (timeMs ?? paxMs) && runs.length > 0,
  );
  let best = { reading: asPrinted, agreeing: 0 };
  for (const reading of READINGS) {
    const agreeing = countAgreeing(checkable, reading);
    if (agreeing > best.agreeing) best = { reading, agreeing };
    if (agreeing === checkable.length) break;
  }
  for (const entry of entries) entry.runs = entry.runs.map(best.reading);
}

/** How many of the totals the runs give, when they are read in the way that gives most. */
export function totalsGiven(entries: readonly ParsedEntry[]): number {
  return Math.max(...READINGS.map(reading => countAgreeing(entries, reading)));
}

/** Whether the totals add a run's cones to its time. Null where they do not show. */
export function totalsAddCones(entries: readonly ParsedEntry[]): boolean | null {
  const [added = 0, included = 0, addedInOne = 0, includedInOne = 0] = READINGS.map(reading =>
    countAgreeing(entries, reading),
  );
  const lead = Math.max(added, addedInOne) - Math.max(included, includedInOne);
  return lead === 0 ? null : lead > 0;
}

function countAgreeing(entries: readonly ParsedEntry[], reading: Reading): number {
  const exact = entries.filter(
    ({ timeMs, runs }) => timeMs && totalMs(runs.map(reading)) === timeMs,
  );
  if (entries.some(({ timeMs }) => timeMs !== null)) return exact.length;
  // PAX times can stand in for totals, but a few fit some index by chance.
  const indexed = entries.filter(({ paxMs, index, runs }) => {
    const ms = totalMs(runs.map(reading));
    return ms && paxMs && paxMs < ms && factorOf(ms, paxMs, 1, index) !== null;
  });
  return indexed.length > Math.max(2, entries.length / 2) ? indexed.length : 0;
}
