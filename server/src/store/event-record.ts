import { and, eq, getTableColumns, not } from 'drizzle-orm';
import createHttpError from 'http-errors';
import type { Database } from '../db/database';
import { events } from '../db/schema/events';

export type EventRow = typeof events.$inferSelect;
export type EventRecord = Omit<
  EventRow,
  'lineup' | 'driverIds' | 'resultNumbers' | 'deleted' | 'revision'
>;

const { lineup, driverIds, resultNumbers, deleted, revision, ...recordColumns } =
  getTableColumns(events);

/** An event's columns without its results. */
export const eventRecord = recordColumns;

export async function readEventRecord(db: Database, id: number): Promise<EventRecord> {
  const [record] = await db
    .select(eventRecord)
    .from(events)
    .where(and(eq(events.id, id), not(events.deleted)));
  if (!record) throw createHttpError(404, 'There is no such event.');
  return record;
}
