import { seasonOf } from '@autocross/rules/event';
import { foldedWords } from '@autocross/rules/fold';
import { z } from 'zod';
import { timeSlicer } from '../give-way';
import { resultId } from '../archive/result-id';
import type { DoubtfulPair } from '../identity/doubtful-pairs';
import { holdersOf } from '../identity/holders';
import { nameIndexOf } from '../identity/name-index';
import { resultsOfDriver } from '../identity/records';
import type { NamedResult, Evidence } from '../identity/evidence';
import type { DriverRecord } from '../sport/driver';
import type { StoredRuling } from '../identity/stored-rulings';

// These replies hold printed names, towns and member numbers, so they are for the operator alone.

export const dossierSchema = z.object({
  id: z.string(),
  name: z.string(),
  hidden: z.boolean(),
  region: z.string(),
  resultCount: z.number(),
  seasons: z.string(),
  printedNames: z.array(z.string()),
  towns: z.array(z.string()),
  memberNumbers: z.array(z.string()),
  latestCar: z.string(),
});
export type Dossier = z.infer<typeof dossierSchema>;

export function dossierOf(evidence: Evidence, driver: DriverRecord): Dossier {
  const results = resultsOfDriver(evidence, driver);
  const distinct = (of: (result: NamedResult) => string): string[] =>
    [...new Set(results.map(of))].filter(Boolean);
  const seasons = distinct(({ event }) => String(seasonOf(event.date)));
  return {
    id: String(driver.id),
    name: driver.name,
    hidden: driver.hidden,
    region: driver.region,
    resultCount: results.length,
    seasons: [...new Set([seasons[0], seasons.at(-1)])].join('-'),
    printedNames: distinct(({ signature }) => signature.name),
    towns: distinct(({ signature }) => signature.town),
    memberNumbers: distinct(({ signature }) => signature.memberNumber),
    latestCar: results.findLast(result => result.car)?.car ?? '',
  };
}

/** Drivers who have a printed name with all of these words in it, hidden drivers too. */
export async function findDrivers(
  evidence: Evidence,
  text: string,
  limit: number,
  isShown: (driver: DriverRecord) => boolean,
): Promise<Dossier[]> {
  const words = foldedWords(text);
  const { spellings } = await nameIndexOf(evidence.signatures);
  const holders = await holdersOf(evidence.drivers);
  const giveWayIfDue = timeSlicer();
  const found = new Set<DriverRecord>();
  for (const spelling of words.length > 0 ? spellings.values() : []) {
    const key = spelling.key.toLowerCase();
    if (words.every(word => key.includes(word))) {
      for (const driver of holders.of(spelling))
        if (driver.mergedInto === null && isShown(driver)) found.add(driver);
    }
    if (found.size >= limit) break;
    await giveWayIfDue();
  }
  return [...found].slice(0, limit).map(driver => dossierOf(evidence, driver));
}

export const printedResultSchema = z.object({
  id: z.string(),
  date: z.string(),
  eventName: z.string(),
  classCode: z.string(),
  car: z.string(),
  name: z.string(),
  town: z.string(),
  region: z.string(),
  memberNumber: z.string(),
});
export type PrintedResult = z.infer<typeof printedResultSchema>;

export function printedResults(evidence: Evidence, driver: DriverRecord): PrintedResult[] {
  return resultsOfDriver(evidence, driver).map(({ event, row, signature, classCode, car }) => ({
    ...signature,
    id: resultId({ event, row }),
    date: event.date,
    eventName: event.name,
    classCode,
    car,
  }));
}

export const pairSchema = z.object({
  drivers: z.array(dossierSchema),
  resemblance: z.string(),
  shared: z.array(z.string()),
  against: z.string().nullable(),
});
export type PairView = z.infer<typeof pairSchema>;

export function pairView(evidence: Evidence, pair: DoubtfulPair): PairView {
  return { ...pair, drivers: pair.drivers.map(driver => dossierOf(evidence, driver)) };
}

export const rulingSchema = z.object({
  id: z.string(),
  kind: z.enum(['merge', 'keep-apart', 'split', 'rename', 'hide']),
  driverIds: z.array(z.string()),
  /** The names that the results were printed under, or a rename's new name. */
  names: z.array(z.string()),
  createdAt: z.string(),
});
export type RulingView = z.infer<typeof rulingSchema>;

export async function rulingView(evidence: Evidence, ruling: StoredRuling): Promise<RulingView> {
  const { id, driverIds, decision, createdAt } = ruling;
  const index = await nameIndexOf(evidence.signatures);
  const names =
    decision.kind === 'rename'
      ? [decision.name]
      : decision.results.flatMap(ruled => index.signature(ruled.signatureId)?.name ?? []);
  return {
    id: String(id),
    kind: decision.kind === 'split' && driverIds.length > 1 ? 'keep-apart' : decision.kind,
    driverIds: driverIds.map(String),
    names: [...new Set(names)],
    createdAt: createdAt.toISOString(),
  };
}
