import { beforeAll, describe, expect, it } from 'vitest';
import { resultsOf, upload } from '../../test/results';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer({ now: '2026-10-01T12:00:00Z' });
const lockAt = '2026-10-03T13:00:00.000Z';
const ids = {};
let contestId, eventId, first, second, third;

const post = (status, rows) =>
  upload(
    server,
    `${status}.csv`,
    [
      'Event,Fall Open',
      'Date,2026-10-03',
      `Status,${status}`,
      `Class,Driver,Car${status === 'scheduled' ? '' : ',Run 1,Run 2'}`,
      ...rows,
    ].join('\n'),
  );
const pick = (user, classCode, name) =>
  user.put(`/contests/${contestId}/picks/${classCode}`, { driverId: ids[name] });
const view = async caller => (await caller.get(`/contests/${contestId}`)).body;
const states = async user =>
  (await view(user)).picks.map(({ name, state }) => `${name} ${state}`).sort();
const table = async () =>
  (await view(server.guest)).standings.map(({ rank, name, points }) => [rank, name, points]);

describe('a contest, from entry list to final results', () => {
  beforeAll(async () => {
    const entries = [
      'AS,Ann Lee,Elise',
      'AS,Bo Diaz,Elise',
      'BS,Cy Park,Supra',
      'BS,Di Moss,Supra',
      'BS,Ed Shaw,Supra',
      'TO,Flo Kim,Fit',
    ];
    eventId = (await post('scheduled', entries)).body.eventId;
    for (const { driverName, driverId } of await resultsOf(server, eventId))
      ids[driverName] = driverId;
    first = await server.newUser({ driverId: Number(ids['Flo Kim']) });
    second = await server.newUser();
    third = await server.newUser();
  });

  it('opens once, on the classes that have a winner to pick', async () => {
    const opened = await server.operator.post('/operator/contests', { eventId, lockAt });
    expect(opened.body).toMatchObject({ status: 'open', lockAt, classes: ['AS', 'BS'] });
    expect((await server.operator.post('/operator/contests', { eventId, lockAt })).status).toBe(
      409,
    );
    contestId = opened.body.id;
  });

  it('takes one pick a class, from its entrants, and shows it to nobody else', async () => {
    expect((await pick(first, 'AS', 'Cy Park')).status).toBe(400);
    await pick(first, 'AS', 'Bo Diaz');
    await pick(first, 'AS', 'Ann Lee');
    await pick(first, 'BS', 'Cy Park');
    expect(await states(first)).toEqual(['Ann Lee entered', 'Cy Park entered']);
    expect(await view(second)).toMatchObject({ picks: [], standings: [] });
    await pick(second, 'AS', 'Bo Diaz');
    await pick(second, 'BS', 'Di Moss');
    await pick(third, 'BS', 'Ed Shaw');
  });

  it('locks at the lock time exactly', async () => {
    server.clock.set(lockAt);
    expect(await pick(first, 'AS', 'Bo Diaz')).toMatchObject({
      status: 423,
      body: { message: 'Picks locked' },
    });
    expect(await view(first)).toMatchObject({ status: 'locked' });
    expect(await states(first)).toContain('Ann Lee entered');
  });

  it('scores the leaders while live, and stays locked whatever the lock time', async () => {
    await post('live', ['AS,Ann Lee,Elise,50', 'AS,Bo Diaz,Elise,51', 'BS,Cy Park,Supra,52']);
    await server.operator.patch(`/operator/contests/${contestId}`, {
      lockAt: '2026-10-09T00:00:00Z',
    });
    expect((await pick(third, 'AS', 'Ann Lee')).status).toBe(423);
    expect(await view(first)).toMatchObject({
      status: 'live',
      score: { points: 2, rank: 1 },
      fields: [{ leaders: [{ name: 'Ann Lee', time: 50 }] }, { leaders: [{ name: 'Cy Park' }] }],
    });
    expect(await table()).toEqual([
      [1, 'Flo Kim', 2],
      [2, null, 0],
      [2, null, 0],
    ]);
  });

  it('shares a tied point, and marks picks who moved or withdrew', async () => {
    await post('final', [
      'AS,Ann Lee,Elise,50,49',
      'AS,Bo Diaz,Elise,51,49',
      'BS,Cy Park,Supra,52,53',
      'CS,Di Moss,Miata,40,41',
    ]);
    expect(await states(second)).toEqual(['Bo Diaz first', 'Di Moss moved']);
    expect(await states(third)).toEqual(['Ed Shaw withdrew']);
    expect(await table()).toEqual([
      [1, 'Flo Kim', 2],
      [2, null, 1],
      [3, null, 0],
    ]);
  });

  it('is scored again from a corrected file', async () => {
    await post('final', [
      'AS,Ann Lee,Elise,50,49+1',
      'AS,Bo Diaz,Elise,51,49',
      'BS,Cy Park,Supra,52,53',
      'BS,Di Moss,Miata,40,41',
    ]);
    expect(await table()).toEqual([
      [1, null, 2],
      [2, 'Flo Kim', 0],
      [2, null, 0],
    ]);
  });

  it('follows a new claim and a deleted account', async () => {
    await second.put('/me/driver', { driverId: ids['Bo Diaz'] });
    await first.delete('/account');
    expect(await table()).toEqual([
      [1, 'Bo Diaz', 2],
      [2, null, 0],
    ]);
  });

  it('is hidden once its event is deleted', async () => {
    await server.operator.delete(`/operator/events/${eventId}`);
    expect((await server.guest.get('/contests')).body.items).toEqual([]);
  });
});
