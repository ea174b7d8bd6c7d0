import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverLink } from '~/hooks/use-driver-link';
import type { Result } from '~/lib/api/events';
import type { ResultDetail } from '~/lib/api/profiles';
import { formatDate, formatOrdinal, joinFacts } from '~/lib/format';
import { Card } from '../card';
import { LinkRow } from '../link-row';
import { PositionBadge } from '../position-badge';
import { Row } from '../row';
import { Text } from '../text';
import { TrophyMark } from '../trophy-mark';

interface Props {
  result: Result;
  detail: ResultDetail | undefined;
  onLeave: () => void;
}

/** The finish, with links to its event and its driver but not to the screen under the sheet. */
export function Summary({ result, detail, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screen = useRoute().name;
  const linkTo = useDriverLink();
  const { driverId, eventId, classCode, carClass, position } = result;

  const place =
    position === null
      ? t(`result.status.${result.status}`)
      : detail
        ? t('result.placeOf', { place: formatOrdinal(position), of: detail.fieldSize })
        : formatOrdinal(position);
  const unopposed = position === 1 && detail?.fieldSize === 1;

  return (
    <Card>
      <Row
        left={<PositionBadge position={position} />}
        title={
          <Text bold>
            {joinFacts([place, detail?.className || classCode, unopposed && t('result.unopposed')])}
          </Text>
        }
        subtitle={joinFacts([
          result.number && `#${result.number}`,
          carClass !== classCode && carClass,
          result.car,
        ])}
        right={result.trophy && <TrophyMark size={24} />}
      />
      {detail && screen !== 'EventResults' && (
        <LinkRow
          label={detail.event.name}
          note={joinFacts([formatDate(detail.event.date), detail.event.locationName])}
          onPress={() => {
            onLeave();
            navigation.navigate('EventResults', { eventId, classCode });
          }}
        />
      )}
      {driverId !== null && screen !== 'DriverProfile' && (
        <LinkRow
          label={t('result.openProfile')}
          {...linkTo(detail?.driver ?? { id: driverId }, onLeave)}
        />
      )}
    </Card>
  );
}
