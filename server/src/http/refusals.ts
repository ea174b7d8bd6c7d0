import type { Request, Response } from 'express';
import { InputValidationError } from 'express-zod-api';
import createHttpError, { type HttpError, isHttpError } from 'http-errors';
import { servicesOf } from './access';

function asHttpError(error: unknown): HttpError {
  if (isHttpError(error)) return error;
  if (error instanceof InputValidationError) return createHttpError(400, error.message);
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
