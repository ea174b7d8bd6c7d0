import { and, desc, eq, ne, not } from 'drizzle-orm';
import createHttpError from 'http-errors';
import type { Archive } from '../archive/archive';
import { events } from '../db/schema/events';
import type { Services } from '../services';
import {
  checkGivenStatus,
  type GivenDetails,
  lastingDetails,
  soundsLikePractice,
  withGiven,
} from '../sport/given-details';
import { readEventSheets } from '../store/class-sheets';
import { type EventRecord, eventRecord, readEventRecord } from '../store/event-record';
import type { ResultStore } from '../store/result-store';
import { dropEvent } from '../store/store-event';
import { saveReprint } from './save-event';
import { readEdits } from './stored-edits';

/** Scores an event again from what its file printed, with the index of its season as it is now. */
export async function rescoreEvent(
  store: ResultStore,
  stored: EventRecord,
  given: GivenDetails = {},
): Promise<void> {
  const before = await readEventSheets(store.db, stored);
  checkGivenStatus(given, before.shown);
  const told = { ...stored.given, ...lastingDetails(given) };
  const record = {
    ...stored,
    ...withGiven(stored, given),
    rated: told.rated ?? !soundsLikePractice(given.name ?? stored.name),
    given: told,
    edition: stored.edition + 1,
  };
  const edits = await readEdits(store.db, stored.id);
  await saveReprint(store, record, { before, printed: before.printed, edits });
}

export async function correctEvent(
  { publisher }: Services,
  id: number,
  given: GivenDetails,
): Promise<Archive> {
  await publisher.write(async store =>
    rescoreEvent(store, await readEventRecord(store.db, id), given),
  );
  return publisher.publish();
}

export async function deleteEvent({ publisher }: Services, id: number): Promise<EventRecord> {
  const deleted = await publisher.write(async store => {
    const record = await readEventRecord(store.db, id);
    await dropEvent(store, store.events.get(id)!);
    return record;
  });
  await publisher.publish();
  return deleted;
}

/** An event that was deleted under release 0.1 has no results left to restore. */
const isRestorable = and(events.deleted, ne(events.lineup, ''));

/** The last to be deleted comes first. */
export function deletedEvents({ db }: Services): Promise<EventRecord[]> {
  return db.select(eventRecord).from(events).where(isRestorable).orderBy(desc(events.revision));
}

export async function restoreEvent({ publisher }: Services, id: number): Promise<Archive> {
  await publisher.write(async store => {
    const stored = store.db.select(eventRecord).from(events);
    const [record] = await stored.where(and(eq(events.id, id), isRestorable));
    if (!record) throw createHttpError(404, 'There is no such deleted event.');
    const [copy] = await store.db
      .select({ id: events.id })
      .from(events)
      .where(
        and(
          eq(events.fingerprint, record.fingerprint),
          eq(events.date, record.date),
          not(events.deleted),
        ),
      );
    if (copy) throw createHttpError(409, `Event ${copy.id} now has the same results.`);
    await rescoreEvent(store, record);
  });
  return publisher.publish();
}
