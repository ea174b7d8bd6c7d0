import { z } from 'zod';
import { guestEndpoints } from '../http/endpoints';

export const getHealth = guestEndpoints.build({
  shortDescription: 'Answers once the server is ready',
  output: z.object({ status: z.literal('ok') }),
  handler: async () => ({ status: 'ok' as const }),
});
