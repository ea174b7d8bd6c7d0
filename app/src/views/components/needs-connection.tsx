import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '~/hooks/use-online';
import { Banner } from './banner';

/** Tells why a screen's buttons are disabled. Nothing while online. */
export function NeedsConnection(): ReactElement | null {
  const { t } = useTranslation();
  if (useOnline()) return null;
  const message = `${t('common.savedCopy.offline')} ${t('common.needsConnection')}`;
  return <Banner icon="cloud-offline-outline" message={message} />;
}
