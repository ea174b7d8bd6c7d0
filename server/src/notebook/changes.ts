import { byKind, type NotebookPage, type NotebookRecords } from '@autocross/rules/notebook';
import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../db/database';
import { lastRestore } from '../db/schema/last-restore';
import { notebookRecords } from '../db/schema/notebook-records';
import { notebooks } from '../db/schema/notebooks';

const PAGE_SIZE = 500;

/** The last revision that a phone has, and where purging and restoring stood when it was issued. */
interface Cursor {
  revision: number;
  purgedRevision: number;
  restoreId: string;
}

const NEVER_RESTORED = '0';

export function formatCursor({ revision, purgedRevision, restoreId }: Cursor): string {
  return `${revision}.${purgedRevision}.${restoreId}`;
}

function parseCursor(text = ''): Cursor | null {
  const match = /^(\d{1,15})\.(\d{1,15})\.([\da-f-]{1,36})$/.exec(text);
  if (!match) return null;
  return { revision: Number(match[1]), purgedRevision: Number(match[2]), restoreId: match[3]! };
}

function missedPurge(cursor: Cursor, purgedRevision: number): boolean {
  return cursor.revision < purgedRevision && cursor.purgedRevision !== purgedRevision;
}

/** The cursor of a phone that has heard everything. */
export async function latestCursor(tx: Database, userId: number): Promise<Cursor> {
  const [notebook] = await tx.select().from(notebooks).where(eq(notebooks.userId, userId));
  const { revision = 0, purgedRevision = 0 } = notebook ?? {};
  const [restore] = await tx.select().from(lastRestore);
  return { revision, purgedRevision, restoreId: restore?.id ?? NEVER_RESTORED };
}

export function changesSince(db: Database, userId: number, since?: string): Promise<NotebookPage> {
  return db.transaction(
    async tx => {
      const { revision, purgedRevision, restoreId } = await latestCursor(tx, userId);
      const cursor = parseCursor(since);
      const restored = cursor !== null && cursor.restoreId !== restoreId;
      const full = cursor === null || restored || missedPurge(cursor, purgedRevision);
      const after = full ? 0 : cursor.revision;
      const rows = await tx
        .select({ record: notebookRecords.record, revision: notebookRecords.revision })
        .from(notebookRecords)
        .where(and(eq(notebookRecords.userId, userId), gt(notebookRecords.revision, after)))
        .orderBy(notebookRecords.revision)
        .limit(PAGE_SIZE);
      const more = rows.length === PAGE_SIZE;
      const reached = more ? rows.at(-1)!.revision : revision;
      return {
        ...byKind(rows.map(row => row.record)),
        cursor: formatCursor({ revision: reached, purgedRevision, restoreId }),
        more,
        full,
        restored,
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
