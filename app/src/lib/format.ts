import { formatTime, toMs } from '@autocross/rules/time';
import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { enUS } from 'date-fns/locale/en-US';
import { parseISO } from 'date-fns/parseISO';

export { joinFacts } from '@autocross/rules/words';

const counts = new Intl.NumberFormat('en-US');

/** 1018 → "1,018" */
export function formatCount(count: number): string {
  return counts.format(count);
}

/** A time as the API gives it: 48.25 → "48.250" */
export function formatSeconds(seconds: number): string {
  return formatTime(toMs(seconds));
}

/** 1665.22 → "1665" */
export function formatRating(rating: number): string {
  return String(Math.round(rating));
}

/** 0.256 → "26%" */
export function formatPercent(share: number, decimals = 0): string {
  return `${(share * 100).toFixed(decimals)}%`;
}

/** 12.4 → "+12", -3 → "−3", and what rounds to nothing → "0". */
export function formatSigned(value: number, decimals = 0): string {
  const size = Math.abs(value).toFixed(decimals);
  if (Number(size) === 0) return size;
  return `${value > 0 ? '+' : '−'}${size}`;
}

/** 1022 → "1,022nd" */
export function formatOrdinal(place: number): string {
  return enUS.localize.ordinalNumber(place).replace(/\d+/, formatCount(place));
}

/** "2026-09-08" → "Sep 8, 2026", in every time zone. It is never split over two lines. */
export function formatDate(isoDate: string, pattern = 'MMM d, yyyy'): string {
  return format(parseISO(isoDate), pattern).replace(/ /g, '\u00a0');
}

/** The day in the phone's time zone, as "2026-09-08". */
export function toIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** A moment in the phone's time zone: "2:05 PM" today, otherwise "Sep 8, 2:05 PM". */
export function formatMoment(moment: number | string): string {
  const date = typeof moment === 'string' ? parseISO(moment) : moment;
  return format(date, isToday(date) ? 'h:mm a' : 'MMM d, h:mm a');
}

/** "2019–2026", or the one season. */
export function formatSeasons(first: number | null, last: number | null): string {
  return first === last ? String(first ?? '') : `${first}–${last}`;
}

type Scoreline = Record<'ahead' | 'behind' | 'tied', number>;

export function timesScored({ ahead, behind, tied }: Scoreline): number {
  return ahead + behind + tied;
}

/** "14–10", or "14–10–1" with a tie. */
export function formatScoreline(score: Scoreline): string {
  return [score.ahead, score.behind, ...(score.tied > 0 ? [score.tied] : [])].join('–');
}
