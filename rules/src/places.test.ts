import { expect, it } from 'vitest';
import { placesOf } from './places';

it('gives equal scores one place, and skips the places that they cover', () => {
  expect(placesOf([50, 50, 51, 52, 52, 52, 53])).toEqual([1, 1, 3, 4, 4, 4, 7]);
  expect(placesOf([3, 0, 0])).toEqual([1, 2, 2]);
});
