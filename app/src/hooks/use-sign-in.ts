import { client } from '~/lib/api/client';
import { useLinkRequestStore } from '~/store/link-request';
import { syncBeforeLeaving } from '~/store/notebook';
import { startSession, type User } from '~/store/session';
import { takeToolsOut } from '~/store/tools';
import { type Action, useAction } from './use-action';

export interface Credentials {
  email: string;
  password: string;
}

interface SignedIn {
  token: string;
  user: User;
}

async function begin<Reply extends SignedIn>(request: Promise<{ data?: Reply }>): Promise<Reply> {
  const reply = (await request).data!;
  useLinkRequestStore.setState({ request: null });
  startSession(reply.token, reply.user);
  takeToolsOut(reply.user);
  return reply;
}

export function usePasswordSignIn(isNew: boolean): Action<SignedIn, Credentials> {
  return useAction({
    mutationFn: body => begin(client.POST(isNew ? '/auth/signup' : '/auth/login', { body })),
  });
}

type LinkOrder = { email: string; destination: string | null };

export function useSendLink(): Action<{ newAccount: boolean }, LinkOrder> {
  return useAction({
    async mutationFn({ email, destination }) {
      const { data } = await client.POST('/auth/magic-link', { body: { email } });
      useLinkRequestStore.setState({ request: { askedAt: Date.now(), destination } });
      return data!;
    },
  });
}

type Redeemed = SignedIn & { passwordDropped: boolean };

export function useRedeemLink(onSuccess: (reply: Redeemed) => void): Action<Redeemed, string> {
  return useAction({
    async mutationFn(token) {
      await syncBeforeLeaving();
      return begin(client.POST('/auth/magic-link/redeem', { body: { token } }));
    },
    onSuccess,
  });
}
