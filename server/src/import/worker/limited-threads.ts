import { Semaphore } from 'async-mutex';
import { Piscina } from 'piscina';
import { FileRefusal } from '../../sport/refusal';

/** One reads the next file of a folder while another's is stored, or is stuck on a bad file. */
const THREADS = 2;
const WARM_MS = 60_000;

/** Runs a module's default export in threads, and ends one that takes too much time or memory. */
export function limitedThreads<Job, Outcome>(
  filename: string,
  { seconds, megabytes }: { seconds: number; megabytes: number },
): (job: Job) => Promise<Outcome> {
  const pool = new Piscina<Job, Outcome>({
    filename,
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: WARM_MS,
    resourceLimits: { maxOldGenerationSizeMb: megabytes },
  });
  // A job waits here and not in the pool, so that its time starts when it does.
  const free = new Semaphore(THREADS);
  return job =>
    free.runExclusive(async () => {
      const signal = AbortSignal.timeout(seconds * 1000);
      try {
        return await pool.run(job, { signal });
      } catch (error) {
        if (signal.aborted) {
          throw new FileRefusal(`The file takes more than ${seconds} seconds to read.`);
        }
        if ((error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY') {
          throw new FileRefusal(`The file takes more than ${megabytes} MB of memory to read.`);
        }
        throw error;
      }
    });
}
