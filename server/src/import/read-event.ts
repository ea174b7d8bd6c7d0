import { READING_WORKER_FILE } from '../paths';
import type { CheckedEvent } from '../sport/finding';
import { LIMITS, refuseLargeFile } from '../sport/limits';
import { type Answers, OpenQuestions } from '../sport/question';
import { FileRefusal } from '../sport/refusal';
import type { ReadingJob, ReadingOutcome } from './worker/read-file';

type Read = (job: ReadingJob) => Promise<ReadingOutcome>;

let started: Promise<Read> | undefined;

async function startReading(): Promise<Read> {
  if (!READING_WORKER_FILE) return (await import('./worker/read-file')).readFile;
  const { limitedWorkers } = await import('./worker/limited-workers');
  const limits = { seconds: LIMITS.readingSeconds, megabytes: LIMITS.readingMegabytes };
  return limitedWorkers(READING_WORKER_FILE, limits);
}

/** Reads a result file or entry list. Throws `FileRefusal`, which may be `OpenQuestions`. */
export async function readEvent(bytes: Buffer, answers: Answers = {}): Promise<CheckedEvent> {
  refuseLargeFile(bytes.length);
  const read = await (started ??= startReading());
  const outcome = await read({ bytes, answers });
  if ('event' in outcome) return outcome.event;
  if ('questions' in outcome) throw new OpenQuestions(outcome.questions);
  throw new FileRefusal(outcome.refusal);
}
