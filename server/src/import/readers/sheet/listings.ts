import { hasTimes, type ParsedEntry } from '../../../sport/parsed-event';
import { quoted } from '../../../sport/printable';
import { type Row, labelOf, refusalAt } from '../table/table';
import { type Columns, cellAt } from './columns';
import { readEntry } from './entry';

/** An entry under its class as printed. */
export interface Listing {
  row: Row;
  classText: string;
  className: string;
  entry: ParsedEntry;
}

const SUMMARY = /^((grand|sub)?totals?|sum|average|mean|count)$/;
const NOT_COMING = /^(cancel|wait|withdr)/i;

/** The entries under a header. A class may be a column, filled or merged downwards, or a heading. */
export function readListings(rows: Row[], columns: Columns, warnings: string[]): Listing[] {
  const { fields, header } = columns;
  const listings: Listing[] = [];
  const hasClassColumn = (fields.classCode ?? fields.className) !== undefined;
  let classText = '';
  for (const row of rows) {
    const [first = '', ...others] = row.cells.filter(Boolean);
    if (others.length === 0 && !hasClassColumn) classText = first;
    if (row.line <= header.line || repeatsHeader(row, header)) continue;
    if (others.length === 0 || SUMMARY.test(labelOf(first))) {
      if (hasClassColumn) warnings.push(`Line ${row.line}, ${quoted(first)}, is not an entry.`);
      continue;
    }
    if (row.cells.length > header.cells.length && fields.runTriples === undefined) {
      throw refusalAt(row, 'the row has more cells than the header. Is a comma outside quotes?');
    }
    const entry = readEntry(row, columns);
    const className = cellAt(row, fields.className);
    classText = cellAt(row, fields.classCode) || className || classText;
    const entered = entry.name !== '' && !NOT_COMING.test(cellAt(row, fields.status));
    if (entered || hasTimes(entry)) listings.push({ row, classText, className, entry });
  }
  return dropIdleTwins(fields.runNumber === undefined ? listings : joinRuns(listings));
}

function repeatsHeader({ cells }: Row, header: Row): boolean {
  return cells.every((cell, at) => cell.toLowerCase() === header.cells[at]?.toLowerCase());
}

/** For a sheet with a row for each run. */
function joinRuns(listings: Listing[]): Listing[] {
  const joined = new Map<string, Listing>();
  for (const listing of listings) {
    const { classText, entry } = listing;
    const key = [classText.toUpperCase(), entry.number, labelOf(entry.name)].join('\n');
    // A PAX time on such a row is one run's, not the entry's.
    const first = joined.get(key) ?? { ...listing, entry: { ...entry, paxMs: null, runs: [] } };
    first.entry.runs.push(...entry.runs);
    joined.set(key, first);
  }
  return [...joined.values()];
}

/** A driver who changed class on the day is still listed, with no times, in the class they left. */
function dropIdleTwins(listings: Listing[]): Listing[] {
  const ran = new Set(
    listings.flatMap(({ entry }) => (hasTimes(entry) ? labelOf(entry.name) : [])),
  );
  return listings.filter(({ entry }) => hasTimes(entry) || !ran.has(labelOf(entry.name)));
}
