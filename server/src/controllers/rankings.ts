import { z } from 'zod';
import { archiveEndpoints } from '../http/endpoints';
import { idInput } from '../http/schemas';
import {
  rankingChoices,
  rankingChoicesSchema,
  rankingPage,
  rankingPageSchema,
} from '../drivers/rankings/ranking-page';

const filter = z.object({
  region: z.string().optional().describe('Only drivers with this home region.'),
  class: z.string().optional().describe('Only drivers with this usual class.'),
});

export const getRankings = archiveEndpoints.build({
  shortDescription: 'A page of the national ranking, or of a region’s or a class’s',
  input: filter.extend({
    offset: z.coerce.number().int().min(0).default(0),
    limit: z.coerce.number().int().min(1).max(100).default(50),
    driver: idInput.optional().describe('Gives the page that holds this driver, if one does.'),
  }),
  output: rankingPageSchema,
  handler: async ({
    input: { class: classCode, driver: driverId, ...rest },
    ctx: { archive, today },
  }) => rankingPage(archive, { ...rest, classCode, driverId }, today),
});

export const getRankingFilters = archiveEndpoints.build({
  shortDescription: 'The regions and classes that have ranked drivers',
  input: filter,
  output: rankingChoicesSchema,
  handler: async ({ input: { region, class: classCode }, ctx: { archive, today } }) =>
    rankingChoices(archive, { region, classCode }, today),
});
