import { findDrivers } from '@autocross/rules/search/find-drivers';
import { NameGrid } from '@autocross/rules/search/name-grid';
import { z } from 'zod';
import type { Archive } from '../../archive/archive';
import { giveWay } from '../../pacer';
import { prepareRankings, type Rankings, rankingsOn } from '../rankings/rankings';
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

const grids = new WeakMap<Rankings, NameGrid>();

/** Drivers stand by rank, and the unranked by who drove last. Ranks change with the day. */
function gridOn(archive: Archive, today: string): NameGrid {
  const rankings = rankingsOn(archive, today);
  const activity = activityOf(archive);
  const last = rankings.national.length + archive.events.length;
  const standingOf = (id: number): number =>
    rankings.rankOf(id) ?? last - activity.latestIndex(id, 1);
  if (!grids.has(rankings)) grids.set(rankings, new NameGrid(rosterOf(archive), standingOf));
  return grids.get(rankings)!;
}

/** Better matches first, then by standing. */
export function searchDrivers(
  archive: Archive,
  query: string,
  limit: number,
  today: string,
): Search {
  const { found, more } = findDrivers(gridOn(archive, today), query, limit);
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
  await giveWay();
  gridOn(archive, today);
}
