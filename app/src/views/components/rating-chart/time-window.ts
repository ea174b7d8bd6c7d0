import { addDays } from 'date-fns/addDays';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfYear } from 'date-fns/endOfYear';
import { format } from 'date-fns/format';
import { startOfYear } from 'date-fns/startOfYear';
import { subYears } from 'date-fns/subYears';

export const RANGES = ['season', 'threeYears', 'all'] as const;
export type Range = (typeof RANGES)[number];

/** Milliseconds since 1970. */
export interface TimeWindow {
  from: number;
  to: number;
}

export function timeOf(date: string): number {
  // Local midnight. Several times quicker than parseISO, and a chart reads hundreds.
  return new Date(+date.slice(0, 4), +date.slice(5, 7) - 1, +date.slice(8, 10)).getTime();
}

/** Ranges count back from the latest result, not today, so that none is empty over the winter. */
export function timeWindow(range: Range, first: number, last: number): TimeWindow {
  if (range === 'season') return { from: +startOfYear(last), to: +endOfYear(last) };
  if (first === last) return { from: +addDays(first, -45), to: +addDays(last, 45) };
  return { from: range === 'all' ? first : Math.max(first, +subYears(last, 3)), to: last };
}

const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 60, 120, 240];

export interface TimeTick {
  time: number;
  label: string;
}

/** At most `most` evenly spaced firsts of the month; the two ends, in a window too short for two. */
export function timeTicks({ from, to }: TimeWindow, most: number): TimeTick[] {
  const months = eachMonthOfInterval({ start: from, end: to }).filter(month => +month >= from);
  if (months.length < 2) return [from, to].map(time => ({ time, label: format(time, 'MMM d') }));
  const every = (step: number): Date[] =>
    months.filter(month => (month.getFullYear() * 12 + month.getMonth()) % step === 0);
  const step = MONTH_STEPS.find(candidate => every(candidate).length <= most) ?? Infinity;
  return every(step).map(month => ({
    time: +month,
    label: format(month, month.getMonth() === 0 ? 'yyyy' : 'MMM'),
  }));
}
