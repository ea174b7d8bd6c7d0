import { once } from 'node:events';
import { request } from 'node:http';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { importEvent } from '../../test/results';
import { sharedTestServer } from '../../test/server';
import { FORM_BYTES, MOST_UPLOAD_BYTES } from '../http/bodies';

const SCRIPT = `_expo/index-${'a'.repeat(32)}.js`;
const webDir = mkdtempSync(join(tmpdir(), 'autocross-web-'));
mkdirSync(join(webDir, '_expo'));
writeFileSync(join(webDir, 'index.html'), '<title>Autocross</title>');
writeFileSync(join(webDir, SCRIPT), 'run();'.repeat(1000));
writeFileSync(join(webDir, `${SCRIPT}.br`), brotliCompressSync('packed();'));
afterAll(() => rmSync(webDir, { recursive: true }));

const server = sharedTestServer({ settings: { webDir } });

test('a reply that has not changed is a 304', async () => {
  const { headers } = await server.guest.get('/events');
  const again = await server.guest.call('GET', '/events', undefined, {
    'if-none-match': headers.get('etag'),
    'cache-control': 'max-age=0',
  });
  expect(again.status).toBe(304);
});

test.each([
  ['an unknown route', '/nothing', '{}', 404],
  ['a wrong method', '/health', '{}', 405],
  ['a broken address', '/drivers/%E0', '{}', 400],
  ['broken JSON', '/auth/login', '{"email":', 400],
  ['deep nesting', '/auth/login', `{"email":${'['.repeat(3000)}${']'.repeat(3000)}}`, 400],
  ['a large body', '/auth/login', `{"email":"${'a'.repeat(FORM_BYTES)}"}`, 413],
])('%s is refused with a message', async (_what, path, body, status) => {
  const headers = { 'content-type': 'application/json' };
  const reply = await fetch(`${server.url}/api${path}`, { method: 'POST', headers, body });
  expect([reply.status, await reply.json()]).toEqual([status, { message: expect.any(String) }]);
});

test('a body is read only once its sender is admitted, and only as far as its route needs', async () => {
  const send = async (path: string, token: string | undefined, json: string) => {
    const headers = {
      'content-type': 'application/json',
      'content-encoding': 'gzip',
      authorization: `Bearer ${token}`,
    };
    const body = gzipSync(json);
    return (await fetch(`${server.url}/api${path}`, { method: 'POST', headers, body })).status;
  };
  const { token } = await server.newUser();
  const brackets = '['.repeat(1_000_000);
  expect(await send('/auth/login', undefined, brackets)).toBe(413);
  expect(await send('/me/notebook/sync', undefined, brackets)).toBe(401);
  expect(await send('/operator/publish', token, brackets)).toBe(401);
  expect(await send('/me/notebook/sync', token, brackets)).toBe(413);

  const asText = JSON.stringify({ note: `\\"${brackets}` });
  expect(await send('/me/notebook/sync', token, asText)).toBe(200);
  expect(await send('/me/rivals', token, asText)).toBe(413);
});

test.each([
  ['too long', '/auth/login', 'application/json', 413],
  ['of another type', '/auth/login', 'text/plain', 400],
  ['not asked for', '/health', 'application/json', 200],
])('a body of no stated length that is %s is answered unread', async (_, path, type, status) => {
  const sent = request(`${server.url}/api${path}`, {
    method: path === '/health' ? 'GET' : 'POST',
    headers: { 'content-type': type, 'transfer-encoding': 'chunked' },
  }).on('error', () => {});
  sent.write(Buffer.alloc(2 * FORM_BYTES, ' '));
  const [reply] = await once(sent, 'response');
  expect(reply.statusCode).toBe(status);
  sent.destroy();
});

test('a large upload is refused', async () => {
  const file = Buffer.alloc(MOST_UPLOAD_BYTES + 1);
  expect((await server.operator.post('/operator/events?file=big', file)).status).toBe(413);
});

test("the app's addresses get its page, and its files are compressed and kept", async () => {
  const page = await fetch(`${server.url}/notebook/3`);
  expect(await page.text()).toBe('<title>Autocross</title>');
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
  const { headers } = await fetch(`${server.url}/${SCRIPT}`);
  expect(headers.get('cache-control')).toContain('immutable');
  expect(headers.get('content-encoding')).toBe('gzip');
  const packed = await fetch(`${server.url}/${SCRIPT}`, {
    headers: { 'accept-encoding': 'gzip, br' },
  });
  expect(await packed.text()).toBe('packed();');
  expect(packed.headers.get('content-type')).toContain('javascript');
  expect(packed.headers.get('cache-control')).toContain('immutable');
  expect((await fetch(`${server.url}/_expo/missing.js`)).status).toBe(404);
});

test.each([
  ['gzip, br', 'br'],
  ['gzip, br;q=0', 'gzip'],
  ['deflate', 'deflate'],
  ['identity', null],
])('a caller that accepts %s gets a long reply in %s', async (accepted, encoding) => {
  const field = Array.from({ length: 8 }, (_, n) => [`Pat ${'BCDFGHJK'[n]}ood`, 50 + n]);
  await importEvent(server, { name: 'Long', date: '2026-06-01', classes: { AS: field } });
  const reply = await fetch(`${server.url}/api/drivers?q=pat`, {
    headers: { 'accept-encoding': accepted },
  });
  expect(reply.headers.get('content-encoding')).toBe(encoding);
  expect(reply.headers.get('vary')).toBe('Accept-Encoding');
  expect(reply.headers.get('content-type')).toBe('application/json; charset=utf-8');
  expect((await reply.json()).items).toHaveLength(8);
});

test('the OpenAPI document describes the query of an upload', async () => {
  const { paths } = (await server.guest.get('/openapi.json')).body;
  expect(paths['/operator/events'].post.parameters).toContainEqual(
    expect.objectContaining({ name: 'file', in: 'query', required: true }),
  );
});

test('the OpenAPI document keeps the null of a named schema', async () => {
  const { body } = await server.guest.get('/openapi.json');
  expect(JSON.stringify(body)).toContain(
    '"peak":{"anyOf":[{"$ref":"#/components/schemas/RatingPoint"},{"type":"null"}]}',
  );
});

test('a failed query is logged without its parameters', async () => {
  const { db, log } = server.services;
  await db
    .execute(sql`select ${'a secret'} from nowhere`)
    .catch(err => log.warn({ err }, 'Failed'));
  expect(server.logLines.at(-1)).toContain('nowhere');
  expect(server.logLines.at(-1)).not.toContain('a secret');
});
