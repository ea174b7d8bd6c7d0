import { findDrivers } from '@autocross/rules/search/find-drivers';
import { z } from 'zod';
import type { Archive } from '../../archive/archive';
import { prepareRankings, rankingsOn } from '../../ratings/rankings';
import { activityOf } from '../activity';
import { driverSummary, driverSummarySchema } from '../summary';
import { rosterOf } from './roster';

export const foundDriverSchema = driverSummarySchema
  .extend({
    match: z.object({
      spelling: z.string().nullable().describe('The other spelling that matched, if one did.'),
      details: z.array(z.string()).describe('The classes, regions and cars that narrowed it.'),
      marks: z.array(z.string()).describe('The matched beginnings of words, without accents.'),
    }),
  })
  .meta({ id: 'FoundDriver' });

export interface Search {
  items: z.infer<typeof foundDriverSchema>[];
  /** More drivers match than the limit allows. */
  more: boolean;
}

/** Better matches first, then rank, then the latest to have driven. */
export function searchDrivers(
  archive: Archive,
  query: string,
  limit: number,
  today: string,
): Search {
  const rankings = rankingsOn(archive, today);
  const activity = activityOf(archive);
  const unranked = rankings.national.length + 1;
  const standing = (id: number): number =>
    rankings.rankOf(id) ?? unranked + archive.events.length - activity.latestIndex(id, 1);
  const compareDrivers = (a: number, b: number): number => standing(a) - standing(b);

  const options = { limit, compareDrivers };
  const { found, more } = findDrivers(rosterOf(archive), query, options);
  return {
    items: found.map(({ driver, match }) =>
      Object.assign(driverSummary(archive, archive.driver(driver)!, today), { match }),
    ),
    more,
  };
}

/** Builds what search and the rankings read, so that no request waits for it. */
export async function prepareDrivers(archive: Archive, today: string): Promise<void> {
  await prepareRankings(archive, today);
  await rosterOf.prepare(archive);
}
