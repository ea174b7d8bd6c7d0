import {
  BUILT_IN_SEASONS,
  builtInIndex,
  calculatorSeason,
  type ClassIndex,
} from '@autocross/rules/class-index';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { classIndexes } from '../db/schema/class-indexes';
import type { IndexLookup } from '../sport/scored-event';

/** The built-in table, with the operator's rows added or put in place of its own. */
async function seasonIndex(db: Database, season: number): Promise<Map<string, ClassIndex>> {
  const own = await db.select().from(classIndexes).where(eq(classIndexes.season, season));
  return new Map([...builtInIndex(season), ...own].map(row => [row.classCode, row]));
}

export async function indexLookup(db: Database, season: number): Promise<IndexLookup> {
  const table = await seasonIndex(db, season);
  return classCode => table.get(classCode)?.index ?? null;
}

/** With no table for the season, the newest earlier one. */
export async function calculatorIndex(
  db: Database,
  wanted: number,
): Promise<{ season: number; items: ClassIndex[] }> {
  const own = await db.selectDistinct({ season: classIndexes.season }).from(classIndexes);
  const season =
    calculatorSeason(wanted, [...BUILT_IN_SEASONS, ...own.map(row => row.season)]) ?? wanted;
  const table = await seasonIndex(db, season);
  return {
    season,
    items: [...table.values()].sort((a, b) => a.classCode.localeCompare(b.classCode, 'en')),
  };
}
