import fs from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { openPglite } from '../../src/db/open-pglite';
import { tempFolder } from '../cli';
import { testOnce } from '../database';
import { everyRow, importSample, ok } from '../sample-data';
import { startTestServer } from '../server';

afterEach(() => vi.restoreAllMocks());

async function serveFromDisk() {
  const server = await startTestServer({ connection: await openPglite(join(tempFolder(), 'db')) });
  onTestFinished(server.close);
  return server;
}

testOnce('the embedded database syncs each commit to the disk', async () => {
  const user = await (await serveFromDisk()).newUser();
  const fsync = vi.spyOn(fs, 'fsyncSync');
  await ok(user.get('/me'));
  expect(fsync).not.toHaveBeenCalled();
  await ok(user.patch('/me', { tempUnit: 'C' }));
  expect(fsync).toHaveBeenCalled();
});

testOnce(
  'a full disk gives a clear error, and the server recovers once there is room',
  async () => {
    const server = await serveFromDisk();
    const user = await server.newUser();
    await ok(importSample(server, 1));

    vi.spyOn(console, 'error').mockImplementation(() => {});
    const full = vi.spyOn(fs, 'writeSync').mockImplementation(() => {
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });
    const diskFull = { status: 507, body: { message: expect.stringMatching(/disk is full/) } };
    // The first stops the engine, and the second finds that it cannot start.
    expect(await user.patch('/me', { tempUnit: 'C' })).toMatchObject(diskFull);
    expect(await importSample(server, 2)).toMatchObject(diskFull);
    expect((await ok(server.guest.get('/drivers?q=ann'))).items).toHaveLength(1);

    full.mockRestore();
    await expect.poll(async () => (await user.get('/me')).status, { timeout: 50_000 }).toBe(200);
    expect((await ok(user.get('/me'))).tempUnit).toBe('F');
    await ok(importSample(server, 2));
    expect((await ok(server.guest.get('/events'))).total).toBe(2);
    expect(process.exitCode).toBeFalsy();
  },
);

// PostgreSQL survives a table that cannot grow. The trigger raises the error that it gives then.
test('an import that runs out of room halfway leaves nothing, and can be repeated', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { db } = server.services;
  await db.execute(sql`
    create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end'`);
  await db.execute(sql`
    create trigger no_room before insert on class_sheets execute function no_room()`);
  const before = await everyRow(db);

  vi.spyOn(console, 'error').mockImplementation(() => {});
  expect((await importSample(server, 1)).status).toBe(507);
  expect(await everyRow(db)).toEqual({
    ...before,
    operator_changes: [expect.stringContaining('Not confirmed')],
  });
  await db.execute(sql`drop trigger no_room on class_sheets`);
  expect((await ok(importSample(server, 1))).outcome).toBe('added');
});
