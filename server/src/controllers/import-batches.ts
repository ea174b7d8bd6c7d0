import type { EventStatus } from '@autocross/rules/event';
import { ez } from 'express-zod-api';
import { z } from 'zod';
import { refuseInDemo } from '../demo/demo-folder';
import { BY_HANDLER, operatorEndpoints } from '../http/operator-endpoints';
import type { Change } from '../operators/changes';
import { idInput, listOf } from '../http/schemas';
import { closeBatch, openBatch, requireBatch } from '../import/batch';
import { importBatch } from '../import/import-batch';
import { filePlanSchema } from '../import/plan/file-plan';
import { instructionsSchema } from '../import/plan/instructions';
import { previewResults } from '../import/preview';
import { resultLineSchema } from '../import/result-lines';

const batchInput = z.object({ id: z.string() });

export const filePath = z.string().min(1).max(1000).describe("The file's name or path.");

export const eventChoice = {
  replace: idInput.optional().describe('The event whose results are replaced, whatever their age.'),
  event: idInput.optional().describe('The event that this is for. Newer results still stay.'),
};

const planInput = instructionsSchema.extend({ ...batchInput.shape, ...eventChoice });

interface Imported {
  outcome: string;
  eventId: string | null;
  event?: { status: EventStatus } | null;
}

/** One for each event, however many files it came in. */
export function importChanges(files: readonly Imported[]): Change[] {
  const stored = files.filter(({ outcome }) => outcome === 'added' || outcome === 'replaced');
  return [...new Map(stored.map(file => [file.eventId, file.event!.status]))].map(
    ([eventId, status]) => ({
      eventId: Number(eventId),
      summary: `Imported ${status === 'scheduled' ? 'an entry list' : `${status} results`}`,
    }),
  );
}

export const postImport = operatorEndpoints.build({
  shortDescription: 'Starts an import, which lapses after an idle hour',
  output: batchInput,
  touches: BY_HANDLER,
  records: null,
  handler: async ({ ctx: { services, operator } }) => {
    refuseInDemo(services.settings);
    return { id: openBatch(services.db, operator).id };
  },
});

export const postImportFile = operatorEndpoints.build({
  shortDescription: 'Adds a file or a zip to an import',
  input: ez.raw({ ...batchInput.shape, file: filePath }),
  output: z.object({ files: z.int().describe('In the import so far.') }),
  touches: BY_HANDLER,
  records: null,
  handler: async ({ input: { id, file, raw }, ctx: { services, operator } }) => {
    const batch = requireBatch(services.db, operator, id);
    await batch.add(file, raw);
    return { files: batch.files.size };
  },
});

export const getImport = operatorEndpoints.build({
  shortDescription: 'How far a plan or a publication has got',
  input: batchInput,
  output: z.object({ files: z.int(), read: z.int(), stored: z.int().describe('Events.') }),
  touches: BY_HANDLER,
  handler: async ({ input, ctx: { services, operator } }) => {
    const { files, progress } = requireBatch(services.db, operator, input.id);
    return { files: files.size, ...progress };
  },
});

export const postPlan = operatorEndpoints.build({
  shortDescription: 'What would become of each file, and the doubts',
  input: planInput,
  output: listOf(filePlanSchema),
  touches: BY_HANDLER,
  records: null,
  handler: async ({ input: { id, ...instructions }, ctx: { services, operator } }) => ({
    items: await importBatch(
      services,
      requireBatch(services.db, operator, id),
      instructions,
      () => false,
    ),
  }),
});

export const getPreview = operatorEndpoints.build({
  shortDescription: "A file's event as the last plan would leave it",
  input: batchInput.extend({ file: filePath }),
  output: listOf(resultLineSchema),
  touches: BY_HANDLER,
  handler: async ({ input: { id, file }, ctx: { services, operator } }) => ({
    items: await previewResults(services.db, requireBatch(services.db, operator, id), file),
  }),
});

export const postImportPublish = operatorEndpoints.build({
  shortDescription: 'Plans again, and publishes what is in no doubt',
  input: planInput,
  output: listOf(filePlanSchema).extend({ newDrivers: z.int() }),
  touches: BY_HANDLER,
  records: (_input, { items }) => importChanges(items),
  handler: async ({ input: { id, ...instructions }, ctx: { services, operator } }) => {
    const batch = requireBatch(services.db, operator, id);
    const before = await services.publisher.archive();
    const items = await importBatch(services, batch, instructions, () => true);
    const after = await services.publisher.publish();
    return { items, newDrivers: Math.max(0, after.drivers.length - before.drivers.length) };
  },
});

export const deleteImport = operatorEndpoints.build({
  shortDescription: 'Ends an import. What it published stays',
  input: batchInput,
  output: z.object({}),
  touches: BY_HANDLER,
  records: null,
  handler: async ({ input, ctx: { services, operator } }) => {
    closeBatch(services.db, operator, input.id);
    return {};
  },
});
