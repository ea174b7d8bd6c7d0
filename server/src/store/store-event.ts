import { setImmediate } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { bulkRows } from '../db/bulk';
import type { Database } from '../db/database';
import { classSheets } from '../db/schema/class-sheets';
import { events } from '../db/schema/events';
import { labels } from '../db/schema/labels';
import { signatures } from '../db/schema/signatures';
import { namesNobody, type Signature } from '../sport/driver';
import type { ScoredClass } from '../sport/scored-event';
import { carriedOver, changedEntrants } from './changed-entrants';
import { packSheet, type SheetEntry } from './class-sheets';
import { type ResultStore, NO_SIGNATURE } from './result-store';
import type { EventRecord, EventRow } from './event-record';
import { lineUpResults } from './line-up-results';
import { packIds, packLineup } from './lineup';
import type { LoadedEvent } from './loaded-event';
import { giveWay } from '../give-way';
import { type StoredChange, recordChange, recordChanges } from './revisions';

type EditionToPack = { record: EventRecord; classes: readonly ScoredClass[] };

interface PackedEdition extends StoredChange {
  row: Omit<EventRow, 'revision'>;
}

function packEdition(
  { record, classes: scored }: EditionToPack,
  previous: LoadedEvent | undefined,
  ids: Parameters<typeof lineUpResults>[1],
): PackedEdition {
  const classes = scored.filter(({ results }) => results.length);
  const lineup = lineUpResults(classes, ids);
  const driverIds = carriedOver(lineup, previous);
  const resultNumbers = Int32Array.from(
    classes.flatMap(({ results }) => results.map(({ printed }): SheetEntry => printed)),
    (entry, row) => entry.resultNumber ?? row,
  );
  return {
    signatureIds: changedEntrants(record, { lineup, driverIds }, previous),
    outdatedEventId: record.edition > 1 ? record.id : null,
    row: {
      ...record,
      resultNumbers: resultNumbers.every((number, row) => number === row)
        ? ''
        : packIds(resultNumbers),
      lineup: packLineup(lineup),
      driverIds: packIds(driverIds),
      deleted: false,
    },
  };
}

/** It stops after each, so the database's answers are heard and its next statements sent. */
async function packSheets(
  editions: readonly EditionToPack[],
): Promise<(typeof classSheets.$inferSelect)[]> {
  const sheets = [];
  for (const { record, classes } of editions) {
    let firstRow = 0;
    for (const { results, ...heading } of classes.filter(scored => scored.results.length)) {
      await setImmediate();
      const sheet = packSheet({ ...heading, entries: results.map(({ printed }) => printed) });
      sheets.push({ eventId: record.id, edition: record.edition, firstRow, sheet });
      firstRow += results.length;
    }
  }
  return sheets;
}

function signatureOf({ name, town, region, memberNumber }: SheetEntry): Signature {
  if (namesNobody(name)) return NO_SIGNATURE;
  return { id: 0, name, town: town ?? '', region: region ?? '', memberNumber: memberNumber ?? '' };
}

/** Writes a new edition of each of some events, all or none, in as few queries as one takes. */
export async function storeEvents(
  store: ResultStore,
  editions: readonly EditionToPack[],
  alsoWrite?: (tx: Database) => Promise<unknown>,
): Promise<void> {
  const newLabels = store.labels.draft();
  const newSignatures = (await store.catchUpSignatures()).draft();
  const packed: PackedEdition[] = [];
  for (const edition of editions) {
    await giveWay();
    packed.push(
      packEdition(edition, store.events.get(edition.record.id), {
        label: newLabels.idOf,
        signature: entry => newSignatures.idOf(signatureOf(entry)),
      }),
    );
  }

  // The sheets are compressed while the database writes the rest.
  const sheets = packSheets(editions);
  sheets.catch(() => {});
  await store.db.transaction(async tx => {
    const revisions = await recordChanges(tx, packed);
    if (newLabels.added.length) {
      const rows = newLabels.added.map(({ id, value }) => ({ id, text: value }));
      await tx.insert(labels).select(bulkRows(labels, rows));
    }
    if (newSignatures.added.length) {
      const rows = newSignatures.added.map(({ id, value }) => ({ ...value, id }));
      await tx.insert(signatures).select(bulkRows(signatures, rows));
    }
    const rows = packed.map(({ row }, at) => ({ ...row, revision: revisions[at]! }));
    const added = rows.filter(({ edition }) => edition === 1);
    if (added.length) await tx.insert(events).values(added);
    for (const row of rows.filter(({ edition }) => edition > 1)) {
      await tx.update(events).set(row).where(eq(events.id, row.id));
    }
    await tx.insert(classSheets).select(bulkRows(classSheets, await sheets));
    await alsoWrite?.(tx);
  });
}

/** Its class sheets stay, so that it can be restored. */
export async function dropEvent({ db }: ResultStore, { id, lineup }: LoadedEvent): Promise<void> {
  await db.transaction(async tx => {
    const revision = await recordChange(tx, lineup.signature, id);
    await tx.update(events).set({ deleted: true, revision }).where(eq(events.id, id));
  });
}
