import { spawn, spawnSync } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import { request, type RequestOptions } from 'node:https';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { MOST_UPLOAD_BYTES } from '../src/http/bodies';
import { builtCli, folderOf, tempFolder } from './cli';
import { freePort } from './free-port';
import { hasProgram } from './programs';
import { ok } from './sample-data';
import { startTestServer } from './server';

const DEPLOY = join(import.meta.dirname, '../../deploy');
const HOST = 'localhost';

/** Runs deploy/Caddyfile on loopback, with a certificate from a throwaway authority that nothing else trusts. */
async function proxyTo(upstream: string) {
  const home = tempFolder();
  const [port, plainPort] = [await freePort(), await freePort()];
  const local = [
    'local_certs',
    'skip_install_trust',
    'ocsp_stapling off',
    'default_bind 127.0.0.1',
    `https_port ${port}`,
    `http_port ${plainPort}`,
  ];
  const config = readFileSync(join(DEPLOY, 'Caddyfile'), 'utf8')
    .replace('admin off', ['admin off', ...local].join('\n'))
    .replace('results.example.org', HOST)
    .replace('127.0.0.1:3000', upstream);
  expect(config, 'It must not ask a real authority').toContain('local_certs');
  writeFileSync(join(home, 'Caddyfile'), config);
  const caddy = spawn('caddy', ['run'], { cwd: home, env: { PATH: process.env.PATH, HOME: home } });
  const log = text(caddy.stderr);
  const stop = () => (caddy.kill('SIGKILL'), log);
  onTestFinished(async () => void (await stop()));

  const authority = join(home, '.local/share/caddy/pki/authorities/local/root.crt');
  async function send(options: RequestOptions, body?: string | Buffer) {
    const ca = readFileSync(authority);
    const headers = { host: HOST, ...options.headers };
    const to = { host: '127.0.0.1', port, servername: HOST, ca, agent: false };
    const [reply] = await once(request({ ...to, ...options, headers }).end(body), 'response');
    return reply as IncomingMessage;
  }
  await vi.waitFor(async () => (await send({ method: 'HEAD', path: '/api/health' })).resume(), {
    timeout: 60_000,
  });
  return { send, stop, authority, url: `https://${HOST}:${port}` };
}

async function proxyToListener(listener: RequestListener) {
  const upstream = createServer((request, response) =>
    request.method === 'HEAD' ? response.end() : listener(request, response),
  );
  await once(upstream.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => upstream.close().closeAllConnections());
  return proxyTo(`127.0.0.1:${(upstream.address() as AddressInfo).port}`);
}

describe.runIf(hasProgram('caddy'))('the proxy', () => {
  const cli = builtCli();

  // Only Linux answers on every loopback address.
  test.runIf(process.platform === 'linux')(
    'serves over TLS, and each caller is limited by their own address',
    async () => {
      const server = await startTestServer({ settings: { rateLimits: true } });
      onTestFinished(server.close);
      const { send } = await proxyTo(new URL(server.url).host);
      const health = await send({ path: '/api/health' });
      expect(health.statusCode).toBe(200);
      expect(health.headers['strict-transport-security']).toMatch(/max-age/);

      const login = JSON.stringify({ email: 'nobody@example.org', password: 'not the one' });
      async function guess(localAddress: string, pretends: number) {
        const headers = {
          'content-type': 'application/json',
          'x-forwarded-for': `192.0.2.${pretends}`,
        };
        const call = { method: 'POST', path: '/api/auth/login', localAddress, headers };
        return (await send(call, login)).resume().statusCode;
      }
      for (let tries = 1; tries <= 10; tries++) expect(await guess('127.0.0.2', tries)).toBe(404);
      expect(await guess('127.0.0.2', 11)).toBe(429);
      expect(await guess('127.0.0.3', 11)).toBe(404);
    },
  );

  test('carries `import` and `watch`, which refuse a certificate that they do not trust', async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const { url, authority } = await proxyTo(new URL(server.url).host);
    const sheet = (time: number) =>
      `Date,2026-05-17\nStatus,live\nClass,Driver,Run 1\nAS,Ann Lee,${time}`;
    const file = join(folderOf({ 'live.csv': sheet(50.1) }), 'live.csv');
    const token = { AUTOCROSS_TOKEN: server.operator.token! };
    const trusting = { env: { ...token, NODE_EXTRA_CA_CERTS: authority } };
    const results = async () => (await ok(server.guest.get('/events/1/results?class=AS'))).items;

    const [wary, sent] = await Promise.all(
      [{ env: token }, trusting].map(home => cli.run(home, 'import', file, '--server', url)),
    );
    expect([wary, sent]).toMatchObject([
      { code: 1, stderr: expect.stringMatching(/certificate/) },
      { code: 0 },
    ]);
    expect(await results()).toMatchObject([{ time: 50.1 }]);
    writeFileSync(file, sheet(49.2));
    cli.start(trusting, 'watch', file, '--event', '1', '--server', url);
    await expect.poll(results, { timeout: 60_000 }).toMatchObject([{ time: 49.2 }]);
  });

  test('passes on the largest upload whole', async () => {
    const digest = (bytes: Buffer) => createHash('sha1').update(bytes).digest('hex');
    const { send } = await proxyToListener(async (request, response) =>
      response.end(digest(await buffer(request))),
    );
    const file = randomBytes(MOST_UPLOAD_BYTES);
    expect(await text(await send({ method: 'POST' }, file))).toBe(digest(file));
  });

  test('passes on a download as it is written', async () => {
    let finish!: () => void;
    const { send } = await proxyToListener((_request, response) => {
      response.write('first rows');
      finish = () => response.end('last rows');
    });
    const reply = await send({});
    expect(String(await once(reply, 'data'))).toBe('first rows');
    finish();
    expect(await text(reply)).toBe('last rows');
  });

  test('logs a failure without its sign-in link', async () => {
    const { send, stop } = await proxyToListener(request => request.socket.destroy());
    const reply = await send({ method: 'POST', path: '/magic-link?token=SECRET' }, 'body');
    expect(reply.statusCode).toBe(502);
    const log = await stop();
    expect(log).toContain('"status":502');
    expect(log).not.toContain('SECRET');
  });
});

test.runIf(hasProgram('systemd-analyze'))('systemd accepts the units', () => {
  const units = readdirSync(DEPLOY).filter(name => /\.(service|timer)$/.test(name));
  const { status, stderr } = spawnSync('systemd-analyze', ['verify', ...units], { cwd: DEPLOY });
  expect(String(stderr)).not.toContain('autocross');
  expect(status).toBe(0);
});
