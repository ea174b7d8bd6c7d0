import type { components } from '~/lib/api/schema';
import { ownerOf } from '~/lib/owner';
import { deviceStore } from './storage';

export type User = components['schemas']['User'];
export type Units = Pick<User, 'pressureUnit' | 'tempUnit'>;

interface Session {
  token: string | null;
  user: User | null;
  /** Set when the server refused the token, until the next sign-in. */
  expired: { email: string } | null;
}

const guest: Session = { token: null, user: null, expired: null };

export const useSessionStore = deviceStore('session', 1, guest);

/** The signed-in user, or null for a guest. Right offline too. */
export function useUser(): User | null {
  return useSessionStore(session => session.user);
}

export function startSession(token: string, user: User): void {
  useSessionStore.setState({ token, user, expired: null });
}

/** A late reply about someone who has since signed out changes nothing. */
export function updateUser(user: User): void {
  const signedIn = useSessionStore.getState().user;
  if (signedIn && ownerOf(signedIn) === ownerOf(user)) useSessionStore.setState({ user });
}

export function endSession(): void {
  useSessionStore.setState(guest);
}

export function expireSession(refusedToken: string): void {
  const { token, user } = useSessionStore.getState();
  if (user && token === refusedToken) {
    useSessionStore.setState({ ...guest, expired: { email: user.email } });
  }
}
