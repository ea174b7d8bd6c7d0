import { timeOf, timeWindow, type Range, type TimeWindow } from './time-window';
import { clamp, type TimedValue, trendThrough } from './trend';

export interface DatedValue {
  date: string;
  value: number;
  /** The event's drive. A line of these is drawn as their trend, up to the last `value`. */
  dot?: number;
}

export interface Axis {
  /** The distances that gridlines may be apart, least first. */
  steps: readonly number[];
  /** A narrower axis would make a cliff of a small change. */
  leastSpan: number;
  lowerIsBetter: boolean;
}

export interface Frame {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Spot {
  x: number;
  y: number;
}

export interface Mark<Point> extends Spot {
  point: Point;
}

export interface PlottedLine<Point> {
  /** The points inside the window, oldest first. */
  marks: Mark<Point>[];
  /** The line, starting from what the driver carried into the window. */
  trace: Spot[];
}

export interface Plot<Point> {
  window: TimeWindow;
  lines: PlottedLine<Point>[];
  gridlines: { value: number; y: number }[];
  xOf: (time: number) => number;
}

const MOST_STEPS = 7;

/** Lays out lines of points, each oldest first, on shared axes. Null when there are no points. */
export function plot<Point extends DatedValue>(
  lines: readonly (readonly Point[])[],
  range: Range,
  frame: Frame,
  axis: Axis,
): Plot<Point> | null {
  const timed = lines.map(line => line.map(point => ({ point, time: timeOf(point.date) })));
  const times = timed.flat().map(({ time }) => time);
  if (times.length === 0) return null;
  const window = timeWindow(range, Math.min(...times), Math.max(...times));

  const parts = timed.map(line => ({
    course: courseOf(line, window),
    shown: line.filter(({ time }) => time >= window.from),
  }));
  const onLines = parts.flatMap(({ course }) => course.map(({ value }) => value));
  // One broken car must not flatten a career, so a far dot is drawn at the edge.
  const reach = (dot: number): number =>
    clamp(dot, Math.min(...onLines) - 2 * axis.leastSpan, Math.max(...onLines) + axis.leastSpan);
  const dots = parts.flatMap(({ shown }) => shown.flatMap(({ point }) => point.dot ?? []));
  const extremes = dots.length > 0 ? [Math.min(...dots), Math.max(...dots)].map(reach) : [];
  const values = gridValues([...onLines, ...extremes], axis);
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const [bottom, top] = axis.lowerIsBetter ? [most, least] : [least, most];
  const xOf = scale(window.from, window.to, frame.left, frame.right);
  const yOf = scale(bottom, top, frame.bottom, frame.top);

  return {
    window,
    xOf,
    gridlines: values.map(value => ({ value, y: yOf(value) })),
    lines: parts.map(({ course, shown }) => ({
      trace: course.map(({ time, value }) => ({ x: xOf(time), y: yOf(value) })),
      marks: shown.map(({ point, time }) => ({
        point,
        x: xOf(time),
        y: yOf(clamp(point.dot ?? point.value, least, most)),
      })),
    })),
  };
}

/** Where a line runs in the window: from value to value, or as a trend where it has dots. */
function courseOf(line: { point: DatedValue; time: number }[], window: TimeWindow): TimedValue[] {
  const values = line.map(({ point, time }) => ({ time, value: point.value }));
  if (line[0]?.point.dot !== undefined) {
    const dots = line.map(({ point, time }) => ({ time, value: point.dot! }));
    return trendThrough(dots, Math.max(window.from, line[0].time), values[values.length - 1]!);
  }
  const carried = values.filter(({ time }) => time < window.from).pop();
  const shown = values.filter(({ time }) => time >= window.from);
  if (!carried) return shown;
  const rest = shown.length > 0 ? shown : [{ ...carried, time: window.to }];
  return [{ ...carried, time: window.from }, ...rest];
}

/** Round values that enclose the given ones: ratings of 1488 and 1512 give 1470 to 1530, by tens. */
function gridValues(values: number[], { steps, leastSpan }: Axis): number[] {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max(leastSpan / 50, (leastSpan - (most - least)) / 2);
  const [low, high] = [least - margin, most + margin];
  const stepsOf = (step: number): number => Math.ceil(high / step) - Math.floor(low / step);
  const step = steps.find(candidate => stepsOf(candidate) <= MOST_STEPS) ?? Math.max(...steps);
  return Array.from({ length: stepsOf(step) + 1 }, (_, i) => (Math.floor(low / step) + i) * step);
}

function scale(from: number, to: number, start: number, end: number): (value: number) => number {
  return value => start + ((value - from) / (to - from)) * (end - start);
}

export function pathThrough(spots: readonly Spot[]): string {
  return spots.map(({ x, y }, i) => `${i ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`).join('');
}

/** Nearest in time. Height only settles it between events on one day. */
export function nearest<Item extends Spot>(items: readonly Item[], to: Spot): Item | undefined {
  const distance = ({ x, y }: Spot): number => Math.abs(x - to.x) + Math.abs(y - to.y) / 1000;
  return items.reduce<Item | undefined>(
    (best, item) => (best && distance(best) < distance(item) ? best : item),
    undefined,
  );
}
