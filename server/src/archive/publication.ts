import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { pagesOf } from '../db/bulk';
import type { Database } from '../db/database';
import { archiveRevision } from '../db/schema/archive-revision';
import { classSheets } from '../db/schema/class-sheets';
import { events } from '../db/schema/events';
import { unpublishedChanges } from '../db/schema/unpublished-changes';
import { identify } from '../identity/identify';
import { readEvidence } from '../identity/read-evidence';
import { storeIdentification } from '../identity/store-identification';
import { readRulings } from '../identity/stored-rulings';
import type { ResultStore } from '../store/result-store';

const CHANGES_PER_PAGE = 500;

export interface Unpublished {
  changes: number;
  signatureIds: Set<number>;
  outdatedEventIds: Set<number>;
}

export async function readUnpublished(db: Database): Promise<Unpublished> {
  const unpublished: Unpublished = {
    changes: 0,
    signatureIds: new Set(),
    outdatedEventIds: new Set(),
  };
  const pages = pagesOf(db, unpublishedChanges, {
    size: CHANGES_PER_PAGE,
    after: last => sql`where revision > ${last?.revision ?? 0} order by revision`,
  });
  for await (const changes of pages) {
    for (const { signatureIds, outdatedEventId } of changes) {
      for (const id of signatureIds) unpublished.signatureIds.add(id);
      if (outdatedEventId) unpublished.outdatedEventIds.add(outdatedEventId);
    }
    unpublished.changes += changes.length;
  }
  return unpublished;
}

/** Safe to do again after a crash: it works from the results, not from how far it had come. */
export async function identifyChanged(
  store: ResultStore,
  { signatureIds, outdatedEventIds }: Unpublished,
): Promise<void> {
  if (!signatureIds.size) return;
  const evidence = { ...(await readEvidence(store)), onlyGrew: !outdatedEventIds.size };
  const rulings = await readRulings(store.db);
  await storeIdentification(store, await identify(evidence, rulings, signatureIds));
  await store.catchUp();
}

export async function markPublished(
  { db, revision }: ResultStore,
  { outdatedEventIds }: Unpublished,
): Promise<void> {
  await db.transaction(async tx => {
    await tx.update(archiveRevision).set({ published: revision });
    if (outdatedEventIds.size) {
      const outdated = tx
        .select({ id: unpublishedChanges.outdatedEventId })
        .from(unpublishedChanges);
      const edition = tx
        .select({ edition: events.edition })
        .from(events)
        .where(eq(events.id, classSheets.eventId));
      await tx
        .delete(classSheets)
        .where(and(inArray(classSheets.eventId, outdated), lt(classSheets.edition, edition)));
    }
    await tx.delete(unpublishedChanges);
  });
}
