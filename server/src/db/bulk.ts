import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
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

/**
 * Selects a page of whole rows. Dates come as ISO text, so the table must have no timestamp.
 * `longText` names columns that are fetched beside the JSON, because escaping them is slow.
 */
export async function selectBulk<Table extends PgTable>(
  db: Database,
  table: Table,
  page: SQL,
  longText: readonly string[] = [],
): Promise<Table['$inferSelect'][]> {
  const select = (long: boolean): SQL => {
    const columns = Object.entries(getTableColumns(table))
      .filter(([key]) => longText.includes(key) === long)
      .map(([key, column]) => sql`${column} as ${sql.identifier(key)}`);
    return sql`select ${sql.join(columns, sql`, `)} from ${table} ${page}`;
  };
  const { rows } = await db.execute<{ page: string | null }>(
    sql`select json_agg(page)::text as page from (${select(false)}) page`,
  );
  const selected = JSON.parse(rows[0]?.page ?? '[]') as Table['$inferSelect'][];
  const texts = longText.length && selected.length ? (await db.execute(select(true))).rows : [];
  return selected.map((row, index) => Object.assign(row, texts[index]));
}
