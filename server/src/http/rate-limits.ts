import { normalEmail } from '@autocross/rules/account';
import { type Request, type RequestHandler, Router } from 'express';
import { ipKeyGenerator, type Options, rateLimit } from 'express-rate-limit';
import createHttpError from 'http-errors';
import { hashToken } from '../tokens';
import { bearerToken, isOperator } from './access';

const address = (request: Request): string => ipKeyGenerator(request.ip ?? '');
const session = (request: Request): string => hashToken(bearerToken(request) ?? '');

function email({ body }: Request): string {
  return hashToken(typeof body?.email === 'string' ? normalEmail(body.email) : '');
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

const failures = { skipSuccessfulRequests: true };

/** Without TRUST_PROXY, a proxy on this machine makes every user look like this one address. */
const isLocal = (request: Request): boolean => /^(::ffff:)?127\.|^::1$/.test(request.ip ?? '');

/** Goes before bodies are read. */
export function requestLimit(): RequestHandler {
  return limit(12_000, 1, { skip: request => isLocal(request) || isOperator(request) });
}

/**
 * A whole paddock can share one address, so the tight limits are for each account, and an address's
 * are sized for a national event. The tight ones go first, so that what they refuse costs the
 * neighbours nothing.
 */
export function accountLimits(): Router {
  return Router()
    .post(
      '/auth/login',
      limit(10, 15, { ...failures, keyGenerator: request => email(request) + address(request) }),
      limit(100, 60, { ...failures, keyGenerator: email }),
    )
    .post('/auth/magic-link', limit(5, 15, { keyGenerator: email, skipFailedRequests: true }))
    .post('/auth/magic-link', limit(300, 15))
    .post(['/auth/login', '/auth/signup'], limit(300, 15, failures), limit(2_000, 15))
    .put('/me/password', limit(10, 15, { keyGenerator: session }));
}
