import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Later } from '~/hooks/use-painted';
import { useTheme } from '~/hooks/use-theme';
import type { Measure } from '~/lib/api/drivers';
import { formatDate, joinFacts } from '~/lib/format';
import { formatPace, formatPlusMinus, zeroText } from '~/lib/pace-text';
import { space } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { FactRow } from '~/views/components/fact-row';
import { MeasureSwitch } from '~/views/components/measure-switch';
import { PaceChange } from '~/views/components/pace-change';
import { HistoryChart } from '~/views/components/rating-chart';
import { pacePoints, ratingPoints } from '~/views/components/rating-chart/lines';
import { Text } from '~/views/components/text';
import type { SectionProps } from '../sections';

/** The career as a chart. It opens on pace, which says whether the driver is getting quicker. */
export function HistoryCard({ profile, openResult }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { name, ratingHistory, results, paceRecord, peak } = profile;
  const [chosen, choose] = useState<Measure>('pace');
  const measure = paceRecord ? chosen : 'rating';
  const isPace = measure === 'pace';
  const lines = useMemo(
    () => [{ name, points: isPace ? pacePoints(results) : ratingPoints(ratingHistory) }],
    [name, isPace, results, ratingHistory],
  );

  return (
    <Card testID="history">
      <View style={styles.chart}>
        <View style={styles.heading}>
          <Text heading style={styles.title}>
            {t(isPace ? 'profile.paceHistory' : 'profile.ratingHistory')}
          </Text>
          {paceRecord && <MeasureSwitch value={measure} onChange={choose} />}
        </View>
        <HistoryChart
          measure={measure}
          lines={lines}
          bestId={(isPace ? paceRecord?.best : peak)?.resultId}
          onOpen={openResult}
        />
        {isPace && paceRecord && (
          <Text size={12} color="quiet">
            {t(lines[0]!.points.length > 1 ? 'ratingChart.paceKey' : 'pace.firstPace')}{' '}
            {zeroText(t, paceRecord.scale)}
          </Text>
        )}
      </View>
      <Later>{isPace && <PaceFacts profile={profile} openResult={openResult} />}</Later>
    </Card>
  );
}

function PaceFacts({
  profile,
  openResult,
}: Omit<SectionProps, 'showResults'>): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pace, paceRecord } = profile;
  if (!pace || !paceRecord) return null;
  const { trend, best, consistency } = paceRecord;
  return (
    <View style={[styles.facts, { borderColor: colors.hairline }]}>
      {trend && (
        <FactRow
          label={t('pace.trend')}
          note={t('pace.trendNote', {
            from: formatPace(trend.from),
            since: formatDate(trend.since, 'MMM yyyy'),
          })}
          value={<PaceChange size={16} from={trend.from} to={pace.percent} />}
        />
      )}
      {best && (
        <FactRow
          label={t('pace.best')}
          note={joinFacts([best.eventName, formatDate(best.date)])}
          value={formatPace(best.driven)}
          onPress={() => openResult(best.resultId)}
        />
      )}
      {consistency !== null && (
        <FactRow
          label={t('pace.consistency')}
          note={t('pace.consistencyNote')}
          value={formatPlusMinus(consistency)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1 },
  facts: { borderTopWidth: StyleSheet.hairlineWidth },
});
