import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { api, client } from '~/lib/api/client';
import type { DriverSummary } from '~/lib/api/drivers';
import type { components } from '~/lib/api/schema';
import { queryClient } from '~/lib/query/query-client';
import { useUser } from '~/store/session';

export type Rival = components['schemas']['Rival'];

interface Following {
  driver: DriverSummary;
  follow: boolean;
}

const rivalsQuery = api.queryOptions('get', '/me/rivals');
const mutationKey = ['following'];

const NOT_YET_KNOWN = {
  ratingGap: null,
  shownGap: null,
  sharedEvents: null,
  record: null,
  classRecord: null,
};

function changed(rivals: Rival[], { driver, follow }: Following): Rival[] {
  const others = rivals.filter(({ id }) => id !== driver.id);
  return follow ? [...others, { ...driver, ...NOT_YET_KNOWN }] : others;
}

/** Best ranked first. Changes on their way are laid over the server's list, so a failure reverts. */
export function useRivals(): { query: UseQueryResult<unknown, unknown>; rivals: Rival[] } {
  const enabled = useUser() !== null;
  const query = api.useQuery('get', '/me/rivals', undefined, { enabled });
  const saved = enabled ? query.data?.items : undefined;
  const pending = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Following,
  });
  return { query, rivals: useMemo(() => pending.reduce(changed, saved ?? []), [pending, saved]) };
}

/** The drivers that the user follows. None for a guest. */
export function useRivalIds(): ReadonlySet<string> {
  const { rivals } = useRivals();
  return useMemo(() => new Set(rivals.map(({ id }) => id)), [rivals]);
}

export function useFollow(): UseMutationResult<void, Error, Following> {
  return useMutation({
    mutationKey,
    // One at a time, so that the last tap wins.
    scope: { id: 'following' },
    async mutationFn(change) {
      const driverId = change.driver.id;
      await (change.follow
        ? client.POST('/me/rivals', { body: { driverId } })
        : client.DELETE('/me/rivals', { params: { query: { driverId } } }));
      await queryClient.cancelQueries(rivalsQuery);
      queryClient.setQueryData<{ items: Rival[] }>(
        rivalsQuery.queryKey,
        saved => saved && { items: changed(saved.items, change) },
      );
    },
    // Fetches the new rival's gap and record. After a failure, it tells whether the write arrived.
    onSettled: () => void queryClient.invalidateQueries(rivalsQuery),
  });
}
