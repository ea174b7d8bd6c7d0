import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '~/views/components/empty-state';

export function NobodyFound({ typed }: { typed: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('eventResults.nobody.title', { typed })}
      message={t('eventResults.nobody.message')}
    />
  );
}
