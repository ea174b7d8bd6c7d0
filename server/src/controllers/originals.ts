import { Readable } from 'node:stream';
import { z } from 'zod';
import { downloadSchema } from '../http/endpoints';
import { BY_HANDLER, operatorDownloads, operatorEndpoints } from '../http/operator-endpoints';
import { itsEvent, originalsEvent } from '../operators/events-behind';
import { onlyOwn } from '../operators/scope';
import { idInput, listOf } from '../http/schemas';
import { describeOriginals, originalSchema, readOriginal } from '../import/originals';
import { answersSchema } from '../import/plan/instructions';
import { rereadEvent, rereadingSchema } from '../import/reread';

export const getOriginals = operatorEndpoints.build({
  shortDescription: 'The kept files, oldest first',
  input: z.object({ event: idInput.optional() }),
  output: listOf(originalSchema),
  touches: BY_HANDLER,
  handler: async ({ input, ctx: { services, operator } }) => {
    const all = await describeOriginals(services.db, input.event);
    return { items: await onlyOwn(services.db, operator, all, file => [Number(file.eventId)]) };
  },
});

export const getOriginal = operatorDownloads.build({
  shortDescription: 'A kept file, as it was imported',
  input: z.object({ id: idInput }),
  output: downloadSchema,
  touches: originalsEvent,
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
  touches: itsEvent,
  records: ({ apply }, { outcome }) =>
    apply && outcome === 'replaced' ? 'Read its files again' : [],
  handler: async ({ input: { id, defer, ...options }, ctx: { services, operator } }) => {
    const rereading = await rereadEvent(services, operator, id, options);
    if (!defer) await services.publisher.publish();
    return rereading;
  },
});
