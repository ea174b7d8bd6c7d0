import type { ReactElement } from 'react';
import { useLargeText } from '~/hooks/use-theme';
import type { RankedDriver } from '~/lib/api/drivers';
import { formatRating, joinFacts } from '~/lib/format';
import { Change } from '~/views/components/change';
import { RankBadge } from '~/views/components/rank-badge';
import { type PressHandlers, Row } from '~/views/components/row';
import { Text } from '~/views/components/text';

interface Props extends PressHandlers {
  driver: RankedDriver;
  tinted: boolean;
}

export function RankingRow({ driver, tinted, ...press }: Props): ReactElement {
  const largeText = useLargeText();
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
      value={formatRating(driver.rating)}
      subvalue={<Change value={driver.shownChange} />}
      {...press}
    />
  );
}
