import {
  isEmail,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  normalEmail,
} from '@autocross/rules/account';
import { z } from 'zod';
import { linkToAccount, redeemMagicLink, sendMagicLink } from '../accounts/magic-links';
import { logIn, setPassword, signUp } from '../accounts/passwords';
import { endSession, type NewSession } from '../accounts/sessions';
import { userReply, userSchema } from '../accounts/user-reply';
import { guestEndpoints, userEndpoints } from '../http/endpoints';
import { operatorEndpoints } from '../http/operator-endpoints';
import type { Services } from '../services';

const email = z
  .string()
  .refine(isEmail, 'Enter a valid e-mail address.')
  .overwrite(normalEmail)
  .meta({ examples: ['driver@example.org'] });
const password = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `A password has at most ${MAX_PASSWORD_LENGTH} characters.`);
const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const sessionSchema = z.object({ token: z.string(), user: userSchema });

async function sessionReply(
  services: Services,
  started: NewSession,
): Promise<z.input<typeof sessionSchema>> {
  return { token: started.token, user: await userReply(services, started) };
}

export const postSignUp = guestEndpoints.build({
  shortDescription: 'Makes an account and signs it in',
  input: z.object({ email, password: newPassword }),
  output: sessionSchema,
  handler: async ({ input, ctx: { services } }) =>
    sessionReply(services, await signUp(services, input)),
});

export const postLogIn = guestEndpoints.build({
  shortDescription: 'Signs in with a password',
  input: z.object({ email, password }),
  output: sessionSchema,
  handler: async ({ input, ctx: { services } }) =>
    sessionReply(services, await logIn(services, input)),
});

const newAccount = z.boolean().describe('The address had no account, so the link makes one');

export const postMagicLink = guestEndpoints.build({
  shortDescription: 'Mails a sign-in link',
  input: z.object({ email }),
  output: z.object({ newAccount }),
  handler: ({ input, ctx }) => sendMagicLink(ctx.services, input.email),
});

export const postSignInLink = operatorEndpoints.build({
  shortDescription: "Makes a sign-in link for a user's account, and mails nothing",
  input: z.object({ email }),
  output: z.object({ link: z.string() }),
  records: () => "Made a sign-in link for a user's account",
  handler: async ({ input, ctx }) => ({ link: await linkToAccount(ctx.services, input.email) }),
});

export const postRedeemLink = guestEndpoints.build({
  shortDescription: "Signs in with a link's token",
  input: z.object({ token: z.string() }),
  output: sessionSchema.extend({
    newAccount,
    passwordDropped: z.boolean().describe("As the address's first link, it removed the password"),
  }),
  handler: async ({ input, ctx: { services } }) => {
    const { newAccount, passwordDropped, ...started } = await redeemMagicLink(
      services,
      input.token,
    );
    return { ...(await sessionReply(services, started)), newAccount, passwordDropped };
  },
});

export const postLogOut = userEndpoints.buildVoid({
  shortDescription: 'Ends this session',
  handler: ({ ctx }) => endSession(ctx.services, ctx.session),
});

export const putPassword = userEndpoints.build({
  shortDescription: 'Sets a password and ends other sessions',
  input: z.object({ password: newPassword, currentPassword: password.optional() }),
  output: userSchema,
  handler: async ({ input, ctx }) =>
    userReply(ctx.services, await setPassword(ctx.services, ctx, input)),
});
