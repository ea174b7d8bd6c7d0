import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contest } from '~/lib/api/contests';
import { PositionBadge } from '~/views/components/position-badge';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';

export type Standing = Contest['standings'][number];

export function StandingRow({ standing }: { standing: Standing }): ReactElement {
  const { t } = useTranslation();
  const { rank, name, points, you } = standing;
  const yours = you ? t('contests.you') : undefined;
  return (
    <Row
      testID="standing-row"
      tinted={you}
      left={<PositionBadge position={rank} />}
      title={name ?? yours ?? <Text color="quiet">{t('contests.unnamed')}</Text>}
      subtitle={name && yours}
      value={t('contests.points', { count: points })}
    />
  );
}
