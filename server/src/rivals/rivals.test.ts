import { beforeAll, describe, expect, it } from 'vitest';
import { importEvent, resultsOf } from '../../test/results';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();
const syllables = ['ba', 'del', 'for', 'gin', 'hus', 'kle', 'mor', 'nup', 'ris', 'tav', 'wex'];
const crowd = syllables.flatMap(a => syllables.map(b => `Pat ${a}${b}son`));
let ann, bo, cy, crowdIds;

beforeAll(async () => {
  const AS = [
    ['Ann Lee', 50],
    ['Bo Diaz', 51],
    ['Cy Park', 52],
  ];
  const { eventId } = await importEvent(server, {
    name: 'Opener',
    date: '2026-05-01',
    classes: { AS, BS: crowd.map((name, place) => [name, 60 + place / 10]) },
  });
  [ann, bo, cy, ...crowdIds] = (await resultsOf(server, eventId)).map(({ driverId }) => driverId);
});

const follow = (user, driverId) => user.post('/me/rivals', { driverId });
const rivalsOf = async user => (await user.get('/me/rivals')).body.items;

describe('rivals', () => {
  it('show the gap and the record, until unfollowed', async () => {
    const user = await server.newUser({ driverId: Number(bo) });
    for (const id of [cy, ann, ann]) await follow(user, id);
    expect(await rivalsOf(user)).toMatchObject([
      { name: 'Ann Lee', ratingGap: -24, record: { ahead: 0, behind: 1 } },
      { name: 'Cy Park', ratingGap: 24, record: { ahead: 1, behind: 0 } },
    ]);
    await user.delete(`/me/rivals?driverId=${ann}`);
    expect(await rivalsOf(user)).toMatchObject([{ id: cy }]);
  });

  it('work with no claim, and lose a driver who is then claimed', async () => {
    const user = await server.newUser();
    await follow(user, ann);
    expect(await rivalsOf(user)).toMatchObject([{ id: ann, ratingGap: null, record: null }]);
    await user.put('/me/driver', { driverId: ann });
    expect((await follow(user, ann)).status).toBe(400);
    await user.put('/me/driver', { driverId: null });
    expect(await rivalsOf(user)).toEqual([]);
  });

  it('stop at 100, even when requests race', async () => {
    const user = await server.newUser();
    const replies = await Promise.all(crowdIds.slice(0, 110).map(id => follow(user, id)));
    expect(replies.filter(({ status }) => status === 409)).toHaveLength(10);
    expect(await rivalsOf(user)).toHaveLength(100);
  });

  it('follow a merge', async () => {
    const user = await server.newUser();
    for (const id of [bo, cy]) await follow(user, id);
    await server.operator.post('/operator/rulings', { kind: 'merge', driverId: bo, otherId: cy });
    const merged = await rivalsOf(user);
    expect(merged).toHaveLength(1);
    await user.delete(`/me/rivals?driverId=${merged[0].id}`);
    expect(await rivalsOf(user)).toEqual([]);
  });
});
