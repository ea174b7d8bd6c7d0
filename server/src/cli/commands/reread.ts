import { counted } from '@autocross/rules/words';
import { Command } from 'commander';
import type { DescribedOriginal } from '../../import/originals';
import type { Rereading } from '../../import/reread';
import { answerOption, type AnswerOptions, answersOf, withAnswers } from '../answers';
import { printNotes, printQuestions } from '../import-log';
import type { OperatorClient } from '../operator-client';
import { type DataOptions, dataOption } from '../options';
import { print, printError } from '../terminal';
import { withOperator } from '../with-operator';

type Options = DataOptions & AnswerOptions & { apply?: boolean; verbose?: boolean };

async function eventsWithFiles(operator: OperatorClient): Promise<string[]> {
  const { items } = await operator.get<{ items: DescribedOriginal[] }>('/operator/originals');
  return [...new Set(items.filter(({ stands }) => stands).map(({ eventId }) => eventId))];
}

async function reread(operator: OperatorClient, ids: string[], options: Options): Promise<void> {
  const { apply, verbose, answer = [] } = options;
  const totals = { replaced: 0, unchanged: 0, waiting: 0, refused: 0 };
  const changed = apply ? 'changed' : 'would change';
  const eventIds = ids.length ? ids : await eventsWithFiles(operator);
  if (!eventIds.length)
    return print('No event has a kept file. Import its file again to keep one.');
  for (const id of eventIds) {
    const path = `/operator/events/${encodeURIComponent(id)}/reread`;
    const { outcome, name, date, message, questions, ...notes } = await withAnswers(
      `Event ${id}`,
      { ...answersOf(answer), ...answersOf(answer, id) },
      answers => operator.post<Rereading>(path, { answers, apply, defer: true }),
      rereading => rereading.questions,
    );
    totals[outcome]++;
    const heading = `Event ${id}, ${name}, ${date}`;
    if (outcome === 'replaced') print(`${heading}: ${changed}`);
    if (outcome === 'refused') printError(`${heading}: stays as it is. ${message}`);
    if (outcome === 'waiting') printError(`${heading}: needs an answer.`);
    printNotes(notes, verbose);
    printQuestions(questions);
  }
  await operator.post('/operator/publish');
  const unread = totals.waiting + totals.refused;
  print(
    `${counted(totals.replaced, 'event')} ${changed}, ${totals.unchanged} unchanged, ` +
      `${unread} not read.${totals.replaced && !apply ? ' Add --apply to publish this.' : ''}`,
  );
  if (unread) process.exitCode = 1;
}

export const rereadCommand = new Command('reread')
  .description("show what today's readers would change in the events' kept files")
  .argument('[ids...]', 'only these events')
  .option('--apply', 'publish the changes')
  .addOption(answerOption())
  .option('--verbose', 'show every change and warning')
  .addOption(dataOption())
  .action((ids: string[], options: Options) =>
    withOperator(options, operator => reread(operator, ids, options)),
  );
