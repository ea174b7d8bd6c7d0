import type { Database } from '../../db/database';
import { driverRulings } from '../../db/schema/driver-rulings';
import { identify } from './identify';
import { nameIndexOf } from './name-index';
import type { Identification, Roll } from './roll';

/** Builds the index of names, so that the first import after a start does not wait for it. */
export async function warmIdentity(roll: Roll): Promise<void> {
  await nameIndexOf(roll.signatures);
}

/** Decides who is who under the operator's stored rulings. It writes nothing. */
export async function identifyDrivers(
  db: Database,
  roll: Roll,
  touchedSignatureIds: ReadonlySet<number>,
): Promise<Identification> {
  const rulings = await db.select().from(driverRulings).orderBy(driverRulings.id);
  return identify(roll, rulings, touchedSignatureIds);
}
