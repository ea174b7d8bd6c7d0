import { randomUUID } from 'node:crypto';
import { nextRun } from '@autocross/rules/notebook';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sharedTestServer } from '../../test/server';
import { notebookRecords } from '../db/schema/notebook-records';
import { notebooks } from '../db/schema/notebooks';
import { changesSince } from './changes';
import { DELETIONS_KEPT_MS, purgeNotebooks } from './purge';
import { MOST_NOTEBOOK_RECORDS, MOST_TEXT_BYTES, syncNotebook } from './sync';

const server = sharedTestServer();

const stamp = (offsetMs = 0) => new Date(server.clock.now().getTime() + offsetMs).toISOString();
const fresh = () => ({ id: randomUUID(), updatedAt: stamp(-1000), deleted: false });
const anEvent = (more = {}) => ({
  ...fresh(),
  title: 'Points 1',
  date: '2026-10-01',
  eventId: null,
  ...more,
});
const aRun = (event, more = {}) => ({
  ...fresh(),
  ...nextRun(undefined),
  notebookEventId: event.id,
  ...more,
});
const push = (user, body) => user.post('/me/notebook/sync', body);
const pull = async (user, since = '') => (await user.get(`/me/notebook?since=${since}`)).body;

const setTotals = (user, totals) =>
  server.services.db.update(notebooks).set(totals).where(eq(notebooks.userId, user.id));
const totalsOf = async user =>
  (await server.services.db.select().from(notebooks).where(eq(notebooks.userId, user.id)))[0];

test('a guest has no notebook', async () => {
  expect((await server.guest.get('/me/notebook')).status).toBe(401);
  expect((await push(server.guest, {})).status).toBe(401);
});

test('the later version wins in either order, and the reply is what stands', async () => {
  const user = await server.newUser();
  const early = anEvent();
  const late = { ...early, title: 'Renamed 🏁', updatedAt: stamp() };
  for (const [sent, stands] of [
    [early, early],
    [late, late],
    [early, late],
  ]) {
    expect((await push(user, { events: [sent] })).body).toEqual({ events: [stands], runs: [] });
  }
});

test('a stamp in the future becomes now', async () => {
  const user = await server.newUser();
  const { body } = await push(user, { events: [anEvent({ updatedAt: '9999-01-01T00:00:00Z' })] });
  expect(body.events[0].updatedAt).toBe(stamp());
});

test('a cursor gives only what changed, and a repeated request changes nothing', async () => {
  const user = await server.newUser();
  const event = anEvent();
  await push(user, { events: [event] });
  const first = await pull(user);
  expect(first).toMatchObject({ events: [event], full: true, more: false });

  const run = aRun(event);
  await push(user, { events: [event], runs: [run, run] });
  expect(await pull(user, first.cursor)).toMatchObject({ events: [], runs: [run], full: false });
  expect(await pull(user, '2026-01-01')).toMatchObject({ events: [event], full: true });
});

test('another user can neither read nor change a record, even with its ID', async () => {
  const [owner, other] = [await server.newUser(), await server.newUser()];
  const event = anEvent();
  const run = aRun(event, { notes: 'Secret setup' });
  await push(owner, { events: [event], runs: [run] });

  const older = { ...run, notes: '', updatedAt: stamp(-9000) };
  expect((await push(other, { runs: [older] })).body.runs).toEqual([older]);
  await push(other, { events: [{ ...event, deleted: true, updatedAt: stamp() }] });
  expect(JSON.stringify(await pull(other))).not.toContain('Secret');
  expect(await pull(owner)).toMatchObject({ events: [event], runs: [run] });
});

test('syncs at the same moment all reach a phone that pulls between them', async () => {
  const user = await server.newUser();
  const events = Array.from({ length: 20 }, () => anEvent());
  const seen = new Set();
  let cursor;
  const listen = async () => {
    const page = await pull(user, cursor);
    cursor = page.cursor;
    page.events.forEach(event => seen.add(event.id));
  };
  const pushing = Promise.all(events.map(event => push(user, { events: [event] })));
  for (let count = 0; count < 10; count++) await listen();
  await pushing;
  await listen();
  expect(seen.size).toBe(20);
});

test('a bad record or too long a list refuses the request and stores nothing', async () => {
  const user = await server.newUser();
  const event = anEvent();
  for (const runs of [
    [aRun(event, { rawTime: 5 })],
    [aRun(event, { notes: '\ud83d' })],
    Array(9_000).fill({}),
  ]) {
    const { status, body } = await push(user, { events: [event], runs });
    expect(status).toBe(400);
    expect(body.message.length).toBeLessThan(200);
  }
  expect((await pull(user)).events).toEqual([]);
});

test('a full notebook refuses new records, and still takes edits and deletions', async () => {
  const user = await server.newUser();
  const event = anEvent();
  await push(user, { events: [event] });
  await setTotals(user, { recordCount: MOST_NOTEBOOK_RECORDS });
  const run = aRun(event);
  expect((await push(user, { runs: [run] })).status).toBe(409);
  const edits = { events: [{ ...event, updatedAt: stamp() }], runs: [{ ...run, deleted: true }] };
  expect((await push(user, edits)).body).toEqual(edits);
  await user.delete('/account');
});

