import { eq } from 'drizzle-orm';
import { noteChangedPlayer } from '../contests/picks';
import { users } from '../db/schema/users';
import { requireDriver } from '../drivers/require-driver';
import { unfollow } from '../rivals/following';
import type { Services } from '../services';
import { noteDeletedAccount } from '../accounts/deleted-accounts';
import { purgeRecords } from '../notebook/purge';
import { holdUser } from '../accounts/hold-user';
import { voidLinks } from '../accounts/magic-links';
import { noAccount } from '../accounts/no-account';
import type { User } from '../accounts/sessions';

type Changes = Partial<Pick<User, 'driverId' | 'pressureUnit' | 'tempUnit'>>;

export async function updateUser({ db }: Services, user: User, changes: Changes): Promise<User> {
  if (Object.values(changes).every(value => value === undefined)) return user;
  const [updated] = await db.update(users).set(changes).where(eq(users.id, user.id)).returning();
  if (!updated) throw noAccount();
  return updated;
}

/** A claim gives no rights over the profile, so several users may claim one driver. */
export async function claimDriver(
  services: Services,
  user: User,
  driverId: number | null,
): Promise<User> {
  const driver =
    driverId === null ? null : requireDriver(await services.publisher.archive(), driverId);
  const claimed = await updateUser(services, user, { driverId: driver?.id ?? null });
  if (driver) await unfollow(services, user.id, driver.id);
  await noteChangedPlayer(services.db, user.id);
  return claimed;
}

/** The notebook can be large, so it goes first, in slices. The rest goes with the user's row. */
export async function deleteAccount({ db }: Services, user: User): Promise<void> {
  await purgeRecords(db, user.id);
  await db.transaction(async tx => {
    await holdUser(tx, user.id, 'update');
    await noteChangedPlayer(tx, user.id);
    await voidLinks(tx, user.email);
    await noteDeletedAccount(tx, user);
    await tx.delete(users).where(eq(users.id, user.id));
  });
}
