import { create } from 'zustand';
import type { DriverSummary } from '~/lib/api/drivers';

interface Opening {
  /** Whose row was touched last. */
  driver: DriverSummary | null;
  /** Set once the touch is a tap. It puts the profile's screen on the stack. */
  push: (() => void) | null;
}

/** In a browser, the profile that has no screen yet. */
export const useOpeningProfile = create<Opening>(() => ({ driver: null, push: null }));
