import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Archive } from '../archive/archive';
import { users } from '../db/schema/users';
import { classResults, resultSchema } from '../events/class-results';
import { currentRecord } from '../identity/records';
import type { Operator } from '../operators/operator';
import { onlyOwn } from '../operators/scope';
import * as view from '../rulings/operator-view';
import type { Services } from '../services';
import { REMEDIES } from '@autocross/rules/report';
import { driversOfReport, eventsOfReport, isSoAlready } from './concerns';
import { reportSchema, reportView } from './report-view';
import { readReports, reportsBy, type StoredReport } from './stored-reports';

export const queuedReportSchema = reportSchema
  .extend({
    remedy: z.enum(Object.values(REMEDIES)).describe('The ruling that grants it.'),
    rulingId: z.string().nullable().describe('Undoing that ruling opens the report again.'),
    reporter: z.object({
      id: z.string(),
      since: z.iso.datetime(),
      emailProven: z.boolean(),
      reports: z.int(),
      declined: z.int(),
    }),
    notes: z.array(z.string()).describe('What to weigh before ruling.'),
    dossiers: z.array(view.dossierSchema),
    printed: z.union([view.printedResultSchema, z.null()]),
    detail: z.union([resultSchema, z.null()]),
  })
  .meta({ id: 'QueuedReport' });
export type QueuedReport = z.infer<typeof queuedReportSchema>;

function notesOn(archive: Archive, report: StoredReport): string[] {
  if (report.ruling) return [];
  if (isSoAlready(archive, report)) return ['This has been done since it was reported.'];
  const [driver, claimed] = [report.driverId, report.claimedId].map(id => archive.driver(id ?? 0));
  if (report.kind !== 'also-me') {
    const claim =
      driver && driver === claimed
        ? 'The reporter has claimed this profile, which anyone can do.'
        : 'The reporter has not claimed this profile.';
    return report.kind === 'not-mine' && archive.entriesOf(driver!.id).length === 1
      ? [
          claim,
          "It is the profile's only result, so it cannot be split off. Correct its name, or decline.",
        ]
      : [claim];
  }
  const [own, others] = [claimed, driver].map(
    each => new Set(archive.entriesOf(each?.id ?? 0).map(({ event }) => event.id)),
  );
  const shared = [...own!].filter(id => others!.has(id)).length;
  return [
    shared ? `Both drivers entered ${shared} of the same events.` : 'They never met at an event.',
  ];
}

/** Enough to judge them by, and nothing to reach them by. Null once the account is deleted. */
async function reporterOf(
  { db }: Services,
  userId: number,
): Promise<QueuedReport['reporter'] | null> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) return null;
  const sent = await reportsBy(db, userId);
  return {
    id: String(userId),
    since: user.createdAt.toISOString(),
    emailProven: user.emailProvenAt !== null,
    reports: sent.length,
    declined: sent.filter(({ ruling }) => ruling === 'decline').length,
  };
}

/** Null if its sender has just deleted their account, and the report with it. */
export async function withItsEvidence(
  services: Services,
  report: StoredReport,
): Promise<QueuedReport | null> {
  const archive = await services.publisher.archive();
  const shown = reportView(archive, report);
  const { result } = shown;
  const field = result
    ? await classResults(services, Number(result.eventId), result.classCode)
    : [];
  const reporter = await reporterOf(services, report.userId);
  if (!reporter) return null;
  return services.publisher.withEvidence(evidence => {
    const records = new Set(
      driversOfReport(report).flatMap(id => currentRecord(evidence, id) ?? []),
    );
    const printed = [...records].flatMap(record => view.printedResults(evidence, record));
    return {
      ...shown,
      remedy: REMEDIES[report.kind],
      rulingId: report.rulingId === null ? null : String(report.rulingId),
      reporter,
      notes: notesOn(archive, report),
      dossiers: [...records].map(record => view.dossierOf(evidence, record)),
      printed: printed.find(({ id }) => id === report.resultId) ?? null,
      detail: field.find(({ id }) => id === report.resultId) ?? null,
    };
  });
}

export interface QueueQuery {
  status: 'open' | 'settled';
  offset: number;
  limit: number;
}

/** Open reports oldest first, or settled ones newest first. */
export async function reportQueue(
  services: Services,
  operator: Operator,
  { status, offset, limit }: QueueQuery,
): Promise<{ items: QueuedReport[]; total: number }> {
  const { db, publisher } = services;
  const archive = await publisher.archive();
  const wanted = (await readReports(db)).filter(({ ruling }) => !ruling === (status === 'open'));
  const own = await onlyOwn(db, operator, wanted, report => eventsOfReport(archive, report));
  if (status === 'settled') own.sort((a, b) => +b.settledAt! - +a.settledAt! || b.id - a.id);
  const items: QueuedReport[] = [];
  for (const report of own.slice(offset, offset + limit)) {
    const item = await withItsEvidence(services, report);
    if (item) items.push(item);
  }
  return { items, total: own.length };
}
