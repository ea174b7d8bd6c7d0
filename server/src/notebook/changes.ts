import { sumOf } from '@autocross/rules/collections';
import { byKind, type NotebookPage, type NotebookRecord } from '@autocross/rules/notebook';
import { and, eq, gt, inArray, isNotNull, isNull } from 'drizzle-orm';
import type { Database } from '../db/database';
import { lastRestore } from '../db/schema/last-restore';
import { notebookRecords } from '../db/schema/notebook-records';
import { notebooks } from '../db/schema/notebooks';
import { giveWay } from '../give-way';
import { recordIds, SLICE, slicesOf, textBytesOf } from './held-notebook';

const PAGE_SIZE = 500;
const PAGE_TEXT_BYTES = 128 * 1024;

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

type Changes = Omit<NotebookPage, 'events' | 'runs'> & { records: NotebookRecord[] };

function sliceSince(db: Database, userId: number, since?: string): Promise<Changes> {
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
        .limit(SLICE);
      const more = rows.length === SLICE;
      const reached = more ? rows.at(-1)!.revision : revision;
      return {
        records: rows.map(row => row.record),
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

export async function changesSince(
  db: Database,
  userId: number,
  since?: string,
): Promise<NotebookPage> {
  const { records, ...page } = await sliceSince(db, userId, since);
  const textBytes = (): number => sumOf(records, textBytesOf);
  while (page.more && records.length < PAGE_SIZE && textBytes() < PAGE_TEXT_BYTES) {
    await giveWay();
    const next = await sliceSince(db, userId, page.cursor);
    // A purge came in between, which the phone hears of with its next page.
    if (next.full) break;
    records.push(...next.records);
    Object.assign(page, { cursor: next.cursor, more: next.more });
  }
  const latest = new Map(records.map(record => [record.id, record]));
  return { ...byKind([...latest.values()]), ...page };
}

/** All of a user's events or runs, a slice at a time, with deletions not yet purged. */
export async function* everyRecord(
  db: Database,
  userId: number,
  kind: 'events' | 'runs',
): AsyncGenerator<NotebookRecord[]> {
  const ofKind = (kind === 'events' ? isNull : isNotNull)(notebookRecords.parentId);
  for (const ids of slicesOf(await recordIds(db, userId, ofKind))) {
    const rows = await db
      .select({ record: notebookRecords.record })
      .from(notebookRecords)
      .where(and(eq(notebookRecords.userId, userId), inArray(notebookRecords.id, ids)))
      .orderBy(notebookRecords.revision);
    yield rows.map(row => row.record);
    await giveWay();
  }
}
