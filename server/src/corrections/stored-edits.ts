import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { resultEdits } from '../db/schema/result-edits';

export type StoredEdit = typeof resultEdits.$inferSelect;

/** One event's edits or every event's, oldest first. */
export function readEdits(db: Database, eventId?: number): Promise<StoredEdit[]> {
  return db
    .select()
    .from(resultEdits)
    .where(eventId === undefined ? undefined : eq(resultEdits.eventId, eventId))
    .orderBy(resultEdits.id);
}
