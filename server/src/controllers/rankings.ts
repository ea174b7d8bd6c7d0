import { z } from 'zod';
import { archiveEndpoints } from '../http/endpoints';
import { idInput } from '../http/schemas';
import { MEASURES } from '../drivers/rankings/leaderboards';
import {
  rankingChoices,
  rankingChoicesSchema,
  rankingPage,
  rankingPageSchema,
} from '../drivers/rankings/ranking-page';

const filter = z.object({
  by: z.enum(MEASURES).optional().describe('By default pace for a club, and otherwise rating.'),
  club: z.string().optional().describe('Only this club’s regulars, wherever they live.'),
  region: z.string().optional().describe('Only drivers with this home region.'),
  class: z.string().optional().describe('Only drivers with this usual class.'),
  national: z.stringbool().optional().describe('Only drivers who have run a national event.'),
});

export const getRankings = archiveEndpoints.build({
  shortDescription: 'A page of the national ranking, or of a club’s, a region’s or a class’s',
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
  shortDescription: 'The clubs, regions and classes that have ranked drivers',
  input: filter,
  output: rankingChoicesSchema,
  handler: async ({ input: { class: classCode, ...rest }, ctx: { archive, today } }) =>
    rankingChoices(archive, { ...rest, classCode }, today),
});
