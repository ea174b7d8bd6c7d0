import { eq } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { magicLinks } from '../db/schema/magic-links';
import { users } from '../db/schema/users';
import { requireDriver } from '../drivers/require-driver';
import type { Services } from '../services';
import type { User } from './sessions';

type Changes = Partial<Pick<User, 'driverId' | 'pressureUnit' | 'tempUnit'>>;

export async function updateUser({ db }: Services, user: User, changes: Changes): Promise<User> {
  if (Object.values(changes).every(value => value === undefined)) return user;
  const [updated] = await db.update(users).set(changes).where(eq(users.id, user.id)).returning();
  if (!updated) throw createHttpError(404, 'account not found');
  return updated;
}

/** A claim gives no rights over the profile, so several users may claim one driver. */
export async function claimDriver(
  services: Services,
  user: User,
  driverId: number | null,
): Promise<User> {
  if (driverId === null) return updateUser(services, user, { driverId });
  const driver = requireDriver(await services.archive.current(), driverId);
  return updateUser(services, user, { driverId: driver.id });
}

/** Everything else of the user's goes with their row, by its foreign key. */
export async function deleteAccount({ db }: Services, user: User): Promise<void> {
  await db.transaction(async tx => {
    await tx.delete(magicLinks).where(eq(magicLinks.email, user.email));
    await tx.delete(users).where(eq(users.id, user.id));
  });
}
