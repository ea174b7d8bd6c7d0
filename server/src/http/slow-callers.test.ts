import { once } from 'node:events';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout } from 'node:timers/promises';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { dropSlowCallers } from './slow-callers';
import { takeTurns } from './turns';

const PATIENCE_MS = 100;

async function serve(...handlers) {
  const server = express().use(dropSlowCallers(PATIENCE_MS), handlers).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const { port } = server.address();
  const open = (text: string) => {
    const socket = connect(port, '127.0.0.1').on('error', () => {});
    socket.write(text);
    return socket;
  };
  return { server, open, url: `http://127.0.0.1:${port}` };
}

const GET = 'GET / HTTP/1.1\r\nHost: a\r\n\r\n';

test('a caller who never finishes sending is dropped', async () => {
  const { open } = await serve(request => request.resume());
  const socket = open('POST / HTTP/1.1\r\nHost: a\r\nContent-Length: 9999\r\n\r\n').resume();
  const trickle = setInterval(() => socket.write('['), 10);
  await expect.poll(() => socket.destroyed).toBe(true);
  clearInterval(trickle);
});

test('a caller who stops reading is dropped', async () => {
  const endless = new Readable({ read: () => endless.push(Buffer.alloc(65_536)) });
  const { open } = await serve((_, response) => pipeline(endless, response).catch(() => {}));
  open(GET);
  await expect.poll(() => endless.destroyed, { timeout: 10_000 }).toBe(true);
});

test('a slow reply is waited for', async () => {
  const { url } = await serve(async (_, response) =>
    response.send(await setTimeout(3 * PATIENCE_MS, 'done')),
  );
  expect(await (await fetch(url)).text()).toBe('done');
});

test('a full line refuses, and callers who hang up leave it', async () => {
  const served = [];
  const { open, url, server } = await serve(
    takeTurns({ lineOf: () => 'ann', atOnce: 2, longestLine: 4 }),
    (request, response) => (request.url === '/' ? served.push(response) : response.end()),
  );
  const arrived = [];
  server.on('request', request => arrived.push(request));
  const socket = open(GET.repeat(4));
  await expect.poll(() => arrived.length).toBe(4);
  expect((await fetch(`${url}/next`)).status).toBe(429);
  socket.destroy();
  await expect.poll(async () => (await fetch(`${url}/next`)).status).toBe(200);
  expect(served).toHaveLength(2);
});
