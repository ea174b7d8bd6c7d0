import createHttpError from 'http-errors';
import { z } from 'zod';
import { bearerToken } from '../http/access';
import { guestEndpoints } from '../http/endpoints';
import { BY_HANDLER, operatorEndpoints } from '../http/operator-endpoints';
import { idInput, listOf } from '../http/schemas';
import { changeSchema, listChanges } from '../operators/changes';
import { invitationSchema, invite, inviteAgain, redeemInvitation } from '../operators/invitations';
import { endToken, operatorSchema, operatorView } from '../operators/operator';
import { listedOperatorSchema, listOperators, withdraw } from '../operators/staff';
import { clubKey } from '../sport/club';
import { printable } from '../sport/printable';

const line = z.string().max(200).overwrite(printable);

export const postRedeemInvitation = guestEndpoints.build({
  shortDescription: "Trades an invitation's secret for an operator's token, once",
  input: z.object({ secret: z.string().max(200) }),
  output: z.object({ token: z.string(), operator: operatorSchema }),
  handler: async ({ input, ctx }) => {
    const { token, operator } = await redeemInvitation(ctx.services, input.secret);
    return { token, operator: operatorView(operator) };
  },
});

export const getMe = operatorEndpoints.build({
  shortDescription: 'Who this token is, and the club that it is kept to',
  output: operatorSchema,
  touches: BY_HANDLER,
  handler: async ({ ctx }) => operatorView(ctx.operator),
});

export const postMyInvitation = operatorEndpoints.build({
  shortDescription: 'An invitation for another of my own devices',
  output: invitationSchema,
  touches: BY_HANDLER,
  records: () => 'Made an invitation for another device',
  handler: ({ ctx: { services, operator } }) => {
    if (operator.id !== null) return inviteAgain(services, operator, operator.id);
    throw createHttpError(409, "This is the data folder's token. Invite yourself by name instead.");
  },
});

export const deleteMyToken = operatorEndpoints.buildVoid({
  shortDescription: "Signs this device out. The data folder's token stays",
  touches: BY_HANDLER,
  records: null,
  handler: ({ ctx }) => endToken(ctx.services.db, bearerToken(ctx.request)!),
});

export const getOperators = operatorEndpoints.build({
  shortDescription: 'Everyone who has been invited, oldest first',
  output: listOf(listedOperatorSchema),
  handler: async ({ ctx }) => ({ items: await listOperators(ctx.services) }),
});

export const postOperator = operatorEndpoints.build({
  shortDescription: 'Invites an operator, for everything or for one club',
  // A mistyped field must not make an owner.
  input: z.strictObject({
    name: line.min(1, 'A name cannot be empty.').optional(),
    club: line
      .refine(clubKey, 'A club needs a name.')
      .nullish()
      .describe("As its events' region. Without it, they may do everything."),
  }),
  output: invitationSchema,
  records: (_input, { operator }) =>
    `Invited ${operator.name} for ${operator.club ?? 'everything'}`,
  handler: ({ input, ctx }) => invite(ctx.services, ctx.operator, input),
});

export const postInvitation = operatorEndpoints.build({
  shortDescription: 'Invites an operator again, as after a cleared browser',
  input: z.object({ id: idInput }),
  output: invitationSchema,
  records: (_input, { operator }) => `Invited ${operator.name} again`,
  handler: ({ input, ctx }) => inviteAgain(ctx.services, ctx.operator, input.id),
});

export const deleteOperator = operatorEndpoints.build({
  shortDescription: "Withdraws an operator's access, at once and on every device",
  input: z.object({ id: idInput }),
  output: operatorSchema,
  records: (_input, { name }) => `Withdrew ${name}`,
  handler: async ({ input, ctx }) => operatorView(await withdraw(ctx.services, input.id)),
});

export const getChanges = operatorEndpoints.build({
  shortDescription: 'Who changed what, newest first',
  input: z.object({
    eventId: idInput.optional(),
    operatorId: idInput.optional(),
    before: idInput.optional().describe("The last change's ID, for the next page."),
    limit: z.coerce.number().int().min(1).max(1000).default(50),
  }),
  output: listOf(changeSchema),
  touches: BY_HANDLER,
  handler: async ({ input, ctx }) => ({
    items: await listChanges(ctx.services, ctx.operator, input),
  }),
});
