import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { Command } from 'commander';
import { OperatorError } from '../../operator-error';
import { type DataOptions, dataOption } from '../options';
import { print } from '../terminal';
import { withOperator } from '../with-operator';

export const backupCommand = new Command('backup')
  .description('write the whole database to a file, while it is served or not')
  .argument('<file>', 'the file to write, such as results.backup.gz')
  .option('--force', 'replace the file if it exists')
  .addOption(dataOption())
  .action(async (file: string, options: DataOptions & { force?: boolean }) => {
    if (existsSync(file) && !options.force) {
      throw new OperatorError(`${file} exists. Name another file, or add --force.`);
    }
    const partial = `${file}.${process.pid}.partial`;
    try {
      await withOperator(options, async operator =>
        pipeline(
          await operator.download('/operator/backup'),
          // It holds addresses and password hashes.
          createWriteStream(partial, { mode: 0o600, flush: true }),
        ),
      ).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ECONNRESET') throw error;
        throw new OperatorError('The server broke the backup off. Its log says why.');
      });
      const { readBackup } = await import('../../backup/read-backup');
      const { CHUNK_BYTES } = await import('../../backup/format');
      const { rowCount } = await readBackup(
        createReadStream(partial, { highWaterMark: CHUNK_BYTES }),
      );
      await rename(partial, file);
      print(`Backed up ${rowCount} rows to ${file}.`);
    } finally {
      await rm(partial, { force: true });
    }
  });
