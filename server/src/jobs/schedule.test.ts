import { afterEach, expect, test, vi } from 'vitest';
import { sharedTestServer } from '../../test/server';
import { jobs } from './jobs';
import { scheduleJobs } from './schedule';

const server = sharedTestServer();
afterEach(() => vi.useRealTimers());

test.each(jobs)('$name can run twice at once', async job => {
  const runs = await Promise.allSettled([job.run(server.services), job.run(server.services)]);
  expect(runs).toMatchObject([{ status: 'fulfilled' }, { status: 'fulfilled' }]);
});

test('a job that fails is logged and runs again, until the jobs are stopped', async () => {
  vi.useFakeTimers();
  const services = { log: { error: vi.fn() } };
  const run = vi.fn().mockRejectedValueOnce(new Error('No database'));
  const stop = scheduleJobs([{ name: 'sweep', everyMs: 1000, run }], {
    latest: services,
    current: async () => services,
  });
  await vi.advanceTimersByTimeAsync(2000);
  await stop();
  await vi.advanceTimersByTimeAsync(2000);
  expect(run.mock.calls).toEqual([[services], [services]]);
  expect(services.log.error).toHaveBeenCalledOnce();
});
