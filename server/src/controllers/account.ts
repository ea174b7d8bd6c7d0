import { z } from 'zod';
import { claimDriver, deleteAccount, updateUser } from '../users/account';
import { personalData } from '../users/personal-data';
import { wasDeleted } from '../accounts/deleted-accounts';
import { userReply, userSchema } from '../accounts/user-reply';
import { downloadSchema, guestEndpoints, userDownloads, userEndpoints } from '../http/endpoints';
import { idInput } from '../http/schemas';

const { pressureUnit, tempUnit } = userSchema.shape;

export const getMe = userEndpoints.build({
  shortDescription: 'The signed-in user',
  output: userSchema,
  handler: ({ ctx }) => userReply(ctx.services, ctx),
});

export const patchMe = userEndpoints.build({
  shortDescription: 'Changes the units',
  input: z.object({ pressureUnit, tempUnit }).partial(),
  output: userSchema,
  handler: async ({ input, ctx: { services, user, session } }) =>
    userReply(services, { session, user: await updateUser(services, user, input) }),
});

export const putMyDriver = userEndpoints.build({
  shortDescription: 'Claims a driver, or with null none',
  input: z.object({ driverId: idInput.nullable() }),
  output: userSchema,
  handler: async ({ input, ctx: { services, user, session } }) =>
    userReply(services, { session, user: await claimDriver(services, user, input.driverId) }),
});

export const getMyData = userDownloads(
  z.looseObject({ version: z.number(), account: userSchema }),
).build({
  shortDescription: 'Everything stored about the user',
  output: downloadSchema,
  handler: async ({ ctx }) => ({ file: await personalData(ctx.services, ctx) }),
});

export const deleteMyAccount = userEndpoints.buildVoid({
  shortDescription: 'Deletes the user and all their data',
  handler: ({ ctx }) => deleteAccount(ctx.services, ctx.user),
});

export const postAccountStatus = guestEndpoints.build({
  shortDescription: 'Whether an account was deleted, for a device that still keeps its things',
  input: z.object({ owner: z.string().max(100).describe("The user's `id`, `@` and `createdAt`") }),
  output: z.object({ deleted: z.boolean() }),
  handler: async ({ input, ctx }) => ({ deleted: await wasDeleted(ctx.services.db, input.owner) }),
});
