import { groupBy } from '@autocross/rules/collections';
import type { Listing, PrintedEntry } from './listings';

/**
 * The classes in a ranking of the whole field, or null unless it settles them. It never names a
 * group, whose cars share one numbering under several codes, so every code must number from 1.
 */
export function classesInRanking(ranked: Listing[], titleLines: string[]): Listing[] | null {
  const entries = ranked.flatMap(listing => listing.entries);
  const stated = titleLines.map(line => /timed entries: ?(\d+)/i.exec(line)?.[1]).find(Boolean);
  if (entries.length < Number(stated) || entries.some(({ classCode }) => !classCode)) return null;

  const classes = [...groupBy(entries, entry => entry.classCode).values()].map(inClass =>
    inClass.toSorted((a, b) => (a.position ?? Infinity) - (b.position ?? Infinity)),
  );
  const settled = classes.every(
    inClass => placedOn(inClass, 'totalMs') || placedOn(inClass, 'paxMs'),
  );
  return settled
    ? classes.map(inClass => ({ heading: null, anchor: null, entries: inClass }))
    : null;
}

function placedOn(entries: PrintedEntry[], key: 'totalMs' | 'paxMs'): boolean {
  const timed = entries.filter(({ totalMs }) => totalMs !== null);
  return timed.every((entry, at) => {
    const [ms, aheadMs] = [entry[key] ?? NaN, timed[at - 1]?.[key] ?? 0];
    const tied = ms === aheadMs && entry.position === timed[at - 1]?.position;
    return tied || (entry.position === at + 1 && ms >= aheadMs);
  });
}
