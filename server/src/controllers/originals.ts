import { Readable } from 'node:stream';
import { z } from 'zod';
import { downloadSchema } from '../http/endpoints';
import { operatorDownloads, operatorEndpoints } from '../http/operator-endpoints';
import { idInput, listOf } from '../http/schemas';
import { describeOriginals, originalSchema, readOriginal } from '../import/originals';
import { answersSchema } from '../import/plan/instructions';
import { rereadEvent, rereadingSchema } from '../import/reread';

export const getOriginals = operatorEndpoints.build({
  shortDescription: 'The kept files, oldest first',
  input: z.object({ event: idInput.optional() }),
  output: listOf(originalSchema),
  handler: async ({ input, ctx: { services } }) => ({
    items: await describeOriginals(services.db, input.event),
  }),
});

export const getOriginal = operatorDownloads.build({
  shortDescription: 'A kept file, as it was imported',
  input: z.object({ id: idInput }),
  output: downloadSchema,
  handler: async ({ input, ctx: { services } }) => ({
    file: Readable.from(await readOriginal(services.db, input.id)),
  }),
});

export const postReread = operatorEndpoints.build({
  shortDescription: "Reads an event's kept files again",
  input: z.object({
    id: idInput,
    answers: answersSchema.optional(),
    apply: z.boolean().optional().describe('Store what they give.'),
    defer: z.boolean().optional().describe('Leave rating to `POST /operator/publish`.'),
  }),
  output: rereadingSchema,
  handler: async ({ input: { id, defer, ...options }, ctx: { services } }) => {
    const rereading = await rereadEvent(services, id, options);
    if (!defer) await services.publisher.publish();
    return rereading;
  },
});
