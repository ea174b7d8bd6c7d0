import { seasonOf } from '@autocross/rules/event';
import type { Archive } from '../archive/archive';
import { readSheets } from '../archive/class-sheets';
import type { Ledger } from '../archive/ledger';
import { dropEvent, storeEvent } from '../archive/store-event';
import { indexLookup } from '../class-index/season-index';
import type { Services } from '../services';
import { soundsLikePractice, withGiven } from './event-details';
import { readEventRecord } from './event-record';
import { checkGivenStatus, type GivenDetails, lastingDetails } from './given-details';
import { scoreEvent } from './score-event';

/** Scores an event again from what its file printed, with the index of its season as it is now. */
export async function rescoreEvent(
  ledger: Ledger,
  id: number,
  given: GivenDetails = {},
): Promise<void> {
  const stored = await readEventRecord(ledger.db, id);
  const classes = await readSheets(ledger.db, stored);
  checkGivenStatus(given, classes);
  const told = { ...stored.given, ...lastingDetails(given) };
  const record = {
    ...stored,
    ...withGiven(stored, given),
    rated: told.rated ?? !soundsLikePractice(given.name ?? stored.name),
    given: told,
    edition: stored.edition + 1,
  };
  const indexOf = await indexLookup(ledger.db, seasonOf(record.date));
  await storeEvent(ledger, record, scoreEvent(classes, indexOf).classes);
}

export async function correctEvent(
  { archive }: Services,
  id: number,
  given: GivenDetails,
): Promise<Archive> {
  await archive.write(ledger => rescoreEvent(ledger, id, given));
  return archive.publish();
}

export async function deleteEvent(
  { archive }: Services,
  id: number,
): Promise<{ name: string; date: string }> {
  const deleted = await archive.write(async ledger => {
    const record = await readEventRecord(ledger.db, id);
    await dropEvent(ledger, ledger.events.get(id)!);
    return record;
  });
  await archive.publish();
  return deleted;
}
