import createHttpError from 'http-errors';
import { compareText } from './collections';
import type { Appearance, DriverRecord, Roll } from './roll';

/** Follows merges. */
export function currentRecord(roll: Roll, id: number): DriverRecord | undefined {
  const record = roll.drivers[id];
  return record?.mergedInto ? currentRecord(roll, record.mergedInto) : record;
}

export function requireRecord(roll: Roll, id: number): DriverRecord {
  const record = currentRecord(roll, id);
  if (!record) throw createHttpError(404, 'There is no driver with that ID.');
  return record;
}

/** Oldest first. */
export function resultsOfDriver(roll: Roll, driver: DriverRecord): Appearance[] {
  return driver.signatureIds
    .flatMap(id => roll.appearancesOf(id))
    .filter(result => result.driverId === driver.id)
    .sort(
      (a, b) => compareText(a.event.date, b.event.date) || a.event.id - b.event.id || a.row - b.row,
    );
}
