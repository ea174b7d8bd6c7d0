import { z } from 'zod';
import { FileRefusal } from './refusal';

/** A doubt about a file that only the operator can settle. */
export const questionSchema = z
  .object({
    id: z.string().describe('The key of its answer, the same each time the file is read.'),
    code: z.string().describe('The kind of doubt.'),
    message: z.string().describe('Names the column or the rows, and what would settle it.'),
    samples: z.array(z.string()).optional(),
    choices: z.array(z.object({ answer: z.string(), label: z.string() })),
    typed: z.enum(['date', 'text']).optional().describe('Set where an answer can be typed.'),
    guess: z.string().optional().describe('The likeliest answer.'),
    headerKey: z
      .string()
      .optional()
      .describe('Set where the answer holds for every file with the same header.'),
  })
  .meta({ id: 'Question' });

export type Question = z.infer<typeof questionSchema>;

/** By question ID. */
export type Answers = Readonly<Record<string, string>>;

/** A file that can be read once these are answered. */
export class OpenQuestions extends FileRefusal {
  constructor(readonly questions: readonly Question[]) {
    super(questions.map(({ message }) => message).join(' '));
  }
}

const MOST_AT_ONCE = 20;

/** Gathers a file's questions, so that the operator gets them together. */
export class Interview {
  private readonly open = new Map<string, Question>();

  constructor(private readonly answers: Answers) {}

  /** The answer, if it is one of the choices. Without one, the question is kept for `close`. */
  ask(question: Question): string | null {
    const answer = this.answers[question.id];
    if (question.choices.some(choice => choice.answer === answer)) return answer!;
    if (!this.open.has(question.id)) this.open.set(question.id, question);
    return null;
  }

  /** Throws the questions that have no answer. */
  close(): void {
    if (this.open.size > 0) throw new OpenQuestions([...this.open.values()].slice(0, MOST_AT_ONCE));
  }
}
