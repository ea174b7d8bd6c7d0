import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { api, client } from '~/lib/api/client';
import type {
  EntryList,
  EventSummary,
  EventWithClasses,
  OverallRow,
  Result,
} from '~/lib/api/events';
import { queryClient } from '~/lib/query/query-client';

const TYPING_PAUSE_MS = 200;

export interface EventSearch {
  query: UseInfiniteQueryResult<EventSummary[], unknown>;
  /** What the list answers, which follows the typing after a pause. */
  filter: { q?: string; year?: number; region?: string };
  loadMore: () => void;
}

/** Newest first, a page at a time. The last list stays in view while the next one loads. */
export function useEventSearch(typed: string, year?: number, region?: string): EventSearch {
  const [q] = useDebounce(typed.trim() || undefined, TYPING_PAUSE_MS);
  const filter = { q, year, region };
  const query = useInfiniteQuery({
    queryKey: ['get', '/events', { paged: filter }],
    queryFn: async ({ pageParam: offset, signal }) => {
      const params = { query: { ...filter, offset } };
      return (await client.GET('/events', { params, signal })).data!;
    },
    initialPageParam: 0,
    getNextPageParam: page => page.nextOffset,
    select: withoutRepeats,
    placeholderData: keepPreviousData,
  });
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return { query, filter, loadMore };
}

/** An import between two pages pushes the end of the first onto the second. */
function withoutRepeats({ pages }: { pages: { items: EventSummary[] }[] }): EventSummary[] {
  const byId = new Map(pages.flatMap(page => page.items).map(event => [event.id, event]));
  return [...byId.values()];
}

export function useEventFilters(): UseQueryResult<{ years: number[]; regions: string[] }, unknown> {
  return api.useQuery('get', '/events/filters');
}

export function useEvent(id: string): UseQueryResult<EventWithClasses, unknown> {
  return api.useQuery('get', '/events/{id}', { params: { path: { id } } });
}

export function prefetchEvent(id: string): void {
  void queryClient.prefetchQuery(
    api.queryOptions('get', '/events/{id}', { params: { path: { id } } }),
  );
}

export function useClassResults(
  id: string,
  classCode: string | undefined,
): UseQueryResult<{ items: Result[] }, unknown> {
  const params = { path: { id }, query: { class: classCode } };
  return api.useQuery('get', '/events/{id}/results', { params }, { enabled: !!classCode });
}

export function useOverall(id: string): UseQueryResult<{ items: OverallRow[] }, unknown> {
  return api.useQuery('get', '/events/{id}/overall', { params: { path: { id } } });
}

/** With a `driver`, it also says where they are expected to finish. */
export function useEntryList(id: string, driver?: string): UseQueryResult<EntryList, unknown> {
  const params = { path: { id }, query: { driver } };
  return api.useQuery('get', '/events/{id}/entry-list', { params });
}
