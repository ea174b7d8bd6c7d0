import { getPathFromState, useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageTitle } from '~/hooks/use-page-title';
import { linking } from '~/lib/nav/linking';
import { type ScreenProps, SIGN_IN_REASONS } from '~/lib/nav/routes';
import { forgetExpiredSession, useExpiredSession } from '~/store/expired-session';
import { useUser } from '~/store/session';
import { Button } from '~/views/components/button';
import { NeedsConnection } from '~/views/components/needs-connection';
import { Page } from '~/views/components/page';
import { Text } from '~/views/components/text';
import { CredentialsForm } from './credentials-form';
import { PasteLink } from './paste-link';

/** Both Sign in and Sign up. Switching between them keeps what was typed. */
export function SignInScreen({
  route,
  navigation,
}: ScreenProps<'SignIn' | 'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const [isNew, setIsNew] = useState(route.name === 'SignUp');
  const reason = SIGN_IN_REASONS.find(known => known === route.params?.reason);
  // An expiry leaves no screen under this one to go back to.
  const returns = !!reason && reason !== 'expired';
  const account = useExpiredSession(expired => expired?.account);
  useEffect(() => (reason === 'expired' ? forgetExpiredSession : undefined), [reason]);
  const mode = isNew ? 'signUp' : 'signIn';
  usePageTitle(t(isNew ? 'titles.SignUp' : 'titles.SignIn'));

  // The session may also begin in the browser tab that a magic link opened.
  useFocusEffect(
    useCallback(() => {
      if (!user) return;
      if (returns) navigation.goBack();
      else if (user.driverId) navigation.popTo('Tabs', { screen: 'Home' });
      else navigation.replace('ClaimProfile');
    }, [user, returns, navigation]),
  );

  const destination = (): string | null => {
    const state = navigation.getState();
    return returns ? getPathFromState({ ...state, index: state.index - 1 }, linking.config) : null;
  };

  const usualIntro = t(reason ? `common.gate.${reason}` : `account.${mode}.intro`);
  const intro = reason === 'expired' && account ? t(`account.ended.${account}`) : usualIntro;

  return (
    <>
      <NeedsConnection />
      <Page>
        <CredentialsForm isNew={isNew} destination={destination}>
          <Text aria-live="polite">{intro}</Text>
        </CredentialsForm>
        <PasteLink />
        <Button
          variant="link"
          label={t(`account.${mode}.switch`)}
          onPress={() => setIsNew(!isNew)}
        />
        {isNew && (
          <Button
            variant="link"
            label={t('titles.Privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
        )}
      </Page>
    </>
  );
}
