import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { giveWay } from '../give-way';
import type { Database } from './database';

// Thousands of rows cross far faster as one JSON value than as a parameter or field apiece.

/** For `insert(table).select(…)`, or as the source of an update. */
export function bulkRows<Table extends PgTable>(
  table: Table,
  rows: readonly Partial<Table['$inferSelect']>[],
): SQL {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as bulk(${sql.join(columns, sql`, `)})`;
}

type Row<Table extends PgTable> = Table['$inferSelect'];

export interface Paging<Table extends PgTable> {
  size: number;
  /** The `where` and `order by` of the page after a row, or of the first page. */
  after(last?: Row<Table>): SQL;
  /** Columns of base64, which are long and need no escaping. */
  packed?: readonly (keyof Row<Table>)[];
}

/** A column at a time, because PostgreSQL looks a row's types up again for each row of JSON. */
async function selectPage<Table extends PgTable>(
  db: Database,
  table: Table,
  { size, after, packed = [] }: Paging<Table>,
  last?: Row<Table>,
): Promise<Row<Table>[]> {
  const columns = Object.entries(getTableColumns(table));
  const lists = columns.map(([key, column]) => {
    const list = packed.includes(key) ? sql`string_agg(${column}, ',')` : sql`json_agg(${column})`;
    return sql`${list}::text as ${sql.identifier(key)}`;
  });
  const page = sql`select * from ${table} ${after(last)} limit ${size}`;
  const { rows: selected } = await db.execute<Record<string, string | null>>(
    sql`select ${sql.join(lists, sql`, `)} from (${page}) ${table}`,
  );
  const shape = Object.fromEntries(columns.map(([key]) => [key, null]));
  const rows: Record<string, unknown>[] = [];
  for (const [key, list] of Object.entries(selected[0]!)) {
    if (list === null) return [];
    const values: unknown[] = packed.includes(key) ? list.split(',') : JSON.parse(list);
    values.forEach((value, index) => ((rows[index] ??= { ...shape })[key] = value));
  }
  return rows;
}

/**
 * Whole rows in pages, between which requests are let through. A database server works on the next
 * page while the caller has this one. Dates come as ISO text, so the table must have no timestamp.
 */
export async function* pagesOf<Table extends PgTable>(
  db: Database,
  table: Table,
  paging: Paging<Table>,
): AsyncGenerator<Row<Table>[]> {
  let rows = await selectPage(db, table, paging);
  while (rows.length === paging.size) {
    await giveWay();
    const next = selectPage(db, table, paging, rows.at(-1));
    // Its failure is heard below, unless the caller has stopped by then.
    next.catch(() => {});
    await giveWay();
    yield rows;
    rows = await next;
  }
  yield rows;
}
