import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBottomInset } from '~/hooks/use-bottom-inset';
import { useFollow, useRivals } from '~/hooks/use-rivals';
import { messageOf } from '~/lib/api/error';
import { useUser } from '~/store/session';
import { Banner } from '~/views/components/banner';
import { EmptyState } from '~/views/components/empty-state';
import { List } from '~/views/components/list';
import { QueryState } from '~/views/components/query-state';
import { SectionHeader } from '~/views/components/section-header';
import { SignInGate } from '~/views/components/sign-in-gate';
import { RivalCard } from './rival-card';

export function RivalsScreen(): ReactElement {
  return (
    <SignInGate reason="rivals">
      <Rivals />
    </SignInGate>
  );
}

function Rivals(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const claimed = !!useUser()?.driverId;
  const { query, rivals } = useRivals();
  const following = useFollow();
  const unfollowed =
    !following.error && following.variables?.follow === false && following.variables.driver;

  return (
    <QueryState query={query}>
      {() => (
        <>
          {!claimed && (
            <Banner
              icon="podium-outline"
              message={t('rivals.claim')}
              action={{
                label: t('rivals.claimAction'),
                onPress: () => navigation.navigate('ClaimProfile'),
              }}
            />
          )}
          {following.error && (
            <Banner icon="alert-circle-outline" message={messageOf(following.error)} />
          )}
          {rivals.length > 0 && (
            <SectionHeader
              title={t('rivals.count', { count: rivals.length })}
              detail={claimed ? t('rivals.legend') : undefined}
            />
          )}
          <List
            data={rivals}
            keyExtractor={rival => rival.id}
            onRefresh={query.refetch}
            renderItem={({ item }) => (
              // The key stops a recycled card from arriving swiped.
              <RivalCard
                key={item.id}
                rival={item}
                onUnfollow={() => following.mutate({ driver: item, follow: false })}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                icon="people-outline"
                title={t('rivals.emptyTitle')}
                message={t('rivals.empty')}
                action={{
                  label: t('rivals.find'),
                  onPress: () => navigation.navigate('Tabs', { screen: 'Drivers' }, { pop: true }),
                }}
              />
            }
          />
          {unfollowed && (
            // Under the list, so that no row moves beneath the thumb.
            <View style={{ paddingBottom: bottomInset }}>
              <Banner
                icon="person-remove-outline"
                message={t('rivals.unfollowed', { name: unfollowed.name })}
                action={{
                  label: t('rivals.undo'),
                  onPress: () => following.mutate({ driver: unfollowed, follow: true }),
                }}
              />
            </View>
          )}
        </>
      )}
    </QueryState>
  );
}
