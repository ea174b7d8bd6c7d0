import { seasonOf } from '@autocross/rules/event';
import type { Archive } from '../archive/archive';
import { readSheets } from '../store/class-sheets';
import type { ResultStore } from '../store/result-store';
import { dropEvent, storeEvent } from '../store/store-event';
import { indexLookup } from '../store/season-index';
import type { Services } from '../services';
import { soundsLikePractice, withGiven } from './event-details';
import { readEventRecord } from '../store/event-record';
import { checkGivenStatus, type GivenDetails, lastingDetails } from '../sport/given-details';
import { scoreEvent } from '../scoring/score-event';

/** Scores an event again from what its file printed, with the index of its season as it is now. */
export async function rescoreEvent(
  store: ResultStore,
  id: number,
  given: GivenDetails = {},
): Promise<void> {
  const stored = await readEventRecord(store.db, id);
  const classes = await readSheets(store.db, stored);
  checkGivenStatus(given, classes);
  const told = { ...stored.given, ...lastingDetails(given) };
  const record = {
    ...stored,
    ...withGiven(stored, given),
    rated: told.rated ?? !soundsLikePractice(given.name ?? stored.name),
    given: told,
    edition: stored.edition + 1,
  };
  const indexOf = await indexLookup(store.db, seasonOf(record.date));
  await storeEvent(store, record, scoreEvent(classes, indexOf).classes);
}

export async function correctEvent(
  { publisher }: Services,
  id: number,
  given: GivenDetails,
): Promise<Archive> {
  await publisher.write(store => rescoreEvent(store, id, given));
  return publisher.publish();
}

export async function deleteEvent(
  { publisher }: Services,
  id: number,
): Promise<{ name: string; date: string }> {
  const deleted = await publisher.write(async store => {
    const record = await readEventRecord(store.db, id);
    await dropEvent(store, store.events.get(id)!);
    return record;
  });
  await publisher.publish();
  return deleted;
}
