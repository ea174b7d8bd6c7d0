import { groupBy } from '@autocross/rules/collections';
import { byColumn, type Row } from '../page';
import { type Cells, type Columns, nameLeadingColumns, readHeader } from './columns';
import { type ClassHeading, readHeading } from './heading';
import { inferColumns, looksLikeEntry } from './unlabelled';

/** The rows from one header, class heading or rule to the next. */
export interface Stretch {
  columns: Columns;
  heading: ClassHeading | null;
  anchor: string | null;
  rows: Cells[];
}

export interface Tables {
  /** The lines printed above the results. */
  titleLines: string[];
  headers: Columns[];
  stretches: Stretch[];
}

const NOT_RESULTS = /top times? of (the )?day|\b(last|latest) (\d+ )?runs\b/i;
const UNLABELLED: Columns = { fields: {}, runs: [], unnamed: 0, labels: [], heading: null };

export function readTables(rows: Row[]): Tables {
  const tables: Tables = { titleLines: [], headers: [], stretches: [] };
  let open = null as Stretch | null;
  let aside = false;
  for (const row of rows) {
    const header = readHeader(row);
    const heading = header ? header.heading : readHeading(row);
    if (NOT_RESULTS.test(row.cells[0]?.text ?? '')) [aside, open] = [true, null];
    else if (heading || (header && !listsLatestRuns(header))) aside = false;
    if (aside) continue;

    if (header) tables.headers.push(header);
    const isRule = row.cells.length <= 1;
    if (header || heading || (open ? isRule : looksLikeEntry(row))) {
      // A heading may stand above its header, or above a rule.
      const unused: Stretch | null = open?.rows.length === 0 && !heading ? open : null;
      open = {
        columns: header ?? open?.columns ?? UNLABELLED,
        heading: heading ?? unused?.heading ?? null,
        anchor: row.anchor ?? unused?.anchor ?? null,
        rows: [],
      };
      tables.stretches.push(open);
    }
    if (header || heading) continue;
    if (open && !isRule) {
      if (open.rows.length === 0) open.anchor ??= row.anchor;
      open.rows.push(byColumn(row));
    } else if (tables.stretches.length === 0 && row.cells.length <= 2) {
      tables.titleLines.push(...row.cells.flatMap(cell => cell.lines).filter(Boolean));
    }
  }
  const filled = withNamedColumns(tables.stretches.filter(({ rows }) => rows.length > 0));
  const placed = filled.filter(({ columns }) => !listsLatestRuns(columns));
  tables.stretches = placed.length > 0 ? placed : filled;
  return tables;
}

/** A live page may also list the latest runs, with their drivers but no places or totals. */
function listsLatestRuns({ fields }: Columns): boolean {
  return fields.position === undefined || fields.total === undefined;
}

/** Classes with the same layout are judged together: one class alone may be a single odd row. */
function withNamedColumns(stretches: Stretch[]): Stretch[] {
  const layouts = groupBy(stretches, ({ columns, rows }) =>
    columns === UNLABELLED
      ? `${rows[0]?.length}`
      : `${columns.unnamed} ${columns.labels.find(Boolean)}`,
  );
  for (const alike of layouts.values()) {
    const rows = alike.flatMap(stretch => stretch.rows);
    if (alike[0].columns === UNLABELLED) {
      const inferred = inferColumns(rows);
      for (const stretch of alike) stretch.columns = inferred;
    }
    const { columns } = alike[0];
    const { fields } = nameLeadingColumns(
      columns,
      rows.filter(row => row[0]?.text),
    );
    const leading = Object.entries(fields).filter(([, column]) => column < columns.unnamed);
    for (const stretch of alike) {
      const named = { ...stretch.columns.fields, ...Object.fromEntries(leading) };
      stretch.columns = { ...stretch.columns, fields: named };
    }
  }
  return stretches;
}
