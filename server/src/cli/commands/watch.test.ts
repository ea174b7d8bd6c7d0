import { once } from 'node:events';
import { utimesSync, writeFileSync } from 'node:fs';
import { type AddressInfo, connect, createServer } from 'node:net';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { expect, onTestFinished, test } from 'vitest';
import { builtCli, folderOf, tempFolder } from '../../../test/cli';
import { ok } from '../../../test/sample-data';
import { sharedTestServer } from '../../../test/server';
import { makeField, prontoClassPages } from '../../../test/timing-pages';

const cli = builtCli();
const server = sharedTestServer();
const PATIENT = { timeout: 30_000 };

/** The paddock's connection, which can be cut. */
async function openLine() {
  const line = { up: true, url: '' };
  const relay = createServer(socket => {
    if (!line.up) return void socket.destroy();
    pipeline(socket, connect(Number(new URL(server.url).port), '127.0.0.1'), socket, () => {});
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void relay.close());
  await once(relay, 'listening');
  return Object.assign(line, { url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}` });
}

async function watch(path: string) {
  const [line, { token }] = [await openLine(), await server.newOperator('Lakeside Region')];
  const { child } = cli.start(
    { env: { AUTOCROSS_TOKEN: token! } },
    'watch',
    path,
    '--server',
    line.url,
  );
  let shown = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (shown += text));
  return {
    line,
    exited: once(child, 'exit'),
    type: (text: string) => child.stdin.write(`${text}\n`),
    async says(pattern: RegExp) {
      await expect.poll(() => shown, PATIENT).toMatch(pattern);
      const match = pattern.exec(shown)!;
      shown = shown.slice(match.index + match[0].length);
      return match;
    },
  };
}

const eventOf = (id: string) => ok(server.guest.get(`/events/${id}`));
const timesOf = async (id: string, code = 'AS') =>
  (await ok(server.guest.get(`/events/${id}/results?class=${code}`))).items.map(
    ({ time }: { time: number }) => time,
  );

test('a live file stays on one event, through a lost line, until the operator says final', async () => {
  const file = join(tempFolder(), 'live.csv');
  const sheet = (about: string, ann: string) =>
    `${about}\nClass,Driver,Run 1,Run 2\nAS,Ann Lee,${ann}\nAS,Bo Diaz,60.000,61.000\n`;
  const save = (ann: string) => writeFileSync(file, sheet('Event,Points 2', ann));
  const lastMonth = sheet('Event,Points 1\nDate,2026-09-01', '58.000,57.000');
  await ok(
    server.operator.post(
      '/operator/events?file=live.csv&region=Lakeside Region',
      Buffer.from(lastMonth),
    ),
  );
  writeFileSync(file, lastMonth);
  const timing = await watch(file);
  await timing.says(/That event is final/);

  save('55.000,');
  const [, id = ''] = await timing.says(/Sent 2 results to event (\d+), Points 2 \(live\)/);
  const sent = () => timing.says(new RegExp(`Sent 2 results to event ${id},`));
  for (const time of [54, 53, 52, 51, 50]) {
    save(`55.000,${time}.000`);
    await sent();
  }
  expect(await timesOf(id)).toEqual([50, 60]);
  expect((await ok(server.operator.get(`/operator/originals?event=${id}`))).items).toHaveLength(4);

  timing.line.up = false;
  save('55.000,DNF');
  await timing.says(/last got through at \d\d:\d\d:\d\d/);
  timing.line.up = true;
  await sent();
  expect(await timesOf(id)).toEqual([55, 60]);

  writeFileSync(file, 'Nothing like results, and longer than they are.\n'.repeat(3));
  await timing.says(/is not in the results/);
  timing.type('final');
  await timing.says(/Not final/);
  expect((await eventOf(id)).status).toBe('live');
  save('55.000,49.000');
  timing.type('final');
  expect(await timing.exited).toEqual([0, null]);
  expect(await eventOf(id)).toMatchObject({ status: 'final', region: 'Lakeside Region' });
  expect(await timesOf(id)).toEqual([49, 60]);
  expect((await ok(server.operator.get(`/operator/changes?eventId=${id}`))).items).toMatchObject([
    { summary: 'Set status to final' },
    { summary: 'Imported live results', times: 8 },
  ]);
});

test("a folder's class pages make one event, which can be made final from elsewhere", async () => {
  const [first, second, third] = makeField();
  const page = (group = first!) => prontoClassPages([group]);
  const folder = folderOf({
    'first.html': page(),
    'second.html': page(second),
    'stale.html': page(third).replace('4/5/2026', '3/1/2026'),
    'style.css': 'td { color: red }',
  });
  utimesSync(join(folder, 'stale.html'), 1e9, 1e9);
  const timing = await watch(folder);
  const [, id = ''] = await timing.says(/to event (\d+)/);
  await timing.says(/stale.html is not in the results/);
  await expect.poll(async () => (await eventOf(id)).entrantCount, PATIENT).toBe(6);

  writeFileSync(join(folder, 'stale.html'), page(third));
  await expect.poll(async () => (await eventOf(id)).entrantCount, PATIENT).toBe(9);
  expect((await eventOf(id)).status).toBe('live');
  await ok(server.operator.patch(`/operator/events/${id}`, { status: 'final' }));
  writeFileSync(join(folder, 'first.html'), `${page()}\n`);
  expect(await timing.exited).toEqual([0, null]);
  expect((await eventOf(id)).status).toBe('final');
});
