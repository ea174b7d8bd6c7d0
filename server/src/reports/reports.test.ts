import { beforeAll, expect, test } from 'vitest';
import { axrFile, type Entry } from '../../../e2e/support/events';
import type { Caller } from '../../test/caller';
import { everyRow, ok, signUp } from '../../test/sample-data';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
let lakeside: Caller;

let day = 0;
async function importEvent(names: string[], region = 'Lakeside'): Promise<string> {
  const date = new Date(Date.UTC(2026, 0, (day += 7))).toISOString().slice(0, 10);
  const AS = names.map((name, at): Entry => [name, 40 + at + day / 100, 'DNF']);
  const file = axrFile({ name: `Round ${day}`, date, region, classes: { AS } });
  return (await ok(server.operator.post('/operator/events?file=r', Buffer.from(file)))).eventId;
}

const idOf = async (name: string) => (await ok(server.guest.get(`/drivers?q=${name}`))).items[0].id;
const holderOf = async (id: string) => (await ok(server.guest.get(`/results/${id}`))).driverId;
const queue = async (as = server.operator, query = '') =>
  (await ok(as.get(`/operator/reports?${query}`))).items;
const queued = async (id: string, as?: Caller) =>
  (await queue(as)).find((item: { id: string }) => item.id === id);
const rule = (id: string, ruling: string, reply?: string, as = server.operator) =>
  as.post(`/operator/reports/${id}/ruling`, { ruling, reply });
const latest = async (user: Caller) => (await ok(user.get('/me/reports'))).items[0];

async function claiming(name: string) {
  const user = await signUp(server, `${name.replace(' ', '.')}@example.org`);
  const driverId = await idOf(name);
  await ok(user.put('/me/driver', { driverId }));
  return { user, driverId };
}

beforeAll(async () => {
  lakeside = await server.newOperator('Lakeside');
});

test('a result that is not mine stays until it is split off, and undoing reopens the report', async () => {
  await importEvent(['Ann Lee', 'Bo Dean']);
  const resultId = `${await importEvent(['Ann Lee', 'Bo Dean'])}-0`;
  const { user, driverId } = await claiming('Ann Lee');
  const { reports: _, ...before } = await everyRow(server.services.db);
  const { id } = await ok(user.post('/me/reports', { kind: 'not-mine', resultId }));
  expect(await everyRow(server.services.db)).toMatchObject(before);

  const item = await queued(id, lakeside);
  expect(item).toMatchObject({
    remedy: 'split',
    printed: { id: resultId, name: 'Ann Lee' },
    detail: { position: 1 },
    dossiers: [{ id: driverId, resultCount: 2 }],
    notes: [expect.stringContaining('has claimed')],
  });
  expect(JSON.stringify(item)).not.toContain('example.org');

  expect((await rule(id, 'hide')).status).toBe(409);
  const { rulingId } = await ok(rule(id, 'split', 'Thanks.', lakeside));
  expect(await holderOf(resultId)).not.toBe(driverId);
  expect(await latest(user)).toMatchObject({ ruling: 'split', reply: 'Thanks.' });
  expect((await rule(id, 'decline', 'No.')).status).toBe(409);
  expect((await queue(lakeside, 'status=settled'))[0].id).toBe(id);

  await ok(server.operator.delete(`/operator/rulings/${rulingId}`));
  expect(await latest(user)).toMatchObject({ ruling: null, reply: '' });
  expect(await queued(id)).toBeDefined();
});

test("another profile is merged with the claimed one, by the owner when it is another club's", async () => {
  await importEvent(['Cy Marsh']);
  const resultId = `${await importEvent(['Cy Tolliver'], 'Hilltop')}-0`;
  const report = { kind: 'also-me', driverId: await holderOf(resultId) };
  expect((await (await server.newUser()).post('/me/reports', report)).status).toBe(409);
  const { user, driverId } = await claiming('Cy Marsh');
  expect((await user.post('/me/reports', { ...report, driverId })).status).toBe(409);
  const { id } = await ok(user.post('/me/reports', report));
  await ok(user.put('/me/driver', { driverId: null }));

  expect(await queued(id, lakeside)).toBeUndefined();
  expect((await rule(id, 'merge', '', lakeside)).status).toBe(403);
  expect((await queued(id)).dossiers).toMatchObject([{ name: 'Cy Tolliver' }, { id: driverId }]);
  await ok(rule(id, 'merge'));
  expect((await ok(server.guest.get(`/drivers/${driverId}`))).id).toBe(await holderOf(resultId));
});

