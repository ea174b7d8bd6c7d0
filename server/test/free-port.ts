import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the ports that the system hands out, and apart from other processes', so that a port is
// still free when a slow server comes to listen on it.
let next = 11_000 + (process.pid % 2000) * 10;

export async function freePort(): Promise<number> {
  const port = next++;
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return freePort();
    throw error;
  }
  await once(listener.close(), 'close');
  return port;
}
