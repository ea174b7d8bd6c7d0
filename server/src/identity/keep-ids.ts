import { best, countOne } from '@autocross/rules/collections';
import type { Person } from './person';
import type { NameGroup } from './name-groups';
import { isCloseEnoughToJoin, likenessOf } from './likeness';
import type { NameIndex } from './name-index';
import type { DriverRecord } from '../sport/driver';

export interface KeptIds {
  /** A person that is missing here is a new driver. */
  recordOf: Map<Person, DriverRecord>;
  /** The person that each lost ID now leads to. */
  heirOf: Map<DriverRecord, Person>;
}

interface Claim {
  person: Person;
  record: DriverRecord;
  strength: number;
}

/** The results that a split leaves behind keep the driver's ID, however few they are. */
function timesLeftBehind({ person, record }: Claim, { rulings }: NameGroup): number {
  return [...rulings].filter(
    ({ id, driverIds }) => driverIds[0] === record.id && person.sides.has(-id),
  ).length;
}

function claimsByResults(people: Person[], records: DriverRecord[]): Claim[] {
  const byId = new Map(records.map(record => [record.id, record]));
  return people.flatMap(person => {
    const counts = new Map<number, number>();
    for (const { driverId } of person.results) countOne(counts, driverId);
    return [...counts].flatMap(([id, strength]) => {
      const record = byId.get(id);
      return record ? [{ person, record, strength }] : [];
    });
  });
}

/** The share of their signatures that the two have in common. */
function signatureShare(person: Person, record: DriverRecord): number {
  const ids = new Set(person.results.map(result => result.signature.id));
  const common = record.signatureIds.filter(id => ids.has(id)).length;
  return common / (ids.size + record.signatureIds.length - common);
}

/** How much a person resembles the last holder of an unused ID. */
function resemblance(person: Person, record: DriverRecord, index: NameIndex): number {
  const share = signatureShare(person, record);
  if (share > 0) return 2 + share;
  if (record.mergedInto !== null || person.results.every(result => result.driverId !== 0)) return 0;
  const signatures = record.signatureIds.flatMap(id => index.signature(id) ?? []);
  if (person.members.size > 0 && signatures.some(({ memberNumber }) => memberNumber !== '')) {
    const numbers = new Set(person.results.map(result => result.signature.memberNumber));
    if (!signatures.some(({ memberNumber }) => numbers.has(memberNumber))) return 0;
  }
  const pairs = signatures.flatMap(signature =>
    [...person.names].map(name => [name, index.nameOf(signature)] as const),
  );
  if (pairs.some(([one, other]) => one.key === other.key)) return 2;
  return pairs.some(([one, other]) => isCloseEnoughToJoin(likenessOf(one, other))) ? 1 : 0;
}

/**
 * A merge that comes apart gives each part its own ID back, even if the part that was merged away
 * has since become the larger. The other part is known by having the oldest signature of its own.
 */
function reclaims({ person, record }: Claim, claims: Claim[], unused: DriverRecord[]): boolean {
  return unused.some(former => {
    if (former.mergedInto !== record.id || signatureShare(person, former) === 0) return false;
    const oldestOwn = ({ results }: Person): number =>
      results
        .map(result => result.signature.id)
        .filter(id => !former.signatureIds.includes(id))
        .reduce((a, b) => Math.min(a, b), Infinity);
    return claims.some(
      rival =>
        rival.record === record &&
        signatureShare(rival.person, former) === 0 &&
        oldestOwn(rival.person) < oldestOwn(person),
    );
  });
}

/** Each person keeps the ID that most of its results had, or else takes back one that it once had. */
export function keepIds(people: Person[], nameGroup: NameGroup, index: NameIndex): KeptIds {
  const records = [...nameGroup.drivers];
  const recordOf = new Map<Person, DriverRecord>();
  const taken = new Set<DriverRecord>();
  const strongestFirst = (a: Claim, b: Claim): number =>
    timesLeftBehind(b, nameGroup) - timesLeftBehind(a, nameGroup) ||
    b.strength - a.strength ||
    a.record.id - b.record.id;
  const grant = (claims: Claim[]): void => {
    for (const { person, record } of claims.sort(strongestFirst)) {
      if (recordOf.has(person) || taken.has(record)) continue;
      recordOf.set(person, record);
      taken.add(record);
    }
  };

  const claims = claimsByResults(people, records);
  const inUse = new Set(claims.map(claim => claim.record));
  const unused = records.filter(record => !inUse.has(record));
  grant(claims.filter(claim => !reclaims(claim, claims, unused)));
  const resemblances = unused
    .flatMap(record =>
      people.map(person => ({ person, record, strength: resemblance(person, record, index) })),
    )
    .filter(claim => claim.strength > 0);
  grant(resemblances);

  const heirOf = new Map<DriverRecord, Person>();
  for (const record of records) {
    if (taken.has(record) || record.mergedInto !== null) continue;
    // With no results left, only a corrected spelling leads on. A namesake inherits nothing.
    const own = (
      inUse.has(record) ? claims : resemblances.filter(claim => claim.strength === 1)
    ).filter(claim => claim.record === record);
    const heir = best(own, claim => claim.strength);
    if (heir) heirOf.set(record, heir.person);
  }
  return { recordOf, heirOf };
}
