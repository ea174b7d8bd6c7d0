import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { archiveRevision } from '../db/schema/archive-revision';
import { unpublishedChanges } from '../db/schema/unpublished-changes';
import { batchedLookup } from '../db/batched-lookup';

interface Revision {
  written: number;
  published: number;
}

const revisionRow = batchedLookup(
  db => db.select().from(archiveRevision),
  row => row.id,
);

export async function readRevision(db: Database): Promise<Revision> {
  return (await revisionRow(db, 1)) ?? { written: 0, published: 0 };
}

/** Takes `count` revisions, and returns the last of them. */
export async function nextRevision(tx: Database, count = 1): Promise<number> {
  const [row] = await tx
    .insert(archiveRevision)
    .values({ id: 1, written: count, published: 0 })
    .onConflictDoUpdate({
      target: archiveRevision.id,
      set: { written: sql`${archiveRevision.written} + ${count}` },
    })
    .returning();
  return row!.written;
}

export interface StoredChange {
  signatureIds: Iterable<number>;
  outdatedEventId: number | null;
}

/** Notes changes for the next publication, and returns the revisions to stamp their rows with. */
export async function recordChanges(
  tx: Database,
  changes: readonly StoredChange[],
): Promise<number[]> {
  const before = (await nextRevision(tx, changes.length)) - changes.length;
  const rows = changes.map(({ signatureIds, outdatedEventId }, at) => ({
    revision: before + at + 1,
    signatureIds: [...new Set(signatureIds)].filter(id => id > 0),
    outdatedEventId,
  }));
  await tx.insert(unpublishedChanges).values(rows);
  return rows.map(({ revision }) => revision);
}

export async function recordChange(
  tx: Database,
  signatureIds: Iterable<number>,
  outdatedEventId: number | null = null,
): Promise<number> {
  const [revision] = await recordChanges(tx, [{ signatureIds, outdatedEventId }]);
  return revision!;
}
