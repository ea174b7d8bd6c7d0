import createHttpError from 'http-errors';
import { z } from 'zod';
import { todayOn } from '../clock';
import { compare, comparisonSchema } from '../drivers/profile/comparison';
import { profileOf, profileSchema } from '../drivers/profile/profile';
import { requireDriver } from '../drivers/require-driver';
import { guestEndpoints } from '../http/endpoints';
import { idInput } from '../http/schemas';

export const getProfile = guestEndpoints.build({
  shortDescription: "A driver's career",
  description: "A merged driver's old ID answers with the driver it was merged into.",
  input: z.object({ id: idInput }),
  output: profileSchema,
  handler: async ({ input, ctx: { services } }) => {
    const archive = await services.archive.current();
    return profileOf(archive, requireDriver(archive, input.id), todayOn(services.clock));
  },
});

export const getComparison = guestEndpoints.build({
  shortDescription: 'Two drivers side by side',
  input: z.object({ id: idInput, otherId: idInput }),
  output: comparisonSchema,
  handler: async ({ input, ctx: { services } }) => {
    const archive = await services.archive.current();
    const first = requireDriver(archive, input.id);
    const second = requireDriver(archive, input.otherId);
    if (first === second) throw createHttpError(400, 'Choose two different drivers.');
    return compare(archive, first, second, todayOn(services.clock));
  },
});
