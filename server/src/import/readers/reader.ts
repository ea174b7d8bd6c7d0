import type { ParsedEvent } from '../../sport/parsed-event';
import type { Answers } from '../../sport/question';

/** One format. `Source` is a file's text, its loaded page or its opened PDF. */
export interface Reader<Source> {
  /** Only on signs that this format has and others lack. */
  claims(source: Source): boolean;
  /** Throws `FileRefusal`, or `OpenQuestions` where the operator can settle it. */
  read(source: Source, answers: Answers): ParsedEvent | Promise<ParsedEvent>;
}
