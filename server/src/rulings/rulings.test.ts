import { describe, expect, it } from 'vitest';
import { importEvent, resultsOf, upload } from '../../test/results';
import { sharedTestServer } from '../../test/server';
import { doubtfulPairs } from '../identity/doubtful-pairs';
import { readRulings } from '../identity/stored-rulings';

const server = sharedTestServer();
let days = 0;

/** Each test has events and names of its own, so they share one server. */
async function hold(...names) {
  const date = new Date(Date.UTC(2026, 0, ++days)).toISOString().slice(0, 10);
  const event = { name: `Round ${days}`, date };
  const send = async entrants => {
    const AS = entrants.map((name, place) => [name, 50 + days / 100 + place]);
    const query = eventId ? { replace: eventId } : {};
    eventId = (await importEvent(server, { ...event, classes: { AS } }, query)).eventId;
  };
  let eventId = '';
  await send(names);
  return {
    correct: (...entrants) => send(entrants),
    async importAfresh() {
      await server.operator.delete(`/operator/events/${eventId}`);
      eventId = '';
      await send(names);
    },
    results: () => resultsOf(server, eventId, 'AS'),
    ids: async () => (await resultsOf(server, eventId, 'AS')).map(result => result.driverId),
  };
}

async function rule(request) {
  const { status, body } = await server.operator.post('/operator/rulings', request);
  expect(status, body.message).toBe(200);
  return body;
}
const undo = ({ ruling }) => server.operator.delete(`/operator/rulings/${ruling.id}`);
const profile = async id => (await server.guest.get(`/drivers/${id}`)).body;

describe('a merge', () => {
  it('redirects, moves ratings, takes in later results and can be undone', async () => {
    const [first, second] = [await hold('Ann Birch', 'Bo Ash'), await hold('Ann Elm', 'Bo Ash')];
    const [[birch], [elm]] = [await first.ids(), await second.ids()];
    const apart = (await profile(birch)).rating;
    const merge = await rule({ kind: 'merge', driverId: birch, otherId: elm });
    expect(merge.drivers).toMatchObject([{ id: birch, resultCount: 2 }]);
    expect(await profile(elm)).toMatchObject({ id: birch, events: 2 });
    expect((await profile(birch)).rating).toBeGreaterThan(apart);

    await second.correct('Bo Ash', 'ANN ELM');
    await first.importAfresh();
    await hold('Ann Elm');
    expect((await profile(birch)).events).toBe(3);

    await undo(merge);
    expect(await profile(birch)).toMatchObject({ name: 'Ann Birch', events: 1, rating: apart });
    expect(await profile(elm)).toMatchObject({ id: elm, name: 'Ann Elm', events: 2 });
  });
});

it('merges two of four namesakes, and leaves the others as they were', async () => {
  const sheet = (...towns) =>
    [
      'Class,Driver,Hometown,Time',
      ...towns.map((town, at) => `AS,Jo Teak,"${town}",${40 + towns.length + at}.5`),
    ].join('\n');
  const driversAt = async (date, ...towns) => {
    const { eventId } = (await upload(server, `${date}.csv`, sheet(...towns), { status: 'final' }))
      .body;
    return async () => (await resultsOf(server, eventId)).map(result => result.driverId);
  };
  const events = [
    await driversAt('2025-04-01', 'Avon, OH', 'Kent, WA'),
    await driversAt('2025-05-01', 'Troy, NY'),
    await driversAt('2025-06-01', 'Reno, NV'),
  ];
  const drivers = async () => (await Promise.all(events.map(ids => ids()))).flat();
  const [avon, kent, troy, reno] = await drivers();
  expect(new Set([avon, kent, troy, reno]).size).toBe(4);

  const first = await rule({ kind: 'merge', driverId: avon, otherId: kent });
  events.push(await driversAt('2025-07-01', 'Kent, WA'), await driversAt('2025-08-01', 'Troy, NY'));
  expect(await drivers()).toEqual([avon, avon, troy, reno, avon, troy]);
  const second = await rule({ kind: 'merge', driverId: avon, otherId: troy });
  expect(await drivers()).toEqual([avon, avon, avon, reno, avon, avon]);
  await undo(second);
  await undo(first);
  expect(await drivers()).toEqual([avon, kent, troy, reno, kent, troy]);
});

