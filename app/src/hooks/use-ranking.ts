import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api, client } from '~/lib/api/client';
import type { RankedDriver } from '~/lib/api/drivers';

/** A refresh asks again for every page that was scrolled through, so it should be rare. */
const FRESH_MS = 5 * 60_000;

export interface RankingFilter {
  region?: string;
  classCode?: string;
}

export interface Ranking {
  drivers: RankedDriver[];
  total: number;
}

interface Page {
  items: RankedDriver[];
  total: number;
}

interface Start {
  driver?: string;
  offset?: number;
}

/** An import between two pages can move a driver from one to the other. */
function joinPages({ pages }: InfiniteData<Page, Start>): Ranking {
  const byId = new Map(pages.flatMap(page => page.items).map(driver => [driver.id, driver]));
  return { drivers: [...byId.values()], total: pages[pages.length - 1]!.total };
}

/** Starts at the top, or at the page that holds `driverId`, and pages both ways. */
export function useRanking(
  { region, classCode }: RankingFilter,
  driverId?: string,
): UseInfiniteQueryResult<Ranking> {
  const filter = { region, class: classCode };
  return useInfiniteQuery({
    queryKey: ['get', '/rankings', { ...filter, driverId }],
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...filter, ...pageParam };
      return (await client.GET('/rankings', { params: { query }, signal })).data!;
    },
    initialPageParam: { driver: driverId } as Start,
    getNextPageParam: ({ nextOffset: offset }) => (offset === null ? null : { offset }),
    getPreviousPageParam: ({ previousOffset: offset }) => (offset === null ? null : { offset }),
    select: joinPages,
    staleTime: FRESH_MS,
  });
}

export type RankingChoices = Record<'regions' | 'classes', { value: string; count: number }[]>;

export function useRankingChoices({ region, classCode }: RankingFilter): RankingChoices {
  const params = { query: { region, class: classCode } };
  const options = { placeholderData: keepPreviousData };
  const { data } = api.useQuery('get', '/rankings/filters', { params }, options);
  return data ?? { regions: [], classes: [] };
}
