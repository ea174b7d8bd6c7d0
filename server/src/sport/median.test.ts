import { expect, test } from 'vitest';
import { median } from './median';

test.each([
  [[], NaN],
  [[7], 7],
  [[9, 1, 4], 4],
  [[9, 1, 100, 4], 6.5],
  [[2, 2, 2, -5], 2],
])('the median of %j is %d', (values, middle) => {
  expect(median(values)).toBe(middle);
});
