import { sql } from 'drizzle-orm';
import { bulkRows } from '../db/bulk';
import type { Database } from '../db/database';
import { drivers } from '../db/schema/drivers';
import { events } from '../db/schema/events';
import type { Identification } from './evidence';
import type { ResultStore } from '../store/result-store';
import { packIds } from '../store/lineup';
import { timeSlicer } from '../give-way';
import { nextRevision } from '../store/revisions';

/** The embedded database answers nobody during a transaction, so each one stays this small. */
const DRIVERS_PER_WRITE = 1500;
const EVENTS_PER_WRITE = 200;

async function inSmallWrites<Row>(
  db: Database,
  rows: readonly Row[],
  size: number,
  write: (tx: Database, stamped: (Row & { revision: number })[]) => Promise<unknown>,
): Promise<void> {
  const giveWayIfDue = timeSlicer();
  for (let start = 0; start < rows.length; start += size) {
    await db.transaction(async tx => {
      const revision = await nextRevision(tx);
      await write(
        tx,
        rows.slice(start, start + size).map(row => ({ ...row, revision })),
      );
    });
    await giveWayIfDue();
  }
}

/** Drivers go first, so that no result ever points at one who is not there. */
export async function storeIdentification(
  store: ResultStore,
  found: Identification,
): Promise<void> {
  await inSmallWrites(store.db, found.drivers, DRIVERS_PER_WRITE, (tx, rows) =>
    tx
      .insert(drivers)
      .select(bulkRows(drivers, rows))
      .onConflictDoUpdate({
        target: drivers.id,
        set: {
          name: sql`excluded.name`,
          region: sql`excluded.region`,
          spellings: sql`excluded.spellings`,
          hidden: sql`excluded.hidden`,
          mergedInto: sql`excluded.merged_into`,
          signatureIds: sql`excluded.signature_ids`,
          revision: sql`excluded.revision`,
        },
      }),
  );

  const giveWayIfDue = timeSlicer();
  const changed = new Map<number, Int32Array>();
  for (const [index, { eventId, row, driverId }] of found.assignments.entries()) {
    if (!changed.has(eventId)) changed.set(eventId, store.events.get(eventId)!.driverIds.slice());
    changed.get(eventId)![row] = driverId;
    if (index % 10_000 === 0) await giveWayIfDue();
  }
  const lineups = [...changed].map(([id, driverIds]) => ({
    id,
    driverIds: packIds(driverIds),
  }));
  await inSmallWrites(store.db, lineups, EVENTS_PER_WRITE, (tx, rows) =>
    tx.execute(sql`
      update ${events} set driver_ids = changed."driverIds", revision = changed.revision
      from (${bulkRows(events, rows)}) changed
      where ${events.id} = changed.id and ${events.id} in ${rows.map(({ id }) => id)}`),
  );
}