it('withholds a newcomer who may be a hidden driver, until the operator says', async () => {
  const elsewhere = async (name, region) => {
    const event = {
      name: region,
      date: `2025-09-0${(++days % 9) + 1}`,
      region,
      classes: { AS: [[name, 70 + days]] },
    };
    return (await resultsOf(server, (await importEvent(server, event)).eventId))[0].driverId;
  };
  const [driverId, stranger] = [
    await elsewhere('Robert Sumac', 'North'),
    await elsewhere('Rob Sumac', 'South'),
  ];
  const hide = await rule({ kind: 'hide', driverId });
  const [bob, bobby] = [
    await elsewhere('Bob Sumac', 'East'),
    await elsewhere('Bobby Sumac', 'West'),
  ];
  const names = async () =>
    Promise.all([stranger, bob, bobby].map(async id => (await profile(id)).name));
  expect(await names()).toEqual(['Rob Sumac', 'Name withheld', 'Name withheld']);
  const review = async query =>
    (await server.operator.get(`/operator/drivers/doubtful?${query}`)).body;
  expect((await review('')).items[0].drivers).toMatchObject([{ hidden: true }, { hidden: true }]);
  expect((await review('club=south&season=2025')).total).toBe(3);
  expect((await review('club=south&season=2026')).total).toBe(0);

  await rule({ kind: 'keep-apart', driverId, otherId: bob });
  expect(await names()).toEqual(['Rob Sumac', 'Bob Sumac', 'Name withheld']);
  await undo(hide);
  expect(await names()).toEqual(['Rob Sumac', 'Bob Sumac', 'Bobby Sumac']);
});

it('makes no driver of a placeholder', async () => {
  expect(await (await hold('Unknown Driver', 'Unknown D')).ids()).toEqual([null, null]);
});

describe('a split', () => {
  it('leaves the driver their ID, survives a corrected file and can be undone', async () => {
    const events = [await hold('Cy Oak'), await hold('Cy Oak', 'Di Fir'), await hold('Cy Oak')];
    const [driverId] = await events[0].ids();
    const { results } = (await server.operator.get(`/operator/drivers/${driverId}`)).body;
    const split = await rule({
      kind: 'split',
      driverId,
      resultIds: [results[1].id, results[2].id],
    });
    expect(split.drivers).toMatchObject([{ id: driverId, resultCount: 1 }, { resultCount: 2 }]);
    const otherId = split.drivers[1].id;

    await events[1].correct('Di Fir', 'Oak, Cy');
    expect((await events[1].ids())[1]).toBe(otherId);

    await undo(split);
    expect((await profile(driverId)).events).toBe(3);
    expect((await profile(otherId)).id).toBe((await profile(driverId)).id);
  });

  it('parts two entries of one name in one event, and yields to a later merge', async () => {
    const event = await hold('Ed Yew', 'Ed Yew');
    const [{ driverId }, { id }] = await event.results();
    const otherId = (await rule({ kind: 'split', driverId, resultIds: [id] })).drivers[1].id;
    expect(await event.ids()).toEqual([driverId, otherId]);
    const merge = await rule({ kind: 'merge', driverId, otherId });
    expect(await event.ids()).toEqual([driverId, driverId]);
    await undo(merge);
    expect(await event.ids()).toEqual([driverId, otherId]);
  });
});

it('renames a driver, who is still found under the printed name', async () => {
  const [driverId] = await (await hold('Fay Larch')).ids();
  const rename = await rule({ kind: 'rename', driverId, name: ' Faith  Cedar ' });
  await hold('Fay Larch');
  const found = (await server.guest.get('/drivers?q=fay larch')).body.items;
  expect(found[0]).toMatchObject({ id: driverId, name: 'Faith Cedar' });
  await undo(rename);
  expect((await profile(driverId)).name).toBe('Fay Larch');
});

