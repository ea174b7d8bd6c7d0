import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Text as SvgText } from 'react-native-svg';
import { useTheme } from '~/hooks/use-theme';
import { formatRating } from '~/lib/format';
import { fonts } from '~/lib/theme';
import { LINE_COLORS } from './lines';
import type { DatedRating, Frame, Mark, Plot } from './plot';
import { timeTicks } from './time-window';
import { Trace } from './trace';

/** Beyond this many, dots would hide the line. */
const MOST_DOTS = 30;

interface Props {
  plot: Plot<DatedRating>;
  frame: Frame;
  /** The career's peak, which is marked when it is in view. */
  peak: DatedRating | undefined;
  fontSize: number;
}

/** Everything that stays still while the reader scrubs. */
export const Drawing = memo(function Drawing(props: Props): ReactElement {
  const { plot, frame, peak } = props;
  const { colors } = useTheme();
  const peakMark = plot.lines[0]?.marks.find(mark => mark.point === peak);
  return (
    <G>
      <Axes {...props} />
      {plot.lines.map(({ trace, marks }, index) => (
        <Trace
          key={index}
          trace={trace}
          dots={marks.length <= MOST_DOTS ? marks : []}
          color={colors[LINE_COLORS[index] ?? 'quiet']}
          dashed={index > 0}
          floor={plot.lines.length === 1 ? frame.bottom : undefined}
        />
      ))}
      {peakMark && <Peak {...props} mark={peakMark} />}
    </G>
  );
});

function Axes({ plot, frame, fontSize }: Props): ReactElement {
  const { colors } = useTheme();
  const label = { fontSize, fontFamily: fonts.regular, fill: colors.quiet };
  const room = Math.max(2, Math.floor((frame.right - frame.left) / (fontSize * 3.6)));
  return (
    <G>
      {plot.gridlines.map(({ rating, y }) => (
        <G key={rating}>
          <Line x1={frame.left} x2={frame.right} y1={y} y2={y} stroke={colors.hairline} />
          <SvgText {...label} x={frame.left - 8} y={y + fontSize / 3} textAnchor="end">
            {formatRating(rating)}
          </SvgText>
        </G>
      ))}
      {timeTicks(plot.window, room).map(tick => {
        const x = plot.xOf(tick.time);
        const halfWidth = tick.label.length * fontSize * 0.32;
        return (
          <G key={tick.time}>
            <Line x1={x} x2={x} y1={frame.bottom} y2={frame.bottom + 4} stroke={colors.outline} />
            <SvgText
              {...label}
              x={Math.min(x, frame.right + 6 - halfWidth)}
              y={frame.bottom + 6 + fontSize}
              textAnchor="middle"
            >
              {tick.label}
            </SvgText>
          </G>
        );
      })}
    </G>
  );
}

function Peak({ mark, frame, fontSize }: Props & { mark: Mark<DatedRating> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('ratingChart.peak', { rating: formatRating(mark.point.rating) });
  const halfWidth = label.length * fontSize * 0.31;
  const x = Math.max(frame.left + halfWidth, Math.min(mark.x, frame.right + 6 - halfWidth));
  return (
    <G>
      <Circle cx={mark.x} cy={mark.y} r={4.5} fill={colors.trophy} stroke={colors.surface} />
      <SvgText
        x={x}
        y={mark.y - 10}
        textAnchor="middle"
        fontSize={fontSize}
        fontFamily={fonts.bold}
        fill={colors.trophy}
      >
        {label}
      </SvgText>
    </G>
  );
}
