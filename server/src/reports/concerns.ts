import type { Archive } from '../archive/archive';
import { entryWithId, parseResultId } from '../archive/result-id';
import { eventsOfDrivers } from '../operators/scope';
import type { Services } from '../services';
import { findReport, type StoredReport } from './stored-reports';

/** The drivers that its remedy would rule on. */
export function driversOfReport({ kind, driverId, claimedId }: StoredReport): number[] {
  if (kind === 'wrong-result') return [];
  return kind === 'also-me' ? [driverId!, claimedId!] : [driverId!];
}

/** What its remedy would touch, which decides whose queue it is in. */
export function eventsOfReport(archive: Archive, report: StoredReport): number[] {
  const ofResult = report.resultId ? [parseResultId(report.resultId).eventId] : [];
  return [...ofResult, ...eventsOfDrivers(archive, driversOfReport(report))];
}

export async function reportsEvents(
  { id }: { id: number },
  { db, publisher }: Services,
): Promise<number[]> {
  const report = await findReport(db, id);
  return report ? eventsOfReport(await publisher.archive(), report) : [];
}

/** True when what it asks for has come about since, as when two people report one thing. */
export function isSoAlready(archive: Archive, report: StoredReport): boolean {
  const driver = archive.driver(report.driverId ?? 0);
  switch (report.kind) {
    case 'not-mine':
      return !driver || entryWithId(archive, report.resultId!)?.driverId !== driver.id;
    case 'also-me':
      return archive.driver(report.claimedId!) === driver;
    case 'withhold':
      return driver?.hidden ?? false;
    case 'wrong-result':
      return false;
  }
}
