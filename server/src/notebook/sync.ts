import { byKind, type NotebookRecord, type NotebookRecords } from '@autocross/rules/notebook';
import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { bulkRows } from '../db/bulk';
import type { Database } from '../db/database';
import { notebookRecords } from '../db/schema/notebook-records';
import { notebooks } from '../db/schema/notebooks';
import type { Services } from '../services';
import { formatCursor, latestCursor } from './changes';
import { Merge, parentIdOf, type Version } from './merge';

/** Events, runs and deletions not yet purged. A keen driver logs about 400 a year. */
export const MOST_NOTEBOOK_RECORDS = 20_000;

/** Merges a phone's changes, all or none, and returns the version of each that now stands. */
export function syncNotebook(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  userId: number,
  { events, runs, since }: NotebookRecords & { since?: string },
): Promise<NotebookRecords> {
  const sent = [...events, ...runs];
  return db.transaction(async tx => {
    const revision = await lockNotebook(tx, userId);
    if (since !== undefined && since !== formatCursor(await latestCursor(tx, userId))) {
      throw createHttpError(412, 'The notebook has changed. Fetch the changes, then send again.');
    }
    const now = clock.now();
    const read = (...conditions: SQL[]): Promise<Version[]> =>
      tx
        .select({
          record: notebookRecords.record,
          clampedVersions: notebookRecords.clampedVersions,
        })
        .from(notebookRecords)
        .where(and(eq(notebookRecords.userId, userId), ...conditions));

    const merge = new Merge();
    const touched = [...sent.map(({ id }) => id), ...runs.map(run => run.notebookEventId)];
    merge.hold(await read(inArray(notebookRecords.id, touched)));
    const unknown = sent.filter(({ id }) => !merge.recordOf(id));
    const skipped = await withoutRoom(tx, userId, unknown);
    for (const record of sent) if (!skipped.includes(record)) merge.offer(record, now.getTime());

    const unsettled = merge.unsettledEvents().map(event => event.id);
    if (unsettled.length > 0) {
      merge.hold(await read(inArray(notebookRecords.parentId, unsettled)));
      merge.settleRuns();
    }

    await store(tx, userId, [...merge.changed.values()], revision, now);
    return byKind(sent.map(record => merge.recordOf(record.id) ?? record));
  });
}

async function lockNotebook(tx: Database, userId: number): Promise<number> {
  const [notebook] = await tx
    .insert(notebooks)
    .values({ userId })
    .onConflictDoUpdate({ target: notebooks.userId, set: { userId } })
    .returning({ revision: notebooks.revision });
  return notebook!.revision;
}

/** A full notebook refuses new records. Deleting one that it refused succeeds, and stores nothing. */
async function withoutRoom(
  tx: Database,
  userId: number,
  unknown: NotebookRecord[],
): Promise<NotebookRecord[]> {
  if (unknown.length === 0) return [];
  const count = await tx.$count(notebookRecords, eq(notebookRecords.userId, userId));
  if (count + unknown.length <= MOST_NOTEBOOK_RECORDS) return [];
  if (unknown.every(record => record.deleted)) return unknown;
  const most = MOST_NOTEBOOK_RECORDS.toLocaleString('en-US');
  throw createHttpError(
    409,
    `A notebook holds ${most} events and runs. Deleted ones make room after 30 days.`,
  );
}

async function store(
  tx: Database,
  userId: number,
  versions: Version[],
  lastRevision: number,
  now: Date,
): Promise<void> {
  if (versions.length === 0) return;
  // Following the clock keeps revisions ahead of cursors even if PostgreSQL's own tools rewind it.
  const first = Math.max(lastRevision + 1, now.getTime());
  const rows = versions.map(({ record, clampedVersions }, offset) => ({
    userId,
    id: record.id,
    parentId: parentIdOf(record),
    record,
    revision: first + offset,
    deletedAt: record.deleted ? now : null,
    clampedVersions,
  }));
  await tx
    .insert(notebookRecords)
    .select(bulkRows(notebookRecords, rows))
    .onConflictDoUpdate({
      target: [notebookRecords.userId, notebookRecords.id],
      set: {
        parentId: sql`excluded.parent_id`,
        record: sql`excluded.record`,
        revision: sql`excluded.revision`,
        deletedAt: sql`excluded.deleted_at`,
        clampedVersions: sql`excluded.clamped_versions`,
      },
    });
  const revision = first + rows.length - 1;
  await tx.update(notebooks).set({ revision }).where(eq(notebooks.userId, userId));
}
