import { addTo, groupBy } from '@autocross/rules/collections';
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
/** Some clubs multiply a group's index, to keep it out of the overall ranking. */
const HANDICAP = 2;
/** A class of this many one-word names has lost a column of first names or surnames. */
const LEAST_HALVES = 5;
/** A name that more entries of a class share is a team's or a sponsor's. */
const MOST_NAMESAKES = 3;

export const CHECKS: readonly Check[] = [
  {
    code: 'odd-name',
    test: testNames,
    failure: "the driver's column does not hold a name",
    remedy: 'Label the column of names Driver, and keep numbers and cars out of it.',
    byFileOnly: true,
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
    code: 'index-within-class',
    test: testOneIndex,
    failure: "the PAX time has another index than the rest of the car's class",
    remedy: 'Check that every run and its cones are labelled, and that the classes are right.',
  },
  {
    code: 'two-winners',
    test: testWinners,
    failure: 'first place is shared by different times',
    remedy: 'Check the class column, and give each group that is scored apart a class of its own.',
  },
  {
    code: 'no-winner',
    test: testFirstPlace,
    failure: 'the class has places but no first place',
    remedy: 'These may be scored in a group, such as Novice: name it in a Group column.',
    byFileOnly: true,
  },
  {
    code: 'place-against-time',
    test: testPlaces,
    failure: 'the place does not follow from the time',
    remedy: 'Check the labels of the place and total columns, or remove the places.',
  },
];

function testNames({ entries, counted }: ParsedClass): Tested[] {
  const byName = groupBy(counted ? entries : [], ({ name }) => name);
  const areHalves =
    entries.length >= LEAST_HALVES && entries.every(({ name }) => /^\p{L}+$/u.test(name));
  return entries.map(entry => {
    if (areHalves) return { entry, fault: 'this is only half of a name' };
    if (looksLikeName(entry.name)) {
      const isShared = (byName.get(entry.name)?.length ?? 0) > MOST_NAMESAKES;
      return { entry, fault: isShared ? 'too many in the class have this name' : null };
    }
    return { entry, fault: entry.name ? 'this is hardly a name' : 'the name is blank' };
  });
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

function testPaxTimes({ entries, counted, indexed }: ParsedClass): Tested[] {
  return entries.flatMap(entry => {
    const { timeMs, paxMs, index, runs } = entry;
    const time = paxMs === null ? null : timeOf(entry);
    if (!counted || paxMs === null || time === null) return [];
    const gives = (ms: number): boolean =>
      index === null
        ? paxMs >= ms * IMPLIED_INDEX.least &&
          (paxMs <= ms * IMPLIED_INDEX.most || (indexed && paxMs > ms * HANDICAP))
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

/** Where no index is printed, cars of one class must still imply the same one. */
function testOneIndex({ entries, counted, indexed }: ParsedClass): Tested[] {
  const byCarClass = new Map<string | null, { entry: ParsedEntry; implied: number }[]>();
  for (const entry of counted ? entries : []) {
    const { carClass, index, paxMs, status } = entry;
    const time = paxMs === null || index !== null ? null : timeOf(entry);
    if (!paxMs || !time || (indexed && !carClass) || (status ?? 'finished') !== 'finished')
      continue;
    const one = { entry, implied: paxMs / time };
    if (one.implied < IMPLIED_INDEX.most) addTo(byCarClass, carClass, one);
  }
  return [...byCarClass.values()].flatMap(cars => {
    const usual = cars.map(({ implied }) => implied).sort((a, b) => a - b)[cars.length >> 1]!;
    return cars.slice(cars.length > 1 ? 0 : 1).map(({ entry, implied }) => {
      const differs = Math.abs(implied - usual) > INDEX_WITHIN;
      const both = `the index works out at ${implied.toFixed(3)}, and others' at ${usual.toFixed(3)}`;
      return { entry, fault: differs ? both : null };
    });
  });
}

interface Placed {
  entry: ParsedEntry;
  position: number;
  ms: number;
}

/** The finishers in printed order: with their times, and with their PAX times, if most have them. */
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

/** A class with no winner is part of some larger one. Its first row stands for it. */
function testFirstPlace({ entries, counted }: ParsedClass): Tested[] {
  const placed = entries.filter(({ position }) => counted && position !== null);
  const isWon = placed.some(({ position }) => position === 1);
  return placed.slice(0, 1).map(entry => ({
    entry,
    fault: isWon ? null : `the place is ${entry.position}, and nobody is first`,
  }));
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
