import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect, createServer as createGate } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { admitInTurn } from './admit-connections';

test('a crowd of new connections is answered, and never more than two in one turn', async () => {
  let [thisTurn, most] = [0, 0];
  const server = createServer((_request, response) => {
    most = Math.max(most, ++thisTurn);
    setImmediate(() => (thisTurn = 0));
    response.end('done');
  });
  // As when the system hands over many at once.
  const gate = createGate({ pauseOnConnect: true });
  const waiting = [];
  gate.on('connection', socket => {
    if (waiting.push(socket) === 50)
      for (const one of waiting) server.emit('connection', one.resume());
  });
  admitInTurn(server);
  await once(gate.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void gate.close());

  const replies = Array.from({ length: 50 }, () => {
    const socket = connect(gate.address().port, '127.0.0.1');
    socket.write('GET / HTTP/1.1\r\nHost: test\r\nConnection: close\r\n\r\n');
    return text(socket);
  });
  for (const reply of await Promise.all(replies)) expect(reply).toMatch(/done$/);
  expect(most).toBeLessThanOrEqual(2);
});
