import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { Platform } from 'react-native';
import { afterPaint } from '~/lib/after-paint';
import { api } from '~/lib/api/client';
import type { DriverSummary } from '~/lib/api/drivers';
import type { Comparison, Profile } from '~/lib/api/profiles';
import { queryClient } from '~/lib/query/query-client';
import { useOpeningProfile } from '~/store/opening-profile';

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

/** For a row's `onPressIn`. A quick tap reports that as it ends, so the request waits for a frame. */
export function prefetchDriver({ id }: { id: string }): void {
  afterPaint(() => void queryClient.prefetchQuery(profileQuery(id)));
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
      const push = (): void =>
        navigation.dispatch(StackActions.push('DriverProfile', { driverId: driver.id }));
      if (tapped && Platform.OS === 'web') useOpeningProfile.setState({ driver: tapped, push });
      else push();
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
