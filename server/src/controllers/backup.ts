import { backupStream } from '../backup/write-backup';
import { downloadSchema, operatorDownloads } from '../http/endpoints';

export const getBackup = operatorDownloads.build({
  shortDescription: 'The whole database as a backup file',
  output: downloadSchema,
  handler: async ({ ctx }) => ({ file: backupStream(ctx.services) }),
});
