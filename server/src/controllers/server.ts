import { z } from 'zod';
import { guestEndpoints } from '../http/endpoints';

export const getHealth = guestEndpoints.build({
  shortDescription: 'Answers once the server is ready',
  output: z.object({ status: z.literal('ok') }),
  handler: async () => ({ status: 'ok' as const }),
});

export const getServer = guestEndpoints.build({
  shortDescription: 'What this server offers',
  output: z.object({
    demo: z.boolean().describe('The results are fictional'),
    magicLink: z.boolean().describe('Sign-in links can be sent'),
    operator: z
      .object({ name: z.string().nullable(), contact: z.string().nullable() })
      .describe('Who runs it, and how to reach them'),
  }),
  handler: async ({ ctx: { services } }) => ({
    demo: services.settings.demo,
    magicLink: services.mailer !== null,
    operator: services.settings.operator,
  }),
});
