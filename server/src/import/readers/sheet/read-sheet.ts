import { hasTimes, type ParsedEvent } from '../../../sport/parsed-event';
import { type Answers, Interview } from '../../../sport/question';
import { FileRefusal } from '../../../sport/refusal';
import { settleGroups } from '../indexed-groups';
import { fieldColumns } from '../labels';
import { settleRunScoring } from '../run-scoring';
import type { Row } from '../table/table';
import { settleConeNotation } from './cone-notation';
import { classesOf } from './classes';
import { cellAt, columnsOf } from './columns';
import { settleCourses, suspectSecondCourse } from './courses';
import { readDetails, readTitles } from './details';
import { partCarsFromNames, partTrophiesFromNames } from './entry';
import { joinRows } from './join-rows';
import { type Layout, splitLayouts } from './layouts';
import { dropIdleTwins, readListings } from './listings';
import {
  refusePointsTable,
  refuseRanking,
  refuseUnfitListings,
  refuseUnreadRows,
} from './refusals';
import { settleRoles } from './settle-roles';

const NO_HEADER =
  'The file has no header row with a Driver column and a Class or time column. Export the ' +
  'results by class from the timing software, or use the spreadsheet template.';
const LIVE_TITLE =
  /\b(live|unofficial|provisional) (results|timing|standings)\b|\bafter (run \d|\d runs?)\b/i;

export interface TableOptions {
  /** As people call it. Given for a page or a printout, whose titles name its event. */
  format?: string;
  answers?: Answers;
}

/** Reads any table: titles, a header that may be repeated, class headings and entries. */
export function readTable(rows: Row[], { format, answers = {} }: TableOptions = {}): ParsedEvent {
  const interview = new Interview(answers);
  const { above, layouts } = splitLayouts(rows, interview);
  if (layouts.length === 0) throw new FileRefusal(NO_HEADER);
  layouts.forEach(refusePointsTable);
  const tables = layouts
    .map((layout, before) => ({
      layout,
      columns: columnsOf(settleRoles(layout, before + 1, interview)),
    }))
    .filter(
      ({ columns: { fields } }) =>
        (fields.name ?? fields.lastName ?? fields.firstName) !== undefined,
    );
  interview.close();
  const [first] = tables;
  if (!first) throw new FileRefusal(NO_HEADER);

  const warnings: string[] = [];
  if (tables.some(({ columns }) => columns.indexedRuns)) {
    warnings.push('Runs that are printed with the index in them are left out. The totals stand.');
  }
  const listings = dropIdleTwins(
    tables.flatMap(({ layout, columns }) => {
      suspectSecondCourse(layout, columns, above.at(-1));
      return joinRows(readListings(layout, columns, warnings), columns);
    }),
  );
  const unread = layouts.filter(layout => !tables.some(table => table.layout === layout));
  refuseUnreadRows(
    [...above, ...unread.flatMap(({ lines }) => lines.map(({ row }) => row))],
    listings,
  );
  partCarsFromNames(listings.map(({ entry }) => entry));
  partTrophiesFromNames(listings.map(({ entry }) => entry));
  refuseUnfitListings(first.layout.header, listings);
  const titles = above.map(({ cells }) => cells.join(' ')).join('\n');
  refuseRanking(format ? titles : '', listings);

  settleCourses(
    tables,
    listings.map(({ entry }) => entry),
    interview,
  );
  settleConeNotation(tables, listings, interview);
  const classes = classesOf(listings, interview);
  interview.close();
  const entries = classes.flatMap(parsed => parsed.entries);
  if (entries.some(({ trophy }) => trophy)) for (const entry of entries) entry.trophy ??= false;
  else for (const entry of entries) entry.trophy = null;
  settleRunScoring(entries);
  settleGroups(classes);

  const firstRows = new Set(first.layout.lines.map(({ row }) => row));
  const entryRows = listings.map(({ row }) => row).filter(row => firstRows.has(row));
  const details = readDetails(above, entryRows, first.columns);
  const titled = readTitles(format ? above : []);
  const started = entries.some(hasTimes);
  const named = format ?? formatOf(first.layout, started);
  const blank = first.columns.runs.filter(({ time }) => !entryRows.some(row => cellAt(row, time)));
  return {
    format: named,
    ...details,
    name: details.name ?? titled.name,
    ...(details.date === null && { date: titled.date, endDate: titled.endDate }),
    status: started
      ? (details.status ?? (LIVE_TITLE.test(titles) ? 'live' : 'final'))
      : 'scheduled',
    ...(details.status === 'final' && { saysFinal: true }),
    // Timing programs print more run columns than an event uses.
    ...(named === 'Spreadsheet' && blank.length > 0 && { blankRunColumns: blank.length }),
    classes,
    warnings,
  };
}

function formatOf({ labels }: Layout, started: boolean): string {
  if (fieldColumns(labels).runTriples !== undefined) return 'Pronto';
  if (labels.includes('bestindexed') && labels.includes('classrank')) return 'AXti.me';
  if (!started) return 'Entry list';
  return labels.includes('rawpos') && labels.includes('pen1') ? 'AXWare export' : 'Spreadsheet';
}
