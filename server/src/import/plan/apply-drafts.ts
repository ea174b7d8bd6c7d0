import { isDeepStrictEqual } from 'node:util';
import { eq, inArray, sql } from 'drizzle-orm';
import { saveEditions } from '../../corrections/save-event';
import type { Database } from '../../db/database';
import { headerAnswers } from '../../db/schema/header-answers';
import { originals } from '../../db/schema/originals';
import type { ResultStore } from '../../store/result-store';
import { stands } from '../originals';
import { editionsOf, type EventNotes } from './changes';
import type { Draft } from './draft';
import { entriesOf } from './overlap';

/** The embedded database answers nobody during a transaction, so one takes about a championship. */
const RESULTS_AT_ONCE = 2000;
/** This much of a file takes as long to store as one result. */
const BYTES_PER_RESULT = 2000;

/** How many replaced entry lists an event keeps, and how many replaced live saves. */
const OVERTAKEN_KEPT = 3;

type Write = (tx: Database) => Promise<unknown>;

/** Small events share a transaction, since most of the cost of one is its queries. */
function inGroups(drafts: readonly Draft[]): Draft[][] {
  const groups: Draft[][] = [];
  let room = 0;
  for (const draft of drafts) {
    const bytes = draft.sources.reduce((sum, { id, size }) => sum + (id ? 0 : size), 0);
    const weight = entriesOf(draft.classes).length + bytes / BYTES_PER_RESULT;
    if (weight > room) {
      groups.push([]);
      room = RESULTS_AT_ONCE;
    }
    groups.at(-1)!.push(draft);
    room -= weight;
  }
  return groups;
}

/** Kept files that later saves have replaced. A day brings thousands. Final ones are all kept. */
function overtaken({ sources }: Draft): number[] {
  return (['scheduled', 'live'] as const).flatMap(status =>
    sources
      .filter(source => source.status === status && !stands(source))
      .flatMap(({ id }) => id ?? [])
      .sort((a, b) => a - b)
      .slice(0, -OVERTAKEN_KEPT),
  );
}

async function writesOfFiles(drafts: readonly Draft[], importedAt: Date): Promise<Write[]> {
  const writes: Write[] = [];
  const added: (typeof originals.$inferInsert)[] = [];
  for (const { record, sources, kept } of drafts) {
    for (const { id, arrival, lessons, ...file } of sources) {
      const original = kept.find(other => other.id === id);
      if (!original) {
        added.push({
          ...file,
          eventId: record.id,
          importedAt,
          packed: await arrival!.upload.pack(),
        });
      } else if (!isDeepStrictEqual(original, { ...original, ...file })) {
        writes.push(tx => tx.update(originals).set(file).where(eq(originals.id, original.id)));
      }
      if (lessons?.length) {
        const target = [headerAnswers.headerKey, headerAnswers.questionId];
        const relearn = { target, set: { answer: sql`excluded.answer` } };
        writes.push(tx => tx.insert(headerAnswers).values(lessons).onConflictDoUpdate(relearn));
      }
    }
  }
  const dropped = drafts.flatMap(overtaken);
  if (dropped.length) writes.push(tx => tx.delete(originals).where(inArray(originals.id, dropped)));
  if (added.length) writes.push(tx => tx.insert(originals).values(added));
  return writes;
}

/** Stores events with their files and answers, each whole or not at all. */
export async function applyDrafts(
  store: ResultStore,
  drafts: readonly Draft[],
  now: Date,
  onStored?: (count: number) => void,
): Promise<Map<Draft, EventNotes>> {
  const notes = new Map<Draft, EventNotes>();
  for (const group of inGroups(drafts)) {
    const writes = await writesOfFiles(group, now);
    const keepFiles: Write = async tx => {
      for (const write of writes) await write(tx);
    };
    const editions = await editionsOf(store.db, group, notes);
    if (editions.length) {
      await saveEditions(store, editions, keepFiles);
      await store.catchUp();
    } else if (writes.length) await store.db.transaction(keepFiles);
    onStored?.(group.length);
  }
  return notes;
}