it('hides a name from every public reply, through any re-import, until undone', async () => {
  const events = [];
  for (let round = 0; round < 3; round++) events.push(await hold('Gus Quillon', 'Hal Pine'));
  const [driverId, rivalId] = await events[0].ids();
  const hide = await rule({ kind: 'hide', driverId });
  await events[0].correct('QUILLON, GUS', 'Hal Pine');
  await events[1].importAfresh();
  await hold('Gus Quillon', 'Hal Pine');

  const results = await events[1].results();
  expect(results[0]).toMatchObject({ driverId, driverName: 'Name withheld', position: 1 });
  for (const path of [
    ...['/drivers?q=quillon', '/drivers?q=gus', '/rankings', `/drivers/${driverId}`],
    ...[`/drivers/${rivalId}`, `/drivers/${rivalId}/compare/${driverId}`],
    ...results.map(({ id }) => `/results/${id}`),
  ]) {
    expect(JSON.stringify((await server.guest.get(path)).body), path).not.toMatch(/quillon/i);
  }
  const found = (await server.operator.get('/operator/drivers?q=quillon')).body.items;
  expect(found).toMatchObject([{ id: driverId, hidden: true }]);

  await undo(hide);
  expect((await profile(driverId)).name).toBe('Gus Quillon');
});

it('lists a doubtful pair with its evidence until the operator settles it', async () => {
  const [[driverId], [otherId]] = [
    await (await hold('Eric Holly')).ids(),
    await (await hold('E. Holly')).ids(),
  ];
  const doubtful = async () =>
    (await server.operator.get('/operator/drivers/doubtful')).body.items.filter(pair =>
      pair.drivers.some(({ id }) => id === driverId),
    );
  expect(await doubtful()).toMatchObject([
    { resemblance: 'similar given name', shared: expect.arrayContaining(['club and car']) },
  ]);
  const { ruling } = await rule({ kind: 'keep-apart', driverId, otherId });
  expect(await doubtful()).toEqual([]);
  expect((await server.operator.get('/operator/rulings')).body.items).toContainEqual(ruling);
});

it('refuses a ruling that makes no sense, and anyone but the operator', async () => {
  const [{ driverId, id }] = await (await hold('Ivy Rowan')).results();
  const before = (await server.operator.get('/operator/rulings')).body;
  for (const [request, status] of [
    [{ kind: 'merge', driverId, otherId: driverId }, 409],
    [{ kind: 'merge', driverId, otherId: '99999' }, 404],
    [{ kind: 'split', driverId, resultIds: [id] }, 409],
    [{ kind: 'split', driverId, resultIds: ['999-0'] }, 404],
    [{ kind: 'rename', driverId, name: '  ' }, 400],
    [{ kind: 'rename', driverId, name: 'Ivy\0' }, 400],
    [{ kind: 'ban', driverId }, 400],
  ]) {
    expect((await server.operator.post('/operator/rulings', request)).status).toBe(status);
  }
  expect((await server.operator.delete('/operator/rulings/99999')).status).toBe(404);
  expect((await server.operator.get('/operator/rulings')).body).toEqual(before);
  expect((await server.guest.get(`/operator/drivers/${driverId}`)).status).toBe(401);
});

it('keeps the review list as it would be if worked out afresh, through each kind of change', async () => {
  const { publisher, db } = server.services;
  const sorted = pairs => pairs.map(({ drivers }) => drivers.map(({ id }) => +id).sort()).sort();
  const counts = [];
  async function compare() {
    const rulings = await readRulings(db);
    const afresh = await publisher.withEvidence(evidence => doubtfulPairs(evidence, rulings));
    const { items } = (await server.operator.get('/operator/drivers/doubtful?limit=200')).body;
    expect(sorted(items)).toEqual(sorted(afresh));
    counts.push(afresh.length);
  }

  const first = await hold('K. Quince');
  await compare();
  const second = await hold('Karen Quince');
  await compare();
  const third = await hold('Kevin Quince');
  await compare();
  const [[initial], [karen], [kevin]] = await Promise.all([first, second, third].map(e => e.ids()));
  const apart = await rule({ kind: 'keep-apart', driverId: initial, otherId: karen });
  await compare();
  await undo(apart);
  await compare();
  const merge = await rule({ kind: 'merge', driverId: initial, otherId: kevin });
  await compare();
  await undo(merge);
  await compare();
  await second.correct('Karen Quince', 'K. Quince');
  await compare();
  expect(counts.slice(1).map((count, at) => Math.sign(count - counts[at]))).toEqual([
    1, 1, -1, 1, -1, 1, -1,
  ]);
});
