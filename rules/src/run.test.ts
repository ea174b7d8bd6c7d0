import { expect, test } from 'vitest';
import { bestRuns, penalisedMs, RUN_STATUSES } from './run';

const run = (rawMs, more = {}) => ({ course: 1, rawMs, cones: 0, status: 'timed', ...more });

test('a cone costs two seconds', () => {
  expect(penalisedMs(50_000, 2)).toBe(54_000);
});

test('the best run is the lowest with its cones, and the first of equals', () => {
  const clean = run(51_000);
  expect(bestRuns([run(50_000, { cones: 1 }), clean, run(49_000, { cones: 1 })])).toEqual([clean]);
});

test.each(RUN_STATUSES.filter(status => status !== 'timed'))('a %s never counts', status => {
  expect(bestRuns([run(40_000, { status }), run(null)])).toEqual([]);
});

test('each course has its own best, in course order', () => {
  const [first, second] = [run(50_000), run(61_000, { course: 2 })];
  expect(bestRuns([run(62_000, { course: 2 }), second, first])).toEqual([first, second]);
});
