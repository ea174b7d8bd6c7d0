import type { Request } from 'express';
import createHttpError from 'http-errors';
import { resumeSession, type SignedIn } from '../accounts/sessions';
import { FOLDER_OWNER, type Operator, operatorWithToken } from '../operators/operator';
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
function holdsFolderToken(request: Request): boolean {
  const token = bearerToken(request);
  return token !== undefined && hashToken(token) === locals(request).operatorTokenHash;
}

const invited = new WeakSet<Request>();

/** Makes no query, so it knows an invited operator only after `requireOperator` has run. */
export function isOperator(request: Request): boolean {
  return invited.has(request) || holdsFolderToken(request);
}

export async function requireOperator(request: Request): Promise<Operator> {
  if (holdsFolderToken(request)) return FOLDER_OWNER;
  const token = bearerToken(request);
  if (!token) throw unauthorized("This needs an operator's token.");
  const operator = await operatorWithToken(servicesOf(request).db, token);
  if (!operator) throw unauthorized("That is no operator's token, or it has been withdrawn.");
  invited.add(request);
  return operator;
}
