import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { api } from '~/lib/api/client';
import type { DriverSummary } from '~/lib/api/drivers';
import type { Comparison, Profile } from '~/lib/api/profiles';
import { queryClient } from '~/lib/query/query-client';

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

/** For a row's `onPressIn`: the request leaves before the finger lifts. */
export function prefetchDriver({ id }: { id: string }): void {
  void queryClient.prefetchQuery(profileQuery(id));
}

/** Files a profile that came through a merged driver's old ID under its own. */
export function keepProfile(profile: Profile): void {
  queryClient.setQueryData(profileQuery(profile.id).queryKey, profile);
}

let tapped: DriverSummary | undefined;

/** Opens a profile. Given the row's whole summary, its header paints before the server answers. */
export function useOpenDriver(): (driver: DriverSummary | { id: string }) => void {
  const navigation = useNavigation();
  return useCallback(
    driver => {
      // The second tap of a double tap arrives while the screen is being covered.
      if (!navigation.isFocused()) return;
      tapped = 'winRate' in driver ? driver : undefined;
      navigation.dispatch(StackActions.push('DriverProfile', { driverId: driver.id }));
    },
    [navigation],
  );
}

/** The summary in the row that opened this screen, if one did. */
export function useTappedDriver(id: string): DriverSummary | undefined {
  const [driver] = useState(tapped);
  return driver?.id === id ? driver : undefined;
}

export function useComparison(id: string, otherId: string): UseQueryResult<Comparison, unknown> {
  return api.useQuery('get', '/drivers/{id}/compare/{otherId}', {
    params: { path: { id, otherId } },
  });
}
