import DataLoader from 'dataloader';
import type { Database } from './database';

/**
 * For a look-up that every request makes: callers in one turn of the event loop share a query, so
 * it costs less the busier the server is. No answer is kept, since it could be older than the call.
 */
export function batchedLookup<Key, Row>(
  query: (db: Database, keys: Key[]) => Promise<Row[]>,
  keyOf: (row: Row) => Key,
): (db: Database, key: Key) => Promise<Row | undefined> {
  const loaders = new WeakMap<Database, DataLoader<Key, Row | undefined>>();
  return (db, key) => {
    const load = async (keys: readonly Key[]): Promise<(Row | undefined)[]> => {
      const rows = new Map((await query(db, [...keys])).map(row => [keyOf(row), row]));
      return keys.map(wanted => rows.get(wanted));
    };
    const loader =
      loaders.get(db) ?? new DataLoader(load, { cache: false, batchScheduleFn: setImmediate });
    loaders.set(db, loader);
    return loader.load(key);
  };
}
