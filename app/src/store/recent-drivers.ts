import type { DriverSummary } from '~/lib/api/drivers';
import { deviceStore } from './storage';

const MOST = 10;

const useStore = deviceStore<{ drivers: DriverSummary[] }>('recent-drivers', { drivers: [] });

/** The profiles last opened on this phone, latest first. */
export function useRecentDrivers(): DriverSummary[] {
  return useStore(state => state.drivers);
}

/** `formerId` is the ID that was opened, where a merge has led to another. */
export function rememberDriver(driver: DriverSummary, formerId = driver.id): void {
  // A profile holds a whole career, and its lists and groups need not be stored again.
  const fields = Object.entries(driver).filter(([, value]) => !value || typeof value !== 'object');
  const remember = (): void =>
    void useStore.setState(({ drivers }) => ({
      drivers: [
        Object.fromEntries(fields) as DriverSummary,
        ...drivers.filter(({ id }) => id !== driver.id && id !== formerId),
      ].slice(0, MOST),
    }));
  if (useStore.persist.hasHydrated()) remember();
  else useStore.persist.onFinishHydration(remember);
}

export function forgetRecentDrivers(): void {
  useStore.setState({ drivers: [] });
}
