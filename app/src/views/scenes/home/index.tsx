import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabProps } from '~/lib/nav/routes';
import { queryClient } from '~/lib/query/query-client';
import { useUser } from '~/store/session';
import { IconButton } from '~/views/components/icon-button';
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

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const signedIn = user !== null;
  useFocusEffect(refreshStale);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        signedIn && (
          <IconButton
            icon="person-circle-outline"
            label={t('titles.Account')}
            color="onBrand"
            onPress={() => navigation.navigate('Account')}
          />
        ),
    });
  }, [navigation, signedIn, t]);

  if (!user) return <GuestHome />;
  return user.driverId ? <DriverHome driverId={user.driverId} /> : <UnclaimedHome />;
}
