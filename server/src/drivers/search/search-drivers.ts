import { findDrivers } from '@autocross/rules/search/find-drivers';
import { lookAlikes } from '@autocross/rules/search/look-alikes';
import { NameGrid } from '@autocross/rules/search/name-grid';
import { z } from 'zod';
import type { Archive } from '../../archive/archive';
import { giveWay } from '../../give-way';
import { oppositionIn } from '../opposition';
import { leaderboardsOn } from '../rankings/leaderboards';
import { type choicesSchema, clubChoice } from '../rankings/ranking-page';
import { type Rankings, rankingsOn } from '../rankings/rankings';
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
    lastEvent: z.string().optional().describe('Given to namesakes whose rows would look alike.'),
  })
  .meta({ id: 'FoundDriver' });

type FoundDriver = z.infer<typeof foundDriverSchema>;

export interface Search {
  items: FoundDriver[];
  /** More drivers match than the limit allows. */
  more: boolean;
  clubs: z.infer<typeof choicesSchema>;
}

const MOST_CLUBS = 3;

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

/** Adds the last event to rows that would look alike, and the driver's ID where that is alike too. */
function tellApart(archive: Archive, items: FoundDriver[]): void {
  const twins = lookAlikes(items);
  for (const row of twins) row.lastEvent = archive.entriesOf(Number(row.id)).at(-1)!.event.name;
  for (const row of lookAlikes(twins)) row.lastEvent += ` (#${row.id})`;
}

/** Better matches first, then by standing. */
export function searchDrivers(
  archive: Archive,
  query: string,
  limit: number,
  today: string,
): Search {
  const { found, more } = findDrivers(gridOn(archive, today), query, limit);
  const items = found.map(({ driver, match }) =>
    Object.assign(driverSummary(archive, archive.driver(driver)!, today), { match }),
  );
  tellApart(archive, items);
  const clubs = leaderboardsOn(archive, today).findClubs(query).slice(0, MOST_CLUBS);
  return { items, more, clubs: clubs.map(clubChoice) };
}

/** Builds what search and the rankings read, so that no request waits for it. */
export async function prepareDrivers(archive: Archive, today: string): Promise<void> {
  await activityOf.prepare(archive);
  await oppositionIn.prepare(archive);
  await rankingsOn.prepare(archive, today);
  await leaderboardsOn.prepare(archive, today);
  await rosterOf.prepare(archive);
  await giveWay();
  gridOn(archive, today);
}
