import { compareText, groupBy } from '@autocross/rules/collections';
import type { GiveWayIfDue } from '../give-way';
import { Person, type Context } from './person';
import type { NameGroup } from './name-groups';
import { hostOf, modelOf, regionKey, SUPPORT } from './clues';
import { joinByHabit } from './join-by-habit';
import { joinPeople, type Joining } from './join-people';
import { isPartial } from './name';
import { mayBeSeveral, objectionTo } from './objections';
import type { NamedResult } from './evidence';
import type { Signature } from '../sport/driver';

/** Text that says nothing of IDs, so sorting by it gives one order whatever was imported first. */
function describe({ signature, event, classCode, car }: NamedResult): string {
  const { name, town, region, memberNumber } = signature;
  return [event.date, event.name, name, town, region, memberNumber, classCode, car].join('\n');
}

function inFixedOrder(people: Person[]): Person[] {
  const earliest = ({ results }: Person): string =>
    results.map(describe).reduce((a, b) => (a < b ? a : b));
  return people
    .map(person => ({ person, text: earliest(person) }))
    .sort((a, b) => compareText(a.text, b.text))
    .map(({ person }) => person);
}

const isBare = ({ town, memberNumber }: Signature): boolean => town === '' && memberNumber === '';

/** Results that nothing could tell apart, and that therefore go to one namesake together. */
function lotOf(result: NamedResult, { effects }: Context): string {
  const { signature } = result;
  const effect = effects.of.get(result);
  if (effect?.boundBy) return `ruling ${effect.boundBy}`;
  const circumstances = isBare(signature) ? `${hostOf(result)} ${modelOf(result.car)}` : '';
  return `${signature.id} ${circumstances} ${[...(effect?.parties ?? [])]}`;
}

/** The usual case, in which a long person need not be read to know that it cannot be divided. */
function isOneLot(results: readonly NamedResult[], { effects }: Context): boolean {
  const { signature } = results[0]!;
  return (
    effects.of.size === 0 &&
    !isBare(signature) &&
    results.every(result => result.signature === signature)
  );
}

/** One name is one person until something says otherwise. After that, evidence decides. */
async function divideAmongNamesakes(
  results: NamedResult[],
  context: Context,
  joining: Joining,
): Promise<Person[]> {
  const whole = new Person(results, context);
  if (isOneLot(results, context)) return [whole];
  if (!mayBeSeveral(whole, context)) return [whole];
  const lots = [...groupBy(results, result => lotOf(result, context)).values()];
  const people = await joinPeople(inFixedOrder(lots.map(lot => new Person(lot, context))), joining);
  const shared = people.some(one =>
    people.some(other => one !== other && joining.opposed(one, other)),
  );
  return shared ? joinByHabit(people, joining) : [whole];
}

/** Where a partial name is taken for one person's: at one club, or with no club known in one car. */
function reachOf(result: NamedResult): string {
  const { event, classCode, car } = result;
  return (
    regionKey(hostOf(result)) || `${event.locationName} ${classCode} ${modelOf(car) || event.id}`
  );
}

function joinBound(people: Person[], { effects }: Context): Person[] {
  const byRuling = new Map<number, Person>();
  for (const person of people) {
    for (const result of [...person.results]) {
      const ruling = effects.of.get(result)?.boundBy;
      if (!ruling) continue;
      const first = byRuling.get(ruling)?.current ?? person.current;
      byRuling.set(ruling, first);
      if (first !== person.current) first.absorb(person.current);
    }
  }
  return people.filter(person => person.current === person);
}

/** Decides who is who among the results of one name group. */
export async function groupResults(
  nameGroup: NameGroup,
  context: Context,
  giveWayIfDue: GiveWayIfDue,
): Promise<Person[]> {
  const opposed = (a: Person, b: Person): boolean => objectionTo(a, b, context) !== null;
  let people: Person[] = [];
  const joining = { eligible: () => true, opposed, giveWayIfDue };
  for (const results of nameGroup.results.values()) {
    if (results.length === 0) continue;
    const isShort = results.every(({ signature }) => isPartial(context.index.nameOf(signature)));
    for (const part of isShort ? groupBy(results, reachOf).values() : [results]) {
      people = people.concat(await divideAmongNamesakes(part, context, joining));
    }
  }
  if (context.effects.of.size > 0) people = joinBound(people, context);
  if (people.length === 1) return people;

  // A son often takes his father's name and town, so a suffix needs a car or a number as well.
  const areKin = (a: Person, b: Person): boolean =>
    [...a.names].some(one =>
      [...b.names].some(
        other =>
          (one.key === other.key || nameGroup.kin.get(one.key)?.includes(other.key)) &&
          (one.suffix === other.suffix || a.shares('car', b) || a.shares('member number', b)),
      ),
    );
  const eligible = (a: Person, b: Person): boolean =>
    SUPPORT.some(kind => a.shares(kind, b)) && areKin(a, b);
  // Two spellings of a Sr. go together first, before a bare name can lay claim to either.
  const suffixed = people.filter(({ names }) => [...names].some(({ suffix }) => suffix));
  await joinPeople(inFixedOrder(suffixed), { eligible, opposed, giveWayIfDue });
  const left = people.filter(person => person.current === person);
  return joinPeople(inFixedOrder(left), { eligible, opposed, giveWayIfDue });
}
