import { eq, type SQL } from 'drizzle-orm';
import createHttpError from 'http-errors';
import type { Database } from '../db/database';
import { driverRulings } from '../db/schema/driver-rulings';
import { reports } from '../db/schema/reports';

export type StoredReport = typeof reports.$inferSelect;

const OPEN = { ruling: null, rulingId: null, reply: '', settledAt: null };

/** Oldest first. */
export async function readReports(db: Database, where?: SQL): Promise<StoredReport[]> {
  const rows = await db
    .select({ report: reports, inForce: driverRulings.id })
    .from(reports)
    .leftJoin(driverRulings, eq(driverRulings.id, reports.rulingId))
    .where(where)
    .orderBy(reports.id);
  return rows.map(({ report, inForce }) =>
    report.rulingId === inForce ? report : { ...report, ...OPEN },
  );
}

export function reportsBy(db: Database, userId: number): Promise<StoredReport[]> {
  return readReports(db, eq(reports.userId, userId));
}

export async function findReport(db: Database, id: number): Promise<StoredReport | undefined> {
  return (await readReports(db, eq(reports.id, id)))[0];
}

export async function requireReport(db: Database, id: number): Promise<StoredReport> {
  const report = await findReport(db, id);
  if (!report) throw createHttpError(404, 'There is no report with that ID.');
  return report;
}
