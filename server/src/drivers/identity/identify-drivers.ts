import { identify } from './identify';
import { nameIndexOf } from './name-index';
import type { Identification, Roll } from './roll';

/** Builds the index of names, so that the first import after a start does not wait for it. */
export async function warmIdentity(roll: Roll): Promise<void> {
  await nameIndexOf(roll.signatures);
}

export async function identifyDrivers(
  _db: unknown,
  roll: Roll,
  touchedSignatureIds: ReadonlySet<number>,
): Promise<Identification> {
  return identify(roll, [], touchedSignatureIds);
}
