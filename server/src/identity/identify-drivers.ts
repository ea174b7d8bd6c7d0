import type { Database } from '../db/database';
import { holdersOf } from './holders';
import { identify } from './identify';
import { nameIndexOf } from './name-index';
import type { Identification, Evidence } from './evidence';
import { readRulings } from './stored-rulings';

/** Builds the indexes, so that the first import after a start does not wait for them. */
export async function warmIdentity(evidence: Evidence): Promise<void> {
  await nameIndexOf(evidence.signatures);
  await holdersOf(evidence.drivers);
}

/** Decides who is who under the operator's stored rulings. It writes nothing. */
export async function identifyDrivers(
  db: Database,
  evidence: Evidence,
  touchedSignatureIds: ReadonlySet<number>,
): Promise<Identification> {
  return identify(evidence, await readRulings(db), touchedSignatureIds);
}
