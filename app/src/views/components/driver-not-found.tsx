import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageTitle } from '~/hooks/use-page-title';
import { EmptyState } from './empty-state';

export function DriverNotFound(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePageTitle(t('titles.NotFound'));
  return (
    <EmptyState
      icon="help-circle-outline"
      title={t('profile.notFound.title')}
      message={t('profile.notFound.message')}
      action={{
        label: t('profile.notFound.search'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Drivers' }, { pop: true }),
      }}
    />
  );
}
