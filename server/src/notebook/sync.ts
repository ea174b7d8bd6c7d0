import { byKind, type NotebookRecord, type NotebookRecords } from '@autocross/rules/notebook';
import { inArray } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { notebookRecords } from '../db/schema/notebook-records';
import type { Services } from '../services';
import { formatCursor, latestCursor } from './changes';
import {
  type HeldNotebook,
  SLICE,
  slicesWithRests,
  textBytesOf,
  withNotebook,
} from './held-notebook';
import { Merge, parentIdOf } from './merge';
import { settleRuns } from './settle-runs';

/** Of events, runs and deletions not yet purged. A keen driver logs about 400 a year. */
export const MOST_NOTEBOOK_RECORDS = 20_000;
export const MOST_TEXT_BYTES = 8 * 2 ** 20;

const noRoom = (limit: string): Error =>
  createHttpError(409, `A notebook holds ${limit}. Deleted ones make room after 30 days.`);

/**
 * Merges a phone's changes, and returns the version of each that now stands. They go in a slice at
 * a time, so a failure can leave the first ones stored. Sending those again changes nothing.
 */
export async function syncNotebook(
  services: Pick<Services, 'db' | 'clock'>,
  userId: number,
  { events, runs, since }: NotebookRecords & { since?: string },
): Promise<NotebookRecords> {
  const standing = new Map<string, NotebookRecord>();
  // An event arrives before its runs, and is deleted after them.
  const queue = [...events.filter(e => !e.deleted), ...runs, ...events.filter(e => e.deleted)];
  for await (const slice of slicesWithRests(queue)) {
    for (let merged = false; !merged;) {
      const unsettled = await withNotebook(services.db, userId, async notebook => {
        if (notebook.row.unsettled.length > 0) return notebook.row.unsettled;
        const cursor = since === undefined ? undefined : await latestCursor(notebook.tx, userId);
        if (cursor && since !== formatCursor(cursor)) {
          throw createHttpError(
            412,
            'The notebook has changed. Fetch the changes, then send again.',
          );
        }
        const merge = await mergeSlice(notebook, slice, services.clock.now());
        for (const sent of slice) standing.set(sent.id, merge.recordOf(sent.id) ?? sent);
        since = cursor && formatCursor({ ...cursor, revision: notebook.row.revision });
        merged = true;
        return notebook.row.unsettled;
      });
      if (unsettled.length === 0) continue;
      await settleRuns(services, userId, unsettled);
      // Settling the runs has moved the cursor on.
      if (merged && since) since = formatCursor(await latestCursor(services.db, userId));
    }
  }
  return byKind([...events, ...runs].map(({ id }) => standing.get(id)!));
}

async function mergeSlice(
  notebook: HeldNotebook,
  sent: NotebookRecord[],
  now: Date,
): Promise<Merge> {
  const { row } = notebook;
  const merge = new Merge();
  const touched = sent.flatMap(record => [record.id, parentIdOf(record) ?? record.id]);
  const stored = await notebook.read(inArray(notebookRecords.id, touched));
  merge.hold(stored);

  // A full notebook refuses new records. Deleting one that it refused succeeds, and stores nothing.
  const unknown = sent.filter(({ id }) => !merge.recordOf(id));
  const tooMany = row.recordCount + unknown.length > MOST_NOTEBOOK_RECORDS;
  if (tooMany && unknown.some(record => !record.deleted)) {
    throw noRoom(`${MOST_NOTEBOOK_RECORDS.toLocaleString('en-US')} events and runs`);
  }
  const bytesBefore = row.textBytes;
  const bytesWith = unknown.reduce((bytes, record) => bytes + textBytesOf(record), bytesBefore);
  const isFull = tooMany || bytesWith > MOST_TEXT_BYTES;
  for (const record of sent) {
    if (!(isFull && record.deleted && unknown.includes(record))) merge.offer(record, now.getTime());
  }

  const eventIds = merge.unsettledEvents().map(event => event.id);
  if (eventIds.length > 0) {
    const runs = await notebook.read(inArray(notebookRecords.parentId, eventIds), SLICE + 1);
    if (runs.length <= SLICE) {
      merge.hold(runs);
      merge.settleRuns();
    } else {
      const before = (id: string): NotebookRecord | undefined =>
        stored.find(({ record }) => record.id === id)?.record;
      row.unsettled = eventIds.map(id => ({ id, before: before(id) ?? null }));
    }
  }

  await notebook.store([...merge.changed.values()], now);
  if (row.textBytes > Math.max(bytesBefore, MOST_TEXT_BYTES)) {
    throw noRoom(`${MOST_TEXT_BYTES / 2 ** 20} MB of text in its events and runs`);
  }
  return merge;
}
