import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { client } from '~/lib/api/client';
import { useLinkRequestStore } from '~/store/link-request';
import { startSession, type User } from '~/store/session';

export interface Credentials {
  email: string;
  password: string;
}

async function begin(reply: Promise<{ data?: { token: string; user: User } }>): Promise<User> {
  const { token, user } = (await reply).data!;
  useLinkRequestStore.setState({ request: null });
  startSession(token, user);
  return user;
}

export function usePasswordSignIn(isNew: boolean): UseMutationResult<User, Error, Credentials> {
  return useMutation({
    mutationFn: body => begin(client.POST(isNew ? '/auth/signup' : '/auth/login', { body })),
    // Its variables hold the password.
    gcTime: 0,
  });
}

type LinkOrder = { email: string; destination: string | null };

export function useSendLink(): UseMutationResult<void, Error, LinkOrder> {
  return useMutation({
    async mutationFn({ email, destination }) {
      await client.POST('/auth/magic-link', { body: { email } });
      useLinkRequestStore.setState({ request: { askedAt: Date.now(), destination } });
    },
  });
}

export function useRedeemLink(): UseMutationResult<User, Error, string> {
  return useMutation({
    mutationFn: token => begin(client.POST('/auth/magic-link/redeem', { body: { token } })),
  });
}
