import type { TFunction } from 'i18next';
import type { Measure } from '~/lib/api/drivers';
import { formatDate } from '~/lib/format';
import { CHARTED } from './measures';
import type { DatedValue } from './plot';

/** What a line shows, in words. */
export function describeLine(
  t: TFunction,
  points: readonly DatedValue[],
  measure: Measure,
): string {
  const { format, lowerIsBetter } = CHARTED[measure];
  const [best] = [...points].sort((a, b) => (lowerIsBetter ? 1 : -1) * (a.value - b.value));
  const [first, last] = [points[0], points[points.length - 1]];
  if (!first || !last || !best) return t('ratingChart.noEvents');
  const told = ({ value, date }: DatedValue): string =>
    t('ratingChart.valueOn', { value: format(value), date: formatDate(date) });
  return t('ratingChart.line', {
    count: points.length,
    first: told(first),
    last: told(last),
    best: told(best),
  });
}
