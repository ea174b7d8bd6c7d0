import { eq } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { driverRulings } from '../db/schema/driver-rulings';
import { resultId } from '../archive/result-id';
import type { Services } from '../services';
import { currentRecord, requireRecord, resultsOfDriver } from '../identity/records';
import type { NamedResult, Evidence } from '../identity/evidence';
import type { DriverRecord } from '../sport/driver';
import {
  findRuled,
  ruledResultOf,
  resultsNamedIn,
  resultsUnder,
  type Ruling,
} from '../identity/ruling';
import type { Decision, RuledResult } from '../sport/decision';
import { nameIndexOf } from '../identity/name-index';
import { readRulings, type StoredRuling } from '../identity/stored-rulings';
import { bystandersOf } from './bystanders';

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

type Needs = Pick<Services, 'publisher' | 'clock'>;
type Draft = Omit<Ruling, 'id'>;
/** The operator who rules. An owner has no club. */
type Ruler = { club: string | null };

function requireResults(evidence: Evidence, driver: DriverRecord): NamedResult[] {
  const results = resultsOfDriver(evidence, driver);
  if (results.length === 0) throw createHttpError(409, `Driver ${driver.id} has no results.`);
  return results;
}

function draftForTwo(
  evidence: Evidence,
  kind: 'merge' | 'keep-apart',
  one: DriverRecord,
  other: DriverRecord,
): Draft {
  if (one === other) throw createHttpError(409, `Both IDs lead to driver ${one.id}.`);
  const ruledOf = (driver: DriverRecord): RuledResult[] =>
    requireResults(evidence, driver).map(ruledResultOf);
  const decision: Decision =
    kind === 'merge'
      ? { kind, results: [...ruledOf(one), ...ruledOf(other)] }
      : { kind: 'split', results: ruledOf(other), others: ruledOf(one) };
  return { driverIds: [one.id, other.id], decision };
}

function draftSplit(evidence: Evidence, driver: DriverRecord, resultIds: string[]): Draft {
  const staying = new Map(
    requireResults(evidence, driver).map(result => [resultId(result), result]),
  );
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
  const [results, others] = [leaving.map(ruledResultOf), [...staying.values()].map(ruledResultOf)];
  return { driverIds: [driver.id], decision: { kind: 'split', results, others } };
}

function draft(evidence: Evidence, request: Request): Draft {
  const driver = requireRecord(evidence, request.driverId);
  switch (request.kind) {
    case 'merge':
    case 'keep-apart':
      return draftForTwo(evidence, request.kind, driver, requireRecord(evidence, request.otherId));
    case 'split':
      return draftSplit(evidence, driver, request.resultIds);
    case 'rename':
      if (driver.hidden)
        throw createHttpError(409, `Driver ${driver.id} is hidden. Undo that first.`);
      return { driverIds: [driver.id], decision: { kind: 'rename', name: request.name } };
    case 'hide': {
      if (driver.hidden) throw createHttpError(409, `Driver ${driver.id} is hidden already.`);
      const results = resultsOfDriver(evidence, driver).map(ruledResultOf);
      return {
        driverIds: [driver.id],
        decision: { kind: 'hide', results, lastDriverId: evidence.lastDriverId },
      };
    }
  }
}

function signaturesUnder(evidence: Evidence, { driverIds, decision }: Draft): Set<number> {
  return new Set([
    ...driverIds.flatMap(id => currentRecord(evidence, id)?.signatureIds ?? []),
    ...resultsUnder(decision).map(ruled => ruled.signatureId),
  ]);
}

/** The later rulings that would take each kind's effect away. Hiding takes away none. */
const OVERRULED_BY: Record<Decision['kind'], Decision['kind'][]> = {
  hide: ['merge', 'split', 'rename'],
  rename: ['merge', 'split', 'rename'],
  merge: ['split'],
  split: ['merge'],
};

function refuseOverruling(evidence: Evidence, rulings: StoredRuling[], later: Draft): void {
  const affected = signaturesUnder(evidence, later);
  const standing = rulings.find(
    ruling =>
      ruling.byOwner &&
      OVERRULED_BY[ruling.decision.kind].includes(later.decision.kind) &&
      [...signaturesUnder(evidence, ruling)].some(id => affected.has(id)),
  );
  if (standing) throw ownersRuling(standing);
}

function ownersRuling({ id }: StoredRuling): Error {
  return createHttpError(403, `That would undo ruling ${id}, which is the owner's. Ask the owner.`);
}

async function outcomeOf(evidence: Evidence, ruling: StoredRuling): Promise<Outcome> {
  const results = [...signaturesUnder(evidence, ruling)].flatMap(id => evidence.resultsWith(id));
  const marked = findRuled(
    resultsNamedIn(ruling.decision),
    results,
    await nameIndexOf(evidence.signatures),
  );
  const ids = [...ruling.driverIds, ...[...marked.values()].map(result => result.driverId)];
  return { ruling, drivers: [...new Set(ids.flatMap(id => currentRecord(evidence, id) ?? []))] };
}

export async function makeRuling(
  { publisher, clock }: Needs,
  by: Ruler,
  request: Request,
): Promise<Outcome> {
  let ruling!: StoredRuling;
  await publisher.amend(async (tx, evidence) => {
    const row = { ...draft(evidence, request), byOwner: by.club === null, createdAt: clock.now() };
    const { decision, driverIds, byOwner } = row;
    if (!byOwner) refuseOverruling(evidence, await readRulings(tx), row);
    if (decision.kind === 'merge') {
      decision.bystanders = await bystandersOf(
        evidence,
        await readRulings(tx),
        driverIds,
        decision.results,
      );
    }
    [ruling] = (await tx.insert(driverRulings).values(row).returning()) as [StoredRuling];
    return signaturesUnder(evidence, row);
  });
  return publisher.withEvidence(evidence => outcomeOf(evidence, ruling));
}

export async function undoRuling({ publisher }: Needs, by: Ruler, id: number): Promise<Outcome> {
  let ruling!: StoredRuling;
  await publisher.amend(async (tx, evidence) => {
    const [deleted] = await tx.delete(driverRulings).where(eq(driverRulings.id, id)).returning();
    if (!deleted) throw createHttpError(404, 'There is no ruling with that ID.');
    if (deleted.byOwner && by.club !== null) throw ownersRuling(deleted);
    ruling = deleted;
    return signaturesUnder(evidence, deleted);
  });
  return publisher.withEvidence(evidence => outcomeOf(evidence, ruling));
}
