import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from './icon';

export function TrophyMark({ size = 16 }: { size?: number }): ReactElement {
  const { t } = useTranslation();
  return <Icon name="trophy" size={size} color="trophy" label={t('common.trophy')} />;
}
