import { expect, it } from 'vitest';
import { stampOf, usDatesIn } from './us-dates';

it.each([
  ['4/5/2026', ['2026-04-05']],
  ['04-05-26', ['2026-04-05']],
  ['25/04/2026', ['2026-04-25']],
  ['2026-04-05', ['2026-04-05']],
  ['Sunday, April 5, 2026', ['2026-04-05']],
  ['4/4/2026 - 4/5/2026', ['2026-04-04', '2026-04-05']],
  ['4 April 2026 - 5 April 2026', ['2026-04-04', '2026-04-05']],
  ['April 4 - 5, 2026', ['2026-04-04', '2026-04-05']],
  ['Points Event 2', []],
])('finds the days in "%s"', (text, dates) => expect(usDatesIn(text)).toEqual(dates));

it.each([
  ['04:27:15 PM', '2026-04-05T16:27:15'],
  ['12:05:00 AM', '2026-04-05T00:05:00'],
  ['12:05 pm', '2026-04-05T12:05:00'],
  [' 21:19:26 / Every 1 min', '2026-04-05T21:19:26'],
  ['', undefined],
])('stamps "%s"', (clock, stamp) => expect(stampOf('2026-04-05', clock)).toBe(stamp));
