import { timeOf, timeWindow, type Range, type TimeWindow } from './time-window';

export interface DatedRating {
  date: string;
  rating: number;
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
  /** The marks, after the rating that the driver carried into the window. */
  trace: Spot[];
}

export interface Plot<Point> {
  window: TimeWindow;
  lines: PlottedLine<Point>[];
  gridlines: { rating: number; y: number }[];
  xOf: (time: number) => number;
}

const RATING_STEPS = [10, 20, 50, 100, 200, 250, 500, 1000];
const MOST_STEPS = 7;
/** A narrower axis would make a cliff of a small change. */
const LEAST_SPAN = 50;

/** Lays out lines of points, each oldest first, on shared axes. Null when there are no points. */
export function plot<Point extends DatedRating>(
  lines: readonly (readonly Point[])[],
  range: Range,
  frame: Frame,
): Plot<Point> | null {
  const timed = lines.map(line => line.map(point => ({ point, time: timeOf(point.date) })));
  const times = timed.flat().map(({ time }) => time);
  if (times.length === 0) return null;
  const window = timeWindow(range, Math.min(...times), Math.max(...times));

  const parts = timed.map(line => ({
    carried: line.filter(({ time }) => time < window.from).pop()?.point.rating,
    shown: line.filter(({ time }) => time >= window.from),
  }));
  const ratings = gridRatings(
    parts.flatMap(({ carried, shown }) => [
      ...(carried === undefined ? [] : [carried]),
      ...shown.map(({ point }) => point.rating),
    ]),
  );
  const xOf = scale(window.from, window.to, frame.left, frame.right);
  const yOf = scale(Math.min(...ratings), Math.max(...ratings), frame.bottom, frame.top);

  return {
    window,
    xOf,
    gridlines: ratings.map(rating => ({ rating, y: yOf(rating) })),
    lines: parts.map(({ carried, shown }) => {
      const marks = shown.map(({ point, time }) => ({ point, x: xOf(time), y: yOf(point.rating) }));
      if (carried === undefined) return { marks, trace: marks };
      const y = yOf(carried);
      const rest = marks.length > 0 ? marks : [{ x: frame.right, y }];
      return { marks, trace: [{ x: frame.left, y }, ...rest] };
    }),
  };
}

/** Round ratings that enclose the given ones: 1488 and 1512 give 1470 to 1530, by tens. */
function gridRatings(ratings: number[]): number[] {
  const [least, most] = [Math.min(...ratings), Math.max(...ratings)];
  const margin = Math.max(1, (LEAST_SPAN - (most - least)) / 2);
  const [low, high] = [least - margin, most + margin];
  const stepsOf = (step: number): number => Math.ceil(high / step) - Math.floor(low / step);
  const step = RATING_STEPS.find(candidate => stepsOf(candidate) <= MOST_STEPS) ?? 2000;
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

export function highest<Point extends DatedRating>(points: readonly Point[]): Point | undefined {
  const top = Math.max(...points.map(point => point.rating));
  return points.find(point => point.rating === top);
}
