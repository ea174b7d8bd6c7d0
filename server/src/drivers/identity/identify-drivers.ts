import type { Database } from '../../db/database';
import { holdersOf } from './holders';
import { identify } from './identify';
import { nameIndexOf } from './name-index';
import type { Identification, Roll } from './roll';
import { readRulings } from './stored-rulings';

/** Builds the indexes, so that the first import after a start does not wait for them. */
export async function warmIdentity(roll: Roll): Promise<void> {
  await nameIndexOf(roll.signatures);
  await holdersOf(roll.drivers);
}

/** Decides who is who under the operator's stored rulings. It writes nothing. */
export async function identifyDrivers(
  db: Database,
  roll: Roll,
  touchedSignatureIds: ReadonlySet<number>,
): Promise<Identification> {
  return identify(roll, await readRulings(db), touchedSignatureIds);
}
