import { format, isValid, parse } from 'date-fns';

const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)';
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
const TO_DAY = `(?: ?(?:[-–&]|to) ?${DAY})?`;
const ISO = /\b(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?!\d)/g;
const MONTH_FIRST = new RegExp(`\\b(${MONTH})[a-z]*\\.? ${DAY}${TO_DAY},? (\\d{4})\\b`, 'i');
const TWO_MONTHS = new RegExp(
  `\\b(${MONTH})[a-z]*\\.? ${DAY} ?(?:[-–&]|to) ?(${MONTH})[a-z]*\\.? ${DAY},? (\\d{4})\\b`,
  'i',
);
const DAY_FIRST = new RegExp(
  `\\b${DAY}${TO_DAY}[ -](${MONTH})[a-z]*[.,]?[ -](\\d{4}|\\d\\d)\\b`,
  'i',
);
const NUMERIC = /\b(\d{1,2})([-/.])(\d{1,2})\2(\d{4}|\d\d)\b/;
/** Two-digit years fall within fifty of this. */
const CENTURY_MIDDLE = new Date(2030, 0);

/**
 * The first and last day in "2026-06-27 to 2026-06-28", "September 12-14, 2026" or "12 Sep 2026",
 * as ISO dates. 05/06/2026 gives none, because it could be May or June.
 */
export function datesIn(text: string): string[] {
  const iso = [...text.matchAll(ISO)].slice(0, 2);
  if (iso.length > 0) return iso.flatMap(([, year, month, day]) => isoDate(year, month, day));

  const span = TWO_MONTHS.exec(text);
  if (span) return [1, 3].flatMap(at => isoDate(span[5], span[at], span[at + 1]));
  const us = MONTH_FIRST.exec(text);
  if (us) return [us[2], us[3]].flatMap(day => isoDate(us[4], us[1], day));
  const uk = DAY_FIRST.exec(text);
  if (uk) return [uk[1], uk[2]].flatMap(day => isoDate(uk[4], uk[3], day));

  const [, first, , second, year] = NUMERIC.exec(text) ?? [];
  const readings = new Set([...isoDate(year, first, second), ...isoDate(year, second, first)]);
  return readings.size === 1 ? [...readings] : [];
}

function isoDate(year?: string, month?: string, day?: string): string[] {
  if (!year || !month || !day) return [];
  const pattern = `${year.length === 2 ? 'yy' : 'y'} ${/\d/.test(month) ? 'M' : 'MMM'} d`;
  const date = parse(`${year} ${month} ${day}`, pattern, CENTURY_MIDDLE);
  return isValid(date) ? [format(date, 'yyyy-MM-dd')] : [];
}
