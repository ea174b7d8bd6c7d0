import { expect, test } from 'vitest';
import { NotStoredError } from '../../app/src/lib/notebook/local-notebook';
import { receive } from '../../app/src/lib/notebook/reconcile';
import { Phone } from './phone';

const clock = { now: () => new Date('2026-10-01T12:00:00Z') };
const newPhone = (fields = {}, owner?) =>
  Object.assign(new Phone(clock, null), fields).start(owner);

test('the first stored format opens', async () => {
  const phone = await newPhone();
  const record = {
    id: '00000000-0000-4000-8000-000000000001',
    title: 'Points 1',
    date: '2026-10-01',
    eventId: null,
    updatedAt: '2026-10-01T12:00:00.000Z',
    deleted: false,
  };
  await phone.saveEvent({ id: record.id });
  const [[key, value]] = phone.storage.values;
  expect(key).toBe('autocross.notebook.owner.57');
  expect(JSON.parse(value)).toEqual({ version: 1, value: [{ record, pendingSync: true }] });
  expect((await phone.start()).pending).toEqual([record]);
});

test('a save that storage refuses fails, and changes nothing', async () => {
  const phone = await newPhone();
  const event = await phone.saveEvent();
  phone.storage.isFull = true;
  await expect(phone.saveRun(event)).rejects.toThrow(NotStoredError);
  expect(phone.records).toEqual([event]);
});

test.each(['{"version":2,"value":[]}', '{"vers'])('%s is never written over', async text => {
  const phone = await newPhone();
  phone.storage.values.set('autocross.notebook.owner.7', text);
  await phone.start();
  expect(phone.state.status).toBe('unreadable');
  await expect(phone.saveEvent()).rejects.toThrow(NotStoredError);
  expect([...phone.storage.values.values()]).toEqual([text]);
});

test("one user's entries are not another's, and erasing takes only theirs", async () => {
  const first = await newPhone();
  const event = await first.saveEvent();
  const second = await newPhone({ storage: first.storage }, 'another');
  expect(second.records).toEqual([]);
  await second.saveEvent();
  await second.notebook.erase();
  await expect(second.saveEvent()).rejects.toThrow(NotStoredError);
  expect(first.storage.values.size).toBe(1);
  expect((await first.start()).records).toEqual([event]);
});

test('signing out keeps a copy that has something pending', async () => {
  const phone = await newPhone();
  const event = await phone.saveEvent();
  await phone.notebook.eraseIfSynced();
  expect((await phone.start()).pending).toEqual([event]);
});

test("two browser tabs do not write over each other's unsent entries", async () => {
  const one = await newPhone();
  const two = await newPhone({ storage: one.storage });
  const event = await one.saveEvent();
  for (let count = 0; count < 100; count++) await [one, two][count % 2].saveRun(event);
  const mine = await one.saveRun(event, { notes: 'unsent' });
  await two.notebook.change(entries => receive(entries, [{ ...mine, notes: 'from the server' }]));
  await one.start();
  expect(one.pending).toHaveLength(102);
  expect(one.get(mine.id).notes).toBe('unsent');
});

test('a save rewrites one small value, however long the notebook', async () => {
  const phone = await newPhone();
  const event = await phone.saveEvent();
  for (let count = 0; count < 1000; count++) await phone.saveRun(event);
  const before = new Map(phone.storage.values);
  await phone.saveRun(event);
  const rewritten = [...phone.storage.values].filter(([key, value]) => before.get(key) !== value);
  expect(rewritten).toHaveLength(1);
  expect(JSON.parse(rewritten[0][1]).value.length).toBeLessThan(40);
});
