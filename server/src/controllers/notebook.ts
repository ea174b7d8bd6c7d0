import { MAX_SYNC_RECORDS, notebookEventSchema, runEntrySchema } from '@autocross/rules/notebook';
import { z } from 'zod';
import { userEndpoints } from '../http/endpoints';
import { changesSince } from '../notebook/changes';
import { syncNotebook } from '../notebook/sync';

const records = z.object({ events: z.array(notebookEventSchema), runs: z.array(runEntrySchema) });

export const getNotebook = userEndpoints.build({
  shortDescription: 'What changed in the notebook since a cursor, a page at a time',
  input: z.object({ since: z.string().optional() }),
  output: records.extend({ cursor: z.string(), more: z.boolean(), full: z.boolean() }),
  handler: ({ input, ctx }) => changesSince(ctx.services.db, ctx.user.id, input.since),
});

export const postNotebookSync = userEndpoints.build({
  method: 'post',
  shortDescription: 'Merges changed events and runs, and returns the versions that stand',
  input: z.object({
    events: z.array(notebookEventSchema).max(MAX_SYNC_RECORDS).default([]),
    runs: z.array(runEntrySchema).max(MAX_SYNC_RECORDS).default([]),
  }),
  output: records,
  handler: ({ input, ctx }) => syncNotebook(ctx.services, ctx.user.id, input),
});
