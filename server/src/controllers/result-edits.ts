import { RESULT_STATUSES } from '@autocross/rules/event';
import { RUN_STATUSES } from '@autocross/rules/run';
import { MAX_CONES, MAX_RAW_MS, MIN_RAW_MS, toMs, toSeconds } from '@autocross/rules/time';
import { z } from 'zod';
import { editReply, editReplySchema, editSchema, listEdits } from '../corrections/edit-view';
import * as edits from '../corrections/edit-results';
import { BY_HANDLER, operatorEndpoints } from '../http/operator-endpoints';
import { editsEvent, itsEvent, resultsEvent } from '../operators/events-behind';
import { onlyOwn } from '../operators/scope';
import { idInput, listOf } from '../http/schemas';
import { plainClassCode } from '../sport/class-codes';
import { LIMITS } from '../sport/limits';
import { printable } from '../sport/printable';

function secondsUpTo(mostMs: number): z.ZodNumber {
  const [least, most] = [toSeconds(MIN_RAW_MS), toSeconds(mostMs)];
  const limits = `A time is from ${least} to ${most} seconds.`;
  return z.number().min(least, limits).max(most, limits);
}

const line = z.string().max(LIMITS.textLength).overwrite(printable);
const name = line.regex(/\p{L}/u, 'A name needs a letter.');
const classCode = line.overwrite(plainClassCode).min(1, 'A class needs a code.');
const cones = z.int().min(0).max(MAX_CONES);

const run = z
  .strictObject({
    run: z.int().min(1).max(LIMITS.runs).describe('From 1. One past the last adds a run.'),
    raw: secondsUpTo(MAX_RAW_MS).optional().describe('Without cones.'),
    cones: cones.optional(),
    status: z.enum(RUN_STATUSES).optional(),
    course: z.int().min(1).max(LIMITS.runs).optional(),
  })
  .refine(given => Object.keys(given).length > 1, 'Say what to change in the run.');

const change = z
  .object({
    name,
    classCode,
    carClass: classCode.describe("The car's own class, in an indexed group."),
    car: line,
    number: line,
    status: z.enum(RESULT_STATUSES),
    time: secondsUpTo(LIMITS.totalMs).describe('With cones, without the index.'),
    cones: cones.describe('On the run that counts.'),
    runs: z.array(run).min(1).max(LIMITS.runs),
  })
  .partial();
export type ChangeRequest = z.infer<typeof change>;

function inMilliseconds({ time, runs, ...rest }: ChangeRequest): edits.WantedChange {
  return {
    ...rest,
    ...(time && { timeMs: toMs(time) }),
    ...(runs && {
      runs: runs.map(({ raw, ...each }) => ({ ...each, ...(raw && { rawMs: toMs(raw) }) })),
    }),
  };
}

export const patchResult = operatorEndpoints.build({
  shortDescription: 'Corrects a result, and places its class again',
  input: change
    .extend({ id: z.string() })
    .refine(given => Object.keys(given).length > 1, 'Say what to change.'),
  output: editReplySchema,
  touches: resultsEvent,
  records: (_input, { edit }) => `Corrected result ${edit.resultId} (edit ${edit.id})`,
  handler: async ({ input: { id, ...wanted }, ctx: { services } }) =>
    editReply(services, await edits.changeResult(services, id, inMilliseconds(wanted))),
});

export const postResult = operatorEndpoints.build({
  shortDescription: 'Adds a result to an event',
  input: change.extend({ id: idInput, name, classCode }),
  output: editReplySchema,
  touches: itsEvent,
  records: (_input, { edit }) => `Added result ${edit.resultId} (edit ${edit.id})`,
  handler: async ({ input: { id, ...wanted }, ctx: { services } }) =>
    editReply(services, await edits.addResult(services, id, inMilliseconds(wanted))),
});

export const deleteResult = operatorEndpoints.build({
  shortDescription: 'Takes a result out of its event',
  input: z.object({ id: z.string() }),
  output: editReplySchema,
  touches: resultsEvent,
  records: (_input, { edit }) => `Removed result ${edit.resultId} (edit ${edit.id})`,
  handler: async ({ input, ctx: { services } }) =>
    editReply(services, await edits.removeResult(services, input.id)),
});

export const getEdits = operatorEndpoints.build({
  shortDescription: 'The edits in force, oldest first',
  input: z.object({ eventId: idInput.optional() }),
  output: listOf(editSchema),
  touches: BY_HANDLER,
  handler: async ({ input, ctx: { services, operator } }) => {
    const all = await listEdits(services, input.eventId);
    return { items: await onlyOwn(services.db, operator, all, edit => [Number(edit.eventId)]) };
  },
});

export const deleteEdit = operatorEndpoints.build({
  shortDescription: 'Undoes an edit',
  input: z.object({ id: idInput }),
  output: editReplySchema,
  touches: editsEvent,
  records: (_input, { edit }) => `Undid edit ${edit.id} of result ${edit.resultId}`,
  handler: async ({ input, ctx: { services } }) =>
    editReply(services, await edits.undoEdit(services, input.id)),
});
