import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { queryClient } from '~/lib/query/query-client';
import { useUser } from '~/store/session';
import { DriverHome } from './driver-home';
import { GuestHome } from './guest-home';
import { UnclaimedHome } from './unclaimed-home';

/** These change with no new revision. Home stays mounted, so it catches up when it is returned to. */
function refreshStale(): void {
  for (const path of ['/me/rivals', '/contests']) {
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
