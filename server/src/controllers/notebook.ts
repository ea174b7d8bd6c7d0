import { MAX_SYNC_RECORDS, notebookEventSchema, runEntrySchema } from '@autocross/rules/notebook';
import { z } from 'zod';
import { jsonBody, MOST_JSON_BYTES } from '../http/bodies';
import { userEndpoints } from '../http/endpoints';
import { withBody } from '../http/gates';
import { changesSince } from '../notebook/changes';
import { syncNotebook } from '../notebook/sync';

const records = z.object({ events: z.array(notebookEventSchema), runs: z.array(runEntrySchema) });

/** The length is checked first, so that refusing a huge list does not mean checking all of it. */
function batchOf<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  const length = z.array(z.unknown()).max(MAX_SYNC_RECORDS);
  const described = { items: z.toJSONSchema(item, { io: 'input', target: 'openapi-3.1' }) };
  return length.meta(described).pipe(z.array(item)).default([]);
}

export const getNotebook = userEndpoints.build({
  shortDescription: 'What changed in the notebook since a cursor, a page at a time',
  input: z.object({ since: z.string().optional() }),
  output: records.extend({
    cursor: z.string(),
    more: z.boolean(),
    full: z.boolean(),
    restored: z.boolean(),
  }),
  handler: ({ input, ctx }) => changesSince(ctx.services.db, ctx.user.id, input.since),
});

export const postNotebookSync = withBody(
  jsonBody(MOST_JSON_BYTES),
  userEndpoints.build({
    shortDescription: 'Merges changed events and runs, and returns the versions that stand',
    input: z.object({
      events: batchOf(notebookEventSchema),
      runs: batchOf(runEntrySchema),
      since: z
        .string()
        .optional()
        .describe('Refuse with 412 if anything changed since this cursor'),
    }),
    output: records,
    handler: ({ input, ctx }) => syncNotebook(ctx.services, ctx.user.id, input),
  }),
);
