import { seasonOf } from '@autocross/rules/event';
import { groupBy } from '@autocross/rules/group-by';
import { z } from 'zod';
import type { Archive, Entry } from '../../archive/archive';
import { published } from '../../ratings/published';
import { tallyOf } from '../tally';
import { appearancesIn, bestEntry } from './appearances';
import { offTopPax, paxPercentile } from './pace';
import { ratingChangeOver } from './rating-history';

export const seasonSchema = z
  .object({
    season: z.int(),
    events: z.int(),
    classWins: z.int(),
    trophies: z.int(),
    ratingChange: z.number().nullable(),
    paxPercentile: z
      .number()
      .nullable()
      .describe('The median share of the field behind on PAX time, from 0 to 1.'),
    offTopPax: z
      .number()
      .nullable()
      .describe("The median gap to the event's top PAX time, as a share of it."),
  })
  .meta({ id: 'Season' });

/** Newest first. */
export function seasonsOf(
  archive: Archive,
  entries: readonly Entry[],
): z.infer<typeof seasonSchema>[] {
  const bySeason = groupBy(entries, entry => seasonOf(entry.event.date));
  return [...bySeason].reverse().map(([season, inSeason]) => {
    const { events, classWins, trophies } = tallyOf(inSeason);
    const change = ratingChangeOver(inSeason);
    const best = appearancesIn(inSeason).map(bestEntry);
    return {
      season,
      events,
      classWins,
      trophies,
      ratingChange: change === null ? null : published(change),
      paxPercentile: median(best.map(paxPercentile)),
      offTopPax: median(best.map(entry => offTopPax(archive, entry))),
    };
  });
}

/** One broken car or one downpour would drag a mean for the whole season. */
function median(values: readonly (number | null)[]): number | null {
  const sorted = values.filter(value => value !== null).sort((a, b) => a - b);
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  return low === undefined || high === undefined ? null : Number(((low + high) / 2).toFixed(5));
}
