import { foldedWords } from '@autocross/rules/fold';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DriverSummary, FoundDriver } from '~/lib/api/drivers';
import { formatRating, formatSeasons, joinFacts } from '~/lib/format';
import type { SeenDriver } from '~/lib/seen-drivers';
import { space } from '~/lib/theme';
import { useUser } from '~/store/session';
import { Marked } from './marked';
import { RankBadge } from './rank-badge';
import { type PressHandlers, Row } from './row';
import { Text } from './text';

type Match = FoundDriver['match'];

interface Props extends PressHandlers {
  /** With a `match`, the row shows why a search found it. */
  driver: DriverSummary & Partial<Pick<SeenDriver, 'match' | 'lastEvent' | 'showsId'>>;
  /** In place of the rating. */
  right?: ReactNode;
}

const NO_MATCH: Match = { spelling: null, details: [], marks: [] };

/** A driver, with enough of the career to tell namesakes apart. */
export function DriverRow({ driver, right, ...press }: Props): ReactElement {
  const { t } = useTranslation();
  const isMe = useUser()?.driverId === driver.id;
  const { spelling, details, marks } = driver.match ?? NO_MATCH;
  const drives = joinFacts([driver.usualClass, driver.latestCar]);
  const career = joinFacts([
    t('drivers.events', { count: driver.events }),
    formatSeasons(driver.firstSeason, driver.lastSeason),
    driver.showsId && `#${driver.id}`,
  ]);
  const narrowedBy = marks.filter(mark => holds(details.join(' '), mark));
  const unexplained = narrowedBy.filter(mark => !holds(`${drives} ${driver.region}`, mark));
  const earlier = details.filter(detail => unexplained.some(mark => holds(detail, mark)));

  return (
    <Row
      testID="driver-row"
      tinted={isMe}
      left={<RankBadge rank={driver.rank} />}
      title={
        <View style={styles.title}>
          <Marked text={driver.name} marks={marks} style={styles.shrinks} />
          {driver.rank === null ? (
            <Text size={12} color="quiet">
              {t('common.unranked')}
            </Text>
          ) : (
            !right && (
              <Text bold>
                {driver.ratingProvisional && (
                  <Text size={12} color="quiet">{`${t('pace.provisional')} `}</Text>
                )}
                {formatRating(driver.rating)}
              </Text>
            )
          )}
        </View>
      }
      subtitle={
        <>
          <Line lead={t('drivers.alsoRacedAs')} text={spelling ?? ''} marks={marks} />
          <View style={styles.phrases}>
            <Line text={driver.usualClass ?? ''} marks={narrowedBy} />
            <Line text={driver.latestCar ?? ''} marks={narrowedBy} />
          </View>
          <Line lead={t('drivers.hasDriven')} text={earlier.join(', ')} marks={narrowedBy} />
          <Line lead={t('drivers.lastAt')} text={driver.lastEvent ?? ''} marks={[]} />
          <View style={styles.phrases}>
            <Line text={driver.region} marks={narrowedBy} size={12} />
            <Line text={career} marks={[]} size={12} />
          </View>
        </>
      }
      right={right}
      {...press}
    />
  );
}

function holds(text: string, mark: string): boolean {
  return foldedWords(text).some(word => word.startsWith(mark));
}

function Line(props: { lead?: string; text: string; marks: string[]; size?: 12 | 14 }): ReactNode {
  return props.text !== '' && <Marked size={14} color="quiet" style={styles.shrinks} {...props} />;
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  shrinks: { flexShrink: 1 },
  phrases: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
});
