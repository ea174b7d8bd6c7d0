import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { queryClient } from '~/lib/query/query-client';
import { useUser } from '~/store/session';
import { DriverHome } from './driver-home';
import { GuestHome } from './guest-home';
import { UnclaimedHome } from './unclaimed-home';

/** Home stays mounted behind other screens, so coming back to it is when it catches up. */
function refreshStale(): void {
  for (const path of ['/drivers/{id}', '/me/rivals', '/contests']) {
    void queryClient.refetchQueries(
      { queryKey: ['get', path], type: 'active', stale: true },
      { cancelRefetch: false },
    );
  }
}

export function HomeScreen(): ReactElement {
  const user = useUser();
  useFocusEffect(refreshStale);

  if (!user) return <GuestHome />;
  return user.driverId ? <DriverHome driverId={user.driverId} /> : <UnclaimedHome />;
}
