import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabProps } from '~/lib/nav/routes';
import { useUser } from '~/store/session';
import { IconButton } from '~/views/components/icon-button';
import { DriverHome } from './driver-home';
import { GuestHome } from './guest-home';
import { UnclaimedHome } from './unclaimed-home';

export function HomeScreen({ navigation }: TabProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const signedIn = user !== null;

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
