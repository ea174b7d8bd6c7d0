import { expect, test } from 'vitest';
import { z } from 'zod';
import { sharedTestServer } from '../../test/server';
import { loadDemo } from '../demo/load-demo';
import { archiveEndpoints } from './endpoints';

const server = sharedTestServer();

test('replies from the archive fit their schemas, for every driver', async () => {
  await loadDemo(server.services, { drivers: 60, results: 400, events: 16, seasons: 2 });
  const { drivers } = await server.services.publisher.archive();
  const read = async (path: string) => expect((await server.guest.get(path)).status).toBe(200);

  for (const path of ['/rankings', '/rankings/filters', '/ratings/record']) await read(path);
  for (const [index, { id, name }] of drivers.entries()) {
    await read(`/drivers?q=${encodeURIComponent(name.slice(0, 4))}`);
    await read(`/drivers/${id}`);
    await read(`/drivers/${id}/compare/${drivers.at(index - 1).id}`);
  }
});

test('a public reply is stripped to its schema', async () => {
  const { outputSchema } = archiveEndpoints.build({
    output: z.object({ name: z.string() }),
    handler: async () => ({ name: 'Ann Lee' }),
  });
  const reply = await outputSchema.parseAsync({ name: 'Ann Lee', memberNumber: '123' });
  expect(reply).toEqual({ name: 'Ann Lee' });
});
