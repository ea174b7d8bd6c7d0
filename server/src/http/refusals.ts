import type { Request, Response } from 'express';
import { InputValidationError } from 'express-zod-api';
import createHttpError, { type HttpError, isHttpError } from 'http-errors';
import { z } from 'zod';
import { type Fault, faultOf } from '../db/faults';
import { FileRefusal } from '../sport/refusal';
import { servicesOf } from './access';

const FAULTS: Record<Fault, [status: number, message: string]> = {
  unreachable: [503, 'The database cannot be reached. Try again shortly.'],
  restored: [503, 'The database has just been restored from a backup. Try again.'],
  diskFull: [507, "The server's disk is full, so nothing was saved."],
  badValue: [400, 'The request holds a value that cannot be stored.'],
  conflict: [409, 'Something else changed at the same time. Try again.'],
};

/** Our own messages are whole sentences, fit to show in a form. Zod's need the field's name. */
function describeIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, 3)
    .map(({ path, message }) =>
      message.endsWith('.') || !path.length ? message : `${z.core.toDotPath(path)}: ${message}.`,
    )
    .join(' ');
}

export function asHttpError(error: unknown): HttpError {
  if (isHttpError(error)) {
    if (error.type === 'entity.parse.failed') return createHttpError(400, 'The body is not JSON.');
    if (error.type !== 'entity.too.large') return error;
    const limit =
      error.limit < 2 ** 20 ? `${error.limit / 1024} KB` : `${error.limit / 2 ** 20} MB`;
    return createHttpError(413, `The body is larger than ${limit}.`);
  }
  if (error instanceof InputValidationError) {
    return createHttpError(400, describeIssues(error.cause));
  }
  if (error instanceof FileRefusal) return createHttpError(422, error.message);
  if (error instanceof URIError) return createHttpError(400, 'The address is not well formed.');
  const fault = faultOf(error);
  if (fault) return createHttpError(...FAULTS[fault]);
  return createHttpError(500, 'Something went wrong on the server.');
}

/** Every failure, from any layer, is answered as `{ message }`. */
export function refuse(error: unknown, request: Request, response: Response): void {
  const { status, message, headers } = asHttpError(error);
  if (status >= 500) {
    const { method, path } = request;
    servicesOf(request).log.error({ err: error, method, path }, message);
  }
  if (response.headersSent) return void response.destroy();
  response
    .status(status)
    .set({ ...headers, 'Cache-Control': 'no-store' })
    .json({ message });
}
