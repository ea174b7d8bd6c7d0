import { pacer } from '../../pacer';
import { Circles } from './circle';
import { describeDriver, describeFormerDriver } from './describe-driver';
import { groupResults } from './group-results';
import { holdersOf } from './holders';
import { keepIds } from './keep-ids';
import { nameIndexOf } from './name-index';
import type { DriverRecord, Identification, Roll } from './roll';
import { bondsOf, type Ruling } from './ruling';

export const HIDDEN_NAME = 'Name withheld';

function withheld(driver: DriverRecord): DriverRecord {
  return { ...driver, name: HIDDEN_NAME, spellings: [], hidden: true };
}

function renamed(driver: DriverRecord, name: string): DriverRecord {
  const spellings = [driver.name, ...driver.spellings].filter(spelling => spelling !== name);
  return { ...driver, name, spellings };
}

function contentOf(driver: DriverRecord | undefined): string {
  if (!driver) return '';
  const { name, region, spellings, hidden, mergedInto, signatureIds } = driver;
  return JSON.stringify([name, region, spellings, hidden, mergedInto, signatureIds]);
}

/** Renames and hidings follow a driver's ID through any merges. */
function applyNameRulings(
  decided: Map<number, DriverRecord>,
  roll: Roll,
  rulings: readonly Ruling[],
): void {
  for (const { driverIds, decision } of rulings) {
    if (decision.kind !== 'rename' && decision.kind !== 'hide') continue;
    let id = driverIds[0] ?? 0;
    for (let next; (next = (decided.get(id) ?? roll.drivers[id])?.mergedInto);) id = next;
    const driver = decided.get(id);
    if (!driver || driver.hidden) continue;
    decided.set(id, decision.kind === 'hide' ? withheld(driver) : renamed(driver, decision.name));
  }
}

/**
 * Works out afresh everyone whom the touched signatures could affect. Who is who depends only on
 * the results and the rulings (oldest first), and the IDs on what the roll had before.
 */
export async function identify(
  roll: Roll,
  rulings: readonly Ruling[],
  touched: ReadonlySet<number>,
): Promise<Identification> {
  const index = await nameIndexOf(roll.signatures);
  const pace = pacer();
  const circles = new Circles(roll, index, await holdersOf(roll.drivers), rulings, touched);
  const decided = new Map<number, DriverRecord>();
  const assignments: Identification['assignments'] = [];
  let lastId = roll.lastDriverId;

  for await (const circle of circles.all(pace)) {
    const ruled = circle.rulings.size > 0 ? [...circle.results.values()].flat() : [];
    const bonds = bondsOf([...circle.rulings], ruled, index);
    const careers = await groupResults(circle, { index, bonds }, pace);
    const { recordOf, heirOf } = keepIds(careers, circle, index);
    const ids = new Map(careers.map(career => [career, recordOf.get(career)?.id ?? ++lastId]));

    for (const [{ results }, id] of ids) {
      const driver = { id, ...describeDriver(results, index), hidden: false, mergedInto: null };
      const isHidden = ruled.length > 0 && results.some(result => bonds.of.get(result)?.hidden);
      decided.set(id, isHidden ? withheld(driver) : driver);
      for (const { event, row, driverId } of results) {
        if (driverId !== id) assignments.push({ eventId: event.id, row, driverId: id });
      }
      await pace();
    }
    for (const record of circle.drivers) {
      if (decided.has(record.id)) continue;
      const heir = heirOf.get(record);
      const mergedInto = (heir && ids.get(heir)) ?? record.mergedInto;
      const description = describeFormerDriver(record, index);
      decided.set(record.id, { id: record.id, ...description, hidden: false, mergedInto });
    }
  }

  applyNameRulings(decided, roll, rulings);
  const drivers: DriverRecord[] = [];
  for (const driver of decided.values()) {
    if (contentOf(driver) !== contentOf(roll.drivers[driver.id])) drivers.push(driver);
    await pace();
  }
  return { drivers, assignments };
}
