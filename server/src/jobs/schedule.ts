import type { Services } from '../services';
import type { ServicesKeeper } from '../services-keeper';

export interface Job {
  name: string;
  /** From the end of one run to the start of the next. */
  everyMs: number;
  /** Every process on a database runs it, so it must be safe to run twice. */
  run(services: Services): Promise<unknown>;
}

export const HOUR_MS = 3_600_000;
/** Soon, so that a server that is often restarted still gets its jobs done. */
const FIRST_RUN_MS = 5 * 60_000;

/** Returns a function that stops the jobs, and waits for any that are running. */
export function scheduleJobs(jobs: readonly Job[], keeper: ServicesKeeper): () => Promise<void> {
  let stopped = false;
  const timers = new Map<Job, NodeJS.Timeout>();
  const runs = new Map<Job, Promise<void>>();

  async function run(job: Job): Promise<void> {
    try {
      await job.run(await keeper.current());
    } catch (err) {
      keeper.latest.log.error({ err, job: job.name }, 'A job failed');
    }
    if (!stopped) runAfter(job, job.everyMs);
  }

  function runAfter(job: Job, delayMs: number): void {
    const timer = setTimeout(() => runs.set(job, run(job)), delayMs);
    timers.set(job, timer);
  }

  for (const job of jobs) runAfter(job, Math.min(job.everyMs, FIRST_RUN_MS));
  return async () => {
    stopped = true;
    timers.forEach(timer => clearTimeout(timer));
    await Promise.all(runs.values());
  };
}
