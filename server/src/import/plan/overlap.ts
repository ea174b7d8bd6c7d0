import { hash } from 'node:crypto';
import { sumOf } from '@autocross/rules/collections';
import { foldedWords } from '@autocross/rules/fold';
import { isTimed } from '@autocross/rules/run';
import type { ParsedClass, ParsedEntry } from '../../sport/parsed-event';

/** How much two files have in common. Shares are of the one that has less. */
export interface Overlap {
  entrantShare: number;
  classShare: number;
  /**
   * Of times set by the same person, or of entries whose times all agree under any name. One time to
   * the hundredth says nothing without its name: two large fields share a third of those by chance.
   */
  timeShare: number;
  /** Times that the same person set in both. Chance gives hardly any. */
  sharedTimes: number;
  /** Runs of the same person that have a time in both, whether or not it is the same time. */
  comparedRuns: number;
  /** How many each file has, in the order given. */
  times: [number, number];
  /** Cones and DNFs on the same run of the same person, which a second event does not repeat. */
  sharedPenalties: number;
  /** At least half of each file's penalties are shared, or neither has any. */
  penaltiesAgree: boolean;
  /** The runs that both have, two or more, differ by one amount: a timer's offset was mended. */
  shifted: boolean;
}

export function fingerprintOf(classes: readonly ParsedClass[]): string {
  return hash('sha256', JSON.stringify(classes), 'base64url');
}

export function entriesOf(classes: readonly ParsedClass[]): ParsedEntry[] {
  return classes.flatMap(({ entries }) => entries);
}

/** The same for "Lee, Ann" and "ANN LEE". */
export function entrantKey({ name }: Pick<ParsedEntry, 'name'>): string {
  return foldedWords(name).sort().join(' ');
}

export function timesOf({ runs, timeMs, paxMs }: ParsedEntry): number[] {
  return (runs.length ? runs.map(run => run.rawMs) : [timeMs ?? paxMs]).filter(ms => ms !== null);
}

type Kind = 'classes' | 'entrants' | 'timeCards' | 'times' | 'penalties';
type OverlapKeys = Record<Kind, Set<string>> & {
  /** By entrant and run number. */
  timeOfRun: Map<string, number>;
};

const keysOfClasses = new WeakMap<readonly ParsedClass[], OverlapKeys>();

function overlapKeys(classes: readonly ParsedClass[]): OverlapKeys {
  const known = keysOfClasses.get(classes);
  if (known) return known;
  const keys: OverlapKeys = {
    classes: new Set(classes.map(({ code }) => code)),
    entrants: new Set(),
    timeCards: new Set(),
    times: new Set(),
    penalties: new Set(),
    timeOfRun: new Map(),
  };
  for (const entry of entriesOf(classes)) {
    const entrant = entrantKey(entry);
    const times = timesOf(entry);
    keys.entrants.add(entrant);
    // Someone who stayed at home, or whose car broke, has the same blank runs in both sessions.
    if (times.length === 0) continue;
    const telling = times.length > 1 || times.some(ms => ms % 10 !== 0);
    if (telling) keys.timeCards.add(times.join(' '));
    times.forEach((ms, at) => keys.timeOfRun.set(`${entrant} ${at}`, ms));
    for (const ms of [...times, entry.timeMs, entry.paxMs]) {
      if (ms) keys.times.add(`${entrant} ${ms}`);
    }
    entry.runs.forEach((run, at) => {
      const penalised = run.cones > 0 || (!isTimed(run) && run.status !== 'dns');
      if (penalised) keys.penalties.add(`${entrant} ${at} ${run.cones}`);
    });
  }
  keysOfClasses.set(classes, keys);
  return keys;
}

export function overlapOf(a: readonly ParsedClass[], b: readonly ParsedClass[]): Overlap {
  const [ours, theirs] = [overlapKeys(a), overlapKeys(b)];
  const shared = (kind: Kind): number =>
    [...ours[kind]].filter(key => theirs[kind].has(key)).length;
  const share = (kind: Kind): number =>
    shared(kind) / Math.max(1, Math.min(ours[kind].size, theirs[kind].size));
  const sharedPenalties = shared('penalties');
  const shifts = [...ours.timeOfRun].flatMap(([run, ms]) =>
    theirs.timeOfRun.has(run) ? ms - theirs.timeOfRun.get(run)! : [],
  );
  return {
    entrantShare: share('entrants'),
    classShare: share('classes'),
    timeShare: Math.max(share('times'), share('timeCards')),
    sharedTimes: shared('times'),
    comparedRuns: shifts.length,
    times: [ours.timeOfRun.size, theirs.timeOfRun.size],
    sharedPenalties,
    penaltiesAgree: sharedPenalties * 2 >= Math.max(ours.penalties.size, theirs.penalties.size),
    shifted: shifts.length > 1 && new Set(shifts).size === 1,
  };
}

/** Whether two printings hold the same entries, in any order. */
export function sameResults(a: readonly ParsedClass[], b: readonly ParsedClass[]): boolean {
  const sumOfTimes = (classes: readonly ParsedClass[]): number =>
    sumOf(entriesOf(classes), entry => sumOf(timesOf(entry), ms => ms));
  const lines = (classes: readonly ParsedClass[]): string =>
    classes
      .flatMap(({ entries, code, name, counted, indexed }) =>
        entries.map(entry => JSON.stringify([code, name, counted, indexed, entry])),
      )
      .sort()
      .join();
  // Most printings differ in a time, which is far quicker to see.
  return sumOfTimes(a) === sumOfTimes(b) && lines(a) === lines(b);
}