test('text is counted as it is stored, replaced and purged, and refused past its limit', async () => {
  const user = await server.newUser();
  const event = anEvent({ title: 'Été' });
  const run = aRun(event, { notes: 'Loose', swayRear: 'Soft' });
  await push(user, { events: [event], runs: [run, aRun(event, { notes: 'Gone', deleted: true })] });
  await push(user, { runs: [{ ...run, notes: 'Tight!', updatedAt: stamp() }] });
  expect(await totalsOf(user)).toMatchObject({ recordCount: 3, textBytes: 5 + 10 + 4 });
  server.clock.advance(DELETIONS_KEPT_MS);
  await purgeNotebooks(server.services);
  expect(await totalsOf(user)).toMatchObject({ recordCount: 2, textBytes: 5 + 10 });

  await setTotals(user, { textBytes: 2 * MOST_TEXT_BYTES });
  const refused = aRun(event, { notes: 'One more' });
  expect((await push(user, { runs: [refused] })).body.message).toMatch(/8 MB of text/);
  const edits = [
    { ...run, updatedAt: stamp() },
    { ...refused, deleted: true },
  ];
  expect((await push(user, { runs: edits })).body.runs).toEqual(edits);
});

async function longEvent(notes = '') {
  const user = await server.newUser();
  const event = anEvent();
  const runs = Array.from({ length: 90 }, () => aRun(event, { notes }));
  await push(user, { events: [event], runs });
  const standing = async () => (await pull(user)).runs.filter(run => !run.deleted).length;
  return { user, event, runs, standing };
}

test('runs too many for one transaction follow their event out and back', async () => {
  const { user, event, runs, standing } = await longEvent();
  await push(user, { runs: [{ ...runs[0], deleted: true }] });
  const { cursor } = await pull(user);
  const deletions = [event, ...Array.from({ length: 25 }, () => anEvent())].map(each => ({
    ...each,
    deleted: true,
    updatedAt: stamp(-800),
  }));
  expect((await push(user, { events: deletions, since: cursor })).status).toBe(200);
  expect(await standing()).toBe(0);
  await push(user, { events: [{ ...event, title: 'Renamed', updatedAt: stamp(-600) }] });
  expect(await standing()).toBe(89);

  await push(user, { runs: [{ ...runs[89], updatedAt: stamp() }] });
  await push(user, { events: [{ ...event, deleted: true, updatedAt: stamp(-400) }] });
  expect(await standing()).toBe(89);
  expect((await pull(user)).events).toContainEqual(
    expect.objectContaining({ id: event.id, deleted: false }),
  );
});

test('a deletion that was cut short is finished by the next sync', async () => {
  const { user, event, standing } = await longEvent();
  let slices = 0;
  const failing = { now: () => (++slices > 2 ? expect.unreachable() : server.clock.now()) };
  const events = [{ ...event, deleted: true }];
  await expect(
    syncNotebook({ db: server.services.db, clock: failing }, user.id, { events, runs: [] }),
  ).rejects.toThrow();
  expect(await standing()).toBe(70);
  await push(user, { events: [anEvent()] });
  expect(await standing()).toBe(0);
});

test('long notes make shorter pages, and the download has them all', async () => {
  const { user, runs } = await longEvent('語'.repeat(2000));
  const page = await pull(user);
  expect([page.more, page.runs.length < 50]).toEqual([true, true]);
  expect((await user.get('/me/data')).body.notebook.runs).toEqual(runs);
});

test('deleting an account during its syncs never deadlocks', async () => {
  for (let attempt = 0; attempt < 10; attempt++) {
    const user = await server.newUser();
    await push(user, { events: [anEvent()] });
    const sync = () => push(user, { events: [anEvent()] });
    const [deletion, ...syncs] = await Promise.all([
      user.delete('/account'),
      sync(),
      sync(),
      sync(),
    ]);
    expect(deletion.status).toBe(200);
    for (const { status } of syncs) expect([200, 401, 404]).toContain(status);
  }
});

test('the download holds the notebook, and deleting the account removes it', async () => {
  const user = await server.newUser();
  const event = anEvent();
  const notebook = { events: [event], runs: [aRun(event)] };
  await push(user, notebook);
  expect((await user.get('/me/data')).body.notebook).toEqual(notebook);
  await user.delete('/account');
  const { db } = server.services;
  expect(await db.$count(notebookRecords, eq(notebookRecords.userId, user.id))).toBe(0);
});

test('a deletion is purged 30 days after it arrived, and older cursors get a full copy', async () => {
  const { db } = server.services;
  const user = await server.newUser();
  const [kept, gone] = [anEvent(), anEvent({ updatedAt: '2020-01-01T00:00:00Z' })];
  await push(user, { events: [kept, gone] });
  for (let batch = 0; batch < 6; batch++) {
    await push(user, { runs: Array.from({ length: 100 }, () => aRun(kept)) });
  }
  const before = (await pull(user, (await pull(user)).cursor)).cursor;
  await push(user, { events: [{ ...gone, deleted: true }] });
  const after = (await pull(user, before)).cursor;

  server.clock.advance(DELETIONS_KEPT_MS - 1);
  await purgeNotebooks(server.services);
  expect((await changesSince(db, user.id, before)).events).toHaveLength(1);
  server.clock.advance(1);
  await purgeNotebooks(server.services);

  expect(await changesSince(db, user.id, after)).toMatchObject({ full: false, runs: [] });
  const first = await changesSince(db, user.id, before);
  expect(first).toMatchObject({ full: true, more: true, events: [kept] });
  const second = await changesSince(db, user.id, first.cursor);
  expect(second).toMatchObject({ full: false, more: false });
  expect(first.runs.length + second.runs.length).toBe(600);
});
