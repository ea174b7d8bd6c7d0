import { timeSlicer } from '../give-way';
import { Person, type Context } from './person';
import { CLUE_KINDS, SUPPORT, type ClueKind } from './clues';
import { isCloseEnoughToJoin } from './likeness';
import { lookalikes, pairsAmong, type Resemblance } from './lookalikes';
import { nameIndexOf } from './name-index';
import { objectionTo, type Objection } from './objections';
import { resultsOfDriver } from './records';
import type { Evidence } from './evidence';
import type { DriverRecord } from '../sport/driver';
import { effectsOf, rulingsBySpelling, type Ruling } from './ruling';

/** Two drivers who may be one person. */
export interface DoubtfulPair {
  drivers: [DriverRecord, DriverRecord];
  resemblance: Resemblance;
  shared: ClueKind[];
  against: Objection | null;
  weight: number;
}

/** These settle that two drivers are two people. A member number or a date can be mistyped. */
const CONCLUSIVE: readonly (Objection | null)[] = ['ruling', 'name', 'same event'];

function isWorthALook(resemblance: Resemblance, shared: ClueKind[]): boolean {
  if (resemblance === 'same member number') return shared.includes('member number');
  if (resemblance === 'same name' || isCloseEnoughToJoin(resemblance)) return true;
  return shared.some(kind => SUPPORT.includes(kind));
}

export function likeliestFirst(pairs: DoubtfulPair[]): DoubtfulPair[] {
  return pairs.sort((a, b) => b.weight - a.weight || a.drivers[0].id - b.drivers[0].id);
}

/** The pairs that were left apart for want of evidence, and that hold a wanted driver. */
export async function doubtfulPairs(
  evidence: Evidence,
  rulings: readonly Ruling[],
  isWanted: (driver: DriverRecord) => boolean = () => true,
): Promise<DoubtfulPair[]> {
  const index = await nameIndexOf(evidence.signatures);
  const giveWayIfDue = timeSlicer();
  const pairs: DoubtfulPair[] = [];
  const seen = new Set<string>();
  const rulingsOf = rulingsBySpelling(rulings, index);

  for await (const group of lookalikes(evidence, index, giveWayIfDue)) {
    if (!group.drivers.some(isWanted) && !group.others.some(isWanted)) continue;
    const drivers = [...new Set([...group.drivers, ...group.others])];
    const results = drivers.map(driver => resultsOfDriver(evidence, driver));
    const bearing = drivers.flatMap(({ signatureIds }) =>
      signatureIds.flatMap(id => rulingsOf.get(index.spellingOf(id)) ?? []),
    );
    const context: Context = {
      index,
      effects: effectsOf([...new Set(bearing)], results.flat(), index),
    };
    const people = new Map(
      drivers.map((driver, at) => [driver, new Person(results[at]!, context)]),
    );
    // Namesakes share the name itself, so that each is in some pair.
    const cluesOf = (driver: DriverRecord): string[] => [
      'name',
      ...SUPPORT.flatMap(kind =>
        [...people.get(driver)!.clues[kind]].map(clue => `${kind} ${clue}`),
      ),
    ];

    for (const [one, other] of pairsAmong(group, cluesOf)) {
      if (!isWanted(one) && !isWanted(other)) continue;
      await giveWayIfDue();
      const key = one.id < other.id ? `${one.id} ${other.id}` : `${other.id} ${one.id}`;
      const [a, b] = [people.get(one)!, people.get(other)!];
      if (a === b || seen.has(key) || !a.results.length || !b.results.length) continue;
      seen.add(key);
      const objection = objectionTo(a, b, context);
      const shared = CLUE_KINDS.filter(kind => a.shares(kind, b));
      if (CONCLUSIVE.includes(objection) || !isWorthALook(group.resemblance, shared)) continue;
      const against = objection === 'left out of a merge' ? null : objection;
      const { resemblance } = group;
      pairs.push({
        drivers: [one, other],
        resemblance,
        shared,
        against,
        weight: a.evidenceWith(b),
      });
    }
    await giveWayIfDue();
  }
  return likeliestFirst(pairs);
}
