import { z } from 'zod';
import type { Archive } from '../../archive/archive';
import { driverSummary, driverSummarySchema } from '../summary';
import { rankAmong, type RankedDriver, type RankingFilter, rankingsOn } from './rankings';

export const rankingPageSchema = z.object({
  items: z.array(
    driverSummarySchema
      .extend({ place: z.int().describe('The rank in this list, which equal ratings share.') })
      .meta({ id: 'RankedDriver' }),
  ),
  total: z.int(),
  offset: z.int(),
  previousOffset: z.int().nullable(),
  nextOffset: z.int().nullable(),
});

export interface RankingRequest extends RankingFilter {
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
  const list = rankingsOn(archive, today).list(request);
  const wanted = archive.driver(request.driverId ?? 0);
  const at = wanted ? list.findIndex(({ driver }) => driver.id === wanted.id) : -1;
  const offset = at < 0 ? request.offset : at - (at % limit);
  return {
    items: list.slice(offset, offset + limit).map(({ driver, rating }) => ({
      ...driverSummary(archive, driver, today),
      place: rankAmong(list, rating),
    })),
    total: list.length,
    offset,
    previousOffset: offset > 0 ? Math.max(0, offset - limit) : null,
    nextOffset: offset + limit < list.length ? offset + limit : null,
  };
}

const choicesSchema = z.array(
  z.object({ value: z.string(), count: z.int().describe('How many drivers it would list.') }),
);

export const rankingChoicesSchema = z.object({ regions: choicesSchema, classes: choicesSchema });

/** The choices for each filter that leave somebody in the list, given the other filter. */
export function rankingChoices(
  archive: Archive,
  { region, classCode }: RankingFilter,
  today: string,
): z.infer<typeof rankingChoicesSchema> {
  const rankings = rankingsOn(archive, today);
  return {
    regions: choicesAmong(rankings.list({ classCode }), ranked => ranked.driver.region),
    classes: choicesAmong(rankings.list({ region }), ranked => ranked.usualClass),
  };
}

const alphabet = new Intl.Collator('en');

function choicesAmong(
  list: readonly RankedDriver[],
  valueOf: (ranked: RankedDriver) => string,
): z.infer<typeof choicesSchema> {
  const counts = new Map<string, number>();
  for (const value of list.map(valueOf)) counts.set(value, (counts.get(value) ?? 0) + 1);
  counts.delete('');
  return [...counts]
    .map(([value, count]) => ({ value, count }))
    .sort((a, b) => alphabet.compare(a.value, b.value));
}
