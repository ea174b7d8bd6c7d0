import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DriverSummary, FoundDriver } from '~/lib/api/drivers';
import { formatRating, formatSeasons, joinFacts } from '~/lib/format';
import { useUser } from '~/store/session';
import { Marked } from './marked';
import { RankBadge } from './rank-badge';
import { Row } from './row';
import { Text } from './text';

type Match = FoundDriver['match'];

interface Props {
  /** With a `match`, the row shows why a search found it. */
  driver: DriverSummary & { match?: Match };
  onPress?: () => void;
  onPressIn?: () => void;
  /** In place of the rating. */
  right?: ReactNode;
}

const NO_MATCH: Match = { spelling: null, details: [], marks: [] };

/** A driver, with enough of the career to tell namesakes apart. */
export function DriverRow({ driver, onPress, onPressIn, right }: Props): ReactElement {
  const { t } = useTranslation();
  const isMe = useUser()?.driverId === driver.id;
  const { spelling, details, marks } = driver.match ?? NO_MATCH;
  const facts = [driver.region, driver.usualClass, driver.latestCar];
  const earlier = details.filter(detail => !facts.includes(detail));
  const career = [
    driver.rank === null && t('common.unranked'),
    t('drivers.events', { count: driver.events }),
    formatSeasons(driver.firstSeason, driver.lastSeason),
  ];

  return (
    <Row
      testID="driver-row"
      tinted={isMe}
      left={<RankBadge rank={driver.rank} />}
      title={
        <Text>
          <Marked text={driver.name} marks={marks} />
        </Text>
      }
      subtitle={
        <>
          {spelling && <Line lead={t('drivers.alsoRacedAs')} text={spelling} marks={marks} />}
          <Line text={joinFacts(facts)} marks={details.length > earlier.length ? marks : []} />
          <Line lead={t('drivers.hasDriven')} text={earlier.join(', ')} marks={marks} />
          <Text size={12} color="quiet">
            {joinFacts(career)}
          </Text>
        </>
      }
      value={right || driver.events === 0 ? undefined : formatRating(driver.rating)}
      right={right}
      onPress={onPress}
      onPressIn={onPressIn}
    />
  );
}

function Line(props: { lead?: string; text: string; marks: string[] }): ReactElement | null {
  if (props.text === '') return null;
  return (
    <Text size={14} color="quiet">
      {props.lead}
      <Marked text={props.text} marks={props.marks} size={14} />
    </Text>
  );
}
