import { outOf, placeTaken } from '@autocross/rules/finish';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { HistoryRow } from '~/lib/api/profiles';
import { finishText } from '~/lib/finish-text';
import { formatCount, formatDate, formatOrdinal, formatSigned, joinFacts } from '~/lib/format';
import { formatPace } from '~/lib/pace-text';
import { Change } from './change';
import { Phrases } from './phrases';
import { PositionBadge } from './position-badge';
import { Row } from './row';
import { Tag } from './tag';
import { Text } from './text';
import { TrophyMark } from './trophy-mark';

interface Props {
  result: HistoryRow;
  /** For a row that is not under its season's heading. */
  withYear?: boolean;
  onOpen: (resultId: string) => void;
}

export function ResultRow({ result, withYear, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { classCode, carClass, shownChange, trophy } = result;
  const place = placeTaken(result);
  const of = outOf(result);
  const remark = remarkOn(t, result);
  const details = [
    joinFacts([
      formatDate(result.date, withYear ? undefined : 'MMM d'),
      carClass === classCode ? classCode : `${classCode} (${carClass})`,
    ]),
    result.car,
  ];
  const { overallPosition, overallFieldSize } = result;
  const overall =
    !!overallPosition &&
    !!overallFieldSize &&
    t('pace.expected.overall', {
      place: formatOrdinal(overallPosition),
      of: formatCount(overallFieldSize),
    });
  const onPax = [
    overall,
    result.driven != null && t('profile.drove', { pace: formatPace(result.driven) }),
  ];
  const spoken = [
    result.eventName,
    ...details,
    place !== null && finishText(t, result, 'final'),
    ...onPax,
    remark,
    trophy && t('common.trophy'),
    shownChange != null && t('profile.seasonChange', { change: formatSigned(shownChange) }),
  ];

  return (
    <Row
      testID="result-row"
      spokenLabel={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(result.id)}
      left={
        <View style={styles.place}>
          <PositionBadge position={place} />
          {place !== null && of !== null && (
            <Text size={12} color="quiet">
              {t('profile.of', { of })}
            </Text>
          )}
        </View>
      }
      title={result.eventName}
      subtitle={
        <>
          <Phrases parts={details} />
          <Phrases size={12} parts={onPax} />
          {remark && (
            <View style={styles.remark}>
              <Tag label={remark} />
            </View>
          )}
        </>
      }
      value={<Change value={shownChange} />}
      subvalue={trophy ? <TrophyMark /> : undefined}
    />
  );
}

function remarkOn(t: TFunction, result: HistoryRow): string | null {
  if (result.uncounted) return t(`profile.uncounted.${result.uncounted}`);
  if (result.status !== 'finished') return t(`result.status.${result.status}`);
  return result.win && result.fieldSize === 1 ? t('result.unopposed') : null;
}

const styles = StyleSheet.create({
  place: { alignItems: 'center', minWidth: 36 },
  remark: { alignItems: 'flex-start' },
});
