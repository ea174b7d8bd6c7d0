import { countOne } from '@autocross/rules/collections';
import { z } from 'zod';
import type { Archive } from '../../archive/archive';
import { publicRevision } from '../../archive/public-revision';
import { publicScale, scaleOrNull } from '../pace-scale';
import { driverSummary, driverSummarySchema } from '../summary';
import type { Club } from './clubs';
import { type BoardFilter, leaderboardsOn, MEASURES } from './leaderboards';
import type { RankedDriver } from './rankings';

export const rankingPageSchema = z.object({
  items: z.array(
    driverSummarySchema
      .extend({ place: z.int().describe('The rank in this list, which equals share.') })
      .meta({ id: 'RankedDriver' }),
  ),
  by: z.enum(MEASURES),
  scale: scaleOrNull,
  total: z.int(),
  leftOut: z.int().describe('Ranked drivers whose pace is provisional, or on another scale.'),
  offset: z.int(),
  previousOffset: z.int().nullable(),
  nextOffset: z.int().nullable(),
  revision: z.string().describe('Pages make one list only if they have the same.'),
});

export interface RankingRequest extends BoardFilter {
  offset: number;
  limit: number;
  /** Gives the page that holds this driver, if the list does, in place of the one at `offset`. */
  driverId?: number;
}

export function rankingPage(
  archive: Archive,
  request: RankingRequest,
  today: string,
): z.infer<typeof rankingPageSchema> {
  const { limit } = request;
  const { drivers, by, scale, leftOut, placeOf } = leaderboardsOn(archive, today).board(request);
  const wanted = archive.driver(request.driverId ?? 0);
  const at = wanted ? drivers.findIndex(({ driver }) => driver === wanted) : -1;
  const offset = at < 0 ? request.offset : at - (at % limit);
  return {
    items: drivers.slice(offset, offset + limit).map(ranked => ({
      ...driverSummary(archive, ranked.driver, today, by === 'pace' ? scale : undefined),
      place: placeOf(ranked),
    })),
    by,
    scale: scale ? publicScale(scale) : null,
    total: drivers.length,
    leftOut,
    offset,
    previousOffset: offset > 0 ? Math.max(0, offset - limit) : null,
    nextOffset: offset + limit < drivers.length ? offset + limit : null,
    revision: publicRevision(archive, today),
  };
}

export const choicesSchema = z.array(
  z.object({ value: z.string(), count: z.int().describe('How many drivers it would list.') }),
);

type Choices = z.infer<typeof choicesSchema>;

export const rankingChoicesSchema = z.object({
  regions: choicesSchema,
  classes: choicesSchema,
  clubs: choicesSchema.describe('Every club, with the number of its regulars.'),
});

/** The regions and classes that leave somebody in the list, given the rest of the filter. */
export function rankingChoices(
  archive: Archive,
  filter: BoardFilter,
  today: string,
): z.infer<typeof rankingChoicesSchema> {
  const { board, clubs } = leaderboardsOn(archive, today);
  const anywhere = board({ ...filter, club: undefined, region: undefined });
  const anyClass = board({ ...filter, classCode: undefined });
  return {
    regions: choicesAmong(anywhere.drivers, ranked => ranked.region),
    classes: choicesAmong(anyClass.drivers, ranked => ranked.usualClass),
    clubs: clubs.map(clubChoice).sort(byValue),
  };
}

export function clubChoice({ name, regulars }: Club): Choices[number] {
  return { value: name, count: regulars.size };
}

const alphabet = new Intl.Collator('en');
const byValue = (a: Choices[number], b: Choices[number]): number =>
  alphabet.compare(a.value, b.value);

function choicesAmong(
  list: readonly RankedDriver[],
  valueOf: (ranked: RankedDriver) => string,
): Choices {
  const counts = new Map<string, number>();
  for (const value of list.map(valueOf)) countOne(counts, value);
  counts.delete('');
  return [...counts].map(([value, count]) => ({ value, count })).sort(byValue);
}
