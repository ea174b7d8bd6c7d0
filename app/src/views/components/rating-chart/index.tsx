import { seasonOf } from '@autocross/rules/event';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTextScale, useTheme } from '~/hooks/use-theme';
import type { Measure } from '~/lib/api/drivers';
import { formatDate } from '~/lib/format';
import { space } from '~/lib/theme';
import { Segments } from '../segments';
import { Text } from '../text';
import { describeLine } from './describe-line';
import { Drawing } from './drawing';
import type { ChartLine, ChartPoint } from './lines';
import { CHARTED } from './measures';
import { plot } from './plot';
import { Readout } from './readout';
import { Scrubber } from './scrubber';
import { type Range, RANGES } from './time-window';
import { useWidth } from './use-width';

interface Props {
  measure: Measure;
  /** The result to mark as the career's best. */
  bestId?: string;
  /** One line or two. Keep the array between renders. */
  lines: readonly ChartLine[];
  onOpen: (resultId: string) => void;
}

export function HistoryChart({ measure, lines, bestId, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, onLayout] = useWidth();
  const [range, setRange] = useState<Range>('all');
  const [scrubbedTo, scrubTo] = useState<ChartPoint>();
  const fontSize = 12 * Math.min(useTextScale(), 1.5);
  const height = 15 * fontSize;

  // iOS would take a scrub to the right for a swipe back. The swipe from the edge still works.
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS === 'ios') navigation.setOptions({ fullScreenGestureEnabled: false });
  }, [navigation]);

  const { frame, plotted, marks, label } = useMemo(() => {
    const frame = {
      left: 3.8 * fontSize,
      top: fontSize + 12,
      right: Math.max(width, 100) - 8,
      bottom: height - fontSize - 10,
    };
    const allPoints = lines.map(line => line.points);
    const plotted = plot(allPoints, range, frame, CHARTED[measure]);
    const told = plotted?.lines.map(({ marks }, index) => {
      const shown = marks.map(mark => mark.point);
      return `${lines[index]?.name}: ${describeLine(t, shown, measure)}`;
    });
    const marks = plotted?.lines.flatMap(line => line.marks).sort((a, b) => a.x - b.x) ?? [];
    return {
      frame,
      plotted,
      marks,
      label: t(`ratingChart.label.${measure}`, { lines: told?.join(' ') }),
    };
  }, [measure, lines, range, width, height, fontSize, t]);

  const latest = marks[marks.length - 1];
  if (!plotted || !latest) return <Text color="quiet">{t('ratingChart.empty')}</Text>;

  const chosen = marks.find(mark => mark.point === scrubbedTo) ?? latest;
  const { x, y, point } = chosen;
  const hasHistory = lines.some(line => line.points.length > 1);

  return (
    <View style={styles.chart} onLayout={onLayout} testID="rating-chart">
      <Readout lines={lines} point={point} onOpen={onOpen} />
      <Scrubber
        items={marks}
        chosen={chosen}
        onChoose={mark => scrubTo(mark.point)}
        label={label}
        spokenValue={`${point.eventName}, ${formatDate(point.date)}, ${CHARTED[measure].format(point.dot ?? point.value)}`}
      >
        <Svg
          width={width}
          height={height}
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="none"
        >
          {width > 0 && (
            <>
              <Line x1={x} x2={x} y1={y} y2={frame.bottom} stroke={colors.outline} />
              <Drawing
                plot={plotted}
                frame={frame}
                fontSize={fontSize}
                measure={measure}
                bestId={hasHistory ? bestId : undefined}
              />
              <Circle cx={x} cy={y} r={6} fill="none" stroke={colors.text} strokeWidth={1.5} />
            </>
          )}
        </Svg>
      </Scrubber>
      {hasHistory && (
        <Segments
          label={t('ratingChart.range')}
          value={range}
          onChange={setRange}
          options={RANGES.map(value => ({
            value,
            label: t(`ratingChart.ranges.${value}`, { season: seasonOf(latest.point.date) }),
          }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { gap: space.sm } });
