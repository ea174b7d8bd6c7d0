import type { NavigationState } from '@react-navigation/native';
import { create } from 'zustand';

interface ExpiredSession {
  owner: string;
  email: string;
  /** What became of the account, once the server has said. */
  account?: 'kept' | 'deleted';
  /** The screens that were open, which only the same user gets back. */
  screens?: NavigationState;
}

/** Held in memory, and only for as long as the Sign in screen that the expiry opened. */
export const useExpiredSession = create<ExpiredSession | null>(() => null);

export function forgetExpiredSession(): void {
  useExpiredSession.setState(null, true);
}

export function noteOnExpiredSession(owner: string, more: Partial<ExpiredSession>): void {
  if (useExpiredSession.getState()?.owner === owner) useExpiredSession.setState(more);
}
