import { type ChildProcess, fork } from 'node:child_process';
import { Semaphore } from 'async-mutex';
import { FileRefusal } from '../../sport/refusal';

/** One reads the next file of a folder while another's is stored, or is stuck on a bad file. */
const WORKERS = 2;
const WARM_MS = 60_000;

/**
 * Gives jobs to a script that answers each with `{ outcome }` or `{ error }`, and ends it when it
 * takes too much time or memory. It runs as a process, since a thread that runs out of memory in
 * one large step takes the whole server with it.
 */
export function limitedWorkers<ReadingJob extends object, ReadingOutcome>(
  script: string,
  { seconds, megabytes }: { seconds: number; megabytes: number },
): (job: ReadingJob) => Promise<ReadingOutcome> {
  const idle = new Map<ChildProcess, NodeJS.Timeout>();
  const free = new Semaphore(WORKERS);

  function take(): ChildProcess {
    for (const [worker, cooling] of idle) {
      clearTimeout(cooling);
      idle.delete(worker);
      if (worker.connected) return worker;
    }
    const loader = script.endsWith('.ts') ? ['--import', import.meta.resolve('tsx')] : [];
    const worker = fork(script, {
      execArgv: [...loader, `--max-old-space-size=${megabytes}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    // Only a job's timer keeps this process alive. A worker ends by itself once it is alone.
    worker.unref();
    worker.channel?.unref();
    return worker;
  }

  function rest(worker: ChildProcess): void {
    const retire = (): void => void (idle.delete(worker) && worker.kill());
    idle.set(worker, setTimeout(retire, WARM_MS).unref());
  }

  async function run(job: ReadingJob): Promise<ReadingOutcome> {
    const worker = take();
    let timer: NodeJS.Timeout | undefined;
    try {
      const reply = await new Promise<{ outcome: ReadingOutcome; error?: Error }>(
        (resolve, reject) => {
          const refuse = (limit: string): void =>
            reject(new FileRefusal(`The file takes more than ${limit} to read.`));
          timer = setTimeout(refuse, seconds * 1000, `${seconds} seconds`);
          worker
            .removeAllListeners('message')
            .removeAllListeners('exit')
            .removeAllListeners('error');
          worker.on('message', resolve).on('error', reject);
          worker.on('exit', (code, signal) => {
            // How Node ends when its heap is full, on Unix and on Windows.
            if (signal === 'SIGABRT' || signal === 'SIGTRAP' || code === 134)
              refuse(`${megabytes} MB of memory`);
            else reject(new Error(`The reading worker ended with ${signal ?? code}.`));
          });
          worker.send(job);
        },
      );
      if (reply.error) throw reply.error;
      rest(worker);
      return reply.outcome;
    } catch (error) {
      worker.kill('SIGKILL');
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  return job => free.runExclusive(() => run(job));
}
