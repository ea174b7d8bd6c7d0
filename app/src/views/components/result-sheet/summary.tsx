import type { EventStatus } from '@autocross/rules/event';
import { placeTaken, winsClass } from '@autocross/rules/finish';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverLink } from '~/hooks/use-driver-link';
import { useLikelyProfile } from '~/hooks/use-driver-profile';
import type { Result } from '~/lib/api/events';
import type { ResultDetail } from '~/lib/api/profiles';
import { finishText } from '~/lib/finish-text';
import { formatDate, joinFacts } from '~/lib/format';
import { Card } from '../card';
import { LinkRow } from '../link-row';
import { Phrases } from '../phrases';
import { PositionBadge } from '../position-badge';
import { Row } from '../row';
import { Text } from '../text';
import { TrophyMark } from '../trophy-mark';

interface Props {
  result: Result;
  detail: ResultDetail | undefined;
  eventStatus: EventStatus;
  onLeave: () => void;
}

/** The finish, with links to its event and its driver but not to the screen under the sheet. */
export function Summary({ result, detail, eventStatus, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screen = useRoute().name;
  const linkTo = useDriverLink();
  const { driverId, eventId, classCode, carClass } = result;
  useLikelyProfile(driverId);

  const place = finishText(t, detail ?? result, eventStatus);
  const entry = joinFacts([
    result.number && `#${result.number}`,
    carClass !== classCode && carClass,
  ]);
  const unopposed = winsClass(result) && detail?.fieldSize === 1 && eventStatus === 'final';

  return (
    <Card>
      <Row
        left={eventStatus !== 'scheduled' && <PositionBadge position={placeTaken(result)} />}
        title={
          <Text bold>
            {joinFacts([place, detail?.className || classCode, unopposed && t('result.unopposed')])}
          </Text>
        }
        subtitle={<Phrases parts={[entry, result.car]} />}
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
