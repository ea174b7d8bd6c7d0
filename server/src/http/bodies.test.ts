import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { jsonBody } from './bodies';

const LIMIT = 100;

test.each([
  ['in another charset', { 'content-type': 'application/json; charset=latin1' }, '{', 415],
  ['in an unknown encoding', { 'content-encoding': 'pkzip' }, '{', 415],
  ['whole', { 'content-encoding': 'gzip' }, Buffer.concat([gzipSync('{}'), Buffer.alloc(2)]), 200],
])('a body that is %s, and then runs on, has one outcome', async (_, headers, start, status) => {
  const outcomes = [];
  let sent;
  const ended = new Promise(end => {
    const server = express()
      .use((received, response) => {
        received.once('end', end);
        jsonBody(LIMIT)(received, response, error => {
          if (outcomes.push(error?.status ?? 200) === 1) sent.end(Buffer.alloc(2 * LIMIT));
          received.resume();
        });
      })
      .listen(0, '127.0.0.1', () => {
        sent = request({
          host: '127.0.0.1',
          port: server.address().port,
          method: 'POST',
          headers: { 'content-type': 'application/json', ...headers },
        });
        sent.on('error', () => {}).write(start);
      });
    onTestFinished(() => void server.close().closeAllConnections());
  });
  await ended;
  expect(outcomes).toEqual([status]);
});
