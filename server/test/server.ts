import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { startSession } from '../src/accounts/sessions';
import { takeFolder } from '../src/data-folder';
import type { Connection } from '../src/db/database';
import { users } from '../src/db/schema/users';
import { createLog } from '../src/log';
import { startServer } from '../src/server';
import { readSettings, type Settings } from '../src/settings';
import { caller } from './caller';
import { openTestDatabase } from './database';

export interface TestServerOptions {
  /** Where the clock stands until it is set or advanced. */
  now?: string;
  settings?: Partial<Settings>;
  connection?: Connection;
}

function settableClock(start: string) {
  let ms = new Date(start).getTime();
  return {
    now: () => new Date(ms),
    set: (to: string | Date) => void (ms = new Date(to).getTime()),
    advance: (byMs: number) => void (ms += byMs),
  };
}

/** A real server on a free port and an empty database. The CLI finds it by `dataDir`. */
export async function startTestServer(options: TestServerOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'autocross-test-'));
  const clock = settableClock(options.now ?? '2026-10-01T12:00:00Z');
  const logLines: string[] = [];
  const log = createLog('debug', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= 50) console.error(line);
    },
  });
  const server = await startServer(
    readSettings({ dataDir, rateLimits: false, ...options.settings }, {}),
    {
      lock: (await takeFolder(dataDir)).lock,
      connection: options.connection ?? (await openTestDatabase()),
      clock,
      log,
    },
  );
  const { url } = server;
  let userCount = 0;

  return {
    url,
    dataDir,
    /** A restore replaces them. */
    get services() {
      return server.services;
    },
    clock,
    logLines,
    guest: caller(url),
    operator: caller(url, server.operatorToken),
    /** A new, signed-in user, made without the cost of hashing a password. */
    async newUser(fields: Partial<typeof users.$inferInsert> = {}) {
      const { services } = server;
      const [user] = await services.db
        .insert(users)
        .values({ email: `user${++userCount}@example.org`, createdAt: clock.now(), ...fields })
        .returning();
      const { token } = await startSession(services, user!, 'password');
      return { ...caller(url, token), id: user!.id, email: user!.email };
    },
    /** An operator who has been invited and has joined. With no club, they may do everything. */
    async newOperator(club?: string, name?: string) {
      const owner = caller(url, server.operatorToken);
      const { link } = (await owner.post('/operator/operators', { club, name })).body;
      const secret = link.split('#invite=')[1];
      const { body } = await caller(url).post('/auth/invitation/redeem', { secret });
      return { ...caller(url, body.token), id: body.operator.id as string };
    },
    async close() {
      await server.close();
      await rm(dataDir, { recursive: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One server for a file or a `describe` block. Its fields are there once the tests run. */
export function sharedTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.setPrototypeOf(server, await startTestServer(options)));
  afterAll(() => server.close?.());
  return server;
}
