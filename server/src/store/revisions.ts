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

export async function nextRevision(tx: Database): Promise<number> {
  const [row] = await tx
    .insert(archiveRevision)
    .values({ id: 1, written: 1, published: 0 })
    .onConflictDoUpdate({
      target: archiveRevision.id,
      set: { written: sql`${archiveRevision.written} + 1` },
    })
    .returning();
  return row!.written;
}

/** Notes a change for the next publication, and returns the revision to stamp its rows with. */
export async function recordChange(
  tx: Database,
  signatureIds: Iterable<number>,
  outdatedEventId: number | null = null,
): Promise<number> {
  const revision = await nextRevision(tx);
  const named = [...new Set(signatureIds)].filter(id => id > 0);
  await tx.insert(unpublishedChanges).values({ revision, signatureIds: named, outdatedEventId });
  return revision;
}
