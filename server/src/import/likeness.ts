import { hash } from 'node:crypto';
import { foldedWords } from '@autocross/rules/fold';
import type { ParsedClass, ParsedEntry } from './parsed-event';

/** How much two files have in common. Shares are of the one that has less. */
export interface Likeness {
  entrantShare: number;
  timeShare: number;
  /** Times that the same person set in both. Chance gives hardly any. */
  sharedRuns: number;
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

function marksOf(
  classes: readonly ParsedClass[],
): Record<'entrants' | 'times' | 'runs', Set<string>> {
  const marks = { entrants: new Set<string>(), times: new Set<string>(), runs: new Set<string>() };
  for (const entry of classes.flatMap(({ entries }) => entries)) {
    const entrant = foldedWords(entry.name).sort().join(' ');
    marks.entrants.add(entrant);
    for (const ms of timesOf(entry)) marks.times.add(`${ms}`);
    for (const ms of [...timesOf(entry), entry.timeMs]) if (ms) marks.runs.add(`${entrant} ${ms}`);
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
  return {
    entrantShare: share('entrants'),
    timeShare: share('times'),
    sharedRuns: shared(ours.runs, theirs.runs),
  };
}
