import { ez } from 'express-zod-api';
import { z } from 'zod';
import { operatorEndpoints } from '../http/operator-endpoints';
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

export const postImport = operatorEndpoints.build({
  shortDescription: 'Starts an import, which lapses after an idle hour',
  output: batchInput,
  handler: async ({ ctx: { services } }) => ({ id: openBatch(services.db).id }),
});

export const postImportFile = operatorEndpoints.build({
  shortDescription: 'Adds a file or a zip to an import',
  input: ez.raw({ ...batchInput.shape, file: filePath }),
  output: z.object({ files: z.int().describe('In the import so far.') }),
  handler: async ({ input: { id, file, raw }, ctx: { services } }) => {
    const batch = requireBatch(services.db, id);
    await batch.add(file, raw);
    return { files: batch.files.size };
  },
});

export const getImport = operatorEndpoints.build({
  shortDescription: 'How far a plan or a publication has got',
  input: batchInput,
  output: z.object({ files: z.int(), read: z.int(), stored: z.int().describe('Events.') }),
  handler: async ({ input, ctx: { services } }) => {
    const { files, progress } = requireBatch(services.db, input.id);
    return { files: files.size, ...progress };
  },
});

export const postPlan = operatorEndpoints.build({
  shortDescription: 'What would become of each file, and the doubts',
  input: planInput,
  output: listOf(filePlanSchema),
  handler: async ({ input: { id, ...instructions }, ctx: { services } }) => ({
    items: await importBatch(services, requireBatch(services.db, id), instructions, () => false),
  }),
});

export const getPreview = operatorEndpoints.build({
  shortDescription: "A file's event as the last plan would leave it",
  input: batchInput.extend({ file: filePath }),
  output: listOf(resultLineSchema),
  handler: async ({ input: { id, file }, ctx: { services } }) => ({
    items: await previewResults(services.db, requireBatch(services.db, id), file),
  }),
});

export const postImportPublish = operatorEndpoints.build({
  shortDescription: 'Plans again, and publishes what is in no doubt',
  input: planInput,
  output: listOf(filePlanSchema).extend({ newDrivers: z.int() }),
  handler: async ({ input: { id, ...instructions }, ctx: { services } }) => {
    const batch = requireBatch(services.db, id);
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
  handler: async ({ input, ctx: { services } }) => {
    closeBatch(services.db, input.id);
    return {};
  },
});
