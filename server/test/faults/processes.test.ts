import { statSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { caller } from '../caller';
import { builtCli, folderOf, newHome, tempFolder } from '../cli';
import { POSTGRES_URL, testOnce } from '../database';
import { POSTGRES_BIN, startPostgresCluster } from '../postgres-cluster';
import { importSample, ok, sampleEvent, sampleNotebook, signUp, standings } from '../sample-data';

const cli = builtCli();

const folderOfRounds = (...rounds: number[]) =>
  folderOf(Object.fromEntries(rounds.map(round => [`round-${round}.json`, sampleEvent(round)])));

test('imports at once all go in, with a server or without', async () => {
  const home = await newHome();
  const importAtOnce = async (...folders: string[]) => {
    const runs = await Promise.all(folders.map(folder => cli.run(home, 'import', folder)));
    for (const { code, stderr } of runs) expect(code, stderr).toBe(0);
  };
  await importAtOnce(folderOfRounds(1, 2, 3), folderOfRounds(3, 4));
  const { guest } = await cli.serve(home);
  await importAtOnce(folderOfRounds(5, 6, 7), folderOfRounds(7, 8));

  expect((await ok(guest.get('/events'))).total).toBe(8);
  expect((await standings(guest)).map(driver => driver.events)).toEqual([8, 8, 8]);
});

testOnce('an embedded database has one server, whose token only its owner can read', async () => {
  const home = await newHome(null);
  const first = await cli.serve(home);
  expect(statSync(join(home.dataDir, 'operator-token')).mode & 0o777).toBe(0o600);
  const second = await cli.run(home, 'serve', '--port', '0');
  expect(second).toMatchObject({ code: 1, stderr: expect.stringContaining(first.url) });
  expect(await first.stop('SIGTERM')).toBe(0);
});

describe.skipIf(!POSTGRES_BIN || POSTGRES_URL)('on a PostgreSQL of their own', () => {
  let cluster: Awaited<ReturnType<typeof startPostgresCluster>>;
  beforeAll(async () => void (cluster = await startPostgresCluster()));
  afterAll(() => cluster.remove());

  async function twoServers() {
    const home = await newHome(cluster.url);
    const otherHome = { ...home, dataDir: tempFolder() };
    const [one, two] = await Promise.all([cli.serve(home), cli.serve(otherHome)]);
    return { home, one, two };
  }

  test('two servers agree', async () => {
    const { one, two } = await twoServers();
    await Promise.all([1, 2, 3, 4, 5, 6].map(n => ok(importSample(n % 2 ? one : two, n))));
    expect((await standings(one.guest)).map(driver => driver.events)).toEqual([6, 6, 6]);
    expect(await standings(two.guest)).toEqual(await standings(one.guest));

    await ok(one.operator.delete('/operator/events/1'));
    expect((await two.guest.get('/events/1')).status).toBe(404);
    const user = await signUp(one, 'ann@example.org');
    await ok(caller(two.url, user.token).post('/auth/logout'));
    expect((await user.get('/me')).status).toBe(401);
  });

  test('an import that loses its lock stops, and the other server takes over', async () => {
    const { home, one, two } = await twoServers();
    await ok(importSample(one, 1));
    const admin = new pg.Client(home.env.DATABASE_URL);
    await admin.connect();
    onTestFinished(() => admin.end());
    const locks = async (select: string, where: string) =>
      (await admin.query(`select ${select} from pg_locks where ${where}`)).rowCount;

    // The import is held up halfway through its transaction.
    await admin.query('begin; lock table class_sheets in share mode');
    const interrupted = importSample(one, 2, 20);
    await expect
      .poll(() => locks('pid', "locktype = 'relation' and not granted"), { timeout: 30_000 })
      .toBe(1);
    await locks(
      'pg_terminate_backend(pid)',
      "locktype = 'advisory' and mode = 'ExclusiveLock' and granted",
    );
    const other = importSample(two, 3, 20);
    await admin.query('rollback');

    expect(await interrupted).toMatchObject({
      status: 503,
      body: { message: expect.stringMatching(/cannot be reached/) },
    });
    await ok(other);
    expect((await ok(one.guest.get('/events'))).total).toBe(2);
    await ok(importSample(one, 2, 20));
    expect((await standings(one.guest)).map(driver => driver.events)).toEqual([3, 3, 3]);
    expect(await standings(two.guest)).toEqual(await standings(one.guest));
  });

  test('every server follows a restore, made through one of them or beside them', async () => {
    const { home, one, two } = await twoServers();
    await ok(importSample(one, 1));
    const backedUp = await standings(two.guest);
    const file = join(tempFolder(), 'results.backup.gz');
    expect((await cli.run(home, 'backup', file)).code).toBe(0);

    for (const from of [home, { ...home, dataDir: tempFolder() }]) {
      await ok(importSample(two, 2, 20));
      const late = await signUp(two, 'late@example.org');
      expect(await standings(one.guest)).not.toEqual(backedUp);
      expect(await cli.run(from, 'restore', file, '--replace')).toMatchObject({
        code: 0,
        stderr: '',
      });
      expect(await standings(two.guest)).toEqual(backedUp);
      expect(await standings(one.guest)).toEqual(backedUp);
      expect((await late.get('/me')).status).toBe(401);
    }
    expect([await one.stop('SIGTERM'), await two.stop('SIGTERM')]).toEqual([0, 0]);
  });

  test('a restart gives a clear error, and the server recovers by itself', async () => {
    const home = await newHome(cluster.url);
    const server = await cli.serve(home);
    const user = await signUp(server, 'ann@example.org');
    await ok(importSample(server, 1));

    let crashed = false;
    const statuses = new Set<number>();
    const syncers = Array.from({ length: 12 }, async () => {
      while (!crashed)
        statuses.add((await user.post('/me/notebook/sync', sampleNotebook())).status);
    });
    await expect.poll(() => statuses.size, { timeout: 30_000 }).toBeGreaterThan(0);
    await cluster.crash();
    crashed = true;
    await Promise.all(syncers);
    const whileDown = [await user.get('/me'), await importSample(server, 2)];
    const command = await cli.run({ ...home, dataDir: tempFolder() }, 'events', 'list');
    await cluster.start();

    expect([...statuses].filter(status => status !== 503)).toEqual([200]);
    for (const { status, body } of whileDown) {
      expect([status, body.message]).toEqual([503, expect.stringMatching(/cannot be reached/)]);
    }
    expect(command.stderr).toMatch(/^The database at DATABASE_URL cannot be opened/);
    await ok(user.post('/me/notebook/sync', sampleNotebook()));
    await ok(importSample(server, 2));
    expect((await ok(server.guest.get('/events'))).total).toBe(2);
    expect(await server.stop('SIGTERM')).toBe(0);
  });
});
