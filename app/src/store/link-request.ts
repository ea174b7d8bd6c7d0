import { MAGIC_LINK_MINUTES } from '@autocross/rules/account';
import { deviceStore } from './storage';

export interface LinkRequest {
  askedAt: number;
  /** The path that the user was going to, if they were stopped on the way. */
  destination: string | null;
}

/** The magic link that this device asked for. It is stored because the link opens a new tab. */
export const useLinkRequestStore = deviceStore<{ request: LinkRequest | null }>('link-request', {
  request: null,
});

export function awaitedLink(): LinkRequest | null {
  const { request } = useLinkRequestStore.getState();
  return request && Date.now() - request.askedAt < MAGIC_LINK_MINUTES * 60_000 ? request : null;
}
