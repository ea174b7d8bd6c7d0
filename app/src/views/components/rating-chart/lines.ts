import type { ColorName } from '~/lib/theme';
import type { DatedRating } from './plot';

export interface RatingPoint extends DatedRating {
  shownChange: number;
  eventName: string;
  resultId: string;
}

export interface RatingLine {
  name: string;
  /** Oldest first. */
  points: readonly RatingPoint[];
}

/** The second line is also dashed, for readers who cannot tell the colours apart. */
export const LINE_COLORS = ['accent', 'link'] as const satisfies ColorName[];

/** The rating that a line's driver held after the event of `point`, which may be another's. */
export function ratingAt({ points }: RatingLine, point: RatingPoint): number | undefined {
  if (points.includes(point)) return point.rating;
  const earlier = points.filter(({ date }) => date <= point.date);
  const sameEvent = earlier.find(
    ({ date, eventName }) => date === point.date && eventName === point.eventName,
  );
  return (sameEvent ?? earlier.pop())?.rating;
}
