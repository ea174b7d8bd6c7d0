import { seasonOf } from '@autocross/rules/event';
import { formatResultId } from '../archive/result-id';
import type { Database } from '../db/database';
import { giveWay } from '../pacer';
import { missingIndexes } from '../scoring/missing-indexes';
import { scoreEvent } from '../scoring/score-event';
import type { ParsedClass } from '../sport/parsed-event';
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

async function scoreAndStore(
  store: ResultStore,
  record: EventRecord,
  classes: readonly ParsedClass[],
  alsoWrite?: AlsoWrite,
): Promise<string[]> {
  const season = seasonOf(record.date);
  const scored = scoreEvent(classes, await indexLookup(store.db, season));
  await storeEvent(store, record, scored.classes, alsoWrite);
  return [...scored.warnings, ...missingIndexes(scored.classes, season)];
}

/** Stores a later edition of an event: what was printed, with the edits laid over it. */
export async function saveRevision(
  store: ResultStore,
  record: EventRecord,
  { before, printed, edits }: Revision,
  alsoWrite?: AlsoWrite,
): Promise<string[]> {
  const edited = applyEdits(printed, edits);
  const shown = placeAgain(edited, printed, await indexLookup(store.db, seasonOf(record.date)));
  const warnings = await scoreAndStore(store, record, shown, async tx => {
    await writeUnshown(
      tx,
      record.id,
      edits.length ? printed : null,
      withdrawnFrom(printed, before),
    );
    await alsoWrite?.(tx);
  });
  const lost = new Set(edited.unused.map(edit => formatResultId(record.id, edit.resultNumber)));
  return [
    ...[...lost].map(id => `Result ${id} was corrected, but is no longer in the event.`),
    ...warnings,
  ];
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
  const before =
    record.edition > 1 &&
    (await readEventSheets(store.db, { ...record, edition: record.edition - 1 }));
  if (!before || !before.printed.length) return scoreAndStore(store, record, classes, alsoWrite);
  await giveWay();
  const printed = numberResults(classes, before);
  const edits = await readEdits(store.db, record.id);
  return saveRevision(store, record, { before, printed, edits }, alsoWrite);
}
