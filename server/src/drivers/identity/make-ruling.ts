import { eq } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { driverRulings } from '../../db/schema/driver-rulings';
import { resultId } from '../../events/result-id';
import type { Services } from '../../services';
import { currentRecord, requireRecord, resultsOfDriver } from './records';
import type { Appearance, DriverRecord, Roll } from './roll';
import { findMarked, markOf, marksOf, type Decision, type Mark, type Ruling } from './ruling';
import { nameIndexOf } from './name-index';
import type { StoredRuling } from './stored-rulings';

export type Request =
  | { kind: 'merge' | 'keep-apart'; driverId: number; otherId: number }
  | { kind: 'split'; driverId: number; resultIds: string[] }
  | { kind: 'rename'; driverId: number; name: string }
  | { kind: 'hide'; driverId: number };

export interface Outcome {
  ruling: StoredRuling;
  /** Everyone whom the ruling concerns, as they now are. */
  drivers: DriverRecord[];
}

type Needs = Pick<Services, 'archive' | 'clock'>;
type Draft = Omit<Ruling, 'id'>;

function requireResults(roll: Roll, driver: DriverRecord): Appearance[] {
  const results = resultsOfDriver(roll, driver);
  if (results.length === 0) throw createHttpError(409, `Driver ${driver.id} has no results.`);
  return results;
}

function draftForTwo(
  roll: Roll,
  kind: 'merge' | 'keep-apart',
  one: DriverRecord,
  other: DriverRecord,
): Draft {
  if (one === other) throw createHttpError(409, `Both IDs lead to driver ${one.id}.`);
  const marks = (driver: DriverRecord): Mark[] => requireResults(roll, driver).map(markOf);
  const decision: Decision =
    kind === 'merge'
      ? { kind, results: [...marks(one), ...marks(other)] }
      : { kind: 'split', results: marks(other), others: marks(one) };
  return { driverIds: [one.id, other.id], decision };
}

function draftSplit(roll: Roll, driver: DriverRecord, resultIds: string[]): Draft {
  const staying = new Map(requireResults(roll, driver).map(result => [resultId(result), result]));
  const leaving = [...new Set(resultIds)].map(id => {
    const result = staying.get(id);
    if (!result) throw createHttpError(404, `Driver ${driver.id} has no result ${id}.`);
    staying.delete(id);
    return result;
  });
  if (staying.size === 0) {
    throw createHttpError(
      409,
      `Those are all of driver ${driver.id}'s results. Leave at least one.`,
    );
  }
  const [results, others] = [leaving.map(markOf), [...staying.values()].map(markOf)];
  return { driverIds: [driver.id], decision: { kind: 'split', results, others } };
}

function draft(roll: Roll, request: Request): Draft {
  const driver = requireRecord(roll, request.driverId);
  switch (request.kind) {
    case 'merge':
    case 'keep-apart':
      return draftForTwo(roll, request.kind, driver, requireRecord(roll, request.otherId));
    case 'split':
      return draftSplit(roll, driver, request.resultIds);
    case 'rename':
      if (driver.hidden)
        throw createHttpError(409, `Driver ${driver.id} is hidden. Undo that first.`);
      return { driverIds: [driver.id], decision: { kind: 'rename', name: request.name } };
    case 'hide': {
      if (driver.hidden) throw createHttpError(409, `Driver ${driver.id} is hidden already.`);
      const results = resultsOfDriver(roll, driver).map(markOf);
      return { driverIds: [driver.id], decision: { kind: 'hide', results } };
    }
  }
}

function signaturesUnder(roll: Roll, { driverIds, decision }: Draft): Set<number> {
  return new Set([
    ...driverIds.flatMap(id => currentRecord(roll, id)?.signatureIds ?? []),
    ...marksOf(decision).map(mark => mark.signatureId),
  ]);
}

async function outcomeOf(roll: Roll, ruling: StoredRuling): Promise<Outcome> {
  const results = [...signaturesUnder(roll, ruling)].flatMap(id => roll.appearancesOf(id));
  const marked = findMarked(marksOf(ruling.decision), results, await nameIndexOf(roll.signatures));
  const ids = [...ruling.driverIds, ...[...marked.values()].map(result => result.driverId)];
  return { ruling, drivers: [...new Set(ids.flatMap(id => currentRecord(roll, id) ?? []))] };
}

export async function makeRuling({ archive, clock }: Needs, request: Request): Promise<Outcome> {
  let ruling!: StoredRuling;
  await archive.amend(async (tx, roll) => {
    const row = { ...draft(roll, request), createdAt: clock.now() };
    [ruling] = (await tx.insert(driverRulings).values(row).returning()) as [StoredRuling];
    return signaturesUnder(roll, row);
  });
  return archive.withRoll(roll => outcomeOf(roll, ruling));
}

export async function undoRuling({ archive }: Needs, id: number): Promise<Outcome> {
  let ruling!: StoredRuling;
  await archive.amend(async (tx, roll) => {
    const [deleted] = await tx.delete(driverRulings).where(eq(driverRulings.id, id)).returning();
    if (!deleted) throw createHttpError(404, 'There is no ruling with that ID.');
    ruling = deleted;
    return signaturesUnder(roll, deleted);
  });
  return archive.withRoll(roll => outcomeOf(roll, ruling));
}
