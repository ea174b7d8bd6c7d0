import fc from 'fast-check';
import { expect, test } from 'vitest';
import { equivalentRawMs, formatIndex, headToHead, isIndex, paxMs } from './pax';

const times = fc.integer({ min: 10_000, max: 2_800_000 });
const thousandths = fc.integer({ min: 700, max: 1000 });

test('a PAX time rounds half up', () => {
  expect(paxMs(54_000, 0.85)).toBe(45_900);
  expect(paxMs(50_500, 0.805)).toBe(40_653);
});

test('every exact half rounds up, at every index', () => {
  for (let index = 700; index <= 1000; index++) {
    for (let ms = 10_000; ms <= 100_000; ms += 250) {
      const exact = Number((BigInt(ms) * BigInt(index) + 500n) / 1000n);
      if (paxMs(ms, index / 1000) !== exact) expect.fail(`${ms} ms at ${index}`);
    }
  }
});

test('an equivalent time is less the cones hit in that class', () => {
  const run = { timeMs: 54_000, index: 0.85 };
  expect(equivalentRawMs(run, 0.9)).toBe(51_000);
  expect(equivalentRawMs(run, 0.9, 2)).toBe(47_000);
  expect(equivalentRawMs(run, 0.9, 26)).toBeNull();
});

test("a run's own class gives the run back", () => {
  fc.assert(
    fc.property(times, thousandths, (timeMs, value) => {
      const index = value / 1000;
      expect(equivalentRawMs({ timeMs, index }, index)).toBe(timeMs);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('the lower PAX time wins, by a share of its own time', () => {
  const slowerCar = { timeMs: 48_000, index: 0.85 };
  const fasterCar = { timeMs: 46_000, index: 0.9 };
  expect(headToHead(slowerCar, fasterCar)).toEqual({
    paxMs: { a: 40_800, b: 41_400 },
    winner: 'a',
    marginMs: 600,
    marginPercent: 1.47,
  });
  expect(headToHead(fasterCar, slowerCar)).toMatchObject({ winner: 'b', marginPercent: 1.47 });
});

test('times that print the same are a tie', () => {
  const result = headToHead({ timeMs: 50_002, index: 0.8 }, { timeMs: 50_003, index: 0.8 });
  expect(result).toMatchObject({ winner: null, marginMs: 0, marginPercent: 0 });
});

test('an index lies from 0.7 to 1 and prints with at least three decimals', () => {
  expect([0.699, 0.7, 1, 1.001, NaN].map(isIndex)).toEqual([false, true, true, false, false]);
  expect([1, 0.85, 0.8125].map(formatIndex)).toEqual(['1.000', '0.850', '0.8125']);
});
