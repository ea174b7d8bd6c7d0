import type { Measure } from '~/lib/api/drivers';
import { formatRating, formatSigned } from '~/lib/format';
import { formatPace } from '~/lib/pace-text';
import type { Axis } from './plot';

interface Charted extends Axis {
  format: (value: number) => string;
  formatGridline: (value: number) => string;
}

/** Better is up in both. */
export const CHARTED: Record<Measure, Charted> = {
  rating: {
    steps: [10, 20, 50, 100, 200, 250, 500, 1000, 2000],
    leastSpan: 50,
    lowerIsBetter: false,
    format: formatRating,
    formatGridline: formatRating,
  },
  pace: {
    steps: [1, 2, 5, 10, 20],
    leastSpan: 3,
    lowerIsBetter: true,
    format: formatPace,
    formatGridline: value => `${formatSigned(value)}%`,
  },
};
