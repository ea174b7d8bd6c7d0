import { seasonOf } from '@autocross/rules/event';
import { formatResultId } from '../archive/result-id';
import type { Database } from '../db/database';
import { giveWay } from '../pacer';
import { missingIndexes } from '../scoring/missing-indexes';
import { scoreEvent } from '../scoring/score-event';
import type { ParsedClass } from '../sport/parsed-event';
import type { ScoredEvent } from '../sport/scored-event';
import type { ResultEdit } from '../sport/result-edit';
import {
  type EventSheets,
  type NumberedSheet,
  readEventSheets,
  writeUnshown,
} from '../store/class-sheets';
import type { ResultStore } from '../store/result-store';
import { indexLookup } from '../store/season-index';
import { type EventRecord, storeEvent } from '../store/store-event';
import { applyEdits } from './apply-edits';
import { numberResults, withdrawnFrom } from './number-results';
import { placeAgain } from './place-again';
import { readEdits } from './stored-edits';

type AlsoWrite = (tx: Database) => Promise<unknown>;

export interface Revision {
  before: EventSheets;
  printed: NumberedSheet[];
  edits: readonly ResultEdit[];
}

async function scored(
  db: Database,
  { date }: EventRecord,
  classes: readonly ParsedClass[],
): Promise<ScoredEvent> {
  const season = seasonOf(date);
  const event = scoreEvent(classes, await indexLookup(db, season));
  return { ...event, warnings: [...event.warnings, ...missingIndexes(event.classes, season)] };
}

async function scoredWithEdits(
  db: Database,
  record: EventRecord,
  { printed, edits }: Revision,
): Promise<ScoredEvent> {
  const edited = applyEdits(printed, edits);
  const shown = placeAgain(edited, printed, await indexLookup(db, seasonOf(record.date)));
  const { classes, warnings } = await scored(db, record, shown);
  const lost = [
    ...new Set(edited.unused.map(edit => formatResultId(record.id, edit.resultNumber))),
  ];
  const notices = lost.map(id => `Result ${id} was corrected, but is no longer in the event.`);
  return { classes, warnings: [...notices, ...warnings] };
}

/** New classes against an edition that is stored, or null where there is none. */
async function revisionOf(
  db: Database,
  stored: EventRecord,
  classes: readonly ParsedClass[],
): Promise<Revision | null> {
  const before = stored.edition > 0 && (await readEventSheets(db, stored));
  if (!before || !before.printed.length) return null;
  await giveWay();
  return { before, printed: numberResults(classes, before), edits: await readEdits(db, stored.id) };
}

/** What saving these classes over the edition in `stored` would show. It writes nothing. */
export async function previewEvent(
  db: Database,
  stored: EventRecord,
  classes: readonly ParsedClass[],
): Promise<ScoredEvent> {
  const revision = await revisionOf(db, stored, classes);
  return revision ? scoredWithEdits(db, stored, revision) : scored(db, stored, classes);
}

/** Stores a later edition of an event: what was printed, with the edits laid over it. */
export async function saveRevision(
  store: ResultStore,
  record: EventRecord,
  revision: Revision,
  alsoWrite?: AlsoWrite,
): Promise<string[]> {
  const { before, printed, edits } = revision;
  const { classes, warnings } = await scoredWithEdits(store.db, record, revision);
  await storeEvent(store, record, classes, async tx => {
    await writeUnshown(
      tx,
      record.id,
      edits.length ? printed : null,
      withdrawnFrom(printed, before),
    );
    await alsoWrite?.(tx);
  });
  return warnings;
}

/**
 * Stores an edition of an event from its classes as the file printed them, and returns warnings.
 * Results keep their IDs and their edits. `alsoWrite` runs last in the same transaction.
 */
export async function saveEvent(
  store: ResultStore,
  record: EventRecord,
  classes: readonly ParsedClass[],
  alsoWrite?: AlsoWrite,
): Promise<string[]> {
  const revision = await revisionOf(store.db, { ...record, edition: record.edition - 1 }, classes);
  if (revision) return saveRevision(store, record, revision, alsoWrite);
  const first = await scored(store.db, record, classes);
  await storeEvent(store, record, first.classes, alsoWrite);
  return first.warnings;
}
