import { Semaphore } from 'async-mutex';
import type { Request, RequestHandler } from 'express';
import createHttpError from 'http-errors';

interface Turns {
  /** Whose line a request joins. */
  lineOf(request: Request): string;
  atOnce: number;
  longestLine: number;
}

/** Makes one caller's costly requests wait for each other, so that everyone else's need not. */
export function takeTurns({ lineOf, atOnce, longestLine }: Turns): RequestHandler {
  const lines = new Map<string, { turns: Semaphore; length: number }>();
  return async (request, response, next) => {
    const key = lineOf(request);
    const line = lines.get(key) ?? { turns: new Semaphore(atOnce), length: 0 };
    if (line.length >= longestLine) {
      const headers = { 'Retry-After': '5' };
      throw createHttpError(429, 'Too many requests at once. Try again shortly.', { headers });
    }
    lines.set(key, line);
    line.length++;
    await line.turns.runExclusive(async () => {
      if (request.socket.destroyed) return;
      next();
      // A reply that is queued behind another on its connection never hears that connection close.
      await new Promise<void>(ended => {
        const end = (): void => (request.socket.off('close', end), ended());
        response.once('close', end);
        request.socket.once('close', end);
      });
    });
    if (--line.length === 0) lines.delete(key);
  };
}
