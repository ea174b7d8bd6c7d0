import { groupBy } from '@autocross/rules/group-by';
import { type Columns, nameLeadingColumns, readHeader } from './columns';
import { type ClassHeading, readHeading } from './heading';
import { byColumn, type Cell, type Row } from '../page';

/** The rows from one header, class heading or rule to the next. */
export interface Stretch {
  columns: Columns;
  heading: ClassHeading | null;
  anchor: string | null;
  rows: (Cell | undefined)[][];
}

export interface Tables {
  /** The lines printed above the first header. */
  titleLines: string[];
  headers: Columns[];
  stretches: Stretch[];
}

const NOT_RESULTS = /top times? of (the )?day/i;

export function readTables(rows: Row[]): Tables {
  const tables: Tables = { titleLines: [], headers: [], stretches: [] };
  let open = null as Stretch | null;
  for (const row of rows) {
    if (NOT_RESULTS.test(row.cells[0]?.text ?? '')) {
      open = null;
      continue;
    }
    const header = readHeader(row);
    const heading = header ? header.heading : readHeading(row);
    if (header) tables.headers.push(header);
    else if (!heading && tables.headers.length === 0 && row.cells.length <= 2) {
      tables.titleLines.push(...row.cells.flatMap(cell => cell.lines).filter(Boolean));
    }

    const held: Stretch | null = open;
    const columns: Columns | undefined = header ?? held?.columns;
    if (columns && (header || heading || row.cells.length <= 1)) {
      const unused: Stretch | null = held?.rows.length === 0 && !heading ? held : null;
      open = {
        columns,
        heading: heading ?? unused?.heading ?? null,
        anchor: row.anchor ?? unused?.anchor ?? null,
        rows: [],
      };
      tables.stretches.push(open);
    } else if (held) {
      if (held.rows.length === 0) held.anchor ??= row.anchor;
      held.rows.push(byColumn(row));
    } else if (heading) {
      // A heading above the first header waits for it.
      open = { columns: NO_COLUMNS, heading, anchor: row.anchor, rows: [] };
    }
  }
  const filled = withNamedColumns(tables.stretches.filter(({ rows }) => rows.length > 0));
  // A live page may also list the latest runs, with their drivers but no places or totals.
  const placed = filled.filter(
    ({ columns: { fields } }) => fields.position !== undefined && fields.total !== undefined,
  );
  tables.stretches = placed.length > 0 ? placed : filled;
  return tables;
}

const NO_COLUMNS: Columns = {
  fields: {},
  runs: [],
  unnamed: 0,
  width: 0,
  labels: [],
  heading: null,
};

/** Classes with the same header are judged together: one class alone may be a single odd row. */
function withNamedColumns(stretches: Stretch[]): Stretch[] {
  const layouts = groupBy(stretches, ({ columns }) => `${columns.unnamed} ${columns.labels[0]}`);
  for (const alike of layouts.values()) {
    const firstRows = alike.flatMap(({ rows }) => rows.filter(row => row[0]?.text));
    const { columns } = alike[0];
    const { fields } = nameLeadingColumns(columns, firstRows);
    const leading = Object.entries(fields).filter(([, column]) => column < columns.unnamed);
    for (const stretch of alike) {
      const named = { ...Object.fromEntries(leading), ...stretch.columns.fields };
      stretch.columns = { ...stretch.columns, fields: named };
    }
  }
  return stretches;
}
