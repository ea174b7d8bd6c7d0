import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { expect, onTestFinished, test, vi } from 'vitest';
import { builtCli, tempFolder } from '../../../test/cli';
import { importEvent, resultsOf, upload } from '../../../test/results';
import { ok } from '../../../test/sample-data';
import { sharedTestServer } from '../../../test/server';
import { confirm } from '../confirm';

const cli = builtCli();
const server = sharedTestServer();

async function run(...args) {
  const { code, stdout, stderr } = await cli.run({ dataDir: server.dataDir, env: {} }, ...args);
  expect(code, stderr).toBe(0);
  return stdout;
}

test('a result is corrected, added and listed from the command line', async () => {
  const classes = {
    AS: [
      ['Ann Lee', 50, 53],
      ['Bo Ray', 51],
    ],
  };
  const { eventId } = await importEvent(server, { name: 'Opener', date: '2026-04-05', classes });
  expect(await run('results', 'edit', `${eventId}-0`, '--run', '1', '--cones', '1')).toMatch(
    /1T +Bo Ray[^]*2 +Ann Lee.*50\.000\+1 53\.000/,
  );
  await run('results', 'add', eventId, '--name', 'Cy Dunn', '--class', 'as', '--time', '1:02.5');
  expect((await resultsOf(server, eventId)).map(({ time }) => time)).toEqual([51, 52, 62.5]);
  expect(await run('results', 'edits')).toMatch(/Ann Lee \(AS\) +change +run 1: 1 cone\n.*Cy Dunn/);
});

test('a deleted contest comes back with its picks', async () => {
  const list = 'Class,Driver\nAS,Di Fox\nAS,Ed Gale';
  const { eventId } = await ok(upload(server, 'entries.csv', list, { date: '2026-11-01' }));
  const open = () =>
    ok(server.operator.post('/operator/contests', { eventId, lockAt: '2026-11-01T08:00:00Z' }));
  const { id } = await open();
  const [{ driverId }] = await resultsOf(server, eventId);
  const fan = await server.newUser();
  await ok(fan.put(`/contests/${id}/picks/AS`, { driverId }));
  const before = await ok(fan.get(`/contests/${id}`));

  await run('contests', 'delete', id);
  expect((await fan.get(`/contests/${id}`)).status).toBe(404);
  const newer = await open();
  expect((await server.operator.post(`/operator/contests/${id}/restore`)).status).toBe(409);
  await ok(server.operator.delete(`/operator/contests/${newer.id}`));
  await run('contests', 'restore', id);
  expect(await ok(fan.get(`/contests/${id}`))).toEqual(before);
});

test('a mistyped data folder is refused, and not made', async () => {
  const dataDir = join(tempFolder(), 'dtaa');
  const { code, stderr } = await cli.run({ dataDir, env: {} }, 'events', 'list');
  expect([code, existsSync(dataDir)]).toEqual([1, false]);
  expect(stderr).toContain('holds no database');
});

test('a person at a terminal must say yes', async () => {
  onTestFinished(() => void vi.restoreAllMocks());
  const answering = answer => {
    const stdin = Object.assign(new PassThrough().end(answer), { isTTY: true });
    vi.spyOn(process, 'stdin', 'get').mockReturnValue(stdin);
    return confirm({}, 'Delete it?');
  };
  await expect(answering('\n')).rejects.toThrow('Nothing was changed.');
  await expect(answering('Yes\n')).resolves.toBeUndefined();
});
