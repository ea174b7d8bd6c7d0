import { ownerOf } from '@autocross/rules/account';
import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { deleteRecord } from '../../app/src/lib/notebook/edits';
import { purgeNotebooks } from '../../server/src/notebook/purge';
import { ok } from '../../server/test/sample-data';
import { sharedTestServer } from '../../server/test/server';
import { byId, DAY_MS, Phone, working } from './phone';

const server = sharedTestServer();
let user, a, b, event, run, backup;

const later = () => server.clock.advance(60_000);
const newPhone = (caller = user) => new Phone(server.clock, caller).start();
const pushed = phone =>
  phone.sent.flatMap(({ body }) => (body ? [...body.events, ...body.runs] : []));
const ownerName = async caller => ownerOf((await caller.get('/me')).body);

async function backUp() {
  const file = await ok(server.operator.get('/operator/backup'));
  later();
  return file;
}

async function restore(file = backup) {
  await ok(server.operator.post('/operator/restore?replace=true', file));
  later();
}

async function syncAll(...phones) {
  for (const phone of phones) await phone.sync();
}

async function onServer(caller = user) {
  const phone = await newPhone(caller);
  await phone.sync();
  return phone.records;
}

async function purge() {
  server.clock.advance(31 * DAY_MS);
  await purgeNotebooks(server.services);
}

beforeEach(async () => {
  user = await server.newUser();
  [a, b] = [await newPhone(), await newPhone()];
  event = await a.saveEvent();
  run = await a.saveRun(event, { notes: 'first' });
  await syncAll(a, b);
  backup = await backUp();
});

test('what is newer than the backup is sent again, and nothing else is', async () => {
  const added = await a.saveRun(event);
  const edited = await a.saveRun(event, { ...run, notes: 'second' });
  await a.sync();
  await restore();
  a.sent = [];
  await syncAll(a, a, b);
  expect(new Set(pushed(a))).toEqual(new Set([added, edited]));
  expect(b.records).toEqual([event, added, edited].sort(byId));
  expect([a.pending, a.offers]).toEqual([[], []]);
});

test.each(['ab', 'ba'])('the later edit wins, and each gets what it missed (%s)', async order => {
  await a.saveRun(event, { ...run, notes: 'earlier' });
  const ofA = await a.saveRun(event);
  await a.sync();
  later();
  const latest = await b.saveRun(event, { ...run, notes: 'later' });
  const ofB = await b.saveRun(event);
  await b.sync();
  await restore();
  await syncAll(...(order === 'ab' ? [a, b, a] : [b, a, b]));
  const expected = [event, latest, ofA, ofB].sort(byId);
  expect([a.records, b.records, await onServer()]).toEqual([expected, expected, expected]);
});

test('a deletion made after the restore beats what is sent again', async () => {
  await a.saveRun(event);
  await a.sync();
  await restore();
  await b.notebook.edit(deleteRecord(event.id));
  await syncAll(b, a);
  expect([a.records, await onServer()]).toEqual([[], []]);
});

test('what waits to be sent again outlasts a restart and a sign-out', async () => {
  const added = await a.saveRun(event);
  await a.sync();
  await restore();
  a.network = async ({ body }, deliver) => (body ? { status: 503 } : deliver());
  await expect(a.sync()).rejects.toThrow();
  await a.notebook.eraseIfSynced();
  await a.start();
  expect(a.pending).toEqual([added]);
});

test('one backup restored twice is noticed twice, even between a push and its pull', async () => {
  await restore();
  await a.sync();
  const added = await a.saveRun(event);
  a.network = async (_request, deliver) => {
    a.network = working;
    return deliver().finally(restore);
  };
  await a.sync();
  expect(await onServer()).toContainEqual(added);
});

test('a notebook begun after the backup comes back whole, over several pages', async () => {
  const late = await server.newUser();
  const file = await backUp();
  const phone = await newPhone(late);
  const { id } = await phone.saveEvent();
  const runs = Array.from({ length: 510 }, () => ({
    ...run,
    id: randomUUID(),
    notebookEventId: id,
  }));
  await phone.queue(runs);
  await phone.sync();
  const twin = await newPhone(late);
  await twin.sync();
  const added = await twin.saveRun(twin.get(id));
  await twin.sync();
  await restore(file);
  await syncAll(phone, twin);
  expect(await onServer(late)).toEqual([...phone.records, added].sort(byId));
  expect(twin.records).toHaveLength(512);
});

test('a phone whose first sync was cut short loses nothing', async () => {
  const phone = await newPhone();
  const added = await phone.saveEvent();
  phone.network = async ({ body }, deliver) =>
    !body && pushed(phone).length ? { status: 0 } : deliver();
  await expect(phone.sync()).rejects.toThrow();
  await restore();
  phone.network = working;
  await phone.sync();
  expect(await onServer()).toContainEqual(added);
});

test('a browser tab also sends what a closed tab had synced', async () => {
  const tab = new Phone(server.clock, user);
  tab.storage = a.storage;
  await tab.start();
  const added = await tab.saveRun(event);
  await tab.sync();
  await restore();
  await a.sync();
  expect(await onServer()).toContainEqual(added);
});

test('a phone that slept through a restore and a purge still sends what was lost', async () => {
  const added = await a.saveRun(event);
  await a.sync();
  await restore();
  const { id } = await b.saveRun(event);
  await b.notebook.edit(deleteRecord(id));
  await b.sync();
  await purge();
  await a.sync();
  expect(await onServer()).toEqual([event, run, added].sort(byId));
});

test('on a restored server, an ordinary stale cursor brings back no purged run', async () => {
  await restore();
  await syncAll(a, b);
  await a.notebook.edit(deleteRecord(run.id));
  await a.sync();
  await purge();
  await b.sync();
  expect([b.records, await onServer()]).toEqual([[event], [event]]);
});

test('whoever is given a lost account’s ID neither sees nor sends its notebook', async () => {
  const survivor = await ownerName(user);
  const lost = await server.newUser();
  const lostOwner = await ownerName(lost);
  const phone = await new Phone(server.clock, lost).start(lostOwner);
  await phone.saveEvent({ title: 'Synced' });
  await phone.sync();
  await phone.saveEvent({ title: 'Pending' });
  await restore();
  expect(await ownerName(user)).toBe(survivor);

  const heir = await server.newUser();
  expect(heir.id).toBe(lost.id);
  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });
  phone.caller = heir;
  await phone.start(await ownerName(heir));
  await phone.sync();
  expect([phone.records, await onServer(heir)]).toEqual([[], []]);
  expect((await phone.start(lostOwner)).records).toHaveLength(2);
});
