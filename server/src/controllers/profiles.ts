import createHttpError from 'http-errors';
import { z } from 'zod';
import { compare, comparisonSchema } from '../drivers/profile/comparison';
import { profileOf, profileSchema } from '../drivers/profile/profile';
import { requireDriver } from '../drivers/require-driver';
import { archiveEndpoints } from '../http/endpoints';
import { idInput } from '../http/schemas';

export const getProfile = archiveEndpoints.build({
  shortDescription: "A driver's career",
  description: "A merged driver's old ID answers with the driver it was merged into.",
  input: z.object({ id: idInput }),
  output: profileSchema,
  handler: async ({ input, ctx: { archive, today } }) =>
    profileOf(archive, requireDriver(archive, input.id), today),
});

export const getComparison = archiveEndpoints.build({
  shortDescription: 'Two drivers side by side',
  input: z.object({ id: idInput, otherId: idInput }),
  output: comparisonSchema,
  handler: async ({ input, ctx: { archive, today } }) => {
    const first = requireDriver(archive, input.id);
    const second = requireDriver(archive, input.otherId);
    if (first === second) throw createHttpError(400, 'Choose two different drivers.');
    return compare(archive, first, second, today);
  },
});
