import { join } from 'node:path';
import { expect, it } from 'vitest';
import { folderOf } from '../../../test/cli';
import { limitedWorkers } from './limited-workers';

const SCRIPT = `process.on('message', ({ task }) => {
  const held = [];
  while (task === 'spin');
  while (task === 'grow') held.push(Array(100_000).fill(held));
  process.send(task === 'fail' ? { error: new Error('A bug') } : { outcome: process.pid });
});`;

function workers(seconds: number) {
  const script = join(folderOf({ 'worker.mjs': SCRIPT }), 'worker.mjs');
  const run = limitedWorkers(script, { seconds, megabytes: 32 });
  return (task: string) => run({ task });
}

it('ends a job that takes too long', async () => {
  await expect(workers(0.5)('spin')).rejects.toThrow('takes more than 0.5 seconds');
});

it('ends a job that takes too much memory, and does the others', async () => {
  const [grown, failed, ...others] = await Promise.allSettled(
    ['grow', 'fail', 'a', 'b'].map(workers(50)),
  );
  expect(grown).toMatchObject({ reason: { message: expect.stringContaining('32 MB') } });
  expect(failed).toMatchObject({ reason: { message: 'A bug' } });
  expect(others).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});

it('keeps a worker warm for the next job', async () => {
  const run = workers(50);
  expect(await run('a')).toBe(await run('b'));
});
