import { hash } from 'node:crypto';
import { foldedWords } from '@autocross/rules/fold';
import { isTimed } from '@autocross/rules/run';
import type { ParsedClass, ParsedEntry } from '../sport/parsed-event';

/** How much two files have in common. Shares are of the one that has less. */
export interface Likeness {
  entrantShare: number;
  /**
   * Of times set by the same person, or of entries whose times all agree under any name. One time to
   * the hundredth says nothing without its name: two large fields share a third of those by chance.
   */
  timeShare: number;
  /** Times that the same person set in both. Chance gives hardly any. */
  sharedRuns: number;
  /** How many each file has, in the order given. */
  entrants: [number, number];
  times: [number, number];
  /** Cones and DNFs on the same run of the same person, which a second event does not repeat. */
  sharedPenalties: number;
  /** Those are at least half of each file's, or neither has any. */
  penaltiesAgree: boolean;
  /** The runs that both have, two or more, differ by one amount: a timer's offset was mended. */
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

type Kind = 'entrants' | 'timeCards' | 'runs' | 'penalties';
/** What a file is compared by. */
export type Marks = Record<Kind, Set<string>> & {
  /** By entrant and run number. */
  timeOfRun: Map<string, number>;
};

export function marksOf(classes: readonly ParsedClass[]): Marks {
  const marks: Marks = {
    entrants: new Set(),
    timeCards: new Set(),
    runs: new Set(),
    penalties: new Set(),
    timeOfRun: new Map(),
  };
  for (const entry of classes.flatMap(({ entries }) => entries)) {
    const entrant = foldedWords(entry.name).sort().join(' ');
    const times = timesOf(entry);
    marks.entrants.add(entrant);
    // Someone who stayed at home, or whose car broke, has the same blank runs in both sessions.
    if (times.length === 0) continue;
    const telling = times.length > 1 || times.some(ms => ms % 10 !== 0);
    if (telling) marks.timeCards.add(times.join(' '));
    times.forEach((ms, at) => marks.timeOfRun.set(`${entrant} ${at}`, ms));
    for (const ms of [...times, entry.timeMs]) if (ms) marks.runs.add(`${entrant} ${ms}`);
    entry.runs.forEach((run, at) => {
      const penalised = run.cones > 0 || (!isTimed(run) && run.status !== 'dns');
      if (penalised) marks.penalties.add(`${entrant} ${at} ${run.cones}`);
    });
  }
  return marks;
}

export function likenessOf(ours: Marks, theirs: Marks): Likeness {
  const shared = (kind: Kind): number =>
    [...ours[kind]].filter(mark => theirs[kind].has(mark)).length;
  const share = (kind: Kind): number =>
    shared(kind) / Math.max(1, Math.min(ours[kind].size, theirs[kind].size));
  const sharedPenalties = shared('penalties');
  const shifts = [...ours.timeOfRun].flatMap(([run, ms]) =>
    theirs.timeOfRun.has(run) ? ms - theirs.timeOfRun.get(run)! : [],
  );
  return {
    entrantShare: share('entrants'),
    timeShare: Math.max(share('runs'), share('timeCards')),
    sharedRuns: shared('runs'),
    entrants: [ours.entrants.size, theirs.entrants.size],
    times: [ours.timeOfRun.size, theirs.timeOfRun.size],
    sharedPenalties,
    penaltiesAgree: sharedPenalties * 2 >= Math.max(ours.penalties.size, theirs.penalties.size),
    shifted: shifts.length > 1 && new Set(shifts).size === 1,
  };
}
