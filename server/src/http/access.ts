import type { Request } from 'express';
import createHttpError from 'http-errors';
import { resumeSession, type SignedIn } from '../accounts/sessions';
import type { Services } from '../services';
import type { ServicesKeeper } from '../services-keeper';
import { hashToken } from '../tokens';

/** What `createApp` leaves for its requests. */
export interface AppLocals {
  keeper: ServicesKeeper;
  operatorTokenHash: string;
}

const locals = (request: Request): AppLocals => request.app.locals as AppLocals;

export const servicesOf = (request: Request): Services => locals(request).keeper.latest;

/** Waits while the server loads a database that has been restored. */
export const currentServices = (request: Request): Promise<Services> =>
  locals(request).keeper.current();

export function bearerToken(request: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

function unauthorized(message: string): Error {
  return createHttpError(401, message, { headers: { 'WWW-Authenticate': 'Bearer' } });
}

export async function requireUser(request: Request): Promise<SignedIn> {
  const token = bearerToken(request);
  if (!token) throw unauthorized('Sign in to do this.');
  const signedIn = await resumeSession(servicesOf(request), token);
  if (!signedIn) throw unauthorized('Your session has expired. Sign in again.');
  return signedIn;
}

/** Compares hashes, so that the time taken says nothing about the token. */
export function isOperator(request: Request): boolean {
  const token = bearerToken(request);
  return token !== undefined && hashToken(token) === locals(request).operatorTokenHash;
}

export function requireOperator(request: Request): void {
  if (!isOperator(request)) throw unauthorized('This needs the operator token.');
}
