import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Command, Option } from 'commander';
import { OperatorError } from '../../operator-error';
import { answerOption } from '../answers';
import { type EventOptions, givenBy, withEventOptions } from '../event-options';
import { filesUnder } from '../files-under';
import { importFiles, type ImportOptions } from '../import-files';
import { type DataOptions, dataOption } from '../options';
import { withOperator } from '../with-operator';

type Options = DataOptions & EventOptions & Omit<ImportOptions, 'given'>;

/** A dry run leaves no data folder behind where there was none. */
async function trialFolder({ data, server }: DataOptions): Promise<string | undefined> {
  if (server || process.env.DATABASE_URL || existsSync(data)) return undefined;
  return mkdtemp(join(tmpdir(), 'autocross-dry-run-'));
}

export const importCommand = withEventOptions(new Command('import'))
  .description('import result files and entry lists, or folders or zips of them')
  .argument('<paths...>')
  .option('--event <id>', 'the event that the files are for')
  .addOption(new Option('--replace <id>', 'the same, even over newer results').conflicts('event'))
  .addOption(answerOption())
  .option('--dry-run', 'show the plan, and change nothing')
  .option('--verbose', 'show every change and warning')
  .addOption(dataOption())
  .action(async (paths: string[], options: Options) => {
    const files = await filesUnder(paths);
    if (!files.length) throw new OperatorError(`There are no files in ${paths.join(', ')}.`);
    const trial = options.dryRun ? await trialFolder(options) : undefined;
    const complete = await withOperator(
      { ...options, data: trial ?? options.data, mayCreate: true },
      operator => importFiles(operator, files, { ...options, given: givenBy(options) }),
    ).finally(() => trial && rm(trial, { recursive: true }));
    if (!complete) process.exitCode = 1;
  });
