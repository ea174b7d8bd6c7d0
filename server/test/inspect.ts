import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { inspectFile } from '../src/import/inspect-file';
import { type Answers, OpenQuestions } from '../src/sport/question';

/** One of the small, fictional files in test/files. */
export const sample = (name: string) =>
  readFileSync(new URL(`files/${name}`, import.meta.url), 'utf8');

/** Real result files, which are not part of the project. Tests that need them skip without them. */
export const REAL_RESULTS = resolve(import.meta.dirname, '../../../shared/results');

export const TEMPLATE = sample('../../../docs/results-template.csv');

/** Scored with the 2026 index, where the file has no date of its own. */
export const inspect = (file: string | Buffer, answers: Answers = {}) =>
  inspectFile('2026-05-17', Buffer.from(file), answers);

/** What the operator is asked of a file. */
export async function questionsOf(file: string | Buffer, answers: Answers = {}) {
  try {
    await inspect(file, answers);
    return [];
  } catch (error) {
    if (error instanceof OpenQuestions) return error.questions;
    throw error;
  }
}

/** Each result as `[class, position, name, time, PAX time]`. */
export async function standings(file: string | Buffer, answers: Answers = {}) {
  const { results } = await inspect(file, answers);
  return results.map(row => [row.classCode, row.position, row.name, row.time, row.paxTime]);
}
