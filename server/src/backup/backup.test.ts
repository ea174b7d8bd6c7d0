import { once } from 'node:events';
import { copyFileSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { caller } from '../../test/caller';
import { builtCli, type Home, newHome, tempFolder } from '../../test/cli';
import {
  everyRow,
  fillWithSamples,
  importSample,
  ok,
  PASSWORD,
  PRIVATE_NOTE,
  sampleNotebook,
  signUp,
  standings,
} from '../../test/sample-data';
import { version } from '../../../package.json';
import { sharedTestServer, startTestServer } from '../../test/server';
import { backupStream } from './write-backup';

const cli = builtCli();
const server = sharedTestServer();
const served = (): Home => ({ dataDir: server.dataDir, env: {} });
let user: Awaited<ReturnType<typeof fillWithSamples>>;
beforeAll(async () => {
  user = await fillWithSamples(server);
  // More drivers than the backup's first page holds.
  await ok(importSample(server, 5, 60));
});

async function backUp(home = served()) {
  const file = join(tempFolder(), 'results.backup.gz');
  const { code, stderr } = await cli.run(home, 'backup', file);
  expect(code, stderr).toBe(0);
  return file;
}

async function restored(file: string) {
  const copy = await startTestServer();
  onTestFinished(copy.close);
  await ok(copy.operator.post('/operator/restore', readFileSync(file)));
  return copy;
}

test('a restore gives back every row, and no ID is given out twice', async () => {
  const deleted = await signUp(server, 'gone@example.org');
  await ok(deleted.delete('/account'));
  // Enough to fill several pages.
  await server.services.db.execute(sql`
    insert into magic_links select md5(n::text), 'late@example.org', now() from generate_series(1, 7000) n`);
  const volunteer = await server.newOperator('Lakeside Region');
  const file = await backUp();
  expect(statSync(file).mode & 0o777).toBe(0o600);

  const copy = await restored(file);
  const rows = await everyRow(server.services.db);
  expect(await everyRow(copy.services.db)).toEqual({
    ...rows,
    operator_changes: expect.arrayContaining(rows.operator_changes!),
    last_restore: [expect.any(String)],
  });
  expect(await standings(copy.guest)).toEqual(await standings(server.guest));
  await ok(caller(copy.url, volunteer.token).get('/operator/me'));
  expect((await copy.newUser()).id).toBeGreaterThan(deleted.id);
  await ok(importSample(copy, 4));
});

test('a backup is of one moment, while others write', async () => {
  let writing = true;
  let round = 10;
  const writers = [
    async () => ok((await server.newUser()).post('/me/notebook/sync', sampleNotebook())),
    () => ok(importSample(server, ++round)),
  ].map(async write => {
    while (writing) await write();
  });
  const file = await backUp().finally(() => (writing = false));
  await Promise.all(writers);
  const rows = await everyRow((await restored(file)).services.db);
  expect(rows.notebook_records).toHaveLength(rows.notebooks!.length * 2);
  // The sample events have one class each.
  expect(rows.class_sheets).toHaveLength(rows.events!.length);
});

test('a backup that is given up keeps no import or later backup waiting', async () => {
  const file = backupStream(server.services);
  await once(file, 'readable');
  file.destroy();
  await ok(server.operator.post('/operator/publish'));
  await ok(server.operator.get('/operator/backup'));
});

// With TEST_DATABASE_URL set, the second home is on PostgreSQL.
test('the commands move an embedded database to a new home', async () => {
  const [first, second] = [await newHome(null), await newHome()];
  expect((await cli.run(first, 'restore', await backUp())).code).toBe(0);
  const file = await backUp(first);
  expect((await cli.run(second, 'restore', file)).code).toBe(0);
  expect((await cli.run(second, 'restore', file)).stderr).toMatch(/already holds data/);
  expect((await cli.run(second, 'restore', file, '--replace')).code).toBe(0);

  const moved = await cli.serve(second);
  expect(await standings(moved.guest)).toEqual(await standings(server.guest));
  await ok(moved.guest.post('/auth/login', { email: user.email, password: PASSWORD }));

  await ok(importSample(moved, 4));
  expect((await cli.run(second, 'restore', file)).stderr).toMatch(/already holds data/);
  expect((await cli.run(second, 'restore', file, '--replace')).stdout).toMatch(
    /^Restored \d+ rows/,
  );
  expect(await standings(moved.guest)).toEqual(await standings(server.guest));
});

test('a backup neither overwrites a file nor copies a folder that holds nothing', async () => {
  const file = await backUp();
  expect((await cli.run(served(), 'backup', file)).stderr).toMatch(/exists/);
  const mistyped = await cli.run(await newHome(null), 'backup', file, '--force');
  expect(mistyped).toMatchObject({ code: 1, stderr: expect.stringMatching(/holds no database/) });
});

describe('backups from every release', () => {
  const releases = join(import.meta.dirname, '../../test/releases');

  test.runIf(process.env.KEEP_RELEASE)("keeps this release's backup", async () => {
    const samples = await startTestServer();
    onTestFinished(samples.close);
    await fillWithSamples(samples);
    const file = await backUp({ dataDir: samples.dataDir, env: {} });
    copyFileSync(file, join(releases, `${version}.backup.gz`));
  });

  test.each(readdirSync(releases))('%s opens whole', async name => {
    const { guest, url } = await restored(join(releases, name));
    expect((await standings(guest)).map(({ name, events }) => [name, events])).toEqual([
      ['Ann Lee', 3],
      ["Cy O'Dell", 3],
      ['Zoë Ñúñez', 3],
    ]);
    const [winner] = (await ok(guest.get('/events/1/results?class=AS'))).items;
    expect(winner.runs).toMatchObject([{ raw: 43.319, dnf: false }, { dnf: true }]);

    const login = { email: 'owner@example.org', password: PASSWORD };
    const owner = caller(url, (await ok(guest.post('/auth/login', login))).token);
    expect(await ok(owner.get('/me/data'))).toMatchObject({
      account: { driverId: '1', pressureUnit: 'bar' },
      notebook: { runs: [{ rawTime: 50.123, notes: PRIVATE_NOTE }] },
      rivals: [{ driverId: 2 }],
      picks: [{ classCode: 'AS' }],
    });
  });
});
