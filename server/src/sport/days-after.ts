import { addDays, formatISO, parseISO } from 'date-fns';

/** As an ISO date. */
export function daysAfter(date: string | Date, days: number): string {
  const start = typeof date === 'string' ? parseISO(date) : date;
  return formatISO(addDays(start, days), { representation: 'date' });
}
