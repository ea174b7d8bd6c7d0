import { z } from 'zod';
import { type Scale, ZEROS } from '../pace/scales';

export const scaleSchema = z
  .object({
    zero: z
      .enum(ZEROS)
      .describe(
        'What a pace of 0 wins: an open class at the national championship, one at another ' +
          "national event, or top PAX at a club's event.",
      ),
    club: z.string().describe('That club. Empty otherwise, or where its files name none.'),
  })
  .meta({ id: 'PaceScale' });

export const scaleOrNull = z.union([scaleSchema, z.null()]);

export function publicScale({ zero, club }: Scale): z.infer<typeof scaleSchema> {
  return { zero, club };
}
