import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TabName } from '~/lib/nav/routes';
import { EmptyState } from './empty-state';

interface Props {
  title?: string;
  message?: string;
  /** Where to look in its place. Home, unless given. */
  instead?: { tab: TabName; label: string };
}

export function NotFoundState({ title, message, instead }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tab, label } = instead ?? { tab: 'Home', label: t('common.notFound.goHome') };
  return (
    <EmptyState
      icon="help-circle-outline"
      title={title ?? t('common.notFound.title')}
      message={message ?? t('common.notFound.message')}
      action={{ label, onPress: () => navigation.navigate('Tabs', { screen: tab }, { pop: true }) }}
    />
  );
}
