import { ownerOf } from '@autocross/rules/account';
import { createStore } from 'zustand';
import type { components } from '~/lib/api/schema';
import { deviceStore } from './storage';

export type User = components['schemas']['User'];
export type Units = Pick<User, 'pressureUnit' | 'tempUnit'>;

interface Session {
  token: string | null;
  user: User | null;
}

const guest: Session = { token: null, user: null };

/** Version 1 also kept the address of a user whose session had expired. */
const withoutLastAddress = ({ token, user }: Session): Session => ({ token, user });

export const useSessionStore = deviceStore('session', guest, withoutLastAddress);

export interface Departure {
  user: User;
  token: string;
  /** `signed out` includes giving way to another sign-in. */
  cause: 'signed out' | 'expired' | 'deleted';
}

/** Announces every way of leaving this device, just before the session ends. */
export const departures = createStore<Departure | null>(() => null);

/** The signed-in user, or null for a guest. Right offline too. */
export function useUser(): User | null {
  return useSessionStore(session => session.user);
}

export function signedInOwner(): string | undefined {
  const { user } = useSessionStore.getState();
  return user ? ownerOf(user) : undefined;
}

export function startSession(token: string, user: User): void {
  endSession();
  useSessionStore.setState({ token, user });
}

/** A late reply about someone who has since signed out changes nothing. */
export function updateUser(user: User): void {
  if (signedInOwner() === ownerOf(user)) useSessionStore.setState({ user });
}

export function endSession(cause: Departure['cause'] = 'signed out'): void {
  const { token, user } = useSessionStore.getState();
  if (!token || !user) return;
  departures.setState({ user, token, cause }, true);
  useSessionStore.setState(guest);
}

export function expireSession(refusedToken: string): void {
  if (useSessionStore.getState().token === refusedToken) endSession('expired');
}
