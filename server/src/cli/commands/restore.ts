import { Command } from 'commander';
import { OperatorError } from '../../operator-error';
import { type DataOptions, dataOption } from '../options';
import { print } from '../terminal';
import { waitForFolder } from '../wait-for-folder';

// The one command that opens the database itself: a server's memory would outlive its tables.
export const restoreCommand = new Command('restore')
  .description('fill a database that no server is using from a backup')
  .argument('<file>', 'a file that `autocross backup` wrote')
  .option('--replace', 'discard what the database holds now')
  .addOption(dataOption())
  .action(async (file: string, { data, replace }: DataOptions & { replace?: boolean }) => {
    const { restoreBackup } = await import('../../backup/restore-backup');
    const { openDatabase } = await import('../../db/open-database');
    const { createLog } = await import('../../log');
    const { readSettings } = await import('../../settings');

    const settings = readSettings({ dataDir: data });
    const { lock, holder } = await waitForFolder(data);
    if (holder && !settings.databaseUrl) {
      throw new OperatorError(`The server at ${holder.url} is using ${data}. Stop it first.`);
    }
    const connection = await openDatabase(settings, createLog('warn'));
    try {
      print(`Restored ${await restoreBackup(connection, file, { replace })} rows from ${file}.`);
    } finally {
      await connection.close();
      lock?.release();
    }
  });
