import type { Server, Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { Mutex } from 'async-mutex';

const APART_MS = 1;

/**
 * Starts reading new connections one at a time. Hundreds at once would make one long turn of the
 * event loop after another, and a request that is under way takes several.
 */
export function admitInTurn(server: Server): void {
  const line = new Mutex();
  server.on('connection', (socket: Socket) => {
    // Node's own listener has just set it flowing, which takes effect in the next tick.
    socket.once('resume', () => {
      socket.pause();
      void line.runExclusive(() => setTimeout(APART_MS, socket.resume()));
    });
  });
}
