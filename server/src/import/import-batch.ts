import { previewEvent } from '../corrections/save-event';
import { giveWay } from '../pacer';
import type { Services } from '../services';
import type { ResultStore } from '../store/result-store';
import type { Batch } from './batch';
import { applyDraft } from './plan/apply-draft';
import { changesBetween } from './plan/changes';
import { type Draft, isChanged } from './plan/draft';
import { type EventNotes, type FilePlan, filePlanOf } from './plan/file-plan';
import type { Instructions } from './plan/instructions';
import { draftsOf, planBatch, readBatch, type Step } from './plan/plan-batch';

export type ImportServices = Pick<Services, 'db' | 'clock' | 'publisher'>;

/** What a draft would change, and stores it if there is a time to stamp it with. */
export async function settleDraft(
  store: ResultStore,
  draft: Draft,
  storeAt: Date | null,
): Promise<EventNotes> {
  const { record, classes, stored } = draft;
  const notes: EventNotes = { changes: [], warnings: [] };
  if (isChanged(draft) && (stored || !storeAt)) {
    const after = await previewEvent(store.db, record, classes);
    notes.warnings = after.warnings;
    if (stored) {
      const before = await previewEvent(store.db, stored.record, stored.classes);
      notes.changes = changesBetween({ ...before, record: stored.record }, { ...after, record });
    }
  }
  return storeAt ? { ...notes, warnings: await applyDraft(store, draft, storeAt) } : notes;
}

/**
 * Plans a batch and, if `proceed` agrees, stores each event that is in no doubt. Readers see them
 * after `publisher.publish()`.
 */
export async function importBatch(
  services: ImportServices,
  batch: Batch,
  instructions: Instructions,
  proceed: (steps: readonly Step[]) => boolean,
): Promise<FilePlan[]> {
  Object.assign(batch.progress, { read: 0, stored: 0 });
  const files = await readBatch(services, batch, instructions);
  const now = services.clock.now();
  return services.publisher.write(async store => {
    const steps = await planBatch(store, files, instructions, now);
    batch.planned.clear();
    for (const { path, draft } of steps) {
      if (draft) batch.planned.set(path, draft);
    }
    const storeAt = proceed(steps) ? now : null;
    const notes = new Map<Draft, EventNotes>();
    for (const draft of draftsOf(steps).filter(({ waiting }) => !waiting)) {
      await giveWay();
      notes.set(draft, await settleDraft(store, draft, storeAt));
      if (storeAt) batch.progress.stored++;
    }
    return steps.map(step => filePlanOf(step, notes));
  });
}
