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
