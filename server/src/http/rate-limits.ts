import { isEmail, normalEmail } from '@autocross/rules/account';
import type { Request, RequestHandler, Router } from 'express';
import { ipKeyGenerator, type Options, rateLimit } from 'express-rate-limit';
import createHttpError from 'http-errors';
import { userWithEmail } from '../accounts/user-with-email';
import { isLoopback } from '../loopback';
import { hashToken } from '../tokens';
import { bearerToken, isOperator, requireUser, servicesOf } from './access';
import { spreadBursts } from './bursts';
import { takeTurns } from './turns';

const address = (request: Request): string => ipKeyGenerator(request.ip ?? '');
const session = (request: Request): string => hashToken(bearerToken(request) ?? '');
const account = (request: Request): string => String(request.res!.locals.userId);

function email({ body }: Request): string {
  return typeof body?.email === 'string' && isEmail(body.email) ? normalEmail(body.email) : '';
}

/** Guesses count against the password that they aim at, so a new one ends a lockout in every process. */
async function password(request: Request): Promise<string> {
  const user = await userWithEmail(servicesOf(request).db, email(request));
  return hashToken(email(request) + user?.passwordHash);
}

function limit(most: number, minutes: number, options: Partial<Options> = {}): RequestHandler {
  return rateLimit({
    limit: most,
    windowMs: minutes * 60_000,
    keyGenerator: address,
    standardHeaders: false,
    legacyHeaders: false,
    validate: false,
    handler: (_request, _response, next) =>
      next(
        createHttpError(429, `Too many tries. Wait up to ${minutes} min and try again.`, {
          headers: { 'Retry-After': String(minutes * 60) },
        }),
      ),
    ...options,
  });
}

/** A wrong password, an unknown address or a taken one. A request counts as one until it is answered. */
const failures: Partial<Options> = {
  skipSuccessfulRequests: true,
  requestWasSuccessful: (_request, { statusCode }) => ![403, 404, 409].includes(statusCode),
};

/** Goes before all else. */
export function limitRequests(api: Router): void {
  const skip = (request: Request): boolean => isLoopback(request.ip ?? '') || isOperator(request);
  const spread = spreadBursts(address);
  api.use(limit(12_000, 1, { skip }), (request, response, next) =>
    skip(request) ? next() : spread(request, response, next),
  );
}

/** Each account has its own limit. This stops one caller multiplying it with new accounts. */
export function limitReports(api: Router): void {
  api.post('/me/reports', limit(100, 60, { skipFailedRequests: true }));
}

/** Goes before bodies are read, so that a request that waits holds no memory to speak of. */
export function limitNotebooks(api: Router): void {
  api
    .use(
      ['/me/notebook', '/me/data', '/account'],
      async (request, response, next) => {
        response.locals.userId = (await requireUser(request)).user.id;
        next();
      },
      takeTurns({ lineOf: account, atOnce: 2, longestLine: 100 }),
      takeTurns({ lineOf: address, atOnce: 16, longestLine: 2_000 }),
    )
    .post('/me/notebook/sync', limit(600, 10, { keyGenerator: account }));
}

/**
 * A whole paddock can share one address, so the tight limits are for each account, and an address's
 * are sized for a national event. The tight ones go first, so that what they refuse costs the
 * neighbours nothing. Taking turns leaves the threads that hash passwords free for others, and keeps
 * a crowd of requests in flight from counting as failures.
 */
export function limitSignIns(api: Router): void {
  const hashing = takeTurns({ lineOf: address, atOnce: 2, longestLine: 2_000 });
  api
    .post(['/auth/login', '/auth/signup'], hashing)
    .post(
      '/auth/login',
      takeTurns({ lineOf: email, atOnce: 1, longestLine: 2_000 }),
      limit(10, 15, {
        ...failures,
        keyGenerator: async request => (await password(request)) + address(request),
      }),
      limit(100, 60, { ...failures, keyGenerator: password }),
    )
    .post('/auth/magic-link', limit(5, 15, { keyGenerator: email, skipFailedRequests: true }))
    .post('/auth/magic-link', limit(300, 15))
    .post(['/auth/login', '/auth/signup'], limit(300, 15, failures), limit(2_000, 15))
    .put('/me/password', limit(10, 15, { keyGenerator: session }), hashing);
}
