import { setTimeout as wait } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import type { Request, RequestHandler } from 'express';
import { isOperator } from './access';

/** The app gives a request up after 15 s. */
export const PATIENCE_MS = 20_000;

/** For `createServer`: no handler runs until the headers are in. */
export const HEADER_TIMEOUTS = { headersTimeout: PATIENCE_MS, connectionsCheckingInterval: 5_000 };

/** Hangs up on a caller who does not finish sending, or stops reading. A slow reply is not their fault. */
export function dropSlowCallers(patienceMs: number): RequestHandler {
  return (request, response, next) => {
    const { socket, headers } = request;
    response.setTimeout(patienceMs, () => socket.writableLength > 0 && socket.destroy());
    if (headers['content-length'] || headers['transfer-encoding']) {
      const deadline = setTimeout(
        // An operator's file may take as long as Node allows, which is five minutes.
        () => request.complete || isOperator(request) || socket.destroy(),
        patienceMs,
      ).unref();
      request.once('end', () => clearTimeout(deadline));
      response.prependOnceListener('finish', () => {
        if (!request.complete) discardBody(request).catch(() => {});
      });
    }
    next();
  };
}

const discarding = new Mutex();
/** For a chunk of 64 KB. */
const DISCARD_EVERY_MS = 5;

/**
 * An unwanted body must still be read for its sender to hear the reply. Node would read hundreds at
 * full speed, and stop everyone to collect the garbage, so they share one slow pace.
 */
async function discardBody(request: Request): Promise<void> {
  const chunks = request[Symbol.asyncIterator]();
  while (!(await chunks.next()).done) await discarding.runExclusive(() => wait(DISCARD_EVERY_MS));
}
