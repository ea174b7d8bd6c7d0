import type { ParsedClass, ParsedEntry } from '../../sport/parsed-event';
import { entrantKey, entriesOf, timesOf } from './overlap';

/** The entries with times that `arriving` has neither by name nor by their first time. */
export function leftOutBy(
  arriving: readonly ParsedClass[],
  standing: readonly ParsedClass[],
): ParsedEntry[] {
  const entries = entriesOf(arriving);
  const names = new Set(entries.map(entrantKey));
  const firstTimes = new Set(entries.map(entry => timesOf(entry)[0]));
  return entriesOf(standing).filter(entry => {
    const [first] = timesOf(entry);
    return first !== undefined && !names.has(entrantKey(entry)) && !firstTimes.has(first);
  });
}

/** The other heat's half of a class that ran in two, which a page of one heat must not remove. */
export function otherHalf(page: ParsedClass, standing: ParsedClass): ParsedEntry[] {
  const others = leftOutBy([page], [standing]);
  return others.length >= Math.max(2, standing.entries.length / 2) ? others : [];
}

/** An event's classes, with those of a page in their place. */
export function withPages(
  standing: readonly ParsedClass[],
  pages: readonly ParsedClass[],
): ParsedClass[] {
  const classes = new Map(standing.map(parsed => [parsed.code, parsed]));
  for (const page of pages) {
    const before = classes.get(page.code);
    const others = before ? otherHalf(page, before) : [];
    // Each half was placed by itself, so the whole is placed afresh.
    const whole = [...page.entries, ...others].map(entry => ({
      ...entry,
      position: null,
      trophy: null,
    }));
    classes.set(page.code, others.length ? { ...page, entries: whole } : page);
  }
  return [...classes.values()];
}
