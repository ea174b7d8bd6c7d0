import { type Query, QueryClient } from '@tanstack/react-query';
import { statusOf } from '~/lib/api/error';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Always try: a request that fails says so, where a paused one would load for ever.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 30_000,
      // What leaves memory also leaves the stored cache, so replies stay for a fortnight.
      gcTime: 14 * 24 * 60 * 60_000,
      retry: (failures, error) => failures < 1 && (statusOf(error) ?? 0) >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Replies from before this came out of the device's store. */
export const LAUNCHED_AT = Date.now();

export function isFromBefore({ state }: Query, moment: number): boolean {
  return state.data !== undefined && state.dataUpdatedAt < moment;
}
