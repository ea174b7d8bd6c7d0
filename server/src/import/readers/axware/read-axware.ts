import type { ParsedClass, ParsedEvent } from '../../parsed-event';
import { carClassesOf, classCodesOf, UNCLASSED } from './class-codes';
import { type Listing, readListings } from './listings';
import { noResultsRefusal, refuseOtherPages } from './other-pages';
import { readPage } from './page';
import { habitsOf, type PageHabits, resultsOf } from './results';
import { readTables } from './tables';
import { readTitle } from './title';

/** Reads AXWare's final or live results by class. */
export function readAxware(bytes: Buffer): ParsedEvent {
  const page = readPage(bytes);
  const { titleLines, headers, stretches } = readTables(page.rows);
  refuseOtherPages([page.title, ...titleLines], headers);

  const warnings: string[] = [];
  const title = readTitle(page, titleLines);
  const listings = readListings(stretches, warnings);
  const entries = listings.flatMap(listing => listing.entries);
  const hasTimes = entries.some(({ runs, total }) => runs.length + total.timesMs.length > 0);
  if (entries.length === 0 || !(hasTimes || title.live)) throw noResultsRefusal();

  const habits = habitsOf(entries);
  const codes = classCodesOf(listings, page.links);
  return {
    format: 'AXWare',
    name: title.name,
    date: title.date,
    endDate: null,
    locationName: null,
    region: title.club,
    level: null,
    status: title.live ? 'live' : 'final',
    classes: listings.map((listing, at) => classOf(listing, codes[at] as string, habits)),
    warnings,
  };
}

function classOf(listing: Listing, code: string, habits: PageHabits): ParsedClass {
  const name = listing.heading?.name ?? null;
  const { indexed, entries } = resultsOf(listing.entries, habits);
  const carClasses = carClassesOf(listing, code);
  return {
    code,
    name,
    counted:
      !code.startsWith(UNCLASSED) &&
      !/^(TO|FUN)$/.test(code) &&
      !/time only|\bfun\b|place holder/i.test(name ?? ''),
    indexed,
    entries: entries.map((entry, at) => ({ ...entry, carClass: carClasses[at] ?? null })),
  };
}
