import { countingRuns, SCORINGS } from '@autocross/rules/counting-runs';
import { formatIndex } from '@autocross/rules/pax';
import { CONE_MS, sumMs, totalMs } from '@autocross/rules/run';
import { formatTime } from '@autocross/rules/time';
import { looksLikeName } from '../../sport/looks-like';
import type { ParsedClass, ParsedEntry } from '../../sport/parsed-event';
import type { Check, Tested } from './run-check';

/** An index is printed to three decimals, and may have more. */
const INDEX_WITHIN = 0.001;
/** With the factors that clubs add for tyres and novices. */
const IMPLIED_INDEX = { least: 0.6, most: 1.05 };

export const CHECKS: readonly Check[] = [
  {
    code: 'odd-name',
    test: testNames,
    failure: "the driver's column does not hold a name",
    remedy: 'Label the column of names Driver, and keep numbers and cars out of it.',
  },
  {
    code: 'total-against-runs',
    test: testTotals,
    failure: 'the runs do not give the total',
    remedy: 'Check that every run and its cones are labelled, and that the total has no index.',
  },
  {
    code: 'pax-against-index',
    test: testPaxTimes,
    failure: 'the time and index do not give the PAX time',
    remedy: 'Check the labels of the time, index and PAX time columns.',
  },
  {
    code: 'two-winners',
    test: testWinners,
    failure: 'first place is shared by different times',
    remedy: 'Check the class column, and give each group that is scored apart a class of its own.',
  },
  {
    code: 'place-against-time',
    test: testPlaces,
    failure: 'the place does not follow from the time',
    remedy: 'Check the labels of the place and total columns, or remove the places.',
  },
];

function testNames({ entries }: ParsedClass): Tested[] {
  return entries
    .filter(({ name }) => name)
    .map(entry => ({ entry, fault: looksLikeName(entry.name) ? null : 'this is hardly a name' }));
}

function testTotals({ entries }: ParsedClass): Tested[] {
  return entries.flatMap(entry => {
    const { timeMs, runs } = entry;
    const fromRuns = timeMs === null ? null : totalMs(runs);
    if (timeMs === null || fromRuns === null) return [];
    if (fromRuns === timeMs || countingRuns(runs, timeMs)) return { entry, fault: null };
    const both = `the total is ${formatTime(timeMs)}, but the runs give ${formatTime(fromRuns)}`;
    return { entry, fault: both };
  });
}

const timeOf = ({ timeMs, runs }: ParsedEntry): number | null => timeMs ?? totalMs(runs);

function testPaxTimes({ entries, counted }: ParsedClass): Tested[] {
  return entries.flatMap(entry => {
    const { timeMs, paxMs, index, runs } = entry;
    const time = paxMs === null ? null : timeOf(entry);
    if (!counted || paxMs === null || time === null) return [];
    const gives = (ms: number): boolean =>
      index === null
        ? paxMs >= ms * IMPLIED_INDEX.least && paxMs <= ms * IMPLIED_INDEX.most
        : // Some programs index the time alone, and add the cones afterwards.
          [0, ...runs.map(({ cones }) => cones * CONE_MS)].some(
            added => Math.abs((paxMs - added) / (ms - added) - index) < INDEX_WITHIN,
          );
    const fits =
      gives(time) || (timeMs === null && SCORINGS.some(pick => gives(sumMs(pick(runs)))));
    if (fits) return { entry, fault: null };
    const factor = index === null ? 'any index' : formatIndex(index);
    return { entry, fault: `${formatTime(time)} at ${factor} is not ${formatTime(paxMs)}` };
  });
}

interface Placed {
  entry: ParsedEntry;
  position: number;
  ms: number;
}

/** The finishers in printed order, on time and on PAX time, for each that most of them have. */
function placings({ entries, counted, indexed }: ParsedClass): Placed[][] {
  const finishers = entries
    .filter(({ position, status }) => counted && position && (status ?? 'finished') === 'finished')
    .sort((a, b) => a.position! - b.position!);
  const on = (msOf: (entry: ParsedEntry) => number | null): Placed[] =>
    finishers.flatMap(entry => {
      const ms = msOf(entry);
      return ms === null ? [] : { entry, position: entry.position!, ms };
    });
  const onPax = on(({ paxMs }) => paxMs);
  // A group whose PAX times are not printed has nothing to hold its places against.
  if (indexed && onPax.length === 0) return [];
  const onTime = on(timeOf);
  return [onTime, onPax].filter(
    ({ length }) => length * 2 >= Math.max(onTime.length, onPax.length),
  );
}

/** A class may be decided on either time, so the one that fits its places better is held to them. */
function bestFit(parsed: ParsedClass, test: (placed: Placed[]) => Tested[]): Tested[] {
  const faults = (tested: Tested[]): number => tested.filter(({ fault }) => fault).length;
  return (
    placings(parsed)
      .map(test)
      .sort((a, b) => faults(a) - faults(b))[0] ?? []
  );
}

function testWinners(parsed: ParsedClass): Tested[] {
  return bestFit(parsed, placed =>
    placed.map(({ entry, position, ms }) => {
      const shares = position === 1 && ms !== placed[0]!.ms;
      return { entry, fault: shares ? `${placed[0]!.entry.name} is first too` : null };
    }),
  );
}

function testPlaces(parsed: ParsedClass): Tested[] {
  return bestFit(parsed, placed =>
    placed.slice(1).map(({ entry, position, ms }, before) => {
      const ahead = placed[before]!;
      const fits = position === ahead.position ? position === 1 || ms === ahead.ms : ms >= ahead.ms;
      if (fits) return { entry, fault: null };
      const theirs = `${ahead.entry.name} is ${ahead.position} with ${formatTime(ahead.ms)}`;
      return { entry, fault: `the place is ${position} with ${formatTime(ms)}, but ${theirs}` };
    }),
  );
}
