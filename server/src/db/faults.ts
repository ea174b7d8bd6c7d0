export type Fault = 'unreachable' | 'restored' | 'diskFull' | 'badValue' | 'conflict';

/** By SQLSTATE, or by the system's error code. */
const CODES: [RegExp, Fault][] = [
  [/^(53100|ENOSPC|EDQUOT)$/, 'diskFull'],
  [
    /^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)$/,
    'unreachable',
  ],
  [/^RESTORED$/, 'restored'],
  // Such as a NUL character, or a number or date out of range.
  [/^(22...|54000)$/, 'badValue'],
  // Such as a write for a user who has just been deleted.
  [/^(23503|40001|40P01|55P03)$/, 'conflict'],
];

/** node-postgres gives these no code. */
const LOST_CONNECTION = /^Connection terminated|is not queryable$|^timeout exceeded when trying/;

/** What a query fails with after `cutOff`. */
export function restoredError(): Error {
  const message = 'The database was restored from a backup meanwhile.';
  return Object.assign(new Error(message), { code: 'RESTORED' });
}

/** What went wrong in the database, where the cause is not a bug. Drizzle wraps the engines' errors. */
export function faultOf(error: unknown): Fault | undefined {
  if (!(error instanceof Error)) return undefined;
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  if (cause) return faultOf(cause);
  if (LOST_CONNECTION.test(message)) return 'unreachable';
  return CODES.find(([pattern]) => pattern.test(code))?.[1];
}
