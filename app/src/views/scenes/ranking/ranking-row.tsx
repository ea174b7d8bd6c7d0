import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLargeText } from '~/hooks/use-theme';
import type { Measure, RankedDriver } from '~/lib/api/drivers';
import { formatRating, joinFacts } from '~/lib/format';
import { formatPace, formatPlusMinus } from '~/lib/pace-text';
import { Change } from '~/views/components/change';
import { RankBadge } from '~/views/components/rank-badge';
import { type PressHandlers, Row } from '~/views/components/row';
import { Text } from '~/views/components/text';

interface Props extends PressHandlers {
  driver: RankedDriver;
  by: Measure | undefined;
  tinted: boolean;
}

export function RankingRow({ driver, by, tinted, ...press }: Props): ReactElement {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const pace = by === 'pace' ? driver.pace : null;
  return (
    <Row
      testID="ranking-row"
      tinted={tinted}
      left={<RankBadge rank={driver.place} />}
      title={driver.name}
      subtitle={
        <Text size={14} color="quiet" numberOfLines={largeText ? undefined : 1}>
          {joinFacts([driver.usualClass, driver.region])}
        </Text>
      }
      value={pace ? formatPace(pace.percent) : formatRating(driver.rating)}
      subvalue={
        pace ? (
          formatPlusMinus(pace.plusMinus)
        ) : driver.ratingProvisional ? (
          <Text size={12} color="quiet">
            {t('pace.provisional')}
          </Text>
        ) : (
          <Change value={driver.shownChange} />
        )
      }
      {...press}
    />
  );
}
