import type { OperatorClient } from './operator-client';
import type { DataOptions } from './options';
import { waitForFolder } from './wait-for-folder';

/** Gives `work` the data folder's running server, or starts one for as long as it takes. */
export async function withOperator<T>(
  { data }: DataOptions,
  work: (operator: OperatorClient) => Promise<T>,
): Promise<T> {
  const { databaseName, operatorToken } = await import('../data-folder');
  const { OperatorClient } = await import('./operator-client');
  const { lock, holder } = await waitForFolder(data);
  const databaseUrl = process.env.DATABASE_URL;
  if (holder && (!databaseUrl || holder.database === databaseName(databaseUrl))) {
    return work(new OperatorClient(holder.url, operatorToken(data)));
  }

  const { readSettings } = await import('../settings');
  const { startServer } = await import('../server');
  const settings = readSettings({ dataDir: data, logLevel: process.env.LOG_LEVEL || 'warn' });
  const server = await startServer(settings, { lock, transient: true });
  try {
    return await work(new OperatorClient(server.url, server.operatorToken));
  } finally {
    await server.close();
  }
}
