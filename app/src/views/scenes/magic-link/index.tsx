import { getStateFromPath } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useRedeemLink } from '~/hooks/use-sign-in';
import { messageOf, statusOf } from '~/lib/api/error';
import { APP_SCHEME, linking, stackPaths } from '~/lib/nav/linking';
import type { ScreenProps } from '~/lib/nav/routes';
import { awaitedLink } from '~/store/link-request';
import { type User, useUser } from '~/store/session';
import { Button } from '~/views/components/button';
import { EmptyState } from '~/views/components/empty-state';
import { InlineError } from '~/views/components/inline-error';
import { Page } from '~/views/components/page';
import { PasswordDialog } from '../account/password-dialog';

const GONE = 410;

/**
 * Only the device that asked for a link spends it unprompted. Anywhere else it takes a tap, because
 * mail scanners run pages, and because the reader may want the phone app, not this browser.
 */
export function MagicLinkScreen({ route, navigation }: ScreenProps<'MagicLink'>): ReactElement {
  const { t } = useTranslation();
  const token = route.params?.token;
  const user = useUser();
  const destination = useRef<string | null>(null);
  const [passwordDropped, setPasswordDropped] = useState(false);

  function goOn(signedIn: User): void {
    const state = getStateFromPath(destination.current ?? usualPath(signedIn), linking.config);
    navigation.reset(state as Parameters<typeof navigation.reset>[0]);
  }
  const redeem = useRedeemLink(reply =>
    reply.passwordDropped ? setPasswordDropped(true) : goOn(reply.user),
  );
  function signIn(): void {
    destination.current = awaitedLink()?.destination ?? null;
    if (token) redeem.mutate(token);
  }

  const onNewToken = useEffectEvent(() => {
    redeem.reset();
    if (!user && awaitedLink()) signIn();
  });
  useEffect(() => onNewToken(), [token]);

  if (passwordDropped && user) {
    return (
      <PasswordDialog
        user={user}
        message={t('account.link.passwordDropped')}
        cancelLabel={t('account.link.notNow')}
        onSaved={() => goOn(user)}
        onCancel={() => goOn(user)}
      />
    );
  }

  if (!token || statusOf(redeem.error) === GONE) {
    return (
      <Page>
        <EmptyState
          icon="time-outline"
          title={t('account.link.spentTitle')}
          message={token ? messageOf(redeem.error) : t('account.link.incomplete')}
          action={{
            label: t(user ? 'common.notFound.goHome' : 'account.link.askAgain'),
            onPress: () => navigation.replace('SignIn'),
          }}
        />
      </Page>
    );
  }

  const inApp = `${APP_SCHEME}${stackPaths.MagicLink}?token=${encodeURIComponent(token)}`;
  return (
    <Page>
      <EmptyState
        icon="key-outline"
        title={t('account.link.title')}
        message={user && redeem.isIdle ? t('account.link.replaces', { email: user.email }) : ''}
        action={{ label: t('account.link.continue'), busy: redeem.isPending, onPress: signIn }}
      >
        <InlineError error={redeem.error} />
        {Platform.OS === 'web' && (
          <Button
            variant="link"
            label={t('account.link.openInApp')}
            onPress={() => location.assign(inApp)}
          />
        )}
      </EmptyState>
    </Page>
  );
}

function usualPath(user: User): string {
  return user.driverId ? '/' : `/${stackPaths.ClaimProfile}`;
}
