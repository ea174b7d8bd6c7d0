import type { TFunction } from 'i18next';
import type { EventSummary } from './api/events';
import { formatCount, formatDate, joinFacts } from './format';

/** "Sep 8–9, 2026 · Lincoln Airpark". Most club files name no site, so the region stands in. */
export function whenAndWhere({ date, endDate, locationName, region }: EventSummary): string {
  return joinFacts([formatDays(date, endDate), locationName || region]);
}

function formatDays(first: string, last: string): string {
  if (first === last) return formatDate(first);
  if (first.slice(0, 4) !== last.slice(0, 4)) return `${formatDate(first)} – ${formatDate(last)}`;
  return first.slice(0, 7) === last.slice(0, 7)
    ? `${formatDate(first, 'MMM d')}–${formatDate(last, 'd, yyyy')}`
    : `${formatDate(first, 'MMM d')} – ${formatDate(last)}`;
}

export function entrantsText(t: TFunction, count: number): string {
  return t('events.entrants', { count, formatted: formatCount(count) });
}
