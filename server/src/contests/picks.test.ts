import { beforeEach, expect, test } from 'vitest';
import { upload } from '../../test/results';
import { ok } from '../../test/sample-data';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
let [day, date] = [10, ''];
beforeEach(() => void (date = `2026-10-${day++}`));

const LIST = 'Class,Number,First Name,Last Name,Car Model,Member #';
const OTHERS = ['Ann Lee', 'Bo Diaz', 'Cy Park', 'Di Moss'];

const sendList = (rows: string[], file = 'entries.csv') => {
  const others = OTHERS.map((name, at) => `ES,${at + 20},${name.replace(' ', ',')},Miata,`);
  return ok(upload(server, file, [LIST, ...rows, ...others].join('\n'), { date }));
};

function sendResults(status: string, rows: string[]) {
  const others = OTHERS.map((name, at) => `ES,${at + 1},${at + 20},${name},Miata,${55 + at}.1`);
  const head = ['Event,Fall Open', `Date,${date}`, `Status,${status}`];
  const lines = [...head, 'Class,Pos,Number,Driver,Car,Run 1', ...rows, ...others];
  return ok(upload(server, `${status}.csv`, lines.join('\n')));
}

async function contestOn(rows: string[]) {
  const { eventId } = await sendList(rows);
  const lockAt = '2026-10-03T13:00:00Z';
  const { id, classes } = await ok(server.operator.post('/operator/contests', { eventId, lockAt }));
  async function player(classCode: string, name: string) {
    const user = await server.newUser();
    const view = () => ok(user.get(`/contests/${id}`));
    const { driverId } = (await view()).fields
      .find(({ code }) => code === classCode)
      .entrants.find(entrant => entrant.name === name);
    const { updatedAt } = await ok(user.put(`/contests/${id}/picks/${classCode}`, { driverId }));
    const outcome = async () => {
      const { picks, score } = await view();
      return [picks[0].name, picks[0].state, score?.points];
    };
    return { updatedAt, outcome };
  }
  return { id, eventId, classes, player };
}

test('a pick follows a first-timer whom the results call by a nickname', async () => {
  const { player } = await contestOn(['BS,3,Michael,Quill,Supra,700010', 'BS,4,Jo,Shaw,Supra,']);
  const { outcome } = await player('BS', 'Michael Quill');
  await sendResults('live', ['BS,1,4,Jo Shaw,Supra,52.1']);
  expect(await outcome()).toEqual(['Michael Quill', 'entered', 0]);
  await sendResults('final', ['BS,1,3,Mike Quill,Supra,49.1', 'BS,2,4,Jo Shaw,Supra,52.1']);
  expect(await outcome()).toEqual(['Mike Quill', 'first', 1]);
});

test('a pick does not pass to a stranger who takes the car number', async () => {
  const { player } = await contestOn(['BS,3,Gus,Vale,Supra,', 'BS,4,Jo,Shaw,Supra,']);
  const { outcome } = await player('BS', 'Gus Vale');
  await sendResults('final', ['BS,1,3,Ida Nash,Supra,49.1', 'BS,2,4,Jo Shaw,Supra,52.1']);
  expect(await outcome()).toEqual(['Gus Vale', 'withdrew', 0]);
});

test('picks outlast a newer entry list', async () => {
  const { player, eventId } = await contestOn(['BS,3,Gus,Vale,Supra,']);
  const { outcome } = await player('BS', 'Gus Vale');
  const newer = await sendList(['AS,1,Ida,Nash,Elise,', 'BS,3,Gus,Vale,Supra,'], 'entries (1).csv');
  expect(newer.eventId).toBe(eventId);
  await sendResults('final', ['AS,1,1,Ida Nash,Elise,48.1', 'BS,1,3,Gus Vale,Supra,49.1']);
  expect(await outcome()).toEqual(['Gus Vale', 'first', 1]);
});

test("a group that the list joins to its cars' classes is one class to pick in", async () => {
  const { player, classes } = await contestOn(['NSTH,3,Gus,Vale,Golf,', 'NDS,4,Jo,Shaw,Civic,']);
  expect(classes.sort()).toEqual(['ES', 'N']);
  const { outcome } = await player('N', 'Gus Vale');
  await sendResults('final', ['N,1,3,Gus Vale,Golf,49.1', 'N,2,4,Jo Shaw,Civic,52.1']);
  expect(await outcome()).toEqual(['Gus Vale', 'first', 1]);
});

test('a tie that the results broke has one winner, as on a profile', async () => {
  const { player } = await contestOn(['BS,3,Gus,Vale,Supra,', 'BS,4,Jo,Shaw,Supra,']);
  const [gus, jo] = [await player('BS', 'Gus Vale'), await player('BS', 'Jo Shaw')];
  await sendResults('final', ['BS,1,3,Gus Vale,Supra,49.1', 'BS,2,4,Jo Shaw,Supra,49.1']);
  expect(await gus.outcome()).toEqual(['Gus Vale', 'first', 1]);
  expect(await jo.outcome()).toEqual(['Jo Shaw', 'entered', 0]);
});

test.each([{}, { lockAt: '2026-09-01T00:00:00Z' }])(
  'a lock of %j comes after the last pick',
  async to => {
    const { id, player } = await contestOn(['BS,3,Gus,Vale,Supra,']);
    const { updatedAt } = await player('BS', 'Gus Vale');
    const { lockAt } = await ok(server.operator.patch(`/operator/contests/${id}`, to));
    expect(Date.parse(lockAt) - Date.parse(updatedAt)).toBe(1);
    server.clock.advance(1);
    expect((await ok(server.guest.get(`/contests/${id}`))).status).toBe('locked');
  },
);
