import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '~/lib/api/client';
import type { Comparison, Profile } from '~/lib/api/profiles';
import { queryClient } from '~/lib/query/query-client';

const UNOPENED_MS = 10_000;
const PAUSE_MS = 500;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the generated types give it
const profileQuery = (id: string) =>
  api.queryOptions('get', '/drivers/{id}', { params: { path: { id } } });

/** Waits while there is no ID. */
export function useDriverProfile(id: string | null | undefined): UseQueryResult<Profile, unknown> {
  return api.useQuery(
    'get',
    '/drivers/{id}',
    { params: { path: { id: id ?? '' } } },
    { enabled: !!id },
  );
}

/** A row that was only touched in passing must not take an opened profile's place offline. */
export function prefetchProfile(id: string): void {
  void queryClient.prefetchQuery({ ...profileQuery(id), gcTime: UNOPENED_MS });
}

/** Fetches the profile that the reader is likely to open next, once they have paused over it. */
export function useLikelyProfile(id: string | null | undefined): void {
  useEffect(() => {
    if (!id) return;
    const timer = setTimeout(prefetchProfile, PAUSE_MS, id);
    return () => clearTimeout(timer);
  }, [id]);
}

export function fetchProfile(id: string): Promise<Profile> {
  return queryClient.fetchQuery({ ...profileQuery(id), staleTime: 0 });
}

/** Files a profile that came through a merged driver's old ID under its own. */
export function keepProfile(profile: Profile): void {
  queryClient.setQueryData(profileQuery(profile.id).queryKey, profile);
}

export function useComparison(id: string, otherId: string): UseQueryResult<Comparison, unknown> {
  return api.useQuery('get', '/drivers/{id}/compare/{otherId}', {
    params: { path: { id, otherId } },
  });
}
