import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { Command } from 'commander';
import type { DescribedOriginal } from '../../import/originals';
import { type DataOptions, dataOption } from '../options';
import { print, printTable } from '../terminal';
import { withOperator } from '../with-operator';

const list = new Command('list')
  .description('list the files that were imported')
  .argument('[event]', "only this event's")
  .addOption(dataOption())
  .action((event: string | undefined, options: DataOptions) =>
    withOperator(options, async operator => {
      const { items } = await operator.get<{ items: DescribedOriginal[] }>('/operator/originals', {
        event,
      });
      if (!items.length) return print('No kept files.');
      printTable([
        ['ID', 'Event', 'Imported', 'In use', 'Bytes', 'File'],
        ...items.map(({ id, eventId, importedAt, stands, size, fileName }) => [
          id,
          eventId,
          importedAt.slice(0, 10),
          stands ? 'yes' : 'no',
          size,
          fileName,
        ]),
      ]);
    }),
  );

const save = new Command('save')
  .description('write a kept file out, as it was imported')
  .argument('<id>')
  .argument('<file>', 'the file to write, which must not exist')
  .addOption(dataOption())
  .action((id: string, file: string, options: DataOptions) =>
    withOperator(options, async operator => {
      const bytes = await buffer(
        await operator.download(`/operator/originals/${encodeURIComponent(id)}`),
      );
      // It can hold addresses and member numbers.
      await writeFile(file, bytes, { flag: 'wx', mode: 0o600 });
      print(`Wrote ${file}.`);
    }),
  );

export const originalsCommand = new Command('originals')
  .description('list and get back the files that were imported')
  .addCommand(list, { isDefault: true })
  .addCommand(save);
