import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { importEvent } from '../../test/results';
import { sharedTestServer } from '../../test/server';

const webDir = mkdtempSync(join(tmpdir(), 'autocross-web-'));
writeFileSync(join(webDir, 'index.html'), '<title>Autocross</title>');
afterAll(() => rmSync(webDir, { recursive: true }));

const server = sharedTestServer({ settings: { webDir, demo: true } });

test('the demo stays out of search engines', async () => {
  await importEvent(server, {
    name: 'Open',
    date: '2026-05-01',
    classes: { AS: [['Ann Lee', 50]] },
  });
  const get = path => fetch(server.url + path);
  expect(await (await get('/robots.txt')).text()).toBe('User-agent: *\nDisallow: /\n');
  expect(await (await get('/sitemap.xml')).text()).not.toContain('<loc>');
  const { status, headers } = await get('/drivers/1');
  expect([status, headers.get('x-robots-tag')]).toEqual([200, 'noindex']);
});
