import type { TFunction } from 'i18next';
import { formatDate, formatRating } from '~/lib/format';
import { type DatedRating, highest } from './plot';

/** What a line shows, in words. */
export function describeLine(t: TFunction, points: readonly DatedRating[]): string {
  const [first, last, top] = [points[0], points[points.length - 1], highest(points)];
  if (!first || !last || !top) return t('ratingChart.noEvents');
  const told = ({ rating, date }: DatedRating): string =>
    t('ratingChart.ratingOn', { rating: formatRating(rating), date: formatDate(date) });
  return t('ratingChart.line', {
    count: points.length,
    first: told(first),
    last: told(last),
    highest: told(top),
  });
}
