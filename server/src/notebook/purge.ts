import { setImmediate } from 'node:timers/promises';
import { and, eq, lte } from 'drizzle-orm';
import { notebookRecords } from '../db/schema/notebook-records';
import { notebooks } from '../db/schema/notebooks';
import type { Services } from '../services';

export const DELETIONS_KEPT_MS = 30 * 24 * 60 * 60_000;

/** One short transaction a notebook, so that other requests are served between them. */
export async function purgeNotebooks({ db, clock }: Pick<Services, 'db' | 'clock'>): Promise<void> {
  const isDue = lte(notebookRecords.deletedAt, new Date(clock.now().getTime() - DELETIONS_KEPT_MS));
  const owners = await db
    .selectDistinct({ userId: notebookRecords.userId })
    .from(notebookRecords)
    .where(isDue);

  for (const { userId } of owners) {
    await db.transaction(async tx => {
      const theirs = eq(notebooks.userId, userId);
      const [notebook] = await tx.select().from(notebooks).where(theirs).for('update');
      if (!notebook) return;
      const purged = await tx
        .delete(notebookRecords)
        .where(and(eq(notebookRecords.userId, userId), isDue))
        .returning({ revision: notebookRecords.revision });
      const purgedRevision = Math.max(notebook.purgedRevision, ...purged.map(row => row.revision));
      await tx.update(notebooks).set({ purgedRevision }).where(theirs);
    });
    await setImmediate();
  }
}
