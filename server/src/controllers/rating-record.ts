import { z } from 'zod';
import { backtest, backtestSchema } from '../backtest/backtest';
import { archiveEndpoints } from '../http/endpoints';

const season = z.coerce.number().int().min(1900).max(9999).optional();

export const getRatingRecord = archiveEndpoints.build({
  shortDescription: 'How well ratings and paces foretold finishes',
  input: z.object({
    from: season.describe('The first season to test. By default, the last five are.'),
    to: season.describe('The last season to test.'),
  }),
  output: backtestSchema,
  handler: async ({ input, ctx: { archive } }) => backtest(archive, input),
});
