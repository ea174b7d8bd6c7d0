import { isDeepStrictEqual } from 'node:util';
import { byKind } from '@autocross/rules/notebook';
import { followEvent } from '@autocross/rules/notebook-merge';
import { eq, inArray } from 'drizzle-orm';
import { notebookRecords } from '../db/schema/notebook-records';
import type { UnsettledEvent } from '../db/schema/notebooks';
import type { Services } from '../services';
import { type HeldNotebook, recordIds, slicesWithRests, withNotebook } from './held-notebook';

async function settleSlice(
  notebook: HeldNotebook,
  { id, before }: UnsettledEvent,
  runIds: string[],
  now: Date,
): Promise<void> {
  const versions = await notebook.read(inArray(notebookRecords.id, [id, ...runIds]));
  const { events, runs } = byKind(versions.map(({ record }) => record));
  const [event] = events;
  if (!event) return;
  const changed = followEvent(before ?? undefined, event, runs);
  // One of these runs brings the event back, and with it the runs of the other slices.
  if (changed.some(record => record.id === id)) notebook.row.unsettled.push({ id, before: event });
  await notebook.store(
    changed.map(record => ({ ...versions.find(held => held.record.id === record.id)!, record })),
    now,
  );
}

/**
 * Deletes or brings back, a slice at a time, runs that were too many to follow their event in its
 * own transaction. The notebook lists that work until it is done, so any later sync can finish it.
 */
export async function settleRuns(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  userId: number,
  unsettled: UnsettledEvent[],
): Promise<void> {
  while (unsettled[0]) {
    const [event] = unsettled;
    const isNext = ({ row }: HeldNotebook): boolean => isDeepStrictEqual(row.unsettled[0], event);
    const runIds = await recordIds(db, userId, eq(notebookRecords.parentId, event.id));
    for await (const slice of slicesWithRests(runIds)) {
      await withNotebook(db, userId, async notebook => {
        if (isNext(notebook)) await settleSlice(notebook, event, slice, clock.now());
      });
    }
    unsettled = await withNotebook(db, userId, async notebook => {
      if (isNext(notebook)) notebook.row.unsettled.shift();
      return notebook.row.unsettled;
    });
  }
}
