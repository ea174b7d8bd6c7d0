import { type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { pathThrough, type Spot } from './plot';

interface Props {
  trace: readonly Spot[];
  dots: readonly Spot[];
  color: string;
  dashed?: boolean;
  /** Shades from the line down to this height. */
  floor?: number;
}

export function Trace({ trace, dots, color, dashed, floor }: Props): ReactElement | null {
  const shade = `shade${useId().replace(/\W/g, '')}`;
  const [first, last] = [trace[0], trace[trace.length - 1]];
  if (!first || !last) return null;
  return (
    <G>
      {floor !== undefined && (
        <>
          <Defs>
            <LinearGradient id={shade} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.24} />
              <Stop offset="1" stopColor={color} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path
            d={`${pathThrough([...trace, { x: last.x, y: floor }, { x: first.x, y: floor }])}Z`}
            fill={`url(#${shade})`}
          />
        </>
      )}
      <Path
        d={pathThrough(trace)}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeDasharray={dashed ? '5 3' : undefined}
      />
      {dots.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={2.75} fill={color} />
      ))}
    </G>
  );
}
