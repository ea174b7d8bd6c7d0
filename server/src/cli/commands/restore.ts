import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { Command } from 'commander';
import { type DataOptions, dataOption } from '../options';
import { print } from '../terminal';
import { findServer } from '../with-operator';

type Options = DataOptions & { replace?: boolean };

async function restore(file: Readable, options: Options): Promise<number> {
  const { replace } = options;
  const { operator, settings, lock } = await findServer({ ...options, mayCreate: true });
  if (operator) {
    return (await operator.upload<{ rows: number }>('/operator/restore', file, { replace })).rows;
  }

  // No server is started, since the data to be replaced may be too damaged for one to start.
  const { restoreBackup } = await import('../../backup/restore-backup');
  const { openDatabase } = await import('../../open-database');
  const { createLog } = await import('../../log');
  const connection = await openDatabase(settings, createLog('error'));
  try {
    return await restoreBackup(connection, file, { replace });
  } finally {
    await connection.close();
    lock?.release();
  }
}

export const restoreCommand = new Command('restore')
  .description('fill the database from a backup, while it is served or not')
  .argument('<file>', 'a file that `autocross backup` wrote')
  .option('--replace', 'discard what the database holds now')
  .addOption(dataOption())
  .action(async (path: string, options: Options) => {
    const { CHUNK_BYTES } = await import('../../backup/format');
    const file = await open(path);
    const bytes = file.createReadStream({ highWaterMark: CHUNK_BYTES });
    const rows = await restore(bytes, options).finally(() => file.close());
    print(`Restored ${rows} rows from ${path}.`);
  });
