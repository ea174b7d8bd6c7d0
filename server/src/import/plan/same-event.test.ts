import { beforeEach, describe, expect, it } from 'vitest';
import { deleteEveryEvent, resultsOf, upload } from '../../../test/results';
import { sharedTestServer } from '../../../test/server';
import { Chance } from '../../demo/chance';

const server = sharedTestServer();
beforeEach(() => deleteEveryEvent(server));

const NAMES = [
  'Ann Lee',
  'Bo Diaz',
  'Cy Park',
  'Di Moss',
  'Ed Shaw',
  'Flo Nash',
  'Gil Orr',
  'Hal Voss',
  'Ida Kerr',
  'Jo Tate',
];
const TITLE = 'Event,Points 9\nDate,2026-05-03\n';
const TOLD = { name: 'Points 9', date: '2026-05-03' };

/** Two runs each. `pace` sets every time, and `coned` is the run that takes a cone. */
function sheet({ title = TITLE, drivers = 10, pace = 0.137, shift = 0, coned = 0 } = {}) {
  const rows = NAMES.slice(0, drivers).map((name, row) => {
    const run = n => `${(50 + shift + pace * (row * 2 + n)).toFixed(3)}${n === coned ? '+1' : ''}`;
    return `AS,${name},${run(1)},${run(2)}`;
  });
  return `${title}Class,Driver,Run 1,Run 2\n${rows.join('\n')}`;
}
const lettered = n => `O${[...`${n}`].map(digit => 'bcdfghjklm'[digit]).join('a')}on`;
/** 360 runs fall within five seconds, so any two such files share many times. */
function crowd(seed, runsEach = 6) {
  const chance = new Chance(seed);
  const runs = () => Array.from({ length: runsEach }, () => chance.between(50, 55).toFixed(2));
  const rows = Array.from(
    { length: 360 / runsEach },
    (_, at) => `AS,Pat ${lettered(at)},${runs()}`,
  );
  return `${TITLE}Class,Driver,R1,R2,R3,R4,R5,R6\n${rows.join('\n')}`;
}
const list = (title, names = NAMES) =>
  `${title}Class,Driver\n${names.map(name => `AS,${name}`).join('\n')}`;
const send = async (file, text, query = {}) => (await upload(server, file, text, query)).body;
const tiny = { drivers: 2 };
const bare = { title: '', drivers: 2 };
const live = `${TITLE}Status,live\n`;

describe('a corrected file replaces its event', () => {
  it.each([
    [
      'one time of a tiny event',
      ['a.csv', sheet(tiny)],
      ['b.csv', sheet(tiny).replace('50.137', '49.000')],
    ],
    ['every time by one amount, renamed', ['a.csv', sheet()], ['b.csv', sheet({ shift: 0.5 })]],
    [
      'every time but no cone, renamed',
      ['a.csv', sheet({ coned: 1 })],
      ['b.csv', sheet({ coned: 1, pace: 0.211 })],
    ],
    [
      'every name',
      ['a.csv', sheet()],
      [
        'a.csv',
        sheet()
          .replace(/AS,(\w+)/g, 'AS,$1 X.')
          .replace('Ann X.', 'Ann'),
      ],
    ],
    ['a driver added', ['a.csv', sheet(tiny)], ['b.csv', sheet({ drivers: 3 })]],
    ['a driver removed', ['a.csv', sheet(tiny)], ['b.csv', sheet({ drivers: 1 })]],
    [
      'no title, renamed',
      ['2026-05-03-a.csv', sheet(bare)],
      ['2026-05-03-a v2.csv', sheet(bare).replace('50.137', '49.000')],
    ],
    [
      'only its date',
      ['a.csv', sheet(bare), TOLD],
      ['a.csv', sheet(bare), { ...TOLD, date: '2026-06-07' }],
    ],
  ])('%s', async (_change, first, second) => {
    const { eventId } = await send(first[0], first[1], first[2]);
    expect(await send(second[0], second[1], second[2])).toMatchObject({
      outcome: 'replaced',
      eventId,
    });
  });

  it('and a renamed copy with no title changes nothing', async () => {
    await send('2026-05-03-a.csv', sheet(bare));
    expect(await send('2026-05-03-a (1).csv', sheet(bare))).toMatchObject({ outcome: 'unchanged' });
  });
});

