import { placeTaken } from '@autocross/rules/finish';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from '~/hooks/use-theme';
import type { EventSummary, Result } from '~/lib/api/events';
import { formatSeconds, formatSigned, joinFacts } from '~/lib/format';
import { space } from '~/lib/theme';
import { PositionBadge } from '~/views/components/position-badge';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';
import { EntrantName, type Relation } from './entrant-name';

interface Props {
  result: Result;
  indexed: boolean;
  eventStatus: EventSummary['status'];
  relation: Relation;
  onPress: () => void;
}

/** The time that decides the class is at the right, and what went into it is under the car. */
export function EntrantRow({
  result,
  indexed,
  eventStatus,
  relation,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const { carClass, classCode, car, gap, trophy } = result;
  const position = placeTaken(result);
  const workings = workingsOf(t, result, indexed);
  const carLine = joinFacts([carClass !== classCode && carClass, car]);

  return (
    <Row
      tinted={!!relation}
      onPress={onPress}
      left={<PositionBadge position={position} />}
      title={<EntrantName name={result.driverName} trophy={trophy} relation={relation} />}
      subtitle={
        <>
          {!!carLine && (
            <Text size={14} color="quiet" numberOfLines={isLarge ? undefined : 1}>
              {carLine}
            </Text>
          )}
          <View style={styles.workings}>
            {workings.map(text => (
              <Text key={text} size={12} color="quiet">
                {text}
              </Text>
            ))}
          </View>
        </>
      }
      value={outcomeOf(t, result, indexed, eventStatus)}
      subvalue={gap !== null && position !== 1 ? formatSigned(gap, 3) : undefined}
    />
  );
}

function outcomeOf(
  t: TFunction,
  { status, time, paxTime }: Result,
  indexed: boolean,
  eventStatus: EventSummary['status'],
): string {
  if (status === 'finished') {
    const deciding = indexed ? paxTime : time;
    return deciding === null ? '–' : formatSeconds(deciding);
  }
  if (eventStatus === 'final' || status === 'dsq') return t(`result.runStatus.${status}`);
  // Until the event ends, a driver with no time may still get one.
  return '–';
}

function workingsOf(t: TFunction, result: Result, indexed: boolean): string[] {
  const { bestRaw, cones, time, paxTime } = result;
  return [
    bestRaw !== null && t('eventResults.raw', { time: formatSeconds(bestRaw) }),
    // Some archives hold totals and no runs.
    bestRaw === null &&
      indexed &&
      time !== null &&
      t('eventResults.total', { time: formatSeconds(time) }),
    !!cones && t('common.cones', { count: cones }),
    !indexed && paxTime !== null && t('eventResults.pax', { time: formatSeconds(paxTime) }),
  ].filter(text => text !== false);
}

const styles = StyleSheet.create({
  workings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
