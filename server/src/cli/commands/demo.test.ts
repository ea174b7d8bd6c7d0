import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { expect } from 'vitest';
import { caller } from '../../../test/caller';
import { builtCli, tempFolder } from '../../../test/cli';
import { testOnce as test } from '../../../test/database';
import { importSample, ok } from '../../../test/sample-data';
import { operatorToken } from '../../data-folder';

const cli = builtCli();

test("the demo's link leads to a site whose results stay out of the demo, and outlive it", async () => {
  const folder = tempFolder();
  const [dataDir, ownDir] = [join(folder, 'demo'), join(folder, 'own')];
  const env = { PUBLIC_URL: 'https://demo.example.org' };
  const { child, stop } = cli.start({ dataDir, env }, 'demo', '--port', '0', '--own-data', ownDir);
  const addresses: URL[] = [];
  for await (const line of createInterface(child.stdout)) {
    addresses.push(...(line.match(/https?:\S+/g) ?? []).map(address => new URL(address)));
    if (addresses.length === 2) break;
  }
  const [{ origin: demo }, { origin: url, hash, hostname }] = addresses as [URL, URL];
  expect(hostname).toBe('127.0.0.1');

  const secret = hash.replace('#invite=', '');
  const { token } = await ok(caller(url).post('/auth/invitation/redeem', { secret }));
  await ok(importSample({ url, operator: caller(url, token) }, 1));
  expect((await ok(caller(url).get('/server'))).demo).toBe(false);
  expect((await ok(caller(url).get('/events'))).items).toHaveLength(1);
  expect((await ok(caller(demo).get('/drivers?q=Nunez Zoe'))).items).toEqual([]);

  const operator = caller(demo, operatorToken(dataDir));
  expect((await importSample({ url: demo, operator }, 1)).status).toBe(409);
  expect((await operator.post('/operator/imports', {})).status).toBe(409);

  expect(await stop('SIGTERM')).toBe(0);
  const file = join(import.meta.dirname, '../../../test/files/axr.json');
  expect((await cli.run({ dataDir }, 'import', file)).stderr).toMatch(/only fictional/);
  rmSync(dataDir, { recursive: true });
  expect((await cli.run({ dataDir: ownDir }, 'events', 'list')).stdout).toContain('Round 1');
});
