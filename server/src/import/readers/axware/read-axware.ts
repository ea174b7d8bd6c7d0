import type { ParsedClass, ParsedEvent } from '../../../sport/parsed-event';
import { isCountedClass } from '../../../sport/class-codes';
import { carClassesOf, classCodesOf } from './class-codes';
import { type Listing, readListings } from './listings';
import { noResultsRefusal, refuseOtherPages } from './other-pages';
import { readPage } from '../page';
import { habitsOf, type PageHabits, resultsOf } from './results';
import { readTables } from './tables';
import { readTitle } from './title';

/** Reads AXWare's final or live results by class. */
export function readAxware(html: string): ParsedEvent {
  const page = readPage(html);
  const { titleLines, headers, stretches } = readTables(page.rows);
  refuseOtherPages([page.title, ...titleLines], headers);

  const title = readTitle(page, titleLines);
  const warnings = [...title.warnings];
  const listings = readListings(stretches, warnings);
  const entries = listings.flatMap(listing => listing.entries);
  const hasTimes = entries.some(({ runs, totalMs }) => runs.length > 0 || totalMs !== null);
  if (entries.length === 0 || !(hasTimes || title.live)) throw noResultsRefusal();

  const habits = habitsOf(entries);
  const codes = classCodesOf(listings, page.links);
  return {
    format: 'AXWare',
    name: title.name,
    date: title.date,
    dateIfSlipped: title.dateIfSlipped,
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
  const carClasses = carClassesOf(listing, code);
  const { indexed, entries } = resultsOf(listing.entries, habits, carClasses.some(Boolean));
  return {
    code,
    name,
    counted: isCountedClass(code, name),
    indexed,
    entries: entries.map((entry, at) => ({ ...entry, carClass: carClasses[at] ?? null })),
  };
}
