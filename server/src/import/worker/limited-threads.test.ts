import { join } from 'node:path';
import { expect, it } from 'vitest';
import { folderOf } from '../../../test/cli';
import { limitedThreads } from './limited-threads';

const SCRIPT = `export default job => {
  const held = [];
  while (job === 'spin');
  while (job === 'grow') held.push(Array(100_000).fill(held));
  return job + ' done';
};`;
const threads = (seconds: number) =>
  limitedThreads(join(folderOf({ 'job.mjs': SCRIPT }), 'job.mjs'), { seconds, megabytes: 32 });

it('ends a job that takes too long', async () => {
  await expect(threads(1)('spin')).rejects.toThrow('takes more than 1 seconds');
});

it('ends a job that takes too much memory, and does the others', async () => {
  const run = threads(50);
  const [grown, ...others] = await Promise.allSettled(['grow', 'a', 'b', 'c'].map(run));
  expect(grown).toMatchObject({ reason: { message: expect.stringContaining('32 MB') } });
  expect(others).toMatchObject([{ value: 'a done' }, { value: 'b done' }, { value: 'c done' }]);
});
