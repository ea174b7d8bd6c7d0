import { hash } from 'node:crypto';
import { foldedWords } from '@autocross/rules/fold';
import { isTimed } from '@autocross/rules/run';
import type { ParsedClass, ParsedEntry } from './parsed-event';

/** How much two files have in common. Shares are of the one that has less. */
export interface Likeness {
  entrantShare: number;
  timeShare: number;
  /** Times that the same person set in both. Chance gives hardly any. */
  sharedRuns: number;
  /** How many times the file with fewer has. */
  fewestTimes: number;
  /** Entrants in each file, in the order given. */
  entrants: [number, number];
  /** Cones and DNFs on the same run of the same person, which a second event does not repeat. */
  sharedPenalties: number;
  /** Those are at least half of each file's, or neither has any. */
  penaltiesAgree: boolean;
  /** Every run that both have differs by one amount, as when a timer's offset is mended. */
  shifted: boolean;
}

export function fingerprintOf(classes: readonly ParsedClass[]): string {
  return hash('sha256', JSON.stringify(classes), 'base64url');
}

export function sameWords(a: string | null, b: string | null): boolean {
  return a !== null && b !== null && foldedWords(a).join('') === foldedWords(b).join('');
}

function timesOf({ runs, timeMs, paxMs }: ParsedEntry): number[] {
  return (runs.length ? runs.map(run => run.rawMs) : [timeMs ?? paxMs]).filter(ms => ms !== null);
}

type Marks = Record<'entrants' | 'times' | 'runs' | 'penalties', Set<string>> & {
  /** By entrant and run number. */
  timeOfRun: Map<string, number>;
};

function marksOf(classes: readonly ParsedClass[]): Marks {
  const marks: Marks = {
    entrants: new Set(),
    times: new Set(),
    runs: new Set(),
    penalties: new Set(),
    timeOfRun: new Map(),
  };
  for (const entry of classes.flatMap(({ entries }) => entries)) {
    const entrant = foldedWords(entry.name).sort().join(' ');
    const times = timesOf(entry);
    marks.entrants.add(entrant);
    times.forEach((ms, at) => {
      marks.times.add(`${ms}`);
      marks.timeOfRun.set(`${entrant} ${at}`, ms);
    });
    for (const ms of [...times, entry.timeMs]) if (ms) marks.runs.add(`${entrant} ${ms}`);
    entry.runs.forEach((run, at) => {
      if (run.cones || !isTimed(run)) marks.penalties.add(`${entrant} ${at} ${run.cones}`);
    });
  }
  return marks;
}

function shared(a: Set<string>, b: Set<string>): number {
  return [...a].filter(mark => b.has(mark)).length;
}

export function likenessOf(a: readonly ParsedClass[], b: readonly ParsedClass[]): Likeness {
  const [ours, theirs] = [marksOf(a), marksOf(b)];
  const share = (kind: 'entrants' | 'times'): number =>
    shared(ours[kind], theirs[kind]) / Math.max(1, Math.min(ours[kind].size, theirs[kind].size));
  const sharedPenalties = shared(ours.penalties, theirs.penalties);
  const shifts = [...ours.timeOfRun].flatMap(([run, ms]) =>
    theirs.timeOfRun.has(run) ? ms - theirs.timeOfRun.get(run)! : [],
  );
  return {
    entrantShare: share('entrants'),
    timeShare: share('times'),
    sharedRuns: shared(ours.runs, theirs.runs),
    fewestTimes: Math.min(ours.times.size, theirs.times.size),
    entrants: [ours.entrants.size, theirs.entrants.size],
    sharedPenalties,
    penaltiesAgree: sharedPenalties * 2 >= Math.max(ours.penalties.size, theirs.penalties.size),
    shifted: new Set(shifts).size === 1,
  };
}
