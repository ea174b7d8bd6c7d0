import { isDeepStrictEqual } from 'node:util';
import { eq, sql } from 'drizzle-orm';
import { saveEvent } from '../../corrections/save-event';
import type { Database } from '../../db/database';
import { headerAnswers } from '../../db/schema/header-answers';
import { originals } from '../../db/schema/originals';
import type { ResultStore } from '../../store/result-store';
import { type Draft, isChanged } from './draft';

type Write = (tx: Database) => Promise<unknown>;

async function writesOfFiles({ record, sources, kept }: Draft, now: Date): Promise<Write[]> {
  const writes: Write[] = [];
  for (const { id, arrival, lessons, ...file } of sources) {
    const original = kept.find(other => other.id === id);
    if (!original) {
      const row = {
        ...file,
        eventId: record.id,
        importedAt: now,
        packed: await arrival!.upload.pack(),
      };
      writes.push(tx => tx.insert(originals).values(row));
    } else if (!isDeepStrictEqual(original, { ...original, ...file })) {
      writes.push(tx => tx.update(originals).set(file).where(eq(originals.id, original.id)));
    }
    if (lessons?.length) {
      const target = [headerAnswers.headerKey, headerAnswers.questionId];
      const relearn = { target, set: { answer: sql`excluded.answer` } };
      writes.push(tx => tx.insert(headerAnswers).values(lessons).onConflictDoUpdate(relearn));
    }
  }
  return writes;
}

/** Stores an event with its files and their answers, whole or not at all. Returns warnings. */
export async function applyDraft(store: ResultStore, draft: Draft, now: Date): Promise<string[]> {
  const writes = await writesOfFiles(draft, now);
  const keepFiles: Write = async tx => {
    for (const write of writes) await write(tx);
  };
  if (!isChanged(draft)) {
    if (writes.length) await store.db.transaction(keepFiles);
    return [];
  }
  const record = { ...draft.record, edition: draft.record.edition + 1 };
  const warnings = await saveEvent(store, record, draft.classes, keepFiles);
  await store.catchUp();
  return warnings;
}
