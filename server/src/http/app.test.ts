import { expect, test } from 'vitest';
import { sharedTestServer } from '../../test/server';

const server = sharedTestServer();

test('a reply that has not changed is a 304', async () => {
  const { status, headers } = await server.guest.get('/health');
  expect(status).toBe(200);
  const again = await server.guest.call('GET', '/health', undefined, {
    'if-none-match': headers.get('etag'),
    'cache-control': 'max-age=0',
  });
  expect(again.status).toBe(304);
});
