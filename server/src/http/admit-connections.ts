import type { Server, Socket } from 'node:net';
import { setImmediate } from 'node:timers/promises';
import { Mutex } from 'async-mutex';

/**
 * Starts reading one new connection in each turn of the event loop. Hundreds at once would make one
 * long turn after another, and a request that is under way takes several.
 */
export function admitInTurn(server: Server): void {
  const line = new Mutex();
  server.on('connection', (socket: Socket) => {
    // Node's own listener has just set it flowing, which takes effect in the next tick.
    socket.once('resume', () => {
      socket.pause();
      void line.runExclusive(() => setImmediate(socket.resume()));
    });
  });
}
