import type { Request, RequestHandler } from 'express';
import { LRUCache } from 'lru-cache';

/** More than a screen asks for at once. */
const BURST = 20;
/** Well above the rate that an address is limited to, so only a burst ever waits. */
const APART_MS = 3;

/** Lets one caller's hundreds of requests in one by one, so that others' come between them. */
export function spreadBursts(callerOf: (request: Request) => string): RequestHandler {
  const lastDue = new LRUCache<string, number>({ max: 10_000 });
  return (request, _response, next) => {
    const [caller, now] = [callerOf(request), performance.now()];
    const due = Math.max(lastDue.get(caller) ?? -Infinity, now - BURST * APART_MS) + APART_MS;
    lastDue.set(caller, due);
    if (due <= now) next();
    else setTimeout(next, due - now);
  };
}
