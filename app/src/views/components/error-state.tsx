import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { messageOf, statusOf } from '~/lib/api/error';
import { EmptyState } from './empty-state';

export function ErrorState(props: { error: unknown; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const status = statusOf(props.error);
  const unavailable = status !== undefined && status >= 500;
  return (
    <EmptyState
      icon={status === 0 ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(status === 0 ? 'common.failure.offlineTitle' : 'common.failure.title')}
      message={unavailable ? t('common.failure.server') : messageOf(props.error)}
      action={{ label: t('common.retry'), onPress: props.onRetry }}
    />
  );
}
