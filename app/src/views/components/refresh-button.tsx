import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { refreshReplies } from '~/lib/query/revision';
import { IconButton } from './icon-button';

/** In a header, in place of the pull to refresh that a browser lacks. */
export function RefreshButton(): ReactElement | null {
  const { t } = useTranslation();
  const [isBusy, setBusy] = useState(false);
  if (Platform.OS !== 'web') return null;

  async function refresh(): Promise<void> {
    setBusy(true);
    await refreshReplies();
    setBusy(false);
  }
  return (
    <IconButton
      icon="refresh"
      color="onBrand"
      label={t('common.refresh')}
      disabled={isBusy}
      onPress={refresh}
    />
  );
}
