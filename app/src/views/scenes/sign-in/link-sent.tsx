import { MAGIC_LINK_MINUTES } from '@autocross/rules/account';
import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { openAuthSessionAsync } from 'expo-web-browser';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { APP_SCHEME, stackPaths } from '~/lib/nav/linking';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/empty-state';
import { InlineError } from '~/views/components/inline-error';

export function LinkSent({ email, onBack }: { email: string; onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon="mail-unread-outline"
        title={t('account.link.sentTitle')}
        message={t('account.link.sent', { email, minutes: MAGIC_LINK_MINUTES })}
      >
        {Platform.OS !== 'web' && <OpenCopiedLink />}
        <Button variant="link" label={t('account.link.back')} onPress={onBack} />
      </EmptyState>
    </Card>
  );
}

const MAGIC_LINK = new RegExp(`^https?://[^/\\s]+/${stackPaths.MagicLink}\\?\\S+$`);

/** For mail apps whose own browser will not hand a link over to another app. */
function OpenCopiedLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [error, setError] = useState<unknown>(null);

  const open = async (): Promise<void> => {
    const link = (await getStringAsync()).trim();
    if (!MAGIC_LINK.test(link)) return setError(t('account.link.notCopied'));
    setError(null);
    const outcome = await openAuthSessionAsync(link, APP_SCHEME + stackPaths.MagicLink);
    if (outcome.type !== 'success') return;
    const token = new URL(outcome.url).searchParams.get('token') ?? undefined;
    navigation.navigate('MagicLink', { token });
  };

  return (
    <>
      <Button
        variant="secondary"
        label={t('account.link.openCopied')}
        onPress={() => open().catch(setError)}
      />
      <InlineError error={error} />
    </>
  );
}
