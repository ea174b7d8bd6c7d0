import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useLargeText, useTheme } from '~/hooks/use-theme';
import { formatDate, formatRating, joinFacts } from '~/lib/format';
import { formatPace } from '~/lib/pace-text';
import { space, TARGET } from '~/lib/theme';
import { Change } from '../change';
import { Icon } from '../icon';
import { Text } from '../text';
import { type ChartLine, type ChartPoint, LINE_COLORS, valueAt } from './lines';

interface Props {
  lines: readonly ChartLine[];
  point: ChartPoint;
  onOpen: (resultId: string) => void;
}

/** Names the chosen event. Its lines never wrap, or the chart would jump under the finger. */
export function Readout({ lines, point, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const isLarge = useLargeText();
  const owner = lines.length > 1 ? lines.find(line => line.points.includes(point)) : undefined;
  const figures = lines.length === 1 && (
    <View style={isLarge ? styles.figuresBelow : styles.figures}>
      {point.dot === undefined ? (
        <>
          <Text bold>{formatRating(point.value)}</Text>
          <Change value={point.shownChange} size={12} />
        </>
      ) : (
        <>
          <Text size={14} bold numberOfLines={1}>
            {t('ratingChart.drove', { value: formatPace(point.dot) })}
          </Text>
          <Text size={12} color="quiet" numberOfLines={1}>
            {t('ratingChart.pace', { value: formatPace(point.value) })}
          </Text>
        </>
      )}
    </View>
  );
  return (
    <View>
      {lines.length > 1 &&
        lines.map((line, index) => <Legend key={index} line={line} index={index} point={point} />)}
      <Pressable
        role="button"
        testID="chart-readout"
        onPress={() => onOpen(point.resultId)}
        style={({ pressed }) => [styles.event, pressed && styles.pressed]}
      >
        <View style={styles.grow}>
          <Text size={14} color="link" numberOfLines={1}>
            {point.eventName}
          </Text>
          <Text size={12} color="quiet" numberOfLines={1}>
            {joinFacts([owner?.name, formatDate(point.date)])}
          </Text>
          {isLarge && figures}
        </View>
        {!isLarge && figures}
        <Icon name="chevron-forward" size={18} />
      </Pressable>
    </View>
  );
}

function Legend(props: { line: ChartLine; index: number; point: ChartPoint }): ReactElement {
  const { line, index, point } = props;
  const { colors } = useTheme();
  const color = LINE_COLORS[index] ?? 'quiet';
  const rating = valueAt(line, point);
  return (
    <View style={styles.legend}>
      <Svg width={21} height={4}>
        <Line
          x2={21}
          y1={2}
          y2={2}
          stroke={colors[color]}
          strokeWidth={2}
          strokeDasharray={index > 0 ? '5 3' : undefined}
        />
      </Svg>
      <Text size={14} numberOfLines={1} style={styles.grow}>
        {line.name}
      </Text>
      <Text bold color={color}>
        {rating === undefined ? '–' : formatRating(rating)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  event: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pressed: { opacity: 0.6 },
  grow: { flex: 1 },
  figures: { alignItems: 'flex-end' },
  figuresBelow: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  legend: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
