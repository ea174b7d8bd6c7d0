import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH } from '@autocross/rules/search/query';
import { z } from 'zod';
import { choicesSchema } from '../drivers/rankings/ranking-page';
import { foundDriverSchema, searchDrivers } from '../drivers/search/search-drivers';
import { archiveEndpoints } from '../http/endpoints';
import { listOf } from '../http/schemas';

const MOST_RESULTS = 50;
const TOO_SHORT = `Type at least ${MIN_QUERY_LENGTH} characters.`;

export const getDrivers = archiveEndpoints.build({
  shortDescription: 'Finds drivers by name, best match first',
  input: z.object({
    q: z
      .string(TOO_SHORT)
      .trim()
      .min(MIN_QUERY_LENGTH, TOO_SHORT)
      .describe(`Only the first ${MAX_QUERY_LENGTH} characters are read.`),
    limit: z.coerce
      .number()
      .int()
      .min(1)
      .default(MOST_RESULTS)
      .describe(`More than ${MOST_RESULTS} gives ${MOST_RESULTS}.`),
  }),
  output: listOf(foundDriverSchema).extend({
    more: z.boolean().describe('More drivers match than the limit allows.'),
    clubs: choicesSchema.describe('Clubs of that name, which have a ranking.'),
  }),
  handler: async ({ input: { q, limit }, ctx: { archive, today } }) =>
    searchDrivers(archive, q, Math.min(limit, MOST_RESULTS), today),
});
