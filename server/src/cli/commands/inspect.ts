import { Command } from 'commander';
import type { Inspection } from '../../import/inspect-file';

import type { NamedBytes } from '../../import/unzip';
import type { Question } from '../../sport/question';
import { asRefusal, FileRefusal } from '../../sport/refusal';
import { answerOption, type AnswerOptions, answersOf, withAnswers } from '../answers';
import { filesUnder } from '../files-under';
import { printQuestions } from '../import-log';
import { readResultFile } from '../read-result-file';
import { print, printError, printTable } from '../terminal';

type Options = AnswerOptions & { json?: boolean };
type Refusal = FileRefusal & { questions?: readonly Question[] };

export const inspectCommand = new Command('inspect')
  .description('show what files would import as, without importing them')
  .argument('<paths...>', 'files, folders or zips')
  .option('--json', 'print one line of JSON a file')
  .addOption(answerOption())
  .action(async (paths: string[], options: Options) => {
    const { unzipped } = await import('../../import/unzip');
    for (const path of await filesUnder(paths)) {
      const files = await readResultFile(path)
        .then(bytes => unzipped({ path, bytes }))
        .catch(asRefusal);
      if (files instanceof FileRefusal) report(path, files, options);
      else for (const file of files) report(file.path, await inspect(file, options), options);
    }
  });

async function inspect(
  { path, bytes }: NamedBytes,
  options: Options,
): Promise<Inspection | Refusal> {
  const { inspectFile } = await import('../../import/inspect-file');
  const { isNamedBy } = await import('../../import/file-name');
  const given = (options.answer ?? []).filter(({ file }) => !file || isNamedBy(path, file));
  return withAnswers<Inspection | Refusal>(
    path,
    answersOf(given.map(({ id, answer }) => ({ id, answer }))),
    answers => inspectFile(path, bytes, answers).catch(asRefusal),
    outcome => (!options.json && outcome instanceof FileRefusal && outcome.questions) || [],
  );
}

function report(file: string, outcome: Inspection | Refusal, { json }: Options): void {
  if (!(outcome instanceof FileRefusal)) {
    return json ? print(JSON.stringify({ file, ...outcome })) : printInspection(file, outcome);
  }
  const { message, questions } = outcome;
  process.exitCode = 1;
  if (json) return print(JSON.stringify({ file, error: message, questions }));
  printError(`${file}: ${questions ? 'It needs an answer.' : message}`);
  printQuestions(questions ?? []);
}

function printInspection(file: string, { event, results, warnings }: Inspection): void {
  const { name, date, region, locationName, format, status } = event;
  print(`${file}: ${format}, ${status}, ${results.length} entries`);
  print([name ?? 'No name', date ?? 'no date', region, locationName].filter(Boolean).join(', '));
  print();
  printTable([
    ['Class', 'Place', 'Trophy', 'Driver', 'No.', 'Time', 'PAX', 'Runs'],
    ...results.map(result => [
      result.classCode,
      result.position ?? '',
      result.trophy ? 'T' : '',
      result.name,
      result.number,
      result.time?.toFixed(3) ?? (result.status === 'finished' ? '' : result.status.toUpperCase()),
      result.paxTime?.toFixed(3) ?? '',
      result.runs
        .map(({ raw, cones, dnf }) => (dnf ? '-' : `${raw?.toFixed(3)}${cones ? `+${cones}` : ''}`))
        .join(' '),
    ]),
  ]);
  print();
  for (const warning of warnings) printError(`${file}: warning: ${warning}`);
}
