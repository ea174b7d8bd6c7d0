import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LIMITS } from '../sport/limits';
import { indexRows } from './row-index';

const IDS = 12;
const column = fc.array(fc.nat(IDS), { maxLength: 6 }).map(ids => Int32Array.from(ids));

it('finds the same rows as a scan', async () => {
  const property = fc.asyncProperty(fc.array(column), async columns => {
    const index = await indexRows(columns, IDS);
    for (let id = 0; id <= IDS + 1; id++) {
      const scanned = columns.flatMap((ids, event) =>
        [...ids].flatMap((held, row) => (id && held === id ? [`${event}-${row}`] : [])),
      );
      expect(index.map(id, (event, row) => `${event}-${row}`)).toEqual(scanned);
      expect(index.has(id)).toBe(scanned.length > 0);
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

it('has room for the largest event that can be imported', async () => {
  const index = await indexRows([new Int32Array(LIMITS.entries).fill(1, -1)], 1);
  expect(index.map(1, (event, row) => [event, row])).toEqual([[0, LIMITS.entries - 1]]);
});
