import type { Comparison, HistoryRow } from '~/lib/api/profiles';
import type { ColorName } from '~/lib/theme';
import type { DatedValue } from './plot';

export interface ChartPoint extends DatedValue {
  eventName: string;
  resultId: string;
  /** In a rating. */
  shownChange?: number;
}

export interface ChartLine {
  name: string;
  /** Oldest first. */
  points: readonly ChartPoint[];
}

/** The second line is also dashed, for readers who cannot tell the colours apart. */
export const LINE_COLORS = ['accent', 'link'] as const satisfies ColorName[];

export function ratingPoints(history: Comparison['first']['ratingHistory']): ChartPoint[] {
  return history.map(point => ({ ...point, value: point.rating }));
}

/** Each event's drive, and the pace after it. `results` are newest first. */
export function pacePoints(results: readonly HistoryRow[]): ChartPoint[] {
  return results
    .flatMap(({ id, date, eventName, driven, paceAfter }) =>
      driven == null || paceAfter == null
        ? []
        : { date, eventName, resultId: id, value: paceAfter, dot: driven },
    )
    .reverse();
}

/** What a line's driver held after the event of `point`, which may be another's. */
export function valueAt({ points }: ChartLine, point: ChartPoint): number | undefined {
  if (points.includes(point)) return point.value;
  const earlier = points.filter(({ date }) => date <= point.date);
  const sameEvent = earlier.find(
    ({ date, eventName }) => date === point.date && eventName === point.eventName,
  );
  return (sameEvent ?? earlier.pop())?.value;
}
