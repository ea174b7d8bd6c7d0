import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { takeFolder } from '../data-folder';
import { OperatorError } from '../operator-error';
import { printError } from './terminal';

export interface FolderUse {
  databaseUrl?: string;
  /** Only a command that fills a database may make one, so that a mistyped folder is noticed. */
  mayCreate?: boolean;
}

export async function waitForFolder(
  dataDir: string,
  { databaseUrl, mayCreate }: FolderUse,
): ReturnType<typeof takeFolder> {
  const { takeFolder } = await import('../data-folder');
  const lacks = (name: string): boolean => !databaseUrl && !existsSync(join(dataDir, name));
  const noDatabase = new OperatorError(
    `${resolve(dataDir)} holds no database. Check --data, or start one with import or serve.`,
  );
  // Whoever has the lock may be making the database, or serving one on PostgreSQL.
  if (!mayCreate && lacks('database') && lacks('lock')) throw noDatabase;
  const taken = await takeFolder(dataDir, () =>
    printError(`Waiting for another command to leave ${dataDir}…`),
  );
  if (taken.lock && lacks('database')) {
    if (!mayCreate) throw noDatabase;
    printError(`Making a new database in ${resolve(dataDir)}.`);
  }
  return taken;
}
