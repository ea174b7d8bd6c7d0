import { totalMs } from '@autocross/rules/run';
import type { ParsedClass, ParsedEntry } from '../parsed-event';

const GROUP_NAME = /\b(bump|index(ed)?|pax|pro|novice|road tire)\b|^ladies( class)?$/i;

/** A group winner's indexed total is below a typical class winner's raw one. A raw total is not. */
const INDEXED_BELOW_TYPICAL = 0.99;
/** With nothing in its name, a class is a group only if every total is this far below its runs. */
const INDEXED_BELOW_RUNS = 0.93;

/**
 * Some formats do not say which classes are decided on PAX time, nor whether such a group's total
 * has the index in it. Files do both, so the numbers decide.
 */
export function settleGroups(classes: readonly ParsedClass[]): void {
  const isGroup = ({ name }: ParsedClass): boolean => GROUP_NAME.test(name ?? '');
  const winners = classes
    .flatMap(parsed => (isGroup(parsed) ? [] : (parsed.entries[0]?.timeMs ?? [])))
    .sort((a, b) => a - b);
  const typicalWinnerMs = winners[winners.length >> 1] ?? 0;

  for (const parsed of classes) {
    const { entries } = parsed;
    if (totalsAreIndexed(entries, isGroup(parsed), typicalWinnerMs)) {
      parsed.indexed = true;
      for (const entry of entries) [entry.paxMs, entry.timeMs] = [entry.timeMs, null];
    } else if (entries.some(({ paxMs }) => paxMs !== null)) {
      parsed.indexed =
        inOrder(entries, 'paxMs') && (isGroup(parsed) || !inOrder(entries, 'timeMs'));
    }
  }
}

function totalsAreIndexed(entries: ParsedEntry[], named: boolean, typicalMs: number): boolean {
  const totals = entries.flatMap(({ timeMs, paxMs, runs }) =>
    timeMs === null ? [] : { timeMs, paxMs, fromRuns: totalMs(runs) },
  );
  const [winner] = totals;
  if (!winner || totals.some(({ timeMs, paxMs }) => paxMs !== null && paxMs !== timeMs)) {
    return false;
  }
  if (winner.fromRuns === null) return named && winner.timeMs < typicalMs * INDEXED_BELOW_TYPICAL;
  const shares = totals.flatMap(({ timeMs, fromRuns }) => (fromRuns ? timeMs / fromRuns : []));
  const most = named ? 1 : INDEXED_BELOW_RUNS;
  return shares.every(share => share > 0.7 && share <= most) && shares.some(share => share < 1);
}

function inOrder(entries: ParsedEntry[], key: 'timeMs' | 'paxMs'): boolean {
  const times = entries
    .toSorted((a, b) => (a.position ?? 0) - (b.position ?? 0))
    .flatMap(entry => entry[key] ?? []);
  return times.every((ms, at) => ms >= (times[at - 1] ?? 0));
}
