import { describe, expect, it } from 'vitest';
import { importEvent, resultsOf } from '../../test/results';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
const post = (csv, query = '') =>
  server.operator.post(`/operator/class-index${query}`, Buffer.from(csv));
const table = async season => (await server.guest.get(`/class-index?season=${season}`)).body;

describe('the class index', () => {
  it('falls back to the newest earlier season, and names it', async () => {
    expect(await table(2099)).toEqual(await table(2027));
    expect((await table(2099)).season).toBe(2027);
  });

  it("takes a club's class, and gives PAX times to results that had none", async () => {
    const { eventId, warnings } = await importEvent(server, {
      name: 'Club Day',
      date: '2026-05-03',
      classes: { KARTX: [['Ann Lee', 50.5]] },
    });
    expect(warnings).toEqual([expect.stringMatching(/no index for 2026.*KARTX/)]);
    const builtIn = (await table(2026)).items;
    expect(await resultsOf(server, eventId)).toMatchObject([{ paxTime: null }]);
    expect((await post('class,index\nKARTX,0.805', '?season=2026')).body).toEqual({
      seasons: [2026],
      classes: 1,
      eventsRescored: 1,
    });
    expect(await resultsOf(server, eventId)).toMatchObject([
      { paxTime: 40.653, overallPosition: 1 },
    ]);
    expect((await table(2026)).items).toHaveLength(builtIn.length + 1);
  });

  it("adds to a season's earlier rows, unless told to replace them", async () => {
    const own = async () =>
      (await table(2023)).items.filter(row => /^KART/.test(row.classCode)).map(row => row.index);
    await post('class,index\nKARTX,0.8\nKARTY,0.81', '?season=2023');
    await post('class,index\nKARTY,0.82\nKARTZ,0.83', '?season=2023');
    expect(await own()).toEqual([0.8, 0.82, 0.83]);
    await post('class,index\nKARTZ,0.84', '?season=2023&replace=true');
    expect(await own()).toEqual([0.84]);
  });

  it('takes a row with no season for a row of the season given', async () => {
    const twice = index =>
      post(`season,class,index\n2024,KARTX,0.8\n,KARTX,${index}`, '?season=2024');
    expect((await twice(0.8)).body).toMatchObject({ seasons: [2024], classes: 1 });
    expect((await twice(0.9)).body.message).toBe('Line 3: class KARTX already has another index.');
  });

  it('refuses a table with no season or a bad row, and keeps what it had', async () => {
    const before = await table(2025);
    expect((await post('class,index\nAS,0.8')).body.message).toContain('--season');
    expect((await post('class,index\nAS,0.8\nPro,Nationals', '?season=2025')).body.message).toMatch(
      /line 3/i,
    );
    expect(await table(2025)).toEqual(before);
  });
});
