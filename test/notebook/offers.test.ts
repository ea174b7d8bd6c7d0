import { beforeEach, expect, test } from 'vitest';
import {
  deleteRecord,
  discardOffer,
  restoreOffers,
  saveRun,
} from '../../app/src/lib/notebook/edits';
import { sharedTestServer } from '../../server/test/server';
import { losingReplies, Phone, working } from './phone';

const server = sharedTestServer();
let a, b, event, run;

const later = () => server.clock.advance(60_000);
const hot = fl => ({ pressuresHot: { fl, fr: null, rl: null, rr: null } });
const restoreAll = phone => phone.notebook.edit(restoreOffers(phone.offers.map(o => o.offer)));
const notes = phone => phone.records.flatMap(record => record.notes ?? []).sort();

async function syncAll(...phones) {
  for (const phone of phones) await phone.sync();
}

beforeEach(async () => {
  const user = await server.newUser();
  a = await new Phone(server.clock, user).start();
  b = await new Phone(server.clock, user).start();
  event = await a.saveEvent();
  run = await a.saveRun(event, { notes: 'first' });
  await syncAll(a, b);
  later();
});

test('saving with nothing changed stamps nothing, and erases no edit', async () => {
  await a.saveRun(event, { ...run, notes: 'real edit' });
  later();
  await b.saveRun(event, run);
  await b.saveEvent(event);
  expect(b.pending).toEqual([]);
  await syncAll(a, b);
  expect(notes(b)).toEqual(['real edit']);
});

test.each(['ab', 'ba'])('the later edit wins, and the other is offered back (%s)', async order => {
  await a.saveRun(event, { ...run, ...hot(36), notes: 'pushes' });
  later();
  await b.saveRun(event, { ...run, cones: 2 });
  const [first, second] = order === 'ab' ? [a, b] : [b, a];
  await syncAll(first, second, first);
  expect(a.get(run.id)).toMatchObject({ cones: 2, ...hot(null), notes: 'first' });
  expect(first.offers).toEqual([]);

  await second.notebook.eraseIfSynced();
  await second.start();
  expect(second.offers).toMatchObject([{ fields: ['pressuresHot.fl', 'notes'] }]);
  await restoreAll(second);
  await syncAll(second, first);
  expect(first.get(run.id)).toMatchObject({ cones: 2, ...hot(36), notes: 'pushes' });
  expect([a.offers, b.offers]).toEqual([[], []]);
});

test('what arrives under an open editor stays, unless it is typed over: then it is offered', async () => {
  await a.saveRun(event, { ...run, ...hot(36), notes: 'pushes' });
  await syncAll(a, b);
  await b.notebook.edit(saveRun({ ...run, notes: 'loose' }, event, run));
  await b.sync();
  expect(b.get(run.id)).toMatchObject({ ...hot(36), notes: 'loose' });
  expect(b.offers).toMatchObject([{ fields: ['notes'], offer: { record: { notes: 'pushes' } } }]);
});

test('a phone is not offered its own version, whose reply was lost', async () => {
  await a.saveRun(event, { ...run, notes: 'second' });
  a.network = losingReplies;
  await expect(a.sync()).rejects.toThrow();
  await a.saveRun(event, { ...run, notes: 'third' });
  a.network = working;
  await a.sync();
  expect([notes(a), a.offers]).toEqual([['third'], []]);
});

test.each(['ab', 'ba'])(
  'an event that returns brings the runs deleted with it (%s)',
  async order => {
    const spoiled = await a.saveRun(event, { notes: 'deleted by itself' });
    for (const text of '23456') await a.saveRun(event, { notes: text });
    await syncAll(a, b);
    await a.notebook.edit(deleteRecord(spoiled.id));
    later();
    await a.notebook.edit(deleteRecord(event.id));
    later();
    await b.saveEvent({ ...event, title: 'Renamed' });
    await syncAll(...(order === 'ab' ? [a, b, a] : [b, a, b]));
    expect(notes(a)).toEqual([...'23456', 'first']);
    expect([b.records, a.offers, b.offers]).toEqual([a.records, [], []]);
  },
);

test.each(['ab', 'ba'])('runs that a deletion never saw can be restored (%s)', async order => {
  for (const text of '234') await a.saveRun(event, { notes: text });
  later();
  await b.notebook.edit(deleteRecord(event.id));
  const [first, second] = order === 'ab' ? [a, b] : [b, a];
  await syncAll(first, second, first);
  expect([a.records, b.records, first.offers]).toEqual([[], [], []]);
  expect(second.offers).toHaveLength(3);

  later();
  await restoreAll(second);
  await syncAll(second, first);
  expect([notes(first), second.offers]).toEqual([[...'234', 'first'], []]);
});

test('a discarded offer leaves nothing behind', async () => {
  await a.saveRun(event, { ...run, notes: 'unsent' });
  later();
  await b.notebook.edit(deleteRecord(event.id));
  await syncAll(b, a);
  await a.notebook.edit(discardOffer(a.offers[0].offer));
  await a.sync();
  expect(a.state.entries.size).toBe(0);
});

test('deleting an event offers back none of the unsent runs that the driver saw in it', async () => {
  await a.saveRun(event, { notes: 'unsent' });
  await a.saveRun(event, { rawTime: 5 });
  await a.notebook.edit(deleteRecord(event.id));
  await a.sync();
  expect([...a.state.entries.values()]).toEqual([]);
});

test('a restored run stands, however slow the phone that restores it', async () => {
  a.skewMs = -3_600_000;
  await a.saveRun(event, { ...run, notes: 'unsent' });
  await b.notebook.edit(deleteRecord(event.id));
  await syncAll(b, a);
  await restoreAll(a);
  await b.saveEvent({ ...event, title: 'Back again' });
  await syncAll(b, a, b);
  expect(notes(b)).toEqual(['unsent']);
});
