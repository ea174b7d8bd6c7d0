import { seasonOf } from '@autocross/rules/event';
import { formatResultId } from '../archive/result-id';
import type { Database } from '../db/database';
import { giveWay } from '../give-way';
import { indexesAtLevel } from '../scoring/event-indexes';
import { missingIndexes } from '../scoring/missing-indexes';
import { scoreEvent } from '../scoring/score-event';
import type { ParsedClass } from '../sport/parsed-event';
import type { IndexLookup, ScoredEvent } from '../sport/scored-event';
import type { ResultEdit } from '../sport/result-edit';
import {
  type EventSheets,
  type NumberedSheet,
  readEventSheets,
  writeUnshown,
} from '../store/class-sheets';
import type { ResultStore } from '../store/result-store';
import { indexLookup } from '../store/season-index';
import type { EventRecord } from '../store/event-record';
import { storeEvents } from '../store/store-event';
import { applyEdits } from './apply-edits';
import { numberResults, withdrawnFrom } from './number-results';
import { placeAgain } from './place-again';
import { readEdits } from './stored-edits';

type AlsoWrite = (tx: Database) => Promise<unknown>;

/** The next edition of a stored event: what its file prints now, and the operator's edits. */
export interface Reprint {
  before: EventSheets;
  printed: NumberedSheet[];
  edits: readonly ResultEdit[];
}

/** An event's classes as a file printed them. */
interface Printing {
  record: EventRecord;
  classes: readonly ParsedClass[];
}

/** An event as readers would see it, ready to be stored. */
export interface Edition extends ScoredEvent {
  record: EventRecord;
  /** Null for the first. */
  reprint: Reprint | null;
}

function scored({ record, classes }: Printing, indexOf: IndexLookup): ScoredEvent {
  const event = scoreEvent(classes, indexesAtLevel(record.level, classes, indexOf));
  const lacking = missingIndexes(event.classes, seasonOf(record.date));
  return { ...event, warnings: [...event.warnings, ...lacking] };
}

function scoredWithEdits(
  record: EventRecord,
  { printed, edits }: Reprint,
  indexOf: IndexLookup,
): ScoredEvent {
  const edited = applyEdits(printed, edits);
  const shown = placeAgain(edited, printed, indexesAtLevel(record.level, printed, indexOf));
  const { classes, warnings } = scored({ record, classes: shown }, indexOf);
  const lost = new Set(edited.unused.map(edit => formatResultId(record.id, edit.resultNumber)));
  const notices = [...lost].map(id => `Result ${id} was corrected, but is no longer in the event.`);
  return { classes, warnings: [...notices, ...warnings] };
}

function keepUnshown(tx: Database, eventId: number, reprint: Reprint): Promise<void> {
  const { before, printed, edits } = reprint;
  return writeUnshown(tx, eventId, edits.length ? printed : null, withdrawnFrom(printed, before));
}

/** Lines new classes up with the stored edition. Null if none is stored. */
async function reprintOf(
  db: Database,
  stored: EventRecord,
  classes: readonly ParsedClass[],
): Promise<Reprint | null> {
  const before = stored.edition > 0 && (await readEventSheets(db, stored));
  if (!before || !before.printed.length) return null;
  await giveWay();
  return { before, printed: numberResults(classes, before), edits: await readEdits(db, stored.id) };
}

export async function scoreReprint(
  db: Database,
  record: EventRecord,
  reprint: Reprint,
): Promise<Edition> {
  const indexOf = await indexLookup(db, seasonOf(record.date));
  return { ...scoredWithEdits(record, reprint, indexOf), record, reprint };
}

/** The edition that would follow each record's, in which results keep their IDs and their edits. */
export async function nextEditions(
  db: Database,
  printings: readonly Printing[],
): Promise<Edition[]> {
  const indexes = new Map<number, IndexLookup>();
  const editions: Edition[] = [];
  for (const printing of printings) {
    const record = { ...printing.record, edition: printing.record.edition + 1 };
    const season = seasonOf(record.date);
    const indexOf = indexes.get(season) ?? (await indexLookup(db, season));
    indexes.set(season, indexOf);
    const reprint = await reprintOf(db, printing.record, printing.classes);
    await giveWay();
    const event = reprint ? scoredWithEdits(record, reprint, indexOf) : scored(printing, indexOf);
    editions.push({ ...event, record, reprint });
  }
  return editions;
}

/** Stores all or none. `alsoWrite` runs last in the same transaction. */
export async function saveEditions(
  store: ResultStore,
  editions: readonly Edition[],
  alsoWrite?: AlsoWrite,
): Promise<void> {
  await storeEvents(store, editions, async tx => {
    for (const { record, reprint } of editions) {
      if (reprint) await keepUnshown(tx, record.id, reprint);
    }
    await alsoWrite?.(tx);
  });
}

/** Stores a later edition of an event, and returns its warnings. */
export async function saveReprint(
  store: ResultStore,
  record: EventRecord,
  reprint: Reprint,
  alsoWrite?: AlsoWrite,
): Promise<string[]> {
  const edition = await scoreReprint(store.db, record, reprint);
  await saveEditions(store, [edition], alsoWrite);
  return edition.warnings;
}
