import { overlap } from '@autocross/rules/collections';
import { millisecondsInDay } from 'date-fns/constants';
import type { Person, Context } from './person';
import {
  hostOf,
  makeOf,
  modelOf,
  placeOf,
  regionKey,
  SUPPORT,
  townsDiffer,
  type MemberNumber,
} from './clues';
import { contradict } from './likeness';
import { differ, isPartial } from './name';
import type { NamedResult } from './evidence';

/** Why two sets of results cannot be one person's. */
export type Objection =
  'ruling' | 'name' | 'same event' | 'member number' | 'same day' | 'left out of a merge';

/** At a longer event each class runs on only some of the days. */
const LONGEST_WEEKEND = 3;

/** The same name twice in an event is a second entry, unless something printed says otherwise. */
function areTwoEntrants(a: NamedResult, b: NamedResult, { index, effects }: Context): boolean {
  const [one, other] = [a.signature, b.signature];
  if (effects.merged.some(ids => ids.has(one.id) && ids.has(other.id))) return false;
  if (isPartial(index.nameOf(one)) && differ(modelOf(a.car), modelOf(b.car))) return true;
  return (
    one !== other &&
    (index.nameOf(one).key !== index.nameOf(other).key ||
      townsDiffer(placeOf(one.town), placeOf(other.town)) ||
      differ(regionKey(one.region), regionKey(other.region)))
  );
}

function isWeekend({ event: { date, endDate } }: NamedResult): boolean {
  return (
    date === endDate || Date.parse(endDate) - Date.parse(date) < LONGEST_WEEKEND * millisecondsInDay
  );
}

function areFarApart(a: NamedResult, b: NamedResult): boolean {
  const [here, there] = [placeOf(a.event.locationName), placeOf(b.event.locationName)];
  const far =
    here.state && there.state
      ? here.state !== there.state
      : differ(regionKey(hostOf(a)), regionKey(hostOf(b)));
  if (!far || !isWeekend(a) || !isWeekend(b)) return false;
  // One car in two places is one event filed twice, or a wrong date.
  return modelOf(a.car) === '' || modelOf(a.car) !== modelOf(b.car);
}

function clash(a: NamedResult, b: NamedResult, context: Context): 'same event' | 'same day' | null {
  if (a.event.id === b.event.id) return areTwoEntrants(a, b, context) ? 'same event' : null;
  return areFarApart(a, b) ? 'same day' : null;
}

function areOtherMembers(a: MemberNumber, b: MemberNumber): boolean {
  return a.series === b.series && (a.number !== b.number || differ(a.relative, b.relative));
}

function holdOtherNumbers(a: Person, b: Person): boolean {
  let differing = false;
  for (const one of a.members.values()) {
    for (const other of b.members.values()) {
      if (areOtherMembers(one, other)) differing = true;
      else if (one.series === other.series) return false;
    }
  }
  return differing;
}

function clashBetween(a: Person, b: Person, context: Context): 'same event' | 'same day' | null {
  if (a.results.length > b.results.length) return clashBetween(b, a, context);
  let found: 'same day' | null = null;
  for (const [day, results] of a.days) {
    for (const other of b.days.get(day) ?? []) {
      for (const result of results) {
        const kind = clash(result, other, context);
        if (kind === 'same event') return kind;
        found ??= kind;
      }
    }
  }
  return found;
}

function sharesMakeInClass(a: Person, b: Person): boolean {
  const makesOf = ({ results }: Person): Set<string> =>
    new Set(
      results.flatMap(({ classCode, car }) => (makeOf(car) ? `${classCode} ${makeOf(car)}` : [])),
    );
  return overlap(makesOf(a), makesOf(b));
}

/** The firmest objection, if there is one. */
export function objectionTo(a: Person, b: Person, context: Context): Objection | null {
  for (const side of a.sides) if (b.sides.has(-side)) return 'ruling';
  for (const one of a.names) for (const other of b.names) if (contradict(one, other)) return 'name';
  const met = clashBetween(a, b, context);
  if (met === 'same event') return met;
  if (holdOtherNumbers(a, b)) return 'member number';
  // Files carry wrong dates, so support, or one make in one class, outweighs the calendar.
  if (met && !SUPPORT.some(kind => a.shares(kind, b)) && !sharesMakeInClass(a, b)) return met;
  for (const [merge, parties] of a.parties) {
    const theirs = b.parties.get(merge);
    if (theirs && !overlap(parties, theirs)) return 'left out of a merge';
  }
  return null;
}

/** False for the usual name, whose results give no sign of a second person. */
export function mayBeSeveral(person: Person, context: Context): boolean {
  if (person.sides.size > 0 || [...person.parties.values()].some(({ size }) => size > 1))
    return true;
  const members = [...person.members.values()];
  if (members.some(one => members.some(other => areOtherMembers(one, other)))) return true;
  for (const results of person.days.values()) {
    if (results.length === 1) continue;
    const clashes = (one: NamedResult, at: number): boolean =>
      results.some((other, next) => next > at && clash(one, other, context));
    if (results.some(clashes)) return true;
  }
  return false;
}
