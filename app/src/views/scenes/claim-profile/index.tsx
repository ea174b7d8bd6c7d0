import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaimDriver } from '~/hooks/use-account';
import { messageOf } from '~/lib/api/error';
import type { ScreenProps } from '~/lib/nav/routes';
import { useUser } from '~/store/session';
import { Banner } from '~/views/components/banner';
import { Button } from '~/views/components/button';
import { DriverSearchList } from '~/views/components/driver-search-list';
import { EmptyState } from '~/views/components/empty-state';
import { Page } from '~/views/components/page';
import { HeaderSearch } from '~/views/components/search-field';
import { SignInGate } from '~/views/components/sign-in-gate';
import { Tag } from '~/views/components/tag';

export function ClaimProfileScreen(props: ScreenProps<'ClaimProfile'>): ReactElement {
  return (
    <SignInGate reason="claim">
      <Claim {...props} />
    </SignInGate>
  );
}

function Claim({ navigation }: ScreenProps<'ClaimProfile'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const claim = useClaimDriver();
  const linkedId = useUser()?.driverId;
  const [linkedAtFirst] = useState(linkedId);

  useFocusEffect(
    useCallback(() => {
      if (linkedId !== linkedAtFirst) navigation.goBack();
    }, [linkedId, linkedAtFirst, navigation]),
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        linkedId === null && (
          <Button variant="header" label={t('account.claim.skip')} onPress={navigation.goBack} />
        ),
    });
  }, [navigation, linkedId, t]);

  const idle = (
    <Page>
      <EmptyState
        icon="search"
        title={t('account.claim.title')}
        message={t('account.claim.message')}
      >
        {!!linkedId && (
          <Button
            needsNetwork
            variant="link"
            label={t('account.claim.unlink')}
            onPress={() => claim.mutate(null)}
          />
        )}
      </EmptyState>
    </Page>
  );

  return (
    <>
      <HeaderSearch label={t('account.claim.search')} value={query} onChangeText={setQuery} />
      {claim.error && <Banner icon="alert-circle-outline" message={messageOf(claim.error)} />}
      <DriverSearchList
        query={query}
        idle={idle}
        renderRight={driver =>
          driver.id === linkedId ? (
            <Tag label={t('account.claim.current')} color="accent" />
          ) : (
            <Button
              needsNetwork
              variant="link"
              label={t('account.claim.thisIsMe')}
              spokenLabel={t('account.claim.thisIsMeNamed', { name: driver.name })}
              busy={claim.isPending && claim.variables === driver.id}
              onPress={() => claim.mutate(driver.id)}
            />
          )
        }
      />
    </>
  );
}
