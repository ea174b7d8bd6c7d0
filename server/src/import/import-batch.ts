import type { Services } from '../services';
import type { Batch } from './batch';
import { applyDrafts } from './plan/apply-drafts';
import { describeDrafts } from './plan/changes';
import { type FilePlan, filePlanOf } from './plan/file-plan';
import type { Instructions } from './plan/instructions';
import { clubOf } from './plan/own-club';
import { draftsOf, planBatch, readBatch, type Step } from './plan/plan-batch';

export type ImportServices = Pick<Services, 'db' | 'clock' | 'publisher'>;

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
  const club = await clubOf(services.db, batch.sender);
  const files = await readBatch(services, batch, instructions, club);
  const now = services.clock.now();
  return services.publisher.write(async store => {
    const steps = await planBatch(store, files, instructions, { now, club });
    batch.planned.clear();
    for (const { path, draft } of steps) {
      if (draft) batch.planned.set(path, draft);
    }
    const drafts = draftsOf(steps).filter(({ waiting }) => !waiting);
    const notes = proceed(steps)
      ? await applyDrafts(store, drafts, now, count => (batch.progress.stored += count))
      : await describeDrafts(store.db, drafts);
    return steps.map(step => filePlanOf(step, notes));
  });
}
