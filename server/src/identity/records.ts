import { compareText } from '@autocross/rules/collections';
import createHttpError from 'http-errors';
import type { NamedResult, Evidence } from './evidence';
import type { DriverRecord } from '../sport/driver';

/** Follows merges. */
export function currentRecord(evidence: Evidence, id: number): DriverRecord | undefined {
  const record = evidence.drivers[id];
  return record?.mergedInto ? currentRecord(evidence, record.mergedInto) : record;
}

export function requireRecord(evidence: Evidence, id: number): DriverRecord {
  const record = currentRecord(evidence, id);
  if (!record) throw createHttpError(404, 'There is no driver with that ID.');
  return record;
}

/** Oldest first. */
export function resultsOfDriver(evidence: Evidence, driver: DriverRecord): NamedResult[] {
  return driver.signatureIds
    .flatMap(id => evidence.resultsWith(id))
    .filter(result => result.driverId === driver.id)
    .sort(
      (a, b) => compareText(a.event.date, b.event.date) || a.event.id - b.event.id || a.row - b.row,
    );
}
