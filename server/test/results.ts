import { expect } from 'vitest';
import { axrFile, type TestEvent } from '../../e2e/support/events';
import type { TestServer } from './server';

type Query = Record<string, string>;

export function upload(
  server: TestServer,
  file: string,
  content: string | Buffer,
  query: Query = {},
) {
  return server.operator.post(
    `/operator/events?${new URLSearchParams({ file, ...query })}`,
    Buffer.from(content),
  );
}

/** Imports `{ name, date, classes: { AS: [['Ann Lee', 50.1, 'DNF']] } }`, and returns the report. */
export async function importEvent(server: TestServer, event: TestEvent, query: Query = {}) {
  const { status, body } = await upload(server, `${event.name}.json`, axrFile(event), query);
  expect(status, body.message).toBe(200);
  return body;
}

export async function resultsOf(server: TestServer, eventId: string, classCode = '') {
  return (await server.guest.get(`/events/${eventId}/results?class=${classCode}`)).body.items;
}

export async function deleteEveryEvent(server: TestServer) {
  for (const { id } of (await server.services.publisher.archive()).events) {
    await server.operator.delete(`/operator/events/${id}`);
  }
}
