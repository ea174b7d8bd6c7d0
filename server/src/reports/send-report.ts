import { subHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { holdUser } from '../accounts/hold-user';
import type { Archive } from '../archive/archive';
import { entryWithId, resultId } from '../archive/result-id';
import { reports } from '../db/schema/reports';
import { requireDriver } from '../drivers/require-driver';
import type { Services } from '../services';
import { reportView, type ReportView } from './report-view';
import { reportsBy, type StoredReport } from './stored-reports';

const MOST_A_DAY = 20;

export type ReportRequest = { words: string } & (
  | { kind: 'not-mine' | 'wrong-result'; resultId: string }
  | { kind: 'also-me' | 'withhold'; driverId: number }
);

type Subject = Pick<StoredReport, 'driverId' | 'resultId'>;

function subjectOf(archive: Archive, request: ReportRequest, claimedId: number | null): Subject {
  if ('resultId' in request) {
    const entry = entryWithId(archive, request.resultId);
    if (!entry) throw createHttpError(404, 'There is no such result.');
    if (request.kind === 'not-mine' && !entry.driverId)
      throw createHttpError(409, 'That result is on no profile.');
    return { driverId: entry.driverId || null, resultId: resultId(entry) };
  }
  const driver = requireDriver(archive, request.driverId);
  if (request.kind === 'withhold' && driver.hidden)
    throw createHttpError(409, 'That name is withheld already.');
  if (request.kind === 'also-me' && claimedId === null)
    throw createHttpError(409, 'Claim your own profile first, so that the two can be joined.');
  if (request.kind === 'also-me' && claimedId === driver.id)
    throw createHttpError(409, 'That is the profile you have claimed. Open the other one.');
  return { driverId: driver.id, resultId: null };
}

/** It changes nothing by itself. Said again while it is open, it takes the newer words. */
export async function sendReport(
  { db, clock, publisher }: Services,
  userId: number,
  request: ReportRequest,
): Promise<ReportView> {
  const { kind, words } = request;
  const archive = await publisher.archive();
  const [stored] = await db.transaction(async tx => {
    // Holding the user's row makes racing reports take turns at the limit.
    const user = await holdUser(tx, userId, 'no key update');
    const claimedId = archive.driver(user.driverId ?? 0)?.id ?? null;
    const about = { kind, claimedId, ...subjectOf(archive, request, claimedId) };
    const earlier = await reportsBy(tx, userId);
    const same = earlier.find(
      report =>
        report.ruling === null &&
        Object.entries(about).every(([key, value]) => report[key as keyof Subject] === value),
    );
    if (same) {
      const newer = { words: words || same.words };
      await tx.update(reports).set(newer).where(eq(reports.id, same.id));
      return [{ ...same, ...newer }];
    }
    const createdAt = clock.now();
    if (earlier.filter(each => each.createdAt > subHours(createdAt, 24)).length >= MOST_A_DAY) {
      throw createHttpError(429, `You can send ${MOST_A_DAY} reports a day. Try again tomorrow.`, {
        headers: { 'Retry-After': String(24 * 60 * 60) },
      });
    }
    return tx
      .insert(reports)
      .values({ ...about, userId, words, createdAt })
      .returning();
  });
  return reportView(archive, stored!);
}
