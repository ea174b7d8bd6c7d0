import { z } from 'zod';
import { userEndpoints } from '../http/endpoints';
import { idInput, listOf } from '../http/schemas';
import { follow, unfollow } from '../rivals/following';
import { rivalList, rivalSchema } from '../rivals/rival-list';

export const getRivals = userEndpoints.build({
  shortDescription: 'The drivers that the user follows',
  output: listOf(rivalSchema),
  handler: async ({ ctx }) => ({ items: await rivalList(ctx.services, ctx.user) }),
});

export const postRival = userEndpoints.buildVoid({
  shortDescription: 'Follows a driver. The 101st answers 409.',
  input: z.object({ driverId: idInput }),
  handler: ({ input, ctx }) => follow(ctx.services, ctx.user.id, input.driverId),
});

export const deleteRival = userEndpoints.buildVoid({
  shortDescription: 'Unfollows a driver',
  input: z.object({ driverId: idInput }),
  handler: ({ input, ctx }) => unfollow(ctx.services, ctx.user.id, input.driverId),
});
