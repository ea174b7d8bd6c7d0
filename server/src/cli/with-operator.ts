import type { FolderLock } from '../data-folder';
import type { Settings } from '../settings';
import type { OperatorClient } from './operator-client';
import type { DataOptions } from './options';
import { safeOrigin, tokenFromEnvironment } from './server-address';
import { type FolderUse, waitForFolder } from './wait-for-folder';

type FolderOptions = DataOptions & Pick<FolderUse, 'mayCreate'>;

type Found =
  | { operator: OperatorClient; settings?: never; lock?: never }
  | { operator?: never; settings: Settings; lock?: FolderLock };

/** The server that is named, or the data folder's running one, or else what it takes to open the database. */
export async function findServer({ data, server, mayCreate }: FolderOptions): Promise<Found> {
  const { OperatorClient } = await import('./operator-client');
  if (server !== undefined) {
    return { operator: new OperatorClient(safeOrigin(server), tokenFromEnvironment()) };
  }
  const { databaseName, operatorToken } = await import('../data-folder');
  const databaseUrl = process.env.DATABASE_URL;
  const { lock, holder } = await waitForFolder(data, { databaseUrl, mayCreate });
  if (holder && (!databaseUrl || holder.database === databaseName(databaseUrl))) {
    return { operator: new OperatorClient(holder.url, operatorToken(data)) };
  }
  const { readSettings } = await import('../settings');
  const logLevel = process.env.LOG_LEVEL || 'warn';
  return { settings: readSettings({ dataDir: data, logLevel }), lock };
}

/** Gives `work` the data folder's running server, or starts one for as long as it takes. */
export async function withOperator<T>(
  options: FolderOptions,
  work: (operator: OperatorClient) => Promise<T>,
): Promise<T> {
  const { operator, settings, lock } = await findServer(options);
  if (operator) return work(operator);

  const { OperatorClient } = await import('./operator-client');
  const { startServer } = await import('../server');
  const server = await startServer(settings, { lock, transient: true });
  try {
    return await work(new OperatorClient(server.url, server.operatorToken));
  } finally {
    await server.close();
  }
}
