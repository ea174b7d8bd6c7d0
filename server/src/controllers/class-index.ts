import { ez } from 'express-zod-api';
import { z } from 'zod';
import { importIndex } from '../class-index/import-index';
import { calculatorIndex } from '../store/season-index';
import { guestEndpoints } from '../http/endpoints';
import { operatorEndpoints } from '../http/operator-endpoints';
import { listOf } from '../http/schemas';

const season = z.coerce.number().int().min(1900).max(2200);

export const getClassIndex = guestEndpoints.build({
  shortDescription: "A season's index, or the newest earlier one",
  input: z.object({ season: season.optional().describe('This year, unless given.') }),
  output: listOf(
    z.object({ season: z.int(), classCode: z.string(), name: z.string(), index: z.number() }),
  ).extend({ season: z.int() }),
  handler: ({ input, ctx: { services } }) =>
    calculatorIndex(services.db, input.season ?? services.clock.now().getFullYear()),
});

export const postClassIndex = operatorEndpoints.build({
  shortDescription: 'Imports a class index table from CSV',
  input: ez.raw({
    season: season.optional().describe('For a file with no season column.'),
    replace: z.stringbool().optional().describe('Drop the rows imported before for those seasons.'),
  }),
  output: z.object({ seasons: z.array(z.int()), classes: z.int(), eventsRescored: z.int() }),
  records: (_input, { seasons }) => `Imported the index for ${seasons.join(', ')}`,
  handler: ({ input, ctx: { services } }) => importIndex(services, input.raw, input),
});
