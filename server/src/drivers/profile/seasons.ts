import { seasonOf } from '@autocross/rules/event';
import { groupBy } from '@autocross/rules/collections';
import { z } from 'zod';
import type { Archive, Entry } from '../../archive/archive';
import { toHundredths } from '../../ratings/rounding';
import { median } from '../../sport/median';
import { tallyOf } from '../tally';
import { appearancesIn, bestEntry } from './appearances';
import type { Drives } from './pace';
import { offTopPax, paxPercentile } from './pax-standing';
import { ratingChangeOver } from './rating-history';

export const seasonSchema = z
  .object({
    season: z.int(),
    events: z.int(),
    classWins: z.int(),
    trophies: z.int(),
    ratingChange: z.number().nullable(),
    pace: z.number().nullable().describe('The median drive.'),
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
  drives: Drives,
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
      ratingChange: change === null ? null : toHundredths(change),
      pace: typical(
        inSeason.map(entry => drives.get(entry)?.driven ?? null),
        2,
      ),
      paxPercentile: typical(best.map(paxPercentile), 5),
      offTopPax: typical(
        best.map(entry => offTopPax(archive, entry)),
        5,
      ),
    };
  });
}

function typical(values: readonly (number | null)[], places: number): number | null {
  const known = values.filter(value => value !== null);
  return known.length === 0 ? null : Number(median(known).toFixed(places));
}
