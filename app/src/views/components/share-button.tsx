import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share, View } from 'react-native';
import { SERVER_URL } from '~/lib/api/address';
import { Banner } from './banner';
import { IconButton } from './icon-button';
import { RefreshButton } from './refresh-button';

interface Props {
  title: string;
  /** The page's address on the server, which opens for anyone. */
  path: string;
  label: string;
}

/** False where there is no share sheet, as in most desktop browsers. */
async function offer(title: string, url: string): Promise<boolean> {
  try {
    // Android takes no URL apart from the message.
    await Share.share(Platform.OS === 'android' ? { title, message: url } : { title, url });
    return true;
  } catch (error) {
    return (error as Error).name === 'AbortError';
  }
}

/** Puts a share button in the screen's header. In its own place it shows a link that was copied. */
export function ShareButton({ title, path, label }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [outcome, setOutcome] = useState<'copied' | 'notCopied' | null>(null);
  const url = SERVER_URL + path;

  useLayoutEffect(() => {
    const share = async (): Promise<void> => {
      if (await offer(title, url)) return;
      setOutcome((await setStringAsync(url).catch(() => false)) ? 'copied' : 'notCopied');
    };
    const icon = Platform.OS === 'android' ? 'share-social-outline' : 'share-outline';
    navigation.setOptions({
      headerRight: () => (
        <View style={{ flexDirection: 'row' }}>
          <RefreshButton />
          <IconButton icon={icon} color="onBrand" label={label} onPress={share} />
        </View>
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, title, url, label]);

  if (!outcome) return null;
  return (
    <Banner
      icon="link-outline"
      message={t(`profile.link.${outcome}`, { url })}
      action={{ label: t('common.close'), onPress: () => setOutcome(null) }}
    />
  );
}
