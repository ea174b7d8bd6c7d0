import { beforeAll, describe, expect, it } from 'vitest';
import { importEvent } from '../../test/results';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
const get = async path => (await server.guest.get(path)).body;

const GIVEN = ['Avery', 'Blake', 'Casey', 'Drew', 'Emery', 'Flynn', 'Harper', 'Jules'];
const LAST = ['Reed', 'Reyes', 'Renner', 'Redgrave', 'Remington', 'Revell', 'Rexford', 'Reznik'];
const field = GIVEN.flatMap(given => LAST.map(last => `${given} ${last}`));

beforeAll(async () => {
  server.clock.set(new Date('2026-07-01T12:00:00Z'));
  for (const month of ['04', '05', '06']) {
    const classes = {
      AS: field.slice(0, 60).map((name, at) => [name, 50 + at]),
      BS: field.slice(60).map((name, at) => [name, 50 + at]),
    };
    await importEvent(server, { name: `Round ${month}`, date: `2026-${month}-01`, classes });
  }
});

describe('GET /drivers', () => {
  it('gives a guest the driver with rank and region', async () => {
    const { items } = await get('/drivers?q=reed+avrey');
    expect(items[0]).toMatchObject({
      name: 'Avery Reed',
      region: 'Lakeside Region',
      rank: 1,
      rankedCount: 64,
      events: 3,
      winRate: 1,
      match: { marks: ['reed', 'avery'] },
    });
  });

  it.each([
    ['', 50],
    ['&limit=5', 5],
    ['&limit=999', 50],
  ])('limits %s to %i', async (limit, count) => {
    const { items, more } = await get(`/drivers?q=re${limit}`);
    expect([items.length, more]).toEqual([count, true]);
  });

  it.each(['', '?q=', '?q=r', '?q=+r+', '?q=re&q=ed'])('refuses "%s"', async query => {
    const { status, body } = await server.guest.get(`/drivers${query}`);
    expect([status, body.message]).toEqual([400, 'Type at least 2 characters.']);
  });

  it.each(['%%', `"' or 1=1 --`, '🏁🏁', '\0\0', 'lorem ipsum '.repeat(400)])(
    'finds nobody for nonsense %#',
    async query => {
      expect(await get(`/drivers?q=${encodeURIComponent(query)}`)).toEqual({
        items: [],
        more: false,
        clubs: [],
      });
    },
  );

  it('finds a driver as soon as the import returns, and not once the event is deleted', async () => {
    const classes = { CS: [['Noor Quist', 50]] };
    const { eventId } = await importEvent(server, { name: 'Extra', date: '2026-06-20', classes });
    expect((await get('/drivers?q=quist')).items).toMatchObject([
      { name: 'Noor Quist', rank: null },
    ]);
    await server.operator.delete(`/operator/events/${eventId}`);
    expect((await get('/drivers?q=quist')).items).toEqual([]);
  });
});

describe('GET /rankings', () => {
  it('pages both ways', async () => {
    const [first, last] = [await get('/rankings'), await get('/rankings?offset=50')];
    expect(first).toMatchObject({ total: 64, previousOffset: null, nextOffset: 50 });
    expect(last).toMatchObject({ offset: 50, previousOffset: 0, nextOffset: null });
    const places = [...first.items, ...last.items].map(({ place }) => place);
    expect(places).toEqual(field.map((_, at) => at + 1));
  });

  it('opens at the page that holds a driver, or at the top for one who is not listed', async () => {
    const [{ id }] = (await get('/rankings?offset=37')).items;
    expect(await get(`/rankings?driver=${id}&limit=10`)).toMatchObject({ offset: 30 });
    expect(await get(`/rankings?driver=${id}&class=XX`)).toMatchObject({ offset: 0, total: 0 });
    expect(await get('/rankings?driver=nobody')).toMatchObject({ offset: 0, total: 64 });
  });

  it('numbers a filtered list from 1 and keeps the national rank beside it', async () => {
    const { items } = await get('/rankings?class=BS&region=Lakeside+Region');
    expect(items.map(({ place }) => place)).toEqual([1, 2, 3, 4]);
    expect(items[0].rank).toBeGreaterThan(1);
    expect(await get('/rankings/filters?class=BS')).toEqual({
      clubs: [{ value: 'Lakeside Region', count: 64 }],
      regions: [{ value: 'Lakeside Region', count: 4 }],
      classes: [
        { value: 'AS', count: 60 },
        { value: 'BS', count: 4 },
      ],
    });
  });

  it('empties as ranks lapse, with no import', async () => {
    server.clock.set(new Date('2028-04-02T00:00:00Z'));
    expect(await get('/rankings')).toMatchObject({ items: [], total: 0 });
  });
});
