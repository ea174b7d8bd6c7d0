import { beforeAll, describe, expect, it } from 'vitest';
import { importEvent } from '../../test/results';
import { sharedTestServer } from '../../test/server';

describe('profiles', () => {
  const server = sharedTestServer();
  const idOf = async name => (await server.guest.get(`/drivers?q=${name}`)).body.items[0].id;
  const AS = Object.entries({ 'Ann Lee': 50, 'Bo Park': 51 });

  beforeAll(() => importEvent(server, { name: 'Opener', date: '2026-04-01', classes: { AS } }));

  it("gives a guest the driver's figures", async () => {
    const { body } = await server.guest.get(`/drivers/${await idOf('ann')}`);
    expect(body).toMatchObject({
      name: 'Ann Lee',
      rank: null,
      rating: 1512,
      events: 1,
      classWins: 1,
      trophies: 1,
      winRate: 1,
      ratingHistory: [{ date: '2026-04-01', rating: 1512 }],
    });
  });

  it('compares two drivers, and refuses to compare one with themselves', async () => {
    const [ann, bo] = [await idOf('ann'), await idOf('bo')];
    expect((await server.guest.get(`/drivers/${bo}/compare/${ann}`)).body).toMatchObject({
      overall: { ahead: 0, behind: 1 },
      meetings: [{ first: { overallPosition: 2 }, second: { overallPosition: 1 } }],
    });
    expect((await server.guest.get(`/drivers/${ann}/compare/${ann}`)).status).toBe(400);
  });

  it.each(['999', '0', '-1', 'ann', '99999999999999', '1/compare/999'])('has no %s', async path => {
    expect(await server.guest.get(`/drivers/${path}`)).toMatchObject({
      status: 404,
      body: { message: 'There is no such driver.' },
    });
  });
});
