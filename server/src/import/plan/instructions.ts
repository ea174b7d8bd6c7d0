import { z } from 'zod';
import { givenDetails } from '../../sport/given-details';
import type { Answers } from '../../sport/question';
import { isNamedBy } from '../file-name';

export const answersSchema = z
  .record(z.string().max(200), z.string().max(1000))
  .describe('By question ID.');

const wordSchema = givenDetails.extend({ answers: answersSchema.optional() });

const ownWordSchema = wordSchema.extend({
  use: z
    .enum(['anyway', 'never'])
    .optional()
    .describe("It replaces its event's results even if they are newer, or it is left out."),
});

/** What the operator says of a batch. It is sent whole with every plan. */
export const instructionsSchema = wordSchema.extend({
  underWay: z
    .boolean()
    .optional()
    .describe('Every file with a time is live, whatever it says. A final event stays final.'),
  files: z
    .record(z.string().max(1000), ownWordSchema)
    .optional()
    .describe("What holds for one file only, by its path or its path's last parts."),
});

export type Instructions = z.infer<typeof instructionsSchema> & {
  /** The event whose results these files replace, whatever their age. */
  replace?: number;
  /** The event that these files are for. An older page still gives way to a newer. */
  event?: number;
};

export type Word = z.infer<typeof ownWordSchema> & { answers: Answers };

/** What was said of every file, and what of this one alone. A whole path names no other file. */
export function wordsFor(
  path: string,
  { files = {}, replace, event, underWay, ...forAll }: Instructions,
  batch: ReadonlyMap<string, unknown>,
): { forAll: Word; own: Word } {
  const own = Object.entries(files)
    .filter(([name]) => (batch.has(name) ? name === path : isNamedBy(path, name)))
    .reduce<Word>(
      (said, [, word]) => ({ ...said, ...word, answers: { ...said.answers, ...word.answers } }),
      { answers: {} },
    );
  return { forAll: { ...forAll, answers: forAll.answers ?? {} }, own };
}
