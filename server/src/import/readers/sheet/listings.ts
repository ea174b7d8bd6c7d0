import { hasTimes, type ParsedEntry } from '../../../sport/parsed-event';
import { quoted } from '../../../sport/printable';
import { labelOf } from '../labels';
import type { Row } from '../table/table';
import { type Columns, cellAt } from './columns';
import { isScoredOnIndex, readEntry } from './entry';
import type { Layout } from './layouts';
import { classAndNumberIn } from './shapes';

/** An entry, with all that its sheet says of where it is scored. */
export interface Listing {
  row: Row;
  entry: ParsedEntry;
  heading: string;
  /** Empty where the heading is all that names the class. */
  classText: string;
  className: string;
  groupText: string;
  scoredOnIndex: boolean;
  /** Whether the gap to first place is nil. Null where the sheet prints none. */
  leads: boolean | null;
}

const SUMMARY = /^((grand|sub)?totals?|sum|average|mean|count)$/;
const NOT_COMING = /^(cancel|wait|withdr)/i;

/** The entries of a layout. A class may be a column, filled or merged downwards, or a heading. */
export function readListings({ lines }: Layout, columns: Columns, warnings: string[]): Listing[] {
  const { fields } = columns;
  const listings: Listing[] = [];
  let [classText, lastHeading] = ['', ''];
  for (const { row, heading } of lines) {
    const first = row.cells.find(Boolean)!;
    if (SUMMARY.test(labelOf(first))) {
      warnings.push(`Line ${row.line}, ${quoted(first)}, is not an entry.`);
      continue;
    }
    const entry = readEntry(row, columns);
    const className = cellAt(row, fields.className);
    if (heading !== lastHeading) [classText, lastHeading] = ['', heading];
    const onDoors = classAndNumberIn(cellAt(row, fields.classCode));
    entry.number ||= onDoors?.number ?? '';
    classText = onDoors?.code ?? (cellAt(row, fields.classCode) || className || classText);
    const above = listings.at(-1)?.entry;
    const entered = entry.name !== '' && !NOT_COMING.test(cellAt(row, fields.status));
    if (above && !entry.name && !entry.number && !entry.position && entry.runs.length > 0) {
      continueEntry(above, entry, startsCourse(above, row, columns));
    } else if (entered || hasTimes(entry)) {
      const gap = cellAt(row, fields.gapToFirst);
      listings.push({
        row,
        entry,
        heading,
        classText,
        className,
        groupText: cellAt(row, fields.group),
        scoredOnIndex: isScoredOnIndex(row, columns),
        leads: fields.gapToFirst === undefined ? null : !/[1-9]/.test(gap) && entry.timeMs !== null,
      });
    }
  }
  const hasRowsOfRuns = (fields.runNumber ?? fields.session) !== undefined;
  return hasRowsOfRuns ? joinRows(listings, columns) : listings;
}

/** A row with no driver goes on from the one above. */
function continueEntry(entry: ParsedEntry, more: ParsedEntry, isNewCourse: boolean): void {
  entry.timeMs ??= more.timeMs;
  entry.paxMs ??= more.paxMs;
  const earlier = (entry.runs.at(-1)?.course ?? 1) - Number(!isNewCourse);
  entry.runs.push(...more.runs.map(run => ({ ...run, course: run.course + earlier })));
}

/** With no Day column it is taken to, and the totals later show if the courses are one. */
function startsCourse({ timeMs }: ParsedEntry, row: Row, { fields }: Columns): boolean {
  if (fields.session !== undefined) return cellAt(row, fields.session) !== '';
  return timeMs !== null && fields.runNumber === undefined;
}

/** For a sheet with a row for each run, or for each day. */
function joinRows(listings: readonly Listing[], { fields }: Columns): Listing[] {
  const keyOf = ({ heading, classText, entry }: Listing): string =>
    [heading, classText.toUpperCase(), entry.number, labelOf(entry.name)].join('\n');
  const sessionOf = ({ row }: Listing): string => cellAt(row, fields.session);
  const drivers = new Set(listings.map(keyOf)).size;
  const outings = new Set(listings.map(listing => keyOf(listing) + sessionOf(listing))).size;
  // Where each driver has one session, it is a heat and not a course.
  const sessions = outings > drivers * 1.2 ? [...new Set(listings.map(sessionOf))] : [];
  if (sessions.length === 0 && fields.runNumber === undefined) return [...listings];

  const joined = new Map<string, Listing>();
  for (const listing of listings) {
    const { entry } = listing;
    const course = Math.max(1, sessions.indexOf(sessionOf(listing)) + 1);
    const runs = entry.runs.map(run => ({ ...run, course }));
    if (runs.length === 0 && entry.timeMs) {
      runs.push({ course, rawMs: entry.timeMs, cones: 0, status: 'timed' });
    }
    const first = joined.get(keyOf(listing))?.entry;
    // A PAX time or a total that differs between a driver's rows is one row's, not the entry's.
    if (!first) joined.set(keyOf(listing), { ...listing, entry: { ...entry, paxMs: null, runs } });
    else {
      first.runs.push(...runs);
      if (first.timeMs !== (entry.timeMs ?? first.timeMs)) first.timeMs = null;
    }
  }
  return [...joined.values()];
}

/** A driver who changed class on the day is still listed, with no times, in the class they left. */
export function dropIdleTwins(listings: readonly Listing[]): Listing[] {
  const ran = new Set(
    listings.flatMap(({ entry }) => (hasTimes(entry) ? labelOf(entry.name) : [])),
  );
  return listings.filter(({ entry }) => hasTimes(entry) || !ran.has(labelOf(entry.name)));
}
