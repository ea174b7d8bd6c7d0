// One fictional season, as commit f069c26 wrote it: its data folder (with the spent part of the
// write-ahead log zeroed, to pack small), a pg_dump of its PostgreSQL database, and its backup.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import pg from 'pg';
import { extract } from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { openPglite } from '../../src/db/open-pglite';
import { openPostgres } from '../../src/db/postgres';
import { createLog } from '../../src/log';
import { caller } from '../caller';
import { tempFolder } from '../cli';
import { createPostgresDatabase, POSTGRES_URL } from '../database';
import { resultsOf } from '../results';
import { ok } from '../sample-data';
import { startTestServer } from '../server';

const read = name => readFileSync(join(import.meta.dirname, name));

/** What that release answered: result ID, driver ID, name, place, time and rating change. */
const ANSWERED = [
  '5-0 1 Ann Lee',
  '5-1 7 Flo Hart',
  '4-0 4 Name withheld 1 40.4 12.86',
  '4-1 5 Diana Moss 2 42 -12.86',
  '2-0 5 Diana Moss 1 61.5 24.83',
  '2-1 1 Ann Lee 2 61.9 -1.66',
  '2-2 7 Flo Hart 3 63.1 -23.17',
  '1-0 1 Ann Lee 1 49.9 24',
  '1-1 2 Bo Ray 2 51.2 0',
  '1-2 3 Bo Ray 3 52.1 -24',
  '1-3 4 Name withheld 1 48.4 0',
];

async function started(connection?) {
  const server = await startTestServer({ connection });
  onTestFinished(server.close);
  return server;
}

async function expectWhole(server) {
  const { guest, operator } = server;
  const everyResult = async () => {
    const events = (await ok(guest.get('/events'))).items;
    return (await Promise.all(events.map(({ id }) => resultsOf(server, id))))
      .flat()
      .map(row =>
        [row.id, row.driverId, row.driverName, row.position, row.time, row.ratingDelta]
          .join(' ')
          .trim(),
      );
  };
  expect(await everyResult()).toEqual(ANSWERED);
  expect((await ok(guest.get('/drivers/9'))).id).toBe('5');
  const login = { email: 'fan@example.org', password: 'fictional password 1' };
  const fan = caller(server.url, (await ok(guest.post('/auth/login', login))).token);
  expect((await ok(fan.get('/me/data'))).picks).toMatchObject([{ classCode: 'AS' }]);
  // That release erased the results of event 3 as it deleted it.
  expect((await ok(operator.get('/operator/events/deleted'))).items).toEqual([]);

  for (const id of ['1-2', '4-1']) {
    const { edit, results } = await ok(operator.patch(`/operator/results/${id}`, { time: 39 }));
    expect(results[0].id).toBe(id);
    await ok(operator.delete(`/operator/edits/${edit.id}`));
  }
  expect(await everyResult()).toEqual(ANSWERED);
}

test.skipIf(POSTGRES_URL)('its data folder opens whole', async () => {
  const folder = tempFolder();
  const file = join(folder, 'folder.tar');
  writeFileSync(file, brotliDecompressSync(read('folder.tar.br')));
  await extract({ file, cwd: folder });
  await expectWhole(await started(await openPglite(join(folder, 'database'))));
});

test.runIf(POSTGRES_URL)('its PostgreSQL database opens whole', async () => {
  const { url, drop } = await createPostgresDatabase(POSTGRES_URL);
  onTestFinished(drop);
  const client = new pg.Client(url);
  await client.connect();
  await client.query(gunzipSync(read('postgres.sql.gz')).toString()).finally(() => client.end());
  await expectWhole(await started(await openPostgres(url, createLog('silent'))));
});

test('its backup is restored whole', async () => {
  const server = await started();
  await ok(server.operator.post('/operator/restore', read('backup.gz')));
  await expectWhole(server);
});
