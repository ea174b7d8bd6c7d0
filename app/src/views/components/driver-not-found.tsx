import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageTitle } from '~/hooks/use-page-title';
import { NotFoundState } from './not-found-state';

export function DriverNotFound(): ReactElement {
  const { t } = useTranslation();
  usePageTitle(t('titles.NotFound'));
  return (
    <NotFoundState
      title={t('profile.notFound.title')}
      message={t('profile.notFound.message')}
      instead={{ tab: 'Drivers', label: t('profile.notFound.search') }}
    />
  );
}
