import { z } from 'zod';
import { archiveEndpoints } from '../http/endpoints';
import { ratingRecord } from '../backtest/backtest';

export const getRatingRecord = archiveEndpoints.build({
  shortDescription: 'How well ratings foretold finishes',
  output: z.object({
    since: z.int().nullable().describe('The first season tested.'),
    pairs: z.int(),
    correct: z.int(),
    accuracy: z.number().nullable(),
  }),
  handler: async ({ ctx: { archive } }) => ratingRecord(archive),
});
