import { expect, test } from 'vitest';
import { importEvent } from '../../test/results';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();

test('a repeated read is the same until the results or the day change', async () => {
  const race = day =>
    importEvent(server, {
      name: `Round ${day}`,
      date: `2026-05-0${day}`,
      classes: {
        AS: [
          ['Ann Lee', 50 + day],
          ['Bo Park', 60],
        ],
      },
    });
  const ann = async () => {
    const [found] = (await server.guest.get('/drivers?q=ann')).body.items;
    const first = await server.guest.get(`/drivers/${found.id}`);
    const again = await server.guest.get(`/drivers/${found.id}`);
    expect(again.body).toEqual(first.body);
    expect(found).toMatchObject({ events: first.body.events, rank: first.body.rank });
    for (const name of ['cache-control', 'content-type', 'content-encoding', 'etag', 'vary'])
      expect(again.headers.get(name)).toBe(first.headers.get(name));
    return again.body;
  };

  await race(1);
  await race(2);
  expect(await ann()).toMatchObject({ events: 2, rank: null });
  await race(3);
  expect(await ann()).toMatchObject({ events: 3, rank: 1 });
  server.clock.advance(3 * 365 * 86_400_000);
  expect(await ann()).toMatchObject({ events: 3, rank: null });
});

test('a refusal is not kept as an answer', async () => {
  expect((await server.guest.get('/drivers/999')).status).toBe(404);
  expect((await server.guest.get('/drivers/999')).status).toBe(404);
});
