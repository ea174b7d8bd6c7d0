import fc from 'fast-check';
import { expect, it } from 'vitest';
import { LIMITS } from '../sport/limits';
import { RowIndexer } from './row-index';

const IDS = 12;
const column = fc
  .array(fc.nat(IDS), { maxLength: 6 })
  .map(ids => ({ driverIds: Int32Array.from(ids) }));
const change = fc.record({
  at: fc.nat(),
  removed: fc.nat(2),
  added: fc.array(column, { maxLength: 2 }),
});

it('finds the same rows as a scan, whatever is added, replaced or deleted', async () => {
  const property = fc.asyncProperty(
    fc.array(column, { minLength: 150, maxLength: 200 }),
    fc.array(change),
    async (events, changes) => {
      const indexer = new RowIndexer(event => event.driverIds);
      await indexer.index(events, IDS);
      for (const { at, removed, added } of changes) {
        events.splice(at % events.length, removed, ...added);
        const index = await indexer.index(events, IDS);
        for (let id = 0; id <= IDS + 1; id++) {
          const scanned = events.flatMap(({ driverIds }, event) =>
            [...driverIds].flatMap((held, row) => (id && held === id ? [`${event}-${row}`] : [])),
          );
          expect(index.map(id, (event, row) => `${event}-${row}`)).toEqual(scanned);
          expect(index.has(id)).toBe(scanned.length > 0);
        }
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 20 });
});

it('has room for the largest event that can be imported', async () => {
  const driverIds = new Int32Array(LIMITS.entries).fill(1, -1);
  const index = await new RowIndexer(event => event.driverIds).index([{ driverIds }], 1);
  expect(index.map(1, (event, row) => [event, row])).toEqual([[0, LIMITS.entries - 1]]);
});
