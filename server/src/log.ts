import { DrizzleQueryError } from 'drizzle-orm/errors';
import { type DestinationStream, type Logger, pino } from 'pino';

export type Log = Logger;

/**
 * Only an error's type, message, code and stack are logged. Its other fields can hold a request's
 * body or a row, and Drizzle's message holds the query's parameters.
 */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query.slice(0, 200), ...describeError(error.cause) };
  }
  if (!(error instanceof Error)) return { message: String(error) };
  const { name, message, stack, code, cause } = error as NodeJS.ErrnoException;
  return { type: name, message, code, stack, cause: cause ? describeError(cause) : undefined };
}

/** Lines of JSON on stderr, which leaves stdout to a command's own output. Log errors as `{ err }`. */
export function createLog(level: string, destination: DestinationStream = process.stderr): Log {
  return pino({ level, base: null, serializers: { err: describeError } }, destination);
}
