import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { deleteRecord } from '../../app/src/lib/notebook/edits';
import { SyncLoop } from '../../app/src/lib/notebook/sync-loop';
import { purgeNotebooks } from '../../server/src/notebook/purge';
import { sharedTestServer } from '../../server/test/server';
import { DAY_MS, losingReplies, Phone, working } from './phone';

const server = sharedTestServer();
let user, a, b, event, run;

const later = () => server.clock.advance(60_000);
const pushes = phone => phone.sent.filter(request => request.body).map(request => request.body);

async function syncAll(...phones) {
  for (const phone of phones) await phone.sync();
}

async function purge() {
  server.clock.advance(31 * DAY_MS);
  await purgeNotebooks(server.services);
}

beforeEach(async () => {
  user = await server.newUser();
  [a, b] = [
    await new Phone(server.clock, user).start(),
    await new Phone(server.clock, user).start(),
  ];
  event = await a.saveEvent();
  run = await a.saveRun(event, { notes: 'first' });
  await syncAll(a, b);
  a.sent = [];
  later();
});

afterEach(() => vi.useRealTimers());

test('an edit made while its last version is on the way stays pending', async () => {
  await a.saveRun(event, { ...run, notes: 'second' });
  a.network = async ({ body }, deliver) => {
    if (!body) return { status: 503 };
    await a.saveRun(event, { ...run, notes: 'third' });
    return deliver();
  };
  await expect(a.sync()).rejects.toThrow();
  expect(a.pending).toMatchObject([{ notes: 'third' }]);
});

test('a large queue goes in batches, and after it a save sends only itself', async () => {
  const runs = Array.from({ length: 620 }, () => ({ ...run, id: randomUUID() }));
  await a.queue(runs);
  await syncAll(a, b);
  expect(pushes(a).map(body => body.runs.length)).toEqual([100, 100, 100, 100, 100, 100, 20]);
  expect(b.records).toHaveLength(622);

  a.sent = [];
  const edited = await a.saveRun(event, { ...run, cones: 1 });
  await a.sync();
  expect(pushes(a)).toMatchObject([{ events: [], runs: [edited] }]);
});

test('a refused run is marked, holds up no other, and goes once it is mended', async () => {
  const bad = await a.saveRun(event, { rawTime: 5 });
  for (let count = 0; count < 6; count++) await a.saveRun(event);
  await a.sync();
  expect(a.pending).toEqual([bad]);
  expect([...a.state.refusals]).toEqual([[bad.id, expect.stringContaining('rawTime')]]);

  await a.saveRun(event, { ...bad, rawTime: 50 });
  await a.sync();
  expect([a.pending, a.state.refusals.size]).toEqual([[], 0]);
});

test('a phone whose only entry is refused still hears the others', async () => {
  await a.saveRun(event, { rawTime: 5 });
  const added = await b.saveRun(event);
  await syncAll(b, a);
  expect(a.get(added.id)).toEqual(added);
});

test.each([0, 401, 403, 404, 408, 429, 500])(
  'status %i keeps the run queued, with doubling waits',
  async status => {
    await a.saveRun(event);
    a.network = async () => ({ status });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const loop = new SyncLoop(a.notebook, a.server);
    await loop.sync();
    await vi.advanceTimersByTimeAsync(2000 + 4000 + 8000 - 1);
    expect(a.sent).toHaveLength(3);
    expect([a.pending.length, a.state.refusals.size, a.state.lastSync]).toEqual([1, 0, 'failed']);

    vi.useRealTimers();
    a.network = working;
    await loop.sync();
    expect([a.pending.length, a.state.lastSync]).toEqual([0, 'done']);
  },
);

test("a fast phone's repeated request does not undo an edit made since", async () => {
  a.skewMs = DAY_MS;
  await a.saveRun(event, { ...run, notes: 'fast clock' });
  a.network = losingReplies;
  await expect(a.sync()).rejects.toThrow();
  later();
  await b.saveRun(event, { ...run, notes: 'since' });
  await b.sync();
  later();
  a.network = working;
  await a.sync();
  expect(a.get(run.id).notes).toBe('since');
});

test("a slow phone's edit still replaces the version it changed", async () => {
  b.skewMs = -DAY_MS;
  await b.saveRun(event, { ...run, notes: 'slow clock' });
  await syncAll(b, a);
  expect(a.get(run.id).notes).toBe('slow clock');
});

test('deleting an event deletes runs that the deleting phone never saw', async () => {
  await b.saveRun(event);
  await b.sync();
  later();
  await a.notebook.edit(deleteRecord(event.id));
  await syncAll(a, b);
  expect([a.records, a.offers.length, b.state.entries.size]).toEqual([[], 1, 0]);
});

test.each([false, true])(
  'a run logged after a deletion brings back its event, runs and all (purged: %s)',
  async purged => {
    await a.notebook.edit(deleteRecord(event.id));
    await a.sync();
    later();
    const added = await b.saveRun(event);
    if (purged) await purge();
    await syncAll(b, a);
    expect(a.records.map(({ id }) => id)).toEqual([event.id, run.id, added.id].sort());
    expect(b.records).toEqual(a.records);
  },
);

test('a phone that slept through a purge drops the deleted run, and keeps its own edit', async () => {
  await a.notebook.edit(deleteRecord(run.id));
  await a.sync();
  await purge();
  const added = await b.saveRun(event);
  await b.sync();
  expect(b.records.map(({ id }) => id)).toEqual([event.id, added.id].sort());
});
