import { describe, expect, it } from 'vitest';
import { expectedPlace, pointsByOpponent, rateField } from './elo';

const inOrder = ratings => ({ ratings, places: ratings.map((_, index) => index + 1) });
const rounded = field => rateField(field).map(rating => Number(rating.toFixed(2)));

describe('rating a class', () => {
  it.each([
    [inOrder([1500]), [1500]],
    [inOrder([1500, 1500]), [1512, 1488]],
    [inOrder([1500, 1500, 1500]), [1524, 1500, 1476]],
    [inOrder([1400, 1600]), [1418.23, 1581.77]],
    [{ ratings: [1400, 1600], places: [1, 1] }, [1406.23, 1593.77]],
  ])('is textbook Elo for %j', (field, after) => {
    expect(rounded(field)).toEqual(after);
  });

  it.each([
    [17, [1665.22, 1644.44, 1334.78]],
    [64, [1899.11, 1884.66, 1100.89]],
  ])('takes %i finishers in steps', (size, firstSecondLast) => {
    const after = rounded(inOrder(Array(size).fill(1500)));
    expect([after[0], after[1], after.at(-1)]).toEqual(firstSecondLast);
  });

  it('explains a change by parts that add up to it', () => {
    const field = inOrder(Array.from({ length: 30 }, (_, index) => 1300 + ((index * 97) % 500)));
    const parts = pointsByOpponent(field, 11);
    expect(parts[11]).toBe(0);
    expect(parts.reduce((a, b) => a + b)).toBeCloseTo(rateField(field)[11] - field.ratings[11], 9);
  });

  it('expects the middle place among equals', () => {
    expect(expectedPlace(inOrder([1500, 1500, 1500]), 0)).toBe(2);
  });
});
