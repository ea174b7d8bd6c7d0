import { getStateFromPath } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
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

const GONE = 410;

/**
 * Only the device that asked for a link spends it unprompted. Anywhere else it takes a tap, because
 * mail scanners run pages, and because the reader may want the phone app, not this browser.
 */
export function MagicLinkScreen({ route, navigation }: ScreenProps<'MagicLink'>): ReactElement {
  const { t } = useTranslation();
  const token = route.params?.token;
  const user = useUser();
  const redeem = useRedeemLink();

  const signIn = async (): Promise<void> => {
    const destination = awaitedLink()?.destination;
    const signedIn = token && (await redeem.mutateAsync(token).catch(() => null));
    if (!signedIn) return;
    const state = getStateFromPath(destination ?? usualPath(signedIn), linking.config);
    navigation.reset(state as Parameters<typeof navigation.reset>[0]);
  };

  const onNewToken = useEffectEvent(() => {
    redeem.reset();
    if (!user && awaitedLink()) void signIn();
  });
  useEffect(() => onNewToken(), [token]);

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
