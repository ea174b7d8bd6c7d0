import { ez } from 'express-zod-api';
import createHttpError from 'http-errors';
import { z } from 'zod';
import { DatabaseFilled } from '../backup/restore-backup';
import { restoreUpload } from '../backup/restore-upload';
import { backupStream } from '../backup/write-backup';
import { currentServices } from '../http/access';
import { streamedBody } from '../http/bodies';
import { withBody } from '../http/gates';
import { downloadSchema } from '../http/endpoints';
import { operatorDownloads, operatorEndpoints } from '../http/operator-endpoints';
import { OperatorError } from '../operator-error';

export const getBackup = operatorDownloads.build({
  shortDescription: 'The whole database as a backup file',
  output: downloadSchema,
  handler: async ({ ctx }) => ({ file: backupStream(ctx.services) }),
});

export const postRestore = withBody(
  streamedBody,
  operatorEndpoints.build({
    shortDescription: 'Fills the database from a backup file',
    input: ez.raw({
      replace: z.stringbool().optional().describe('Discard what the database holds now.'),
    }),
    output: z.object({ rows: z.int() }),
    records: () => 'Restored a backup',
    handler: async ({ input: { replace }, ctx: { services, request } }) => {
      const caller = new AbortController();
      request.res?.once('close', () => caller.abort());
      try {
        const rows = await restoreUpload(services, request, { replace, signal: caller.signal });
        await currentServices(request);
        return { rows };
      } catch (error) {
        if (caller.signal.aborted) throw createHttpError(400, 'The restore was cut off.');
        if (!(error instanceof OperatorError)) throw error;
        throw createHttpError(error instanceof DatabaseFilled ? 409 : 422, error.message);
      }
    },
  }),
);
