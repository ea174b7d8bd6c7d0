import type { CheckedEvent } from '../sport/finding';
import { refuseLargeFile } from '../sport/limits';
import type { Answers } from '../sport/question';
import { checkEvent } from './check-event';
import { readAnyFormat } from './readers/any-format';

/** Reads a result file or entry list. Throws `FileRefusal`, which may be `OpenQuestions`. */
export async function readEvent(bytes: Buffer, answers: Answers = {}): Promise<CheckedEvent> {
  refuseLargeFile(bytes.length);
  return { ...checkEvent(await readAnyFormat(bytes, answers)), findings: [] };
}
