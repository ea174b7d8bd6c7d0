import { lte, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { notebookRecords } from '../db/schema/notebook-records';
import type { Services } from '../services';
import { recordIds, slicesWithRests, withNotebook } from './held-notebook';

export const DELETIONS_KEPT_MS = 30 * 24 * 60 * 60_000;

/** With no condition, it empties the notebook. */
export async function purgeRecords(db: Database, userId: number, condition?: SQL): Promise<void> {
  for await (const ids of slicesWithRests(await recordIds(db, userId, condition))) {
    await withNotebook(db, userId, notebook => notebook.purge(ids, condition));
  }
}

export async function purgeNotebooks({ db, clock }: Pick<Services, 'db' | 'clock'>): Promise<void> {
  const isDue = lte(notebookRecords.deletedAt, new Date(clock.now().getTime() - DELETIONS_KEPT_MS));
  const owners = await db
    .selectDistinct({ userId: notebookRecords.userId })
    .from(notebookRecords)
    .where(isDue);
  for (const { userId } of owners) await purgeRecords(db, userId, isDue);
}
