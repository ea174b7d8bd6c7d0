import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, client } from '~/lib/api/client';
import { MEASURES, type RankedDriver, type RankingFilter } from '~/lib/api/drivers';
import type { paths } from '~/lib/api/schema';

/** A refresh asks again for every page that was scrolled through, so it should be rare. */
const FRESH_MS = 5 * 60_000;

type Page = paths['/rankings']['get']['responses'][200]['content']['application/json'] & {
  receivedAt?: number;
};

export interface Ranking extends Pick<Page, 'total' | 'by' | 'scale' | 'leftOut'> {
  drivers: RankedDriver[];
  /** A page of a later revision has come, and all are being asked for again. */
  isOutdated: boolean;
}

/** The filter among a route's params, with every part named so that it replaces the last whole. */
export function rankingFilterIn(params: RankingFilter = {}): RankingFilter {
  const { club, region, classCode } = params;
  const by = MEASURES.find(measure => measure === params.by);
  return { by, club, region, classCode, national: params.national === 'true' ? 'true' : undefined };
}

export function isNarrowed(filter: RankingFilter): boolean {
  return Object.values(filter).some(part => part && part !== 'rating');
}

function queryOf({
  classCode,
  ...rest
}: RankingFilter): Omit<RankingFilter, 'classCode'> & { class?: string } {
  return { ...rest, class: classCode };
}

interface Start {
  driver?: string;
  offset?: number;
}

/** A change between two pages can move a driver from one to the other, so later pages wait. */
function joinPages({ pages }: InfiniteData<Page, Start>): Ranking {
  const earliest = pages.reduce((a, b) => ((b.receivedAt ?? 0) < (a.receivedAt ?? 0) ? b : a));
  const { total, by, scale, leftOut, revision } = earliest;
  const joined = pages.filter(page => page.revision === revision);
  const drivers = joined.flatMap(page => page.items);
  return { drivers, total, by, scale, leftOut, isOutdated: joined.length < pages.length };
}

/** Starts at the top, or at the page that holds `driverId`, and pages both ways. */
export function useRanking(
  chosen: RankingFilter,
  driverId?: string,
): UseInfiniteQueryResult<Ranking> {
  const filter = queryOf(chosen);
  const ranking = useInfiniteQuery({
    queryKey: ['get', '/rankings', { ...filter, driverId }],
    queryFn: async ({ pageParam, signal }): Promise<Page> => {
      const query = { ...filter, ...pageParam };
      const { data } = await client.GET('/rankings', { params: { query }, signal });
      return { ...data!, receivedAt: Date.now() };
    },
    initialPageParam: { driver: driverId } as Start,
    getNextPageParam: ({ nextOffset: offset }) => (offset === null ? null : { offset }),
    getPreviousPageParam: ({ previousOffset: offset }) => (offset === null ? null : { offset }),
    select: joinPages,
    staleTime: FRESH_MS,
  });

  const outdatedAt = ranking.data?.isOutdated && ranking.dataUpdatedAt;
  const { refetch } = ranking;
  useEffect(() => {
    if (outdatedAt) void refetch();
  }, [outdatedAt, refetch]);
  return ranking;
}

export type RankingChoices = Record<
  'regions' | 'classes' | 'clubs',
  { value: string; count: number }[]
>;

export function useRankingChoices(filter: RankingFilter): RankingChoices {
  const params = { query: queryOf(filter) };
  const options = { placeholderData: keepPreviousData };
  const { data } = api.useQuery('get', '/rankings/filters', { params }, options);
  return { regions: [], classes: [], clubs: [], ...data };
}
