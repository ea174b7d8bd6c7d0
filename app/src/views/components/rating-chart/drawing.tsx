import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { useTheme } from '~/hooks/use-theme';
import type { Measure } from '~/lib/api/drivers';
import { fonts } from '~/lib/theme';
import { type ChartPoint, LINE_COLORS } from './lines';
import { CHARTED } from './measures';
import type { Frame, Mark, Plot } from './plot';
import { timeTicks } from './time-window';
import { Trace } from './trace';

/** Beyond this many, dots would hide the line. */
const MOST_DOTS = 30;

interface Props {
  plot: Plot<ChartPoint>;
  frame: Frame;
  measure: Measure;
  /** The result of the career's peak or best drive, which is marked when it is in view. */
  bestId: string | undefined;
  fontSize: number;
}

/** Everything that stays still while the reader scrubs. */
export const Drawing = memo(function Drawing(props: Props): ReactElement {
  const { plot, frame, measure, bestId } = props;
  const { colors } = useTheme();
  const own = plot.lines[0]?.marks ?? [];
  const best = own.find(mark => mark.point.resultId === bestId);
  return (
    <G>
      <Axes {...props} />
      {plot.lines.map(({ trace, marks }, index) => (
        <Trace
          key={index}
          trace={trace}
          dots={measure === 'rating' && marks.length <= MOST_DOTS ? marks : []}
          color={colors[LINE_COLORS[index] ?? 'quiet']}
          dashed={index > 0}
          floor={plot.lines.length === 1 ? frame.bottom : undefined}
        />
      ))}
      {measure === 'pace' && (
        // One path of round stubs, since a career can hold hundreds.
        <Path
          d={own.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h.01`).join('')}
          stroke={colors.quiet}
          strokeWidth={own.length <= MOST_DOTS ? 6 : 4}
          strokeLinecap="round"
          strokeOpacity={0.7}
        />
      )}
      {best && <Best {...props} mark={best} />}
    </G>
  );
});

function Axes({ plot, frame, measure, fontSize }: Props): ReactElement {
  const { colors } = useTheme();
  const label = { fontSize, fontFamily: fonts.regular, fill: colors.quiet };
  const room = Math.max(2, Math.floor((frame.right - frame.left) / (fontSize * 3.6)));
  const ticks = timeTicks(plot.window, room).map(tick => ({ ...tick, x: plot.xOf(tick.time) }));
  const across = (lines: Plot<ChartPoint>['gridlines']): string =>
    lines.map(({ y }) => `M${frame.left} ${y}H${frame.right}`).join('');
  const zero = across(plot.gridlines.filter(({ value }) => value === 0));
  return (
    <>
      <Path d={across(plot.gridlines)} stroke={colors.hairline} />
      <Path
        d={zero + ticks.map(({ x }) => `M${x} ${frame.bottom}v4`).join('')}
        stroke={colors.outline}
      />
      {plot.gridlines.map(({ value, y }) => (
        <SvgText key={value} {...label} x={frame.left - 8} y={y + fontSize / 3} textAnchor="end">
          {CHARTED[measure].formatGridline(value)}
        </SvgText>
      ))}
      {ticks.map(tick => (
        <SvgText
          key={tick.time}
          {...label}
          x={Math.min(tick.x, frame.right + 6 - tick.label.length * fontSize * 0.32)}
          y={frame.bottom + 6 + fontSize}
          textAnchor="middle"
        >
          {tick.label}
        </SvgText>
      ))}
    </>
  );
}

function Best({
  mark,
  frame,
  measure,
  fontSize,
}: Props & { mark: Mark<ChartPoint> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const value = CHARTED[measure].format(mark.point.dot ?? mark.point.value);
  const label = t(`ratingChart.best.${measure}`, { value });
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
