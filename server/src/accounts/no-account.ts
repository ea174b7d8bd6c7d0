import createHttpError from 'http-errors';

/** The API promises these exact words. */
export const noAccount = (): Error => createHttpError(404, 'account not found');
