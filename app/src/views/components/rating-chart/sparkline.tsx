import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useTheme } from '~/hooks/use-theme';
import type { Profile } from '~/lib/api/profiles';
import { describeLine } from './describe-line';
import { ratingPoints } from './lines';
import { CHARTED } from './measures';
import { plot } from './plot';
import { Trace } from './trace';
import { useWidth } from './use-width';

const INSET = 4;

interface Props {
  /** Oldest first. The last three years are drawn, and nothing for fewer than two points. */
  points: Profile['ratingHistory'];
  height?: number;
}

export function RatingSparkline({ points, height = 64 }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [width, onLayout] = useWidth();
  const frame = { left: INSET, top: INSET, right: width - INSET, bottom: height - INSET };
  const line = plot([ratingPoints(points)], 'threeYears', frame, CHARTED.rating)?.lines[0];
  if (!line || points.length < 2) return null;

  const shown = line.marks.map(mark => mark.point);
  return (
    <View
      accessible
      role="img"
      aria-label={t('ratingChart.label.rating', { lines: describeLine(t, shown, 'rating') })}
      onLayout={onLayout}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          <Trace
            trace={line.trace}
            dots={line.marks.slice(-1)}
            color={colors.accent}
            floor={height}
          />
        </Svg>
      )}
    </View>
  );
}
