import { eq } from 'drizzle-orm';
import { bulkRows } from '../db/bulk';
import type { Database } from '../db/database';
import { classSheets } from '../db/schema/class-sheets';
import { events } from '../db/schema/events';
import { labels } from '../db/schema/labels';
import { signatures } from '../db/schema/signatures';
import { namesNobody } from '../sport/driver';
import type { ScoredClass } from '../sport/scored-event';
import { packSheet, type SheetEntry } from './class-sheets';
import { type ResultStore, NO_SIGNATURE } from './result-store';
import { lineUpResults } from './line-up-results';
import { type Lineup, packIds, packLineup } from './lineup';
import type { LoadedEvent } from './loaded-event';
import { giveWay } from '../pacer';
import { recordChange } from './revisions';

export type EventRow = typeof events.$inferSelect;
export type EventRecord = Omit<
  EventRow,
  'lineup' | 'driverIds' | 'resultNumbers' | 'deleted' | 'revision'
>;

/** People who were in the last edition start as the drivers they were. */
function carriedOver(lineup: Lineup, previous: LoadedEvent | undefined): Int32Array {
  const driverOf = new Map<number, number>();
  previous?.lineup.signature.forEach((signatureId, row) => {
    const driverId = previous.driverIds[row]!;
    driverOf.set(signatureId, (driverOf.get(signatureId) ?? driverId) === driverId ? driverId : 0);
  });
  return lineup.signature.map(signatureId => driverOf.get(signatureId) ?? 0);
}

/** Writes a new edition of an event, whole or not at all. */
export async function storeEvent(
  store: ResultStore,
  record: EventRecord,
  scored: readonly ScoredClass[],
  alsoWrite?: (tx: Database) => Promise<unknown>,
): Promise<void> {
  const classes = scored.filter(({ results }) => results.length);
  const newLabels = store.labels.draft();
  const newSignatures = (await store.catchUpSignatures()).draft();
  const lineup = lineUpResults(classes, {
    label: newLabels.idOf,
    signature: ({ name, town, region, memberNumber }) =>
      newSignatures.idOf(
        !namesNobody(name)
          ? {
              id: 0,
              name,
              town: town ?? '',
              region: region ?? '',
              memberNumber: memberNumber ?? '',
            }
          : NO_SIGNATURE,
      ),
  });
  await giveWay();
  const previous = store.events.get(record.id);
  const sheets = classes.map(({ results, ...heading }, index) => ({
    eventId: record.id,
    edition: record.edition,
    firstRow: lineup.classEnd[index - 1] ?? 0,
    sheet: packSheet({ ...heading, entries: results.map(({ printed }) => printed) }),
  }));
  const resultNumbers = Int32Array.from(
    classes.flatMap(({ results }) => results.map(({ printed }): SheetEntry => printed)),
    (entry, row) => entry.resultNumber ?? row,
  );
  const packed = {
    resultNumbers: resultNumbers.every((number, row) => number === row)
      ? ''
      : packIds(resultNumbers),
    lineup: packLineup(lineup),
    driverIds: packIds(carriedOver(lineup, previous)),
  };

  await giveWay();
  await store.db.transaction(async tx => {
    const touched = [...lineup.signature, ...(previous?.lineup.signature ?? [])];
    const revision = await recordChange(tx, touched, record.edition > 1 ? record.id : null);
    if (newLabels.added.length) {
      const rows = newLabels.added.map(({ id, value }) => ({ id, text: value }));
      await tx.insert(labels).select(bulkRows(labels, rows));
    }
    if (newSignatures.added.length) {
      const rows = newSignatures.added.map(({ id, value }) => ({ ...value, id }));
      await tx.insert(signatures).select(bulkRows(signatures, rows));
    }
    const row = { ...record, ...packed, deleted: false, revision };
    if (record.edition === 1) await tx.insert(events).values(row);
    else await tx.update(events).set(row).where(eq(events.id, record.id));
    await tx.insert(classSheets).select(bulkRows(classSheets, sheets));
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
