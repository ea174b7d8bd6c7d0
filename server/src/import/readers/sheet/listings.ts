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

const SUMMARY =
  /^((class|grand|sub)?(totals?|average|avg)|sum|mean|count|f[tp]d|(fastest|top)(raw|pax|time).*)$/;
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
      continueEntry(above, entry, startsCourse(row, columns));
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
  return listings;
}

/** A row with no driver goes on from the one above. */
function continueEntry(entry: ParsedEntry, more: ParsedEntry, isNewCourse: boolean): void {
  entry.timeMs ??= more.timeMs;
  entry.paxMs ??= more.paxMs;
  const earlier = (entry.runs.at(-1)?.course ?? 1) - Number(!isNewCourse);
  entry.runs.push(...more.runs.map(run => ({ ...run, course: run.course + earlier })));
}

/** With no Day column it is taken to, and the totals or the operator later say if the courses are one. */
function startsCourse(row: Row, { fields, runs }: Columns): boolean {
  if (fields.session !== undefined) return cellAt(row, fields.session) !== '';
  return fields.runNumber === undefined && runs.length > 1;
}

/** A driver who changed class on the day is still listed, with no times, in the class they left. */
export function dropIdleTwins(listings: readonly Listing[]): Listing[] {
  const ran = new Set(
    listings.flatMap(({ entry }) => (hasTimes(entry) ? labelOf(entry.name) : [])),
  );
  return listings.filter(({ entry }) => hasTimes(entry) || !ran.has(labelOf(entry.name)));
}
