import fc from 'fast-check';
import { expect, test } from 'vitest';
import { orderOf } from './order';

test('gives the order of a stable sort', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -20, max: 20 })), keys => {
      const sorted = [...keys.keys()].sort((a, b) => keys[a] - keys[b]);
      expect([...orderOf(Int32Array.from(keys))]).toEqual(sorted);
    }),
    { seed: 1 },
  );
});
