import { datesIn } from './dates';

const NUMERIC = /(?<![\d/.-])(\d\d?)([-/])(\d\d?)\2(\d{4}|\d\d)(?!\d)/g;
const CLOCK = /\b(\d\d?):([0-5]\d)(?::([0-5]\d))?(?: ?([ap])\.?m)?/i;

/** The first and last day in a title that American timing software wrote: 4/5/2026 is April 5. */
export function usDatesIn(text: string): string[] {
  const spelled = text.replace(NUMERIC, (printed, month: string, _, day: string, year: string) =>
    Number(month) > 12 ? printed : `${year.padStart(4, '20')}-${month}-${day}`,
  );
  const ends = spelled.split(/ (?:[-–]|to) /).flatMap(datesIn);
  const whole = datesIn(spelled);
  return (ends.length > whole.length ? ends : whole).slice(0, 2);
}

/** An ISO date and `04:27:15 PM` make `2026-05-17T16:27:15`. */
export function stampOf(date: string, clock: string): string | undefined {
  const [, hour, minute, second = '00', half] = CLOCK.exec(clock) ?? [];
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return hours < 24 ? `${date}T${String(hours).padStart(2, '0')}:${minute}:${second}` : undefined;
}
