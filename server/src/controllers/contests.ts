import { z } from 'zod';
import {
  type ContestSummary,
  contestSummary,
  contestSummarySchema,
  listContests,
} from '../contests/contest';
import { contestView, contestViewSchema } from '../contests/contest-view';
import { savePick } from '../contests/picks';
import { deleteContest, moveLock, openContest, restoreContest } from '../contests/run-contest';
import { guestEndpoints, userEndpoints, viewerEndpoints } from '../http/endpoints';
import { BY_HANDLER, operatorEndpoints } from '../http/operator-endpoints';
import { contestsEvent } from '../operators/events-behind';
import { onlyOwn } from '../operators/scope';
import { idInput, listOf } from '../http/schemas';
import type { Operator } from '../operators/operator';
import type { Services } from '../services';

const lockAt = z.iso
  .datetime({ offset: true, error: 'A lock time is written like 2027-05-01T08:30:00-05:00.' })
  .regex(/^20/, 'That year is out of range.')
  .transform(text => new Date(text));

export const getContests = guestEndpoints.build({
  shortDescription: 'Open, live and finished contests',
  output: listOf(contestSummarySchema),
  handler: async ({ ctx }) => ({ items: (await listContests(ctx.services)).map(contestSummary) }),
});

export const getContest = viewerEndpoints.build({
  shortDescription: "A contest, with the user's picks and score if signed in",
  input: z.object({ id: idInput }),
  output: contestViewSchema,
  handler: ({ input, ctx }) => contestView(ctx.services, input.id, ctx.user?.id),
});

export const putPick = userEndpoints.build({
  shortDescription: "Picks a class's winner. Answers 423 once locked.",
  input: z.object({ id: idInput, classCode: z.string().max(200), driverId: idInput }),
  output: z.object({
    contestId: z.string(),
    classCode: z.string(),
    driverId: z.string(),
    updatedAt: z.iso.datetime(),
  }),
  handler: async ({ input: { id, ...wanted }, ctx }) => {
    const { classCode, driverId, updatedAt } = await savePick(ctx.services, ctx.user.id, {
      ...wanted,
      contestId: id,
    });
    return {
      contestId: String(id),
      classCode,
      driverId: String(driverId),
      updatedAt: updatedAt.toISOString(),
    };
  },
});

export const postContest = operatorEndpoints.build({
  shortDescription: 'Opens a contest on a scheduled event',
  input: z.object({ eventId: idInput, lockAt }),
  output: contestSummarySchema,
  touches: ({ eventId }) => [eventId],
  records: (_input, { id }) => `Opened contest ${id}`,
  handler: async ({ input, ctx }) =>
    contestSummary(await openContest(ctx.services, input.eventId, input.lockAt)),
});

export const patchContest = operatorEndpoints.build({
  shortDescription: 'Moves the lock time, or with none locks now',
  input: z.object({ id: idInput, lockAt: lockAt.optional() }),
  output: contestSummarySchema,
  touches: contestsEvent,
  records: (_input, { id, lockAt }) => `Set contest ${id} to lock at ${lockAt}`,
  handler: async ({ input, ctx }) =>
    contestSummary(await moveLock(ctx.services, input.id, input.lockAt)),
});

export const removeContest = operatorEndpoints.buildVoid({
  shortDescription: 'Deletes a contest, keeping its picks',
  input: z.object({ id: idInput }),
  touches: contestsEvent,
  records: ({ id }) => `Deleted contest ${id}`,
  handler: ({ input, ctx }) => deleteContest(ctx.services, input.id),
});

async function ownContests(
  { services, operator }: { services: Services; operator: Operator },
  deleted: boolean,
): Promise<{ items: ContestSummary[] }> {
  const all = await listContests(services, { deleted });
  const own = await onlyOwn(services.db, operator, all, ({ eventId }) => [eventId]);
  return { items: own.map(contestSummary) };
}

export const getOwnContests = operatorEndpoints.build({
  shortDescription: 'The contests that this operator may change',
  output: listOf(contestSummarySchema),
  touches: BY_HANDLER,
  handler: ({ ctx }) => ownContests(ctx, false),
});

export const getDeletedContests = operatorEndpoints.build({
  shortDescription: 'The deleted contests that can be restored',
  output: listOf(contestSummarySchema),
  touches: BY_HANDLER,
  handler: ({ ctx }) => ownContests(ctx, true),
});

export const postContestRestore = operatorEndpoints.build({
  shortDescription: 'Brings back a deleted contest with its picks',
  input: z.object({ id: idInput }),
  output: contestSummarySchema,
  touches: contestsEvent,
  records: ({ id }) => `Restored contest ${id}`,
  handler: async ({ input, ctx }) => contestSummary(await restoreContest(ctx.services, input.id)),
});
