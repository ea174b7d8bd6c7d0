import { hasTimes, type ParsedEvent } from '../../../sport/parsed-event';
import { quoted } from '../../../sport/printable';
import type { Answers } from '../../../sport/question';
import { FileRefusal } from '../../../sport/refusal';
import { settleGroups } from '../indexed-groups';
import { settleRunScoring } from '../run-scoring';
import { readCsv } from '../table/csv';
import { type Row, refusalAt } from '../table/table';
import { readWorkbook } from '../table/workbook';
import { classesOf } from './classes';
import { type Columns, findColumns, headerMerit } from './columns';
import { readDetails } from './details';
import { type Listing, readListings } from './listings';

const NO_HEADER =
  'The file is not AXR or AXWare results, and has no header row with a Driver column and a Class ' +
  'or time column. Export the results by class from the timing software, or use the spreadsheet ' +
  'template.';
const POINTS_LABEL = /points|pts/;
const EVENT_LABEL = /^(event|evt|round|rd|e)(no)?\d+/;

/** Reads AXti.me and Pronto exports, MotorsportReg entry lists and plain spreadsheets. */
export function readSheetText(text: string): ParsedEvent {
  return readSheet(readCsv(text, headerMerit));
}

export async function readSheetWorkbook(bytes: Buffer): Promise<ParsedEvent> {
  const [first, ...others] = (await readWorkbook(bytes)).filter(({ rows }) => findColumns(rows));
  const event = readSheet(first?.rows ?? []);
  for (const { name } of others) {
    event.warnings.push(`Only the first sheet of entries is read. ${quoted(name)} is left out.`);
  }
  return event;
}

export interface TableOptions {
  /** As people call it. A plain sheet's is told from its header. */
  format?: string;
  answers?: Answers;
}

/** Reads any table: titles, a header that may be repeated, class headings and entries. */
export function readTable(rows: Row[], { format }: TableOptions = {}): ParsedEvent {
  const event = readSheet(rows);
  return { ...event, format: format ?? event.format };
}

function readSheet(rows: Row[]): ParsedEvent {
  const columns = findColumns(rows);
  if (!columns) throw new FileRefusal(NO_HEADER);
  refusePointsTable(columns);
  const warnings: string[] = [];
  const listings = readListings(rows, columns, warnings);
  if (listings.length > 0 && listings.every(({ classText }) => !classText)) {
    throw refusalAt(columns.header, 'there is no Class column. Results are imported by class.');
  }
  const started = listings.some(({ entry }) => hasTimes(entry));
  if (!started) refuseUnreadResults(listings, columns);

  const classes = classesOf(listings);
  const entries = classes.flatMap(parsed => parsed.entries);
  if (entries.some(({ trophy }) => trophy)) for (const entry of entries) entry.trophy ??= false;
  else for (const entry of entries) entry.trophy = null;
  settleRunScoring(entries);
  settleGroups(classes);

  const above = rows.filter(({ line }) => line < columns.header.line);
  const entryRows = listings.map(({ row }) => row);
  const details = readDetails(above, entryRows, columns);
  const status = started ? (details.status ?? 'final') : 'scheduled';
  return { format: formatOf(columns, started), ...details, status, classes, warnings };
}

function formatOf({ labels, fields }: Columns, started: boolean): string {
  if (fields.runTriples !== undefined) return 'Pronto';
  if (labels.includes('bestindexed') && labels.includes('classrank')) return 'AXti.me';
  return started ? 'Spreadsheet' : 'Entry list';
}

/** Its Total is points, which would read as times. A points column beside real times is harmless. */
function refusePointsTable({ labels, fields, runs }: Columns): void {
  const hasRuns = runs.length > 0 || fields.runTriples !== undefined;
  const namesTimes = labels.some(label => /time|^best(run|raw|lap)?$/.test(label));
  const hasPoints =
    labels.some(label => EVENT_LABEL.test(label)) ||
    (fields.total === undefined && labels.some(label => POINTS_LABEL.test(label)));
  if (hasPoints && !hasRuns && !namesTimes) {
    throw new FileRefusal(
      "This is a season points table. Import each event's results by class instead.",
    );
  }
}

/** Results whose times were not found must not pass for an entry list. */
function refuseUnreadResults(listings: readonly Listing[], { header }: Columns): void {
  const looksTimed = (at: number): boolean =>
    listings.some(({ row }) => /^[\d:]{2,5}[.,]\d{3}\b/.test(row.cells[at] ?? ''));
  const unread = header.cells.find((_, at) => looksTimed(at));
  if (unread !== undefined) {
    throw refusalAt(header, `name the column ${quoted(unread)} Total, or Run 1, Run 2 and so on.`);
  }
  if (listings.some(({ entry }) => entry.position !== null)) {
    throw refusalAt(header, 'there are places but no times. Add a Total column, or Run columns.');
  }
}
