import { byKind, type NotebookPage, type NotebookRecords } from '@autocross/rules/notebook';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { notebookRecords } from '../db/schema/notebook-records';
import { notebooks } from '../db/schema/notebooks';

const PAGE_SIZE = 500;

/**
 * A cursor is the last revision that a phone has, and how far purging had gone when it was issued.
 * Null means that the phone may have missed a deletion since purged, and needs a full copy.
 */
function resumeAfter(cursor: string | undefined, purgedRevision: number): number | null {
  const match = /^(\d{1,15})\.(\d{1,15})$/.exec(cursor ?? '');
  if (!match) return null;
  const [revision, purgedThen] = [Number(match[1]), Number(match[2])];
  return revision >= purgedRevision || purgedThen === purgedRevision ? revision : null;
}

export function changesSince(db: Database, userId: number, since?: string): Promise<NotebookPage> {
  return db.transaction(
    async tx => {
      const [notebook] = await tx.select().from(notebooks).where(eq(notebooks.userId, userId));
      const { revision = 0, purgedRevision = 0 } = notebook ?? {};
      const after = resumeAfter(since, purgedRevision);
      const rows = await tx
        .select({ record: notebookRecords.record, revision: notebookRecords.revision })
        .from(notebookRecords)
        .where(and(eq(notebookRecords.userId, userId), gt(notebookRecords.revision, after ?? 0)))
        .orderBy(notebookRecords.revision)
        .limit(PAGE_SIZE);
      const more = rows.length === PAGE_SIZE;
      return {
        ...byKind(rows.map(row => row.record)),
        cursor: `${more ? rows.at(-1)!.revision : revision}.${purgedRevision}`,
        more,
        full: after === null,
      };
    },
    // One snapshot, so that no sync or purge falls between the cursor and the records.
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** Everything held for a user, deletions not yet purged included. */
export async function wholeNotebook(db: Database, userId: number): Promise<NotebookRecords> {
  const rows = await db
    .select({ record: notebookRecords.record })
    .from(notebookRecords)
    .where(eq(notebookRecords.userId, userId))
    .orderBy(notebookRecords.revision);
  return byKind(rows.map(row => row.record));
}
