import { Command } from 'commander';
import { OperatorError } from '../../operator-error';
import { type EventOptions, givenBy, withEventOptions } from '../event-options';
import { filesUnder } from '../files-under';
import { importFiles } from '../import-files';
import { type DataOptions, dataOption } from '../options';
import { withOperator } from '../with-operator';

type Options = DataOptions & EventOptions & { replace?: string; verbose?: boolean };

export const importCommand = withEventOptions(new Command('import'))
  .description('import result files and entry lists, or folders of them')
  .argument('<paths...>')
  .option('--replace <id>', 'the event that the file is for')
  .option('--verbose', 'show every warning')
  .addOption(dataOption())
  .action(async (paths: string[], options: Options) => {
    const files = await filesUnder(paths);
    if (!files.length) throw new OperatorError(`There are no files in ${paths.join(', ')}.`);
    if (options.replace && files.length > 1) throw new OperatorError('--replace takes one file.');
    const complete = await withOperator({ ...options, mayCreate: true }, operator =>
      importFiles(operator, files, { ...options, given: givenBy(options) }),
    );
    if (!complete) process.exitCode = 1;
  });
