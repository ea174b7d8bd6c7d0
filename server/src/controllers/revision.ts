import { z } from 'zod';
import { publicRevision } from '../archive/public-revision';
import { archiveEndpoints } from '../http/endpoints';
import { rulingsStamp } from '../rulings/rulings-stamp';

export const getRevision = archiveEndpoints.build({
  shortDescription: 'Tells whether replies that were kept are still current',
  output: z.object({
    revision: z.string().describe('Changes with the results, and daily, since ranks lapse.'),
    rulings: z
      .string()
      .nullable()
      .describe('Changes when a driver is hidden, renamed, merged or split. Null during a write.'),
  }),
  handler: async ({ ctx: { archive, today, services } }) => ({
    revision: publicRevision(archive, today),
    rulings: await rulingsStamp(services.db, archive),
  }),
});
