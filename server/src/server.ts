import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { type Clock, systemClock } from './clock';
import { databaseName, type FolderLock, operatorToken } from './data-folder';
import type { Connection } from './db/database';
import { admitInTurn } from './http/admit-connections';
import { scheduleJobs } from './jobs/schedule';
import { createLog, type Log } from './log';
import { openDatabase } from './open-database';
import type { Services } from './services';
import type { Settings } from './settings';

export interface ServerOptions {
  /** Given by `takeFolder`, and released when the server stops. */
  lock?: FolderLock;
  /** Lives for one command: it runs no jobs, and other commands wait for it to end. */
  transient?: boolean;
  /** Runs before the first request is taken. */
  prepare?: (services: Services) => Promise<void>;
  clock?: Clock;
  log?: Log;
  connection?: Connection;
}

export interface RunningServer {
  url: string;
  operatorToken: string;
  services: Services;
  close(): Promise<void>;
}

/** How long requests in flight get to finish when the server stops. */
const GRACE_MS = 10_000;

/** Connections not yet accepted. Past this the system drops them, and their callers wait seconds. */
const BACKLOG = 4096;

function localUrl({ address, family, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${port}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

export async function startServer(
  given: Settings,
  options: ServerOptions = {},
): Promise<RunningServer> {
  const settings = { ...given };
  const { lock, transient, clock = systemClock, log = createLog(settings.logLevel) } = options;
  const cleanUps: (() => Promise<void> | void)[] = [() => lock?.release()];
  const close = async (): Promise<void> => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };

  try {
    const token = operatorToken(settings.dataDir);
    // Most of the code is loaded while the database starts.
    const [
      connection,
      { ServicesKeeper },
      { createApp },
      { PageDrawer },
      { HEADER_TIMEOUTS },
      { jobs },
    ] = await Promise.all([
      options.connection ?? openDatabase(settings, log),
      import('./services-keeper'),
      import('./site/app'),
      import('./pages/page-drawer'),
      import('./http/slow-callers'),
      import('./jobs/jobs'),
    ]);
    cleanUps.push(() => connection.close());
    const keeper = await ServicesKeeper.open(connection, { clock, log, settings });
    cleanUps.push(() => keeper.close());
    await options.prepare?.(keeper.latest);

    const drawer = new PageDrawer(settings.webDir);
    cleanUps.push(() => drawer.close());
    const http = createServer(HEADER_TIMEOUTS, createApp(keeper, token, drawer));
    admitInTurn(http);
    http.listen(settings.port, settings.host, BACKLOG);
    await once(http, 'listening');
    cleanUps.push(async () => {
      const deadline = setTimeout(() => http.closeAllConnections(), GRACE_MS);
      const sweep = setInterval(() => http.closeIdleConnections(), 50);
      await once(http.close(), 'close');
      clearTimeout(deadline);
      clearInterval(sweep);
    });
    const url = localUrl(http.address() as AddressInfo);

    if (!transient) {
      settings.publicUrl ??= url;
      drawer.start(url);
      cleanUps.push(scheduleJobs(jobs, keeper));
      lock?.announce({ url, pid: process.pid, database: databaseName(settings.databaseUrl) });
    }
    return {
      url,
      operatorToken: token,
      get services() {
        return keeper.latest;
      },
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
