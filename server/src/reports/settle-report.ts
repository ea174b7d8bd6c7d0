import { eq } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { reports } from '../db/schema/reports';
import type { Operator } from '../operators/operator';
import { makeRuling, type Request } from '../rulings/make-ruling';
import type { Services } from '../services';
import { REMEDIES, type ReportRuling } from '@autocross/rules/report';
import { isSoAlready } from './concerns';
import { requireReport, type StoredReport } from './stored-reports';

function driverRulingFor(report: StoredReport, ruling: ReportRuling): Request | null {
  if (ruling === 'corrected' || ruling === 'decline') return null;
  const remedy = REMEDIES[report.kind];
  if (ruling !== remedy) {
    throw createHttpError(409, `That report is granted with "${remedy}", not "${ruling}".`);
  }
  const driverId = report.driverId!;
  switch (ruling) {
    case 'split':
      return { kind: 'split', driverId, resultIds: [report.resultId!] };
    case 'merge':
      return { kind: 'merge', driverId: report.claimedId!, otherId: driverId };
    case 'hide':
      return { kind: 'hide', driverId };
  }
}

/** The ruling is made first, so that a driver is never told of one that failed. */
export async function settleReport(
  services: Services,
  by: Operator,
  { id, ruling, reply }: { id: number; ruling: ReportRuling; reply: string },
): Promise<StoredReport> {
  const { db, clock, publisher } = services;
  const report = await requireReport(db, id);
  if (report.ruling) throw createHttpError(409, `Report ${id} is settled already.`);
  const request = driverRulingFor(report, ruling);
  const isNeeded = request && !isSoAlready(await publisher.archive(), report);
  const rulingId = isNeeded ? (await makeRuling(services, by, request)).ruling.id : null;
  const settled = { ruling, rulingId, reply, settledAt: clock.now() };
  await db.update(reports).set(settled).where(eq(reports.id, id));
  return { ...report, ...settled };
}
