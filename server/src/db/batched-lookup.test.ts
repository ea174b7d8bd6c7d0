import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { batchedLookup } from './batched-lookup';

test('callers who arrive during a query share the next, even if it fails', async () => {
  const asked = [];
  let fail;
  const lookUp = batchedLookup(
    async (_db, keys) => (asked.push(keys) > 1 ? keys : new Promise((_, no) => (fail = no))),
    key => key,
  );
  const db = {};
  const answers = [];
  for (const key of [1, 2, 3, 2]) {
    answers.push(lookUp(db, key).catch(() => 'failed'));
    await setImmediate().then(() => setImmediate());
  }
  fail(new Error('red flag'));
  expect(await Promise.all(answers)).toEqual(['failed', 2, 3, 2]);
  expect(asked).toEqual([[1], [2, 3]]);
});
