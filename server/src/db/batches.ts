const MOST_PARAMETERS = 30_000;

/** Splits rows for `insert().values()`, so that no statement passes the engines' parameter limit. */
export function* insertBatches<Row extends object>(rows: readonly Row[]): Generator<Row[]> {
  const size = Math.floor(MOST_PARAMETERS / Math.max(1, Object.keys(rows[0] ?? {}).length));
  for (let start = 0; start < rows.length; start += size) yield rows.slice(start, start + size);
}
