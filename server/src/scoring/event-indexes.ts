import type { EventLevel } from '@autocross/rules/event';
import { isIndex } from '@autocross/rules/pax';
import { totalMs } from '@autocross/rules/run';
import type { ParsedClass, ParsedEntry } from '../sport/parsed-event';
import { bareCode } from '../sport/class-codes';
import type { IndexLookup } from '../sport/scored-event';

/** The class whose index applies to an entry. A group's own code has none. */
export function indexedClassOf(entry: ParsedEntry, parsed: ParsedClass): string | null {
  return entry.carClass ?? (parsed.indexed ? null : parsed.code);
}

/**
 * The indexes in force at one event. What the file printed for others in a class comes before the
 * season's table, which is sometimes revised. A ladies' class (ASL) uses its open class's index.
 */
export function eventIndexes(classes: readonly ParsedClass[], table: IndexLookup): IndexLookup {
  const printed = new Map<string, number>();
  for (const parsed of classes.filter(({ counted }) => counted)) {
    for (const entry of parsed.entries) {
      // A group may add a factor of its own, so only a class's own rows show its index.
      const index = parsed.indexed || entry.carClass ? null : printedIndex(entry);
      if (index !== null && !printed.has(parsed.code)) printed.set(parsed.code, index);
    }
  }
  const lookUp: IndexLookup = code => printed.get(code) ?? table(code) ?? table(bareCode(code));
  return code => lookUp(code) ?? (/..L$/.test(code) ? lookUp(code.slice(0, -1)) : null);
}

/**
 * A ProSolo has indexes of its own, and prints them only in its indexed classes. They hold for the
 * same cars in the other classes too, which the season's table would put on another scale.
 */
export function indexesAtLevel(
  level: EventLevel | null,
  classes: readonly ParsedClass[],
  table: IndexLookup,
): IndexLookup {
  if (level !== 'prosolo') return table;
  const printed = new Map<string | null, number>();
  for (const entry of classes.flatMap(({ counted, entries }) => (counted ? entries : []))) {
    const index = printedIndex({ ...entry, timeMs: entry.timeMs ?? totalMs(entry.runs) });
    if (index !== null && !printed.has(entry.carClass)) printed.set(entry.carClass, index);
  }
  return code => printed.get(code) ?? table(code);
}

function printedIndex({ index, paxMs, timeMs }: ParsedEntry): number | null {
  if (index !== null || paxMs === null || timeMs === null) return index;
  const implied = Math.round((paxMs / timeMs) * 1000) / 1000;
  return isIndex(implied) ? implied : null;
}
