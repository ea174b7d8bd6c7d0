import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDecimal } from './decimal';
import { formatTime, isConeCount, isRawTime, parseTime, toMs, toSeconds } from './time';

test.each([
  ['50', 50_000],
  ['50.', 50_000],
  ['50.1', 50_100],
  ['50,123', 50_123],
  [' 050.10 ', 50_100],
  ['1:02.345', 62_345],
  ['1:02', 62_000],
  ['.5', 500],
  ['50.1235', 50_124],
  ['50.12349', 50_123],
  ['59.9999', 60_000],
])('reads %j as %i ms', (text, ms) => {
  expect(parseTime(text)).toBe(ms);
});

test.each(['', '.', 'DNF', '-50', '5e1', '50.1.2', '1:2.3', '1:62', '1:02:03', '50 1', '50+1'])(
  'finds no time in %j',
  text => {
    expect(parseTime(text)).toBeNull();
  },
);

test('a time survives being printed, and being sent in seconds', () => {
  fc.assert(
    fc.property(fc.nat(4_000_000), ms => {
      expect(parseTime(formatTime(ms))).toBe(ms);
      expect(toMs(toSeconds(ms))).toBe(ms);
    }),
    { seed: 1, numRuns: 2000 },
  );
  expect(formatTime(54_000)).toBe('54.000');
  expect(toMs(64.0005)).toBe(64_001);
  expect([toMs(null), toSeconds(null)]).toEqual([null, null]);
});

test('the limits of a run include their ends', () => {
  expect([9_999, 10_000, 600_000, 600_001].map(isRawTime)).toEqual([false, true, true, false]);
  expect([-1, 0, 1.5, 50, 51].map(isConeCount)).toEqual([false, true, false, true, false]);
});

test('a decimal takes a comma or a point, and nothing stranger', () => {
  expect(['32', '32,5', '.85', ' -4 ', '−4'].map(parseDecimal)).toEqual([32, 32.5, 0.85, -4, -4]);
  for (const text of ['', '-', '1e3', '0x10', '1,000.5', '32 psi']) {
    expect(parseDecimal(text)).toBeNull();
  }
});
