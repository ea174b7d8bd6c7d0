import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { usePageTitle } from '~/hooks/use-page-title';
import type { DriverSummary } from '~/lib/api/drivers';
import { ShareButton } from '~/views/components/share-button';

interface Props {
  driver: DriverSummary;
  showsName: boolean;
}

/** Fills in the bar over the profile, which renders the whole stack of screens again. */
export function TopBar({ driver: { id, name }, showsName }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePageTitle(name);
  useLayoutEffect(() => {
    navigation.setOptions({ headerTitle: showsName ? name : '' });
  }, [navigation, name, showsName]);
  return <ShareButton title={name} label={t('profile.share')} path={`/drivers/${id}`} />;
}
