import type { CheckedEvent } from '../../sport/finding';
import { type Answers, OpenQuestions, type Question } from '../../sport/question';
import { FileRefusal } from '../../sport/refusal';
import { checkEvent } from '../check-event';
import { readAnyFormat } from '../readers/any-format';

export interface ReadingJob {
  bytes: Buffer;
  answers: Answers;
}

/** An error loses its class on the way out of the worker, so a refusal travels as data. */
export type ReadingOutcome =
  { event: CheckedEvent } | { questions: readonly Question[] } | { refusal: string };

export async function readFile({ bytes, answers }: ReadingJob): Promise<ReadingOutcome> {
  try {
    return { event: checkEvent(await readAnyFormat(bytes, answers), answers) };
  } catch (error) {
    if (error instanceof OpenQuestions) return { questions: error.questions };
    if (error instanceof FileRefusal) return { refusal: error.message };
    if (error instanceof RangeError && error.message.includes('call stack')) {
      return { refusal: 'The file has more than the nesting that can be read.' };
    }
    throw error;
  }
}
