import { pacer } from '../pacer';
import { Person, type Context } from './person';
import { CLUE_KINDS, SUPPORT, type ClueKind } from './clues';
import { addTo } from './collections';
import { isCloseEnoughToJoin, type Likeness } from './likeness';
import { nameIndexOf, type NameIndex, type Spelling } from './name-index';
import { objectionTo, type Objection } from './objections';
import { resultsOfDriver } from './records';
import type { Evidence } from './evidence';
import type { DriverRecord } from '../sport/driver';
import { effectsOf, rulingsBySpelling, type Ruling } from './ruling';

type Resemblance = Likeness | 'same name' | 'same member number';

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

/** Each group of drivers with the groups that resemble it. */
async function* lookalikes(
  evidence: Evidence,
  index: NameIndex,
  pace: () => Promise<void> | undefined,
): AsyncGenerator<[DriverRecord[], [DriverRecord[], Resemblance][]]> {
  const bySpelling = new Map<Spelling | undefined, DriverRecord[]>();
  const byMember = new Map<string | undefined, DriverRecord[]>();
  for (const driver of evidence.drivers) {
    if (!driver || driver.mergedInto !== null) continue;
    const spellings = driver.signatureIds.map(id => index.spellingOf(id));
    for (const spelling of new Set(spellings)) addTo(bySpelling, spelling, driver);
    const numbers = driver.signatureIds.map(id => index.signature(id)?.memberNumber);
    for (const number of new Set(numbers)) addTo(byMember, number, driver);
    await pace();
  }
  for (const [spelling, drivers] of bySpelling) {
    const near = spelling ? [...index.looselyNear(spelling)] : [];
    const others = near.map(([other, likeness]): [DriverRecord[], Resemblance] => [
      bySpelling.get(other) ?? [],
      likeness,
    ]);
    yield [drivers, [[drivers, 'same name'], ...others]];
  }
  for (const [number, drivers] of byMember) {
    if (/[1-8]/.test(number ?? '')) yield [drivers, [[drivers, 'same member number']]];
  }
}

function isWorthALook(resemblance: Resemblance, shared: ClueKind[]): boolean {
  if (resemblance === 'same member number') return shared.includes('member number');
  if (resemblance === 'same name' || isCloseEnoughToJoin(resemblance)) return true;
  return shared.some(kind => SUPPORT.includes(kind));
}

/** The pairs that were left apart for want of evidence, the likeliest first. */
export async function doubtfulPairs(
  evidence: Evidence,
  rulings: readonly Ruling[],
): Promise<DoubtfulPair[]> {
  const index = await nameIndexOf(evidence.signatures);
  const pace = pacer();
  const pairs: DoubtfulPair[] = [];
  const seen = new Set<string>();
  const rulingsOf = rulingsBySpelling(rulings, index);

  const compare = (one: DriverRecord, other: DriverRecord, resemblance: Resemblance): void => {
    const [ours, theirs] = [resultsOfDriver(evidence, one), resultsOfDriver(evidence, other)];
    if (ours.length === 0 || theirs.length === 0) return;
    const bearing = one.signatureIds.flatMap(id => rulingsOf.get(index.spellingOf(id)) ?? []);
    const effects = effectsOf([...new Set(bearing)], [...ours, ...theirs], index);
    const context: Context = { index, effects };
    const [a, b] = [new Person(ours, context), new Person(theirs, context)];
    const against = objectionTo(a, b, context);
    if (CONCLUSIVE.includes(against)) return;
    const shared = CLUE_KINDS.filter(kind => a.shares(kind, b));
    if (!isWorthALook(resemblance, shared)) return;
    pairs.push({ drivers: [one, other], resemblance, shared, against, weight: a.evidenceWith(b) });
  };

  for await (const [drivers, groups] of lookalikes(evidence, index, pace)) {
    for (const [others, resemblance] of groups) {
      for (const one of drivers) {
        for (const other of others) {
          const key = one.id < other.id ? `${one.id} ${other.id}` : `${other.id} ${one.id}`;
          if (one === other || seen.has(key)) continue;
          seen.add(key);
          compare(one, other, resemblance);
          await pace();
        }
      }
    }
    await pace();
  }
  return pairs.sort((a, b) => b.weight - a.weight || a.drivers[0].id - b.drivers[0].id);
}
