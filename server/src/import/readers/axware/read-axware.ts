import type { ParsedClass, ParsedEvent } from '../../../sport/parsed-event';
import { isCountedClass, isNationalClass } from '../../../sport/class-codes';
import type { Page } from '../page';
import { carClassesOf, classCodesOf } from './class-codes';
import { type Listing, readListings } from './listings';
import { noResultsRefusal, otherPageOf, otherPageRefusal } from './other-pages';
import { classesInRanking } from './ranking';
import { habitsOf, type PageHabits, resultsOf } from './results';
import { readTables, type Tables } from './tables';
import { readTitle } from './title';

/**
 * Reads AXWare's results from cell texts in columns, with '' for an empty cell. A title line or a
 * class heading is a row of one cell.
 */
export function readAxwareRows(texts: readonly (readonly string[])[]): ParsedEvent {
  const rows = texts.map(row => ({
    cells: row.map(text => ({ lines: [text], text, span: 1 })),
    anchor: null,
  }));
  return readAxware({ rows, title: '', notes: [], links: [] });
}

/** Reads AXWare's final, live or summary results, or a ranking that settles the classes. */
export function readAxware(page: Omit<Page, '$'>): ParsedEvent {
  const tables = readTables(page.rows);
  const listings = classListings(page.title, tables);
  const title = readTitle(page, tables.titleLines);
  const entries = listings.flatMap(listing => listing.entries);
  const hasTimes = entries.some(({ runs, totalMs }) => runs.length > 0 || totalMs !== null);
  if (entries.length === 0 || !(hasTimes || title.live)) throw noResultsRefusal();

  const habits = habitsOf(entries);
  const codes = classCodesOf(listings, page.links);
  const classes = listings.map((listing, at) => classOf(listing, codes[at] as string, habits));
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
    writtenAt: title.writtenAt,
    saysFinal: title.saysFinal,
    partial: title.ofOneHeat,
    classes,
    warnings: title.warnings,
  };
}

function classListings(pageTitle: string, tables: Tables): Listing[] {
  const other = otherPageOf(pageTitle, tables);
  if (!other) return readListings(tables.stretches);
  const settled =
    other.isRanking && classesInRanking(readListings(tables.stretches), tables.titleLines);
  if (!settled || settled.length === 0) throw otherPageRefusal(other);
  return settled;
}

function classOf(listing: Listing, code: string, habits: PageHabits): ParsedClass {
  const name = listing.heading?.name ?? null;
  const carClasses = carClassesOf(listing, code);
  // With no runs to show otherwise, another class's car in a national class was bumped there.
  const isBumped = isNationalClass(code) && listing.entries.every(({ runs }) => runs.length === 0);
  const isGroup = carClasses.some(Boolean) && !isBumped;
  const { indexed, entries } = resultsOf(listing.entries, habits, isGroup);
  return {
    code,
    name,
    counted: isCountedClass(code, name),
    indexed,
    entries: entries.map((entry, at) => ({ ...entry, carClass: carClasses[at] ?? null })),
  };
}
