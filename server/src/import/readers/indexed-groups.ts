import { totalMs } from '@autocross/rules/run';
import { isNationalClass } from '../../sport/class-codes';
import type { ParsedClass, ParsedEntry } from '../../sport/parsed-event';

export const GROUP_NAME = /\b(bump|index(ed)?|pax|pro|novice|road tire)\b|^ladies( class)?$/i;

/** With only totals to go on: the share of a typical class winner's time that shows an index. */
const INDEXED_BELOW = {
  /** A group that names no car classes has nothing else to be decided on, unless it is slow. */
  withoutCarClasses: 0.99,
  /** One that names them may print raw times, and its cars may be the quickest there. */
  withCarClasses: 0.86,
};
/** Nothing marks the class as a group, so every total must be this far below its runs. */
const UNMARKED_BELOW_RUNS = 0.93;
/** Rounding moves the index that a PAX time implies by far less than this. */
const SAME_INDEX_WITHIN = 0.0005;

/**
 * Some formats do not say which classes are decided on PAX time, nor whether such a group's total
 * has the index in it. Files do both, so the numbers decide.
 */
export function settleGroups(classes: readonly ParsedClass[]): void {
  const winners = classes
    .flatMap(parsed => (isMarked(parsed) ? [] : (fastestTotal(parsed.entries) ?? [])))
    .sort((a, b) => a - b);
  const typicalWinnerMs = winners[winners.length >> 1] ?? 0;

  for (const parsed of classes) {
    const { entries } = parsed;
    if (totalsAreIndexed(parsed, typicalWinnerMs)) {
      for (const entry of entries) [entry.paxMs, entry.timeMs] = [entry.timeMs, null];
      // Some clubs print every class's total with its index.
      parsed.indexed = isMarked(parsed) || !isNationalClass(parsed.code) || mixesIndexes(entries);
    } else if (entries.some(({ paxMs }) => paxMs !== null)) {
      // One misprinted PAX time does not make a group of a national class.
      const mayBeGroup = !isNationalClass(parsed.code) || !placedBy(entries, 'timeMs');
      parsed.indexed ||=
        placedBy(entries, 'paxMs') && (isMarked(parsed) || (mayBeGroup && mixesIndexes(entries)));
    }
  }
}

function isMarked({ indexed, code, name }: ParsedClass): boolean {
  return indexed || GROUP_NAME.test(name ?? code);
}

function fastestTotal(entries: readonly ParsedEntry[]): number | null {
  const totals = entries.flatMap(({ timeMs }) => timeMs ?? []);
  return totals.length > 0 ? totals.reduce((a, b) => Math.min(a, b)) : null;
}

function totalsAreIndexed(parsed: ParsedClass, typicalWinnerMs: number): boolean {
  const { entries, indexed } = parsed;
  const fastestMs = fastestTotal(entries);
  const printsBoth = entries.some(({ timeMs, paxMs }) => timeMs && paxMs && paxMs !== timeMs);
  if (fastestMs === null || printsBoth || !placedBy(entries, 'timeMs')) return false;

  const shares = entries.flatMap(({ timeMs, runs }) => {
    const fromRuns = totalMs(runs);
    return timeMs && fromRuns ? timeMs / fromRuns : [];
  });
  if (shares.length === 0) {
    const below = indexed ? INDEXED_BELOW.withCarClasses : INDEXED_BELOW.withoutCarClasses;
    return isMarked(parsed) && fastestMs < typicalWinnerMs * below;
  }
  const most = isMarked(parsed) ? 1 : UNMARKED_BELOW_RUNS;
  return (
    shares.every(share => share > 0.7 && share <= most) &&
    shares.filter(share => share < 1).length > shares.length / 2
  );
}

function mixesIndexes(entries: readonly ParsedEntry[]): boolean {
  const [first = 0, ...others] = entries.flatMap(({ timeMs, paxMs, runs }) => {
    const time = timeMs ?? totalMs(runs);
    return time && paxMs ? paxMs / time : [];
  });
  return others.some(index => Math.abs(index - first) > SAME_INDEX_WITHIN);
}

/** Whether the printed places, if there are any, follow that time. */
function placedBy(entries: readonly ParsedEntry[], key: 'timeMs' | 'paxMs'): boolean {
  const times = entries
    .filter(({ position }) => position !== null)
    .sort((a, b) => (a.position ?? 0) - (b.position ?? 0))
    .flatMap(entry => entry[key] ?? []);
  return times.every((ms, at) => ms >= (times[at - 1] ?? 0));
}
