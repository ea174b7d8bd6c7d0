import { and, eq, inArray } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { holdUser } from '../accounts/hold-user';
import type { User } from '../accounts/sessions';
import type { Archive } from '../archive/archive';
import type { Driver } from '../sport/driver';
import type { Database } from '../db/database';
import { rivals } from '../db/schema/rivals';
import { requireDriver } from '../drivers/require-driver';
import type { Services } from '../services';

const MOST_RIVALS = 100;

export function storedRivals(
  db: Database,
  userId: number,
): Promise<{ driverId: number; createdAt: Date }[]> {
  return db
    .select({ driverId: rivals.driverId, createdAt: rivals.createdAt })
    .from(rivals)
    .where(eq(rivals.userId, userId));
}

/** Each once, and never the user's own driver, whatever has been merged since. */
export async function followedDrivers(
  db: Database,
  archive: Archive,
  user: User,
): Promise<Driver[]> {
  const own = archive.driver(user.driverId ?? 0);
  const followed = (await storedRivals(db, user.id)).flatMap(
    ({ driverId }) => archive.driver(driverId) ?? [],
  );
  return [...new Set(followed)].filter(driver => driver !== own);
}

export async function follow(services: Services, userId: number, driverId: number): Promise<void> {
  const archive = await services.publisher.archive();
  const driver = requireDriver(archive, driverId);
  await services.db.transaction(async tx => {
    // Holding the user's row makes racing follows take turns at the limit.
    const user = await holdUser(tx, userId, 'no key update');
    if (driver === archive.driver(user.driverId ?? 0))
      throw createHttpError(400, 'You cannot follow yourself.');
    const followed = await followedDrivers(tx, archive, user);
    if (followed.includes(driver)) return;
    if (followed.length >= MOST_RIVALS) {
      throw createHttpError(
        409,
        `You can follow up to ${MOST_RIVALS} rivals. Unfollow one to make room.`,
      );
    }
    await tx
      .insert(rivals)
      .values({ userId, driverId: driver.id, createdAt: services.clock.now() });
  });
}

export async function unfollow(
  services: Services,
  userId: number,
  driverId: number,
): Promise<void> {
  const archive = await services.publisher.archive();
  const ids = (await storedRivals(services.db, userId))
    .map(rival => rival.driverId)
    .filter(id => archive.driver(id) === archive.driver(driverId));
  await services.db
    .delete(rivals)
    .where(and(eq(rivals.userId, userId), inArray(rivals.driverId, ids)));
}
