import { expect, it, onTestFinished } from 'vitest';
import { importEvent } from '../../test/results';
import { startTestServer } from '../../test/server';
import { rankingsOn } from '../drivers/rankings/rankings';
import { loadDemo } from './load-demo';

const size = { drivers: 60, results: 300, events: 12, seasons: 2 };

it('moves its events on when started years later, and keeps the drivers ranked', async () => {
  const { services, clock, close } = await startTestServer();
  onTestFinished(close);
  const loadOn = async (today: string) => {
    clock.set(`${today}T12:00:00`);
    await loadDemo(services, size);
    const archive = await services.publisher.archive();
    const rankings = rankingsOn(archive, today);
    return {
      revision: archive.revision,
      eventIds: archive.events.map(({ id }) => id),
      live: archive.events.find(({ status }) => status === 'live')?.date,
      drivers: archive.drivers.map(({ id, name }) => [id, name]),
      ranked: archive.drivers.filter(({ id }) => rankings.rankOf(id)).length,
    };
  };

  const first = await loadOn('2026-06-10');
  expect(first.ranked).toBeGreaterThan(20);
  expect(await loadOn('2026-06-10')).toEqual(first);
  expect(await loadOn('2029-02-01')).toEqual({
    ...first,
    revision: expect.any(Number),
    live: '2029-02-01',
  });
});

it('will not mix with real results', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  await importEvent(server, { name: 'Opener', date: '2026-05-17', classes: { AS: [['A', 50]] } });
  await expect(loadDemo(server.services, size)).rejects.toThrow('holds real results');
});
