import { z } from 'zod';
import { classResults, resultSchema } from '../events/class-results';
import { resultDetail, resultDetailSchema } from '../events/result-detail';
import { guestEndpoints } from '../http/endpoints';
import { idInput, listOf } from '../http/schemas';

export const getEventResults = guestEndpoints.build({
  shortDescription: "A class's results, or every class's",
  input: z.object({ id: idInput, class: z.string().max(200).optional() }),
  output: listOf(resultSchema),
  handler: async ({ input, ctx: { services } }) => ({
    items: await classResults(services, input.id, input.class),
  }),
});

export const getResult = guestEndpoints.build({
  shortDescription: 'One result, with its rating change explained',
  input: z.object({ id: z.string() }),
  output: resultDetailSchema,
  handler: ({ input, ctx: { services } }) => resultDetail(services, input.id),
});
