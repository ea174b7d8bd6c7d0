import { expect, test } from 'vitest';
import { sharedTestServer } from '../../test/server';
import { loadDemo } from '../demo/load-demo';
import { routing } from '../site/routing';

const server = sharedTestServer();

test('replies from the archive have the documented fields and no others', async () => {
  await loadDemo(server.services, { drivers: 60, results: 400, events: 16, seasons: 2 });
  const { drivers } = await server.services.publisher.archive();
  const read = async (route: string, path = route) => {
    const { status, body } = await server.guest.get(path);
    expect(status).toBe(200);
    expect(routing[`get ${route}`].outputSchema.parse(body)).toStrictEqual(body);
  };

  for (const route of ['/rankings', '/rankings/filters', '/ratings/record']) await read(route);
  for (const [index, { id, name }] of drivers.entries()) {
    await read('/drivers', `/drivers?q=${encodeURIComponent(name.slice(0, 4))}`);
    await read('/drivers/:id', `/drivers/${id}`);
    await read(
      '/drivers/:id/compare/:otherId',
      `/drivers/${id}/compare/${drivers.at(index - 1).id}`,
    );
  }
});
