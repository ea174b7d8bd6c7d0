import { Command } from 'commander';
import type { IndexReport } from '../../class-index/import-index';
import { type DataOptions, dataOption } from '../options';
import { readResultFile } from '../read-result-file';
import { print } from '../terminal';
import { withOperator } from '../with-operator';

const importIndex = new Command('import')
  .description("add to or correct a season's built-in table, from CSV")
  .argument('<file>')
  .option('--season <year>', 'for a file with no season column')
  .option('--replace', 'drop the rows imported before for those seasons')
  .addOption(dataOption())
  .action((file: string, options: DataOptions & { season?: string; replace?: boolean }) =>
    withOperator(options, async operator => {
      const query = { season: options.season, replace: options.replace };
      const { seasons, classes, eventsRescored } = await operator.upload<IndexReport>(
        '/operator/class-index',
        await readResultFile(file),
        query,
      );
      print(
        `Indexes imported for ${seasons.join(', ')}: ${classes}. Events scored again: ${eventsRescored}.`,
      );
    }),
  );

export const classIndexCommand = new Command('index')
  .description('keep the class index (PAX) tables')
  .addCommand(importIndex);
