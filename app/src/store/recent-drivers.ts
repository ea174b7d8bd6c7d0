import { fetchProfile } from '~/hooks/use-driver-profile';
import type { DriverSummary } from '~/lib/api/drivers';
import { statusOf } from '~/lib/api/error';
import { deviceStore } from './storage';

const MOST = 10;

interface Recent {
  drivers: DriverSummary[];
  /** The server's rulings when the names were last checked. */
  rulings?: string;
}

const useStore = deviceStore<Recent>('recent-drivers', { drivers: [] });

/** The profiles last opened on this phone, latest first. */
export function useRecentDrivers(): DriverSummary[] {
  return useStore(state => state.drivers);
}

/** A profile holds a whole career, and its lists and groups need not be stored again. */
function summaryOf(driver: DriverSummary): DriverSummary {
  const fields = Object.entries(driver).filter(([, value]) => !value || typeof value !== 'object');
  return Object.fromEntries(fields) as DriverSummary;
}

/** `formerId` is the ID that was opened, where a merge has led to another. */
export function rememberDriver(driver: DriverSummary, formerId = driver.id): void {
  const remember = (): void =>
    void useStore.setState(({ drivers }) => ({
      drivers: [
        summaryOf(driver),
        ...drivers.filter(({ id }) => id !== driver.id && id !== formerId),
      ].slice(0, MOST),
    }));
  if (useStore.persist.hasHydrated()) remember();
  else useStore.persist.onFinishHydration(remember);
}

/** Null for a driver whom the server no longer has. */
function fetchSummary(id: string): Promise<DriverSummary | null> {
  return fetchProfile(id).then(summaryOf, error =>
    statusOf(error) === 404 ? null : Promise.reject(error),
  );
}

/** After a new ruling, takes each driver's name again. That also renews their offline copies. */
export async function refreshRecentDrivers(rulings: string): Promise<void> {
  const known = useStore.getState();
  if (!useStore.persist.hasHydrated() || known.rulings === rulings) return;
  const fresh = new Map(
    await Promise.all(known.drivers.map(async ({ id }) => [id, await fetchSummary(id)] as const)),
  );
  useStore.setState(({ drivers }) => {
    const current = drivers.flatMap(driver =>
      fresh.has(driver.id) ? (fresh.get(driver.id) ?? []) : driver,
    );
    // A merge makes one driver of two.
    return { rulings, drivers: [...new Map(current.map(driver => [driver.id, driver])).values()] };
  });
}

export function forgetRecentDrivers(): void {
  useStore.setState({ drivers: [] });
}