describe('another event never overwrites one', () => {
  const other = { pace: 0.211, coned: 2 };
  it.each([
    [
      'a stale title with a date given',
      ['a.csv', sheet()],
      ['a.csv', sheet({ pace: 0.211 }), { date: '2026-06-07' }],
    ],
    [
      "last month's file sent by mistake",
      ['a.csv', sheet({ title: '' }), TOLD],
      ['a.csv', sheet({ title: '' }), { name: 'Points 10', date: '2026-06-07' }],
    ],
    [
      "another club's entry list",
      ['2026-05-03-entries.csv', list('', NAMES.slice(0, 5))],
      ['2026-05-03-entries.csv', list('', NAMES.slice(5))],
    ],
    [
      "the next round's entry list",
      ['pm.csv', list(TITLE.replace('9', '10'))],
      ['am.csv', sheet()],
    ],
  ])('%s', async (_case, first, second) => {
    await send(first[0], first[1], first[2]);
    expect(await send(second[0], second[1], second[2])).toMatchObject({ outcome: 'added' });
    expect((await server.guest.get('/events')).body.items).toHaveLength(2);
  });

  const blank = text => `${text}\n${NAMES.map(name => `BS,${name} Jr.,DNS,DNS`).join('\n')}`;
  const oneCone = text => text.replace(/(Ann Lee,[\d.]+)/, '$1+1');
  const oneRun = time => `${TITLE}Class,Driver,Run 1\nAS,Ann Lee,${time}`;
  const early = `${live}Class,Driver,Run 1\n${NAMES.map(name => `AS,${name},${name === 'Ann Lee' ? 61 : ''}`).join('\n')}`;
  const afternoon = sheet({ pace: 0.211 });
  it.each([
    ['other times and cones', sheet({ coned: 1 }), sheet(other)],
    ['other times and no cones', sheet(), afternoon],
    ['other times and one cone alike', oneCone(sheet()), oneCone(afternoon)],
    ['other times and the same absentees', blank(sheet()), blank(afternoon)],
    ['other times while the morning is live', sheet({ title: live }), sheet(other)],
    ['another lone run', oneRun(50), oneRun(51)],
    ['a large field timed to the hundredth', crowd(1), crowd(2)],
    ['the same with one run each', crowd(1, 1), crowd(2, 1)],
    ['a live page that has started again', sheet({ title: live }), early],
  ])('and asks about %s under one title', async (_case, first, second) => {
    const { eventId } = await send('a.csv', first);
    const before = await resultsOf(server, eventId);
    expect((await send('b.csv', second)).message).toMatch(
      new RegExp(`second session.*--replace ${eventId}.*--name`),
    );
    expect(await send('a.csv', second, { name: 'Afternoon' })).toMatchObject({ outcome: 'added' });
    expect(await send('a.csv', first)).toMatchObject({ outcome: 'unchanged', eventId });
    const times = results => results.map(({ runs }) => runs);
    expect(times(await resultsOf(server, eventId))).toEqual(times(before));
  });

  it('and asks about other times under a name that the operator gave twice', async () => {
    const { eventId } = await send('am.csv', sheet(bare), TOLD);
    const second = sheet({ ...bare, pace: 0.211 });
    expect((await send('pm.csv', second, TOLD)).message).toContain(`--replace ${eventId}`);
  });

  it('and asks about other times on one day where neither file has a title', async () => {
    const { eventId } = await send('2026-05-03-a.csv', sheet(bare));
    const retimed = await send('2026-05-03-a-fixed.csv', sheet({ ...bare, pace: 0.211 }));
    expect(retimed.message).toContain(`--replace ${eventId}`);
  });

  it('and asks about a small part of the event', async () => {
    const { eventId } = await send('a.csv', sheet());
    expect((await send('a.csv', sheet({ drivers: 4 }))).message).toContain(`--replace ${eventId}`);
    expect(await resultsOf(server, eventId)).toHaveLength(10);
  });
});
