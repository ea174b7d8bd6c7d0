import type { FilePlan } from '../import/plan/file-plan';
import type { GivenDetails } from '../sport/given-details';
import { FileRefusal } from '../sport/refusal';
import { answersFor, ask, atTerminal, type GivenAnswer } from './answers';
import { ImportLog, type LogOptions } from './import-log';
import { type OperatorClient, ServerRefusal } from './operator-client';
import { readResultFile } from './read-result-file';

export interface ImportOptions extends LogOptions {
  given: GivenDetails;
  replace?: string;
  event?: string;
  answer?: GivenAnswer[];
}

interface Plan {
  items: FilePlan[];
  newDrivers?: number;
}

type Send = (step: 'plan' | 'publish') => Promise<Plan>;

/** Sends files until the server's import is full, and returns those that are left. */
async function upload(
  operator: OperatorClient,
  batch: string,
  files: readonly string[],
  log: ImportLog,
): Promise<readonly string[]> {
  for (const [at, file] of files.entries()) {
    try {
      await operator.upload(`${batch}/files`, await readResultFile(file), { file });
    } catch (error) {
      if (at > 0 && error instanceof ServerRefusal && error.status === 413) return files.slice(at);
      if (!(error instanceof FileRefusal)) throw error;
      log.refused(file, error.message);
    }
  }
  return [];
}

/** Asks each of the plan's questions once, dates together and last, until none is left to ask. */
async function interview(send: Send, answers: GivenAnswer[]): Promise<void> {
  const passed = new Set<string>();
  for (;;) {
    const open = (await send('plan')).items.flatMap(({ file, questions }) =>
      questions.map(question => {
        // A question about a header is one question, however many files have that header.
        return { file, question, key: `${question.headerKey ?? file} ${question.id}` };
      }),
    );
    const unasked = open.filter(({ key }) => !passed.has(key));
    const others = unasked.filter(({ question }) => question.code !== 'date');
    const round = others.length ? others : unasked;
    if (!round.length) return;
    for (const key of new Set(round.map(doubt => doubt.key))) {
      const alike = round.filter(doubt => doubt.key === key);
      const { file, question } = alike[0]!;
      const about = alike.length > 1 ? `${file} and ${alike.length - 1} more` : file;
      const answer = await ask(about, question);
      if (answer === undefined) passed.add(key);
      else answers.push(...alike.map(doubt => ({ file: doubt.file, id: question.id, answer })));
    }
  }
}

/** Shows the server's plan for the files and, but for a dry run, publishes it. */
export async function importFiles(
  operator: OperatorClient,
  files: readonly string[],
  { given, replace, event, answer = [], ...options }: ImportOptions,
): Promise<boolean> {
  const log = new ImportLog(options);
  const answers = [...answer];
  for (let left = files; left.length;) {
    const { id } = await operator.post<{ id: string }>('/operator/imports');
    const batch = `/operator/imports/${id}`;
    const send: Send = step =>
      operator.post(`${batch}/${step}`, { ...given, replace, event, ...answersFor(answers) });
    try {
      left = await upload(operator, batch, left, log);
      if (atTerminal()) await interview(send, answers);
      const { items, newDrivers } = await send(options.dryRun ? 'plan' : 'publish');
      log.planned(items, newDrivers);
    } finally {
      // It lapses by itself if the server cannot be told.
      await operator.delete(batch).catch(() => {});
    }
  }
  log.summary();
  return log.complete;
}
