import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StackRoutes } from '~/lib/nav/routes';
import { Button } from './button';

type Props = NonNullable<StackRoutes['Report']> & {
  /** Closes the sheet that it is in. */
  onLeave?: () => void;
};

export function ReportLink({ onLeave, ...subject }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="link"
      icon="flag-outline"
      label={t('titles.Report')}
      onPress={() => {
        onLeave?.();
        navigation.navigate('Report', subject);
      }}
    />
  );
}
