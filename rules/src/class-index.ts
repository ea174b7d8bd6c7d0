import { INDEX_STRETCHES } from './class-index-table';
import { groupBy } from './collections';

export interface ClassIndex {
  season: number;
  classCode: string;
  name: string;
  index: number;
}

const tables = groupBy(
  INDEX_STRETCHES.flatMap(([classCode, name, firstSeason, thousandths]) =>
    thousandths.map((value, offset): ClassIndex => ({
      season: firstSeason + offset,
      classCode,
      name: name || classCode,
      index: value / 1000,
    })),
  ),
  row => row.season,
);

/** Oldest first. */
export const BUILT_IN_SEASONS: readonly number[] = [...tables.keys()].sort((a, b) => a - b);

/** That season's classes in order of code. Empty for a season with no table. */
export function builtInIndex(season: number): readonly ClassIndex[] {
  return tables.get(season) ?? [];
}

/**
 * The season whose table the calculator uses: the one asked for, or else the newest earlier one.
 * Null if every table is later. Scoring an event never falls back like this.
 */
export function calculatorSeason(
  season: number,
  seasons: readonly number[] = BUILT_IN_SEASONS,
): number | null {
  const usable = seasons.filter(held => held <= season);
  return usable.length > 0 ? Math.max(...usable) : null;
}
