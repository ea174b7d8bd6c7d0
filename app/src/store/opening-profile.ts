import { create } from 'zustand';
import type { DriverSummary } from '~/lib/api/drivers';

interface Opening {
  driver: DriverSummary;
  /** Puts the profile's screen on the stack. */
  push: () => void;
}

/** In a browser, the profile that was tapped and has no screen yet. */
export const useOpeningProfile = create<Opening | null>(() => null);
