import { readdirSync } from 'node:fs';
import { PassThrough } from 'node:stream';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import type { Caller } from '../../test/caller';
import { everyRow, fillWithSamples, importSample, ok, standings } from '../../test/sample-data';
import { sharedTestServer, startTestServer, type TestServer } from '../../test/server';
import { OperatorClient } from '../cli/operator-client';
import { users } from '../db/schema/users';
import { discardUnfinishedRestore } from './restore-backup';

const server = sharedTestServer();
let backup: Buffer;
/** Of another history, in which every ID stands for something else. */
let otherBackup: Buffer;

const restore = (file: Buffer) => server.operator.post('/operator/restore?replace=true', file);
const rowsNow = () => everyRow(server.services.db);
const firstEvent = async (guest: Caller) => guest.get('/events/1/results?class=AS');

async function staged({ services }: TestServer = server) {
  const found = sql`select from pg_namespace where nspname = 'autocross_restoring'`;
  return (await services.db.execute(found)).rows.length > 0;
}

/** Keeps a restore from its last step, as an import would, until the returned function is called. */
function holdBack({ services }: TestServer = server) {
  return new Promise<() => void>(held => {
    void services.locks.archive.hold(() => new Promise<void>(release => held(release)));
  });
}

beforeAll(async () => {
  await ok(importSample(server, 7, 5));
  otherBackup = await ok(server.operator.get('/operator/backup'));
  const source = await startTestServer();
  await fillWithSamples(source);
  backup = await ok(source.operator.get('/operator/backup'));
  await source.close();
});

beforeEach(async () => void (await ok(restore(backup))));

test('readers see all of the old or all of the new, and imports go on afterwards', async () => {
  const before = await ok(firstEvent(server.guest));
  const replies: unknown[] = [];
  let restoring = true;
  const readers = [1, 2, 3].map(async () => {
    while (restoring) {
      const { status, body } = await firstEvent(server.guest);
      if (status !== 503) replies.push(body);
    }
  });
  await ok(restore(otherBackup)).finally(() => (restoring = false));
  await Promise.all(readers);

  const after = await ok(firstEvent(server.guest));
  expect([before.items.length, after.items.length]).toEqual([3, 5]);
  expect(replies[0]).toEqual(before);
  for (const reply of replies) expect([before, after]).toContainEqual(reply);
  await ok(importSample(server, 8));
  expect((await standings(server.guest)).map(driver => driver.events)).toEqual([2, 2, 2]);
});

test('a request that began before a restore cannot touch the restored tables', async () => {
  const { db, publisher } = server.services;
  await ok(restore(backup));
  const refused = expect.objectContaining({ code: 'RESTORED' });
  await expect(db.delete(users)).rejects.toMatchObject({ cause: refused });
  await expect(publisher.write(store => store.db.delete(users))).rejects.toThrow();
  expect((await rowsNow()).users).toHaveLength(1);
});

test('data is discarded only when asked, even data that came during the restore', async () => {
  const filled = { status: 409, body: { message: expect.stringMatching(/already holds data/) } };
  expect(await server.operator.post('/operator/restore', otherBackup)).toMatchObject(filled);

  const empty = await startTestServer();
  onTestFinished(empty.close);
  const release = await holdBack(empty);
  const restoring = empty.operator.post('/operator/restore', backup);
  await expect.poll(() => staged(empty), { timeout: 30_000 }).toBe(true);
  const newcomer = await empty.newUser();
  release();
  expect(await restoring).toMatchObject(filled);
  expect((await ok(newcomer.get('/me'))).email).toBe(newcomer.email);
  await discardUnfinishedRestore(empty.services);
  expect(await staged(empty)).toBe(false);
});

test('a damaged file is refused, and changes nothing', async () => {
  const before = await rowsNow();
  const text = gunzipSync(otherBackup).toString();
  const lines = text.trimEnd().split('\n');
  for (const [content, message] of [
    [Buffer.from(''), /not a backup/],
    [Buffer.from('Class,Driver'), /not a backup/],
    [otherBackup.subarray(0, -30), /cut short/],
    [gzipSync(lines.slice(0, -1).join('\n')), /cut short/],
    [gzipSync(lines.toSpliced(-2, 1).join('\n')), /cut short/],
    [gzipSync(text.replace('"table":"events"', '"table":"pg_class"')), /damaged/],
    [gzipSync(text.replace('"edition":1', '"edition":"one"')), /damaged/],
    [gzipSync(text.replace('"version":1', '"version":99')), /newer release/],
    [gzipSync(text.replace('"migration":', '"migration":9')), /newer release/],
  ] as const) {
    const { status, body } = await restore(content);
    expect([status, body.message]).toEqual([422, expect.stringMatching(message)]);
  }
  expect(await rowsNow()).toEqual(before);
  expect(await staged()).toBe(false);
});

test('a restore whose caller goes away changes nothing, and leaves nothing', async () => {
  const before = await rowsNow();
  const release = await holdBack();
  const file = new PassThrough({ autoDestroy: false }).end(otherBackup);
  const operator = new OperatorClient(server.url, server.operator.token!);
  const restoring = operator.upload('/operator/restore', file, { replace: true });
  await expect.poll(() => staged(), { timeout: 30_000 }).toBe(true);
  file.destroy(new Error('Interrupted'));
  await expect(restoring).rejects.toThrow(/^Interrupted$/);
  await ok(server.guest.get('/health'));
  release();

  await expect.poll(() => staged(), { timeout: 30_000 }).toBe(false);
  await expect.poll(rowsNow, { timeout: 30_000 }).toEqual(before);
  expect(readdirSync(server.dataDir).sort()).toEqual(['lock', 'operator-token', 'server.json']);
});
