import { addTo } from '@autocross/rules/collections';
import { seasonOf } from '@autocross/rules/event';
import { makeOf } from './clues';
import type { NamedResult } from './evidence';
import type { Joining } from './join-people';
import type { Person } from './person';

/** A class is a driver's usual one with this many results in it, within this many seasons. */
const USUAL_FROM = 3;
const SEASONS_APART = 4;
/** Among more regulars than this, a class says nothing. */
const MOST_REGULARS = 20;

const isUnplaced = ({ clues }: Person): boolean =>
  clues.town.size === 0 && clues['member number'].size === 0;

function isHabit(result: NamedResult, inClass: readonly NamedResult[]): boolean {
  const season = seasonOf(result.event.date);
  const near = inClass.filter(
    ({ event }) => Math.abs(seasonOf(event.date) - season) <= SEASONS_APART,
  );
  const make = makeOf(result.car);
  return near.length >= USUAL_FROM && (!make || near.some(({ car }) => makeOf(car) === make));
}

/**
 * A few results with no town or member number go to the one namesake who was then a regular in
 * their class, unless the car is of a make that the regular never drove there.
 */
export async function joinByHabit(
  people: Person[],
  { opposed, giveWayIfDue }: Joining,
): Promise<Person[]> {
  const regulars = new Map<string, { person: Person; inClass: NamedResult[] }[]>();
  for (const person of people) {
    const byClass = new Map<string, NamedResult[]>();
    for (const result of person.results) addTo(byClass, result.classCode, result);
    for (const [code, inClass] of byClass) {
      if (inClass.length >= USUAL_FROM) addTo(regulars, code, { person, inClass });
    }
  }
  for (const stray of people.filter(one => one.results.length < USUAL_FROM && isUnplaced(one))) {
    const hosts = new Set(
      stray.results.flatMap(result => {
        const inItsClass = regulars.get(result.classCode) ?? [];
        if (inItsClass.length > MOST_REGULARS) return [];
        return inItsClass
          .filter(({ inClass }) => isHabit(result, inClass))
          .map(({ person }) => person);
      }),
    );
    const [host, ...rivals] = [...hosts].filter(person => !opposed(person, stray));
    if (host && rivals.length === 0) host.absorb(stray);
    await giveWayIfDue();
  }
  return people.filter(person => person.current === person);
}
