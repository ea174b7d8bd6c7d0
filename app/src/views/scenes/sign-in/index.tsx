import { getPathFromState, useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageTitle } from '~/hooks/use-page-title';
import { linking } from '~/lib/nav/linking';
import { type ScreenProps, SIGN_IN_REASONS } from '~/lib/nav/routes';
import { useUser } from '~/store/session';
import { Button } from '~/views/components/button';
import { NeedsConnection } from '~/views/components/needs-connection';
import { Page } from '~/views/components/page';
import { Text } from '~/views/components/text';
import { CredentialsForm } from './credentials-form';

/** Both Sign in and Sign up. Switching between them keeps what was typed. */
export function SignInScreen({
  route,
  navigation,
}: ScreenProps<'SignIn' | 'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [isNew, setIsNew] = useState(route.name === 'SignUp');
  const reason = SIGN_IN_REASONS.find(known => known === route.params?.reason);
  const mode = isNew ? 'signUp' : 'signIn';
  usePageTitle(t(isNew ? 'titles.SignUp' : 'titles.SignIn'));

  // The session may also begin in the browser tab that a magic link opened.
  useFocusEffect(
    useCallback(() => {
      if (!user) return;
      if (reason) navigation.goBack();
      else if (user.driverId) navigation.popTo('Tabs', { screen: 'Home' });
      else navigation.replace('ClaimProfile');
    }, [user, reason, navigation]),
  );

  const destination = (): string | null => {
    const state = navigation.getState();
    return reason ? getPathFromState({ ...state, index: state.index - 1 }, linking.config) : null;
  };

  return (
    <>
      <NeedsConnection />
      <Page>
        <CredentialsForm isNew={isNew} destination={destination}>
          <Text>{t(reason ? `common.gate.${reason}` : `account.${mode}.intro`)}</Text>
        </CredentialsForm>
        <Button
          variant="link"
          label={t(`account.${mode}.switch`)}
          onPress={() => setIsNew(!isNew)}
        />
        {isNew && (
          <Button
            variant="link"
            label={t('titles.StoredData')}
            onPress={() => navigation.navigate('StoredData')}
          />
        )}
      </Page>
    </>
  );
}
