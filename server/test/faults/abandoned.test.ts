import { expect, onTestFinished, test, vi } from 'vitest';
import { ok, sampleEvent } from '../sample-data';
import { sharedTestServer } from '../server';

const server = sharedTestServer();

test('an import that was cut short is published, though the first try fails', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers().restoreAllMocks());
  const events = async () => (await ok(server.guest.get('/events'))).total;
  await ok(server.operator.post('/operator/events?file=1.json&defer=true', sampleEvent(1)));

  vi.spyOn(console, 'error').mockImplementation(() => {});
  vi.spyOn(server.services.publisher, 'publish').mockRejectedValueOnce(new Error('No database'));
  await vi.advanceTimersByTimeAsync(15_000);
  expect(await events()).toBe(0);
  await vi.advanceTimersByTimeAsync(15_000);
  await expect.poll(events, { timeout: 30_000 }).toBe(1);
});
