import type { Request, RequestHandler, Router } from 'express';
import type { Routing } from 'express-zod-api';

/** What stands before an endpoint that takes a body. */
interface Gate {
  /** Throws at a caller who may not come in. */
  admit(request: Request): Promise<unknown>;
  readBody: RequestHandler;
}

const gates = new WeakMap<object, Gate>();

export function setGate<Endpoint extends object>(endpoint: Endpoint, gate: Gate): Endpoint {
  gates.set(endpoint, gate);
  return endpoint;
}

/** For an endpoint that needs another body, or a larger one, than its access rule allows. */
export function withBody<Endpoint extends object>(
  readBody: RequestHandler,
  endpoint: Endpoint,
): Endpoint {
  return setGate(endpoint, { ...gates.get(endpoint)!, readBody });
}

/** No byte of a body is kept until its route is known and its sender admitted. */
export function readBodies(api: Router, routing: Routing): void {
  // An address can fit two routes, and the first is its own.
  const admitted = new WeakSet<Request>();
  for (const [route, endpoint] of Object.entries(routing)) {
    const [method, path] = route.split(' ') as [string, string];
    if (method !== 'post' && method !== 'put' && method !== 'patch') continue;
    const { admit, readBody } = gates.get(endpoint)!;
    api[method](path, async (request, response, next) => {
      if (admitted.has(request)) return next();
      await admit(request);
      admitted.add(request);
      readBody(request, response, next);
    });
  }
}
