import { beforeAll, describe, expect, it } from 'vitest';
import { importEvent, resultsOf } from '../../test/results';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
const others = ['Di Moss', 'Ed Shaw', 'Flo Kim', 'Gus Roy', 'Hal Fox', 'Ivy Orr', 'Jo Nash'];
let cupId;

beforeAll(async () => {
  const AS = [
    ['Ann Lee', '48.500(1)', 'DNF', 51],
    ['Bo Diaz', 50.75],
    ...others.map((name, place) => [name, 52 + place]),
    ['Cy Park', 'DNF'],
  ];
  await importEvent(server, {
    name: 'Round 12',
    date: '2025-06-01',
    region: 'Hill Region',
    classes: { AS: AS.slice(3) },
  });
  await importEvent(server, {
    name: 'Round 2',
    date: '2026-05-01',
    classes: { AS: AS.slice(0, 5) },
  });
  cupId = (
    await importEvent(server, {
      name: 'Côte Cup',
      date: '2026-06-01',
      classes: { AS, BS: [['Kit Ames', 60]] },
    })
  ).eventId;
});

const names = async query =>
  (await server.guest.get(`/events?${query}`)).body.items.map(({ name }) => name);

describe('the event list', () => {
  it('is newest first, in pages', async () => {
    const { body } = await server.guest.get('/events?limit=2');
    expect(body).toMatchObject({
      items: [{ name: 'Côte Cup' }, { name: 'Round 2' }],
      total: 3,
      nextOffset: 2,
    });
    expect((await server.guest.get('/events?offset=2')).body).toMatchObject({
      items: [{ name: 'Round 12' }],
      nextOffset: null,
    });
  });

  it.each([
    ['q=COTE', ['Côte Cup']],
    ['q=round+2', ['Round 2']],
    ['q=round02', ['Round 2']],
    ['q=hill+rou', ['Round 12']],
    ['year=2025', ['Round 12']],
    ['region=hill+region&year=2026', []],
    ['q=&year=&region=', ['Côte Cup', 'Round 2', 'Round 12']],
  ])('filters by %s', async (query, found) => {
    expect(await names(query)).toEqual(found);
  });

  it('offers the years and regions that there are', async () => {
    expect((await server.guest.get('/events/filters')).body).toEqual({
      years: [2026, 2025],
      regions: ['Hill Region', 'Lakeside Region'],
    });
  });
});

describe("a class's results", () => {
  it('score the best penalised run and mark the rest', async () => {
    const results = await resultsOf(server, cupId, 'as');
    expect(results[0]).toMatchObject({
      driverName: 'Ann Lee',
      bestRaw: 48.5,
      cones: 1,
      time: 50.5,
      gap: 0,
      trophy: true,
    });
    expect(results[0].runs.map(({ dnf, counts }) => [dnf, counts])).toEqual([
      [false, true],
      [true, false],
      [false, false],
    ]);
    expect(results[1].gap).toBe(0.25);
    expect(results.at(-1)).toMatchObject({
      driverName: 'Cy Park',
      status: 'dnf',
      bestRaw: null,
      ratingDelta: null,
    });
  });

  it('explain each rating change with parts that add up', async () => {
    for (const { id, ratingDelta } of (await resultsOf(server, cupId, 'AS')).slice(0, -1)) {
      const { rating } = (await server.guest.get(`/results/${id}`)).body;
      const parts = [...rating.opponents, rating.others].reduce(
        (sum, { points }) => sum + points,
        0,
      );
      expect(parts).toBeCloseTo(rating.change, 6);
      expect(Math.abs(rating.change - ratingDelta)).toBeLessThan(1);
      expect(rating.opponents.length + rating.others.count).toBe(8);
    }
  });

  it('give the gap to the last trophy and the file', async () => {
    const fifth = (await resultsOf(server, cupId, 'AS'))[4];
    expect((await server.guest.get(`/results/${fifth.id}`)).body).toMatchObject({
      gapToTrophy: 1,
      fieldSize: 10,
      source: { file: 'Côte Cup.json', format: 'AXR' },
    });
  });

  it("give the driver's summary, as the profile has it", async () => {
    const [{ id, driverId }] = await resultsOf(server, cupId, 'AS');
    const { driver } = (await server.guest.get(`/results/${id}`)).body;
    expect(driver.id).toBe(driverId);
    expect((await server.guest.get(`/drivers/${driverId}`)).body).toMatchObject(driver);
  });

  it.each(['/events/999', '/events/x/results', '/results/1-999', '/results/x'])(
    'answer 404 at %s',
    async path => {
      expect((await server.guest.get(path)).status).toBe(404);
    },
  );
});
