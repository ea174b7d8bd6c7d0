import type { Archive } from '../archive/archive';
import { type DoubtfulPair, doubtfulPairs, likeliestFirst } from '../identity/doubtful-pairs';
import type { Evidence } from '../identity/evidence';
import { currentRecord } from '../identity/records';
import type { Ruling } from '../identity/ruling';
import { readRulings } from '../identity/stored-rulings';
import type { Services } from '../services';

/** What the pairs were worked out from. */
interface Grounds {
  events: Archive['events'];
  evidence: Evidence;
  rulings: readonly Ruling[];
}

export interface Review extends Grounds {
  pairs: DoubtfulPair[];
}

function inOnlyOne<Item>(
  a: readonly Item[],
  b: readonly Item[],
  keyOf = (item: Item): unknown => item,
): Item[] {
  const [inA, inB] = [new Set(a.map(keyOf)), new Set(b.map(keyOf))];
  return [...a.filter(one => !inB.has(keyOf(one))), ...b.filter(one => !inA.has(keyOf(one)))];
}

/** Everyone whose record, results or rulings differ. */
function changedDrivers(before: Grounds, now: Grounds): Set<number> {
  const changed = new Set<number>();
  now.evidence.drivers.forEach((driver, id) => {
    if (driver !== before.evidence.drivers[id]) changed.add(id);
  });
  for (const { driverIds } of inOnlyOne(before.events, now.events))
    for (const id of driverIds) changed.add(id);
  for (const { driverIds } of inOnlyOne(before.rulings, now.rulings, ({ id }) => id))
    for (const id of driverIds) changed.add(currentRecord(now.evidence, id)?.id ?? id);
  return changed;
}

/** A national archive takes seconds to go through, which nobody would wait for after each ruling. */
async function review(
  { publisher, db }: Services,
  { events }: Archive,
  earlier?: Review,
): Promise<Review> {
  // On a copy of the drivers, so that imports need not wait for it.
  const now = await publisher.withEvidence(async live => ({
    events,
    evidence: { ...live, drivers: live.drivers.slice() },
    rulings: await readRulings(db),
  }));
  if (!earlier) return { ...now, pairs: await doubtfulPairs(now.evidence, now.rulings) };
  const changed = changedDrivers(earlier, now);
  const isChanged = ({ id }: { id: number }): boolean => changed.has(id);
  const standing = earlier.pairs.filter(({ drivers }) => !drivers.some(isChanged));
  const found = await doubtfulPairs(now.evidence, now.rulings, isChanged);
  return { ...now, pairs: likeliestFirst([...standing, ...found]) };
}

const latest = new WeakMap<Services['publisher'], { revision: number; review: Promise<Review> }>();

/** The pairs who may be one person, as of this archive or a later one. */
export function reviewOf(services: Services, archive: Archive): Promise<Review> {
  const { publisher } = services;
  const last = latest.get(publisher);
  if (last && last.revision >= archive.revision) return last.review;
  const next = Promise.resolve(last?.review).then(earlier => review(services, archive, earlier));
  latest.set(publisher, { revision: archive.revision, review: next });
  next.catch(() => latest.delete(publisher));
  return next;
}
