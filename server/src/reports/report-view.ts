import { z } from 'zod';
import type { Archive } from '../archive/archive';
import { entryWithId, resultId } from '../archive/result-id';
import type { Services } from '../services';
import { REPORT_KINDS, REPORT_RULINGS } from '@autocross/rules/report';
import { reportsBy, type StoredReport } from './stored-reports';

const named = z.object({ id: z.string(), name: z.string() }).nullable();

export const reportSchema = z
  .object({
    id: z.string(),
    kind: z.enum(REPORT_KINDS),
    words: z.string(),
    createdAt: z.iso.datetime(),
    driver: named,
    claimedDriver: named.describe('The profile that the user had claimed at the time.'),
    result: z
      .object({
        id: z.string(),
        eventId: z.string(),
        eventName: z.string(),
        date: z.string(),
        classCode: z.string(),
      })
      .nullable()
      .describe('Null for a report on a profile, and once the result is deleted.'),
    ruling: z.enum(REPORT_RULINGS).nullable().describe('Null while it is open.'),
    reply: z.string().describe("The operator's words."),
    settledAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'Report' });
export type ReportView = z.infer<typeof reportSchema>;

/** Names come from the archive as it is now, so one that is withheld later goes from here too. */
export function reportView(archive: Archive, report: StoredReport): ReportView {
  const { id, kind, words, ruling, reply } = report;
  const nameOf = (driverId: number | null): ReportView['driver'] => {
    const driver = archive.driver(driverId ?? 0);
    return driver ? { id: String(driver.id), name: driver.name } : null;
  };
  const entry = entryWithId(archive, report.resultId ?? '');
  return {
    id: String(id),
    kind,
    words,
    createdAt: report.createdAt.toISOString(),
    driver: nameOf(report.driverId),
    claimedDriver: nameOf(report.claimedId),
    result: entry
      ? {
          id: resultId(entry),
          eventId: String(entry.event.id),
          eventName: entry.event.name,
          date: entry.event.date,
          classCode: entry.class.code,
        }
      : null,
    ruling,
    reply,
    settledAt: report.settledAt?.toISOString() ?? null,
  };
}

/** Newest first. */
export async function ownReports(
  { db, publisher }: Services,
  userId: number,
): Promise<ReportView[]> {
  const archive = await publisher.archive();
  return (await reportsBy(db, userId)).reverse().map(report => reportView(archive, report));
}
