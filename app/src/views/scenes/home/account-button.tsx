import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '~/store/session';
import { IconButton } from '~/views/components/icon-button';

/** At the right of Home's header, for whoever is signed in. */
export function AccountButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useUser()) return null;
  return (
    <IconButton
      icon="person-circle-outline"
      label={t('titles.Account')}
      color="onBrand"
      onPress={() => navigation.navigate('Account')}
    />
  );
}
