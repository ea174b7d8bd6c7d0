import { timeSlicer } from '../give-way';
import { NameGroups } from './name-groups';
import { describeDriver, describeFormerDriver } from './describe-driver';
import { groupResults } from './group-results';
import { holdersOf } from './holders';
import { keepIds } from './keep-ids';
import { nameIndexOf } from './name-index';
import type { Identification, Evidence } from './evidence';
import type { DriverRecord } from '../sport/driver';
import { effectsOf, type Ruling } from './ruling';
import { withheldAmong } from './withhold';

const HIDDEN_NAME = 'Name withheld';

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
  evidence: Evidence,
  rulings: readonly Ruling[],
): void {
  for (const { driverIds, decision } of rulings) {
    if (decision.kind !== 'rename' && decision.kind !== 'hide') continue;
    let id = driverIds[0] ?? 0;
    for (let next; (next = (decided.get(id) ?? evidence.drivers[id])?.mergedInto);) id = next;
    const driver = decided.get(id);
    if (!driver || driver.hidden) continue;
    decided.set(id, decision.kind === 'hide' ? withheld(driver) : renamed(driver, decision.name));
  }
}

/**
 * Works out afresh everyone whom the touched signatures could affect. Who is who depends only on
 * the results and the rulings (oldest first), and the IDs on what the evidence had before.
 */
export async function identify(
  evidence: Evidence,
  rulings: readonly Ruling[],
  touched: ReadonlySet<number>,
): Promise<Identification> {
  const index = await nameIndexOf(evidence.signatures);
  const giveWayIfDue = timeSlicer();
  const nameGroups = new NameGroups(
    evidence,
    index,
    await holdersOf(evidence.drivers),
    rulings,
    touched,
  );
  const decided = new Map<number, DriverRecord>();
  const assignments: Identification['assignments'] = [];
  let lastId = evidence.lastDriverId;

  for await (const nameGroup of nameGroups.all(giveWayIfDue)) {
    const ruled = nameGroup.rulings.size > 0 ? [...nameGroup.results.values()].flat() : [];
    const context = { index, effects: effectsOf([...nameGroup.rulings], ruled, index) };
    const people = await groupResults(nameGroup, context, giveWayIfDue);
    const { recordOf, heirOf } = keepIds(people, nameGroup, index);
    const ids = new Map(people.map(person => [person, recordOf.get(person)?.id ?? ++lastId]));
    const hidden = withheldAmong(ids, nameGroup.rulings, context);

    for (const [person, id] of ids) {
      const { results } = person;
      const driver = { id, ...describeDriver(results, index), hidden: false, mergedInto: null };
      decided.set(id, hidden.has(person) ? withheld(driver) : driver);
      for (const { event, row, driverId } of results) {
        if (driverId !== id) assignments.push({ eventId: event.id, row, driverId: id });
      }
      await giveWayIfDue();
    }
    for (const record of nameGroup.drivers) {
      if (decided.has(record.id)) continue;
      const heir = heirOf.get(record);
      const mergedInto = (heir && ids.get(heir)) ?? record.mergedInto;
      const description = describeFormerDriver(record, index);
      decided.set(record.id, { id: record.id, ...description, hidden: false, mergedInto });
    }
  }

  applyNameRulings(decided, evidence, rulings);
  const drivers: DriverRecord[] = [];
  for (const driver of decided.values()) {
    if (contentOf(driver) !== contentOf(evidence.drivers[driver.id])) drivers.push(driver);
    await giveWayIfDue();
  }
  return { drivers, assignments };
}