test('a withheld name leaves the reports too, and a second request for it is granted as it is', async () => {
  await importEvent(['Di Quill']);
  const { user, driverId } = await claiming('Di Quill');
  const other = await server.newUser();
  const report = { kind: 'withhold', driverId };
  const first = await ok(user.post('/me/reports', report));
  const second = await ok(other.post('/me/reports', report));
  expect((await queued(second.id)).notes).toEqual(['The reporter has not claimed this profile.']);
  await ok(rule(first.id, 'hide'));
  expect(await ok(rule(second.id, 'hide'))).toMatchObject({ ruling: 'hide', rulingId: null });
  expect(JSON.stringify(await ok(other.get('/me/reports')))).not.toContain('Quill');
  expect((await user.post('/me/reports', report)).status).toBe(409);
});

test('a ruling that cannot be made leaves the report open', async () => {
  const resultId = `${await importEvent(['Ed Only'])}-0`;
  const user = await server.newUser();
  const { id } = await ok(user.post('/me/reports', { kind: 'not-mine', resultId }));
  expect((await queued(id)).notes[1]).toMatch(/only result/);
  expect((await rule(id, 'split')).body.message).toMatch(/Leave at least one/);
  expect((await latest(user)).ruling).toBeNull();
});

test("a wrong result needs words, which stay text, and goes to its event's club", async () => {
  await importEvent(['Flo Tern'], 'Hilltop');
  const eventId = await importEvent(['Flo Tern']);
  const user = await server.newUser();
  const report = { kind: 'wrong-result', resultId: `${eventId}-0` };
  for (const words of [undefined, ' \n', 'x'.repeat(1_001)])
    expect((await user.post('/me/reports', { ...report, words })).status).toBe(400);
  const words = `<img src=x> '); =SUM(A1) 🏁`;
  const { id } = await ok(
    user.post('/me/reports', { ...report, words: `${words}\u0000\u001b[2J` }),
  );
  expect(await queued(id, lakeside)).toMatchObject({ words, dossiers: [], printed: null });

  await ok(server.operator.delete(`/operator/events/${eventId}`));
  expect(await queued(id, lakeside)).toMatchObject({ result: null, detail: null });
  expect((await rule(id, 'decline')).status).toBe(400);
  await ok(rule(id, 'decline', 'The event is gone.', lakeside));
  expect(await latest(user)).toMatchObject({ ruling: 'decline', reply: 'The event is gone.' });
});

test('a double tap makes one report, and the 21st of a day is refused', async () => {
  const eventId = await importEvent([...'abcdefghijklmnopqrstu'].map(c => `Gus V${c.repeat(5)}`));
  const user = await server.newUser();
  const send = (row: number) =>
    user.post('/me/reports', { kind: 'not-mine', resultId: `${eventId}-${row}` });
  const [one, two] = await Promise.all([ok(send(0)), ok(send(0))]);
  expect(two.id).toBe(one.id);
  const replies = await Promise.all(Array.from({ length: 20 }, (_, row) => send(row + 1)));
  expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  expect((await ok(user.get('/me/reports'))).items).toHaveLength(20);
});

test('reports are in the data download, and go with the account while the ruling stays', async () => {
  await importEvent(['Hal Wynn']);
  const { user, driverId } = await claiming('Hal Wynn');
  const { id } = await ok(user.post('/me/reports', { kind: 'withhold', driverId, words: 'Shy.' }));
  await ok(rule(id, 'hide'));
  expect((await ok(user.get('/me/data'))).reports).toMatchObject([{ words: 'Shy.' }]);
  await ok(user.delete('/account'));
  expect(JSON.stringify(await everyRow(server.services.db))).not.toContain('Shy.');
  expect((await ok(server.guest.get('/drivers?q=Wynn'))).items).toEqual([]);
});
