import { seasonOf } from '@autocross/rules/event';
import type { Database } from '../db/database';
import { scoreEvent } from '../scoring/score-event';
import type { ParsedClass } from '../sport/parsed-event';
import type { ResultStore } from '../store/result-store';
import { indexLookup } from '../store/season-index';
import { type EventRecord, storeEvent } from '../store/store-event';

/**
 * Stores an edition of an event from its classes as the file printed them, and returns warnings.
 * `alsoWrite` runs in the same transaction, once the event's row is there.
 */
export async function saveEvent(
  store: ResultStore,
  record: EventRecord,
  printed: readonly ParsedClass[],
  alsoWrite?: (tx: Database) => Promise<unknown>,
): Promise<string[]> {
  const scored = scoreEvent(printed, await indexLookup(store.db, seasonOf(record.date)));
  await storeEvent(store, record, scored.classes, alsoWrite);
  return scored.warnings;
}
