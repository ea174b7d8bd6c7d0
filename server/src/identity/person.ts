import { addTo, overlap } from '@autocross/rules/collections';
import { CLUE_KINDS, CLUE_WEIGHTS, cluesOf, memberNumberOf } from './clues';
import type { ClueKind, Clues, MemberNumber } from './clues';
import type { Name } from './name';
import type { NameIndex } from './name-index';
import type { NamedResult } from './evidence';
import type { RulingEffects } from './ruling';

/** What is known about the results being decided. */
export interface Context {
  index: NameIndex;
  effects: RulingEffects;
}

/** Results taken to be one person's. Most are never compared, so the rest is worked out on demand. */
export class Person {
  /** The person that took this one in. */
  private successor: Person | null = null;
  private knownClues: Clues | null = null;
  private knownDays: Map<string, NamedResult[]> | null = null;
  readonly results: NamedResult[] = [];
  readonly names = new Set<Name>();
  readonly members = new Map<string, MemberNumber>();
  /** See `RulingEffect.sides`. */
  readonly sides = new Set<number>();
  /** See `RulingEffect.parties`. */
  readonly parties = new Map<number, Set<number>>();

  constructor(results: readonly NamedResult[], { index, effects }: Context) {
    for (const result of results) {
      const isNew = result.signature !== this.results.at(-1)?.signature;
      this.results.push(result);
      if (isNew) this.names.add(index.nameOf(result.signature));
      const member = result.signature.memberNumber && memberNumberOf(result);
      if (member) this.members.set(`${member.series} ${member.number} ${member.relative}`, member);
      const effect = effects.of.size > 0 ? effects.of.get(result) : undefined;
      effect?.sides.forEach(side => this.sides.add(side));
      effect?.parties.forEach((party, merge) => this.noteParty(merge, party));
    }
  }

  private noteParty(merge: number, party: number): void {
    this.parties.set(merge, (this.parties.get(merge) ?? new Set<number>()).add(party));
  }

  /** This person, or the one that it has become part of. */
  get current(): Person {
    return this.successor ? (this.successor = this.successor.current) : this;
  }

  get clues(): Clues {
    return (this.knownClues ??= cluesOf(this.results));
  }

  /** Results by the first and the last day of their events. */
  get days(): Map<string, NamedResult[]> {
    return (this.knownDays ??= addDays(new Map(), this.results));
  }

  absorb(other: Person): void {
    other.successor = this;
    for (const result of other.results) this.results.push(result);
    for (const name of other.names) this.names.add(name);
    for (const [key, member] of other.members) this.members.set(key, member);
    for (const side of other.sides) this.sides.add(side);
    for (const [merge, parties] of other.parties)
      parties.forEach(party => this.noteParty(merge, party));
    if (this.knownDays) addDays(this.knownDays, other.results);
    for (const kind of this.knownClues ? CLUE_KINDS : []) {
      for (const clue of other.clues[kind]) this.clues[kind].add(clue);
    }
  }

  shares(kind: ClueKind, other: Person): boolean {
    return overlap(this.clues[kind], other.clues[kind]);
  }

  /** The weight of everything that the two have in common. */
  evidenceWith(other: Person): number {
    let weight = 0;
    for (const kind of CLUE_KINDS) if (this.shares(kind, other)) weight += CLUE_WEIGHTS[kind];
    return weight;
  }
}

function addDays(
  days: Map<string, NamedResult[]>,
  results: readonly NamedResult[],
): Map<string, NamedResult[]> {
  for (const result of results) {
    const { date, endDate } = result.event;
    addTo(days, date, result);
    if (endDate !== date) addTo(days, endDate, result);
  }
  return days;
}
