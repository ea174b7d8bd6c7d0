import { addTo } from '@autocross/rules/collections';
import type { GiveWayIfDue } from '../give-way';
import type { Person } from './person';
import { CLUE_KINDS, CLUE_WEIGHTS } from './clues';

export interface Joining {
  /** Whether the two could be joined on their evidence, objections aside. */
  eligible(a: Person, b: Person): boolean;
  opposed(a: Person, b: Person): boolean;
  giveWayIfDue: GiveWayIfDue;
}

/** Strong evidence is acted on first, so that weak evidence is weighed against all of a person's results. */
const BARS = [CLUE_WEIGHTS['member number'], CLUE_WEIGHTS.town, 20, CLUE_WEIGHTS.state];
/** How far one namesake's evidence must lead another's. A shared class alone decides nothing. */
const CLEAR_LEAD = CLUE_WEIGHTS.class + 1;
/** A clue that this many people of one name share tells none of them apart. */
const MOST_SHARERS = 300;

function sharersOf(people: readonly Person[]): Map<Person, Set<Person>> {
  const sharers = new Map(people.map(person => [person, new Set<Person>()]));
  for (const kind of CLUE_KINDS) {
    if (kind === 'class' || kind === 'club and car') continue;
    const holders = new Map<string, Person[]>();
    for (const person of people)
      for (const clue of person.clues[kind]) addTo(holders, clue, person);
    for (const group of holders.values()) {
      if (group.length > MOST_SHARERS) continue;
      for (const one of group) for (const other of group) sharers.get(one)?.add(other);
    }
  }
  return sharers;
}

/** Joins every pair whose evidence reaches the bar, unless a third person has as good a claim. */
async function joinAbove(bar: number, people: Person[], joining: Joining): Promise<Person[]> {
  const sharers = sharersOf(people);
  const places = new Map(people.map((person, place) => [person, place]));
  const pairs: { one: Person; other: Person; weight: number }[] = [];
  for (const [one, others] of sharers) {
    for (const other of others) {
      if ((places.get(one) ?? 0) >= (places.get(other) ?? 0)) continue;
      const weight = one.evidenceWith(other);
      if (weight >= bar) pairs.push({ one, other, weight });
    }
    await joining.giveWayIfDue();
  }

  const canJoin = (a: Person, b: Person): boolean =>
    a !== b && joining.eligible(a, b) && !joining.opposed(a, b);
  const isContested = (person: Person, suitor: Person): boolean => {
    const toBeat = person.evidenceWith(suitor) - CLEAR_LEAD;
    return [...(sharers.get(person) ?? [])].some(
      ({ current: rival }) =>
        rival !== suitor &&
        person.evidenceWith(rival) > toBeat &&
        canJoin(person, rival) &&
        joining.opposed(suitor, rival),
    );
  };

  for (const pair of pairs.sort((a, b) => b.weight - a.weight)) {
    const [one, other] = [pair.one.current, pair.other.current];
    if (canJoin(one, other) && !isContested(one, other) && !isContested(other, one)) {
      one.absorb(other);
      for (const sharer of sharers.get(other) ?? []) sharers.get(one)?.add(sharer);
    }
    await joining.giveWayIfDue();
  }
  return people.filter(person => person.current === person);
}

/** The outcome depends on the order of `people`, so give them in one that imports cannot change. */
export async function joinPeople(people: Person[], joining: Joining): Promise<Person[]> {
  let left = people;
  for (const bar of BARS) {
    for (let before = Infinity; left.length > 1 && left.length < before;) {
      before = left.length;
      left = await joinAbove(bar, left, joining);
    }
  }
  return left;
}
