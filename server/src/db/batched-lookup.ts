import DataLoader from 'dataloader';
import type { Database } from './database';

/**
 * For a look-up that every request makes: callers who arrive while one query runs share the next,
 * so a crowd never queues up at the database. No answer is kept, since it could be older than the call.
 */
export function batchedLookup<Key, Row>(
  query: (db: Database, keys: Key[]) => Promise<Row[]>,
  keyOf: (row: Row) => Key,
): (db: Database, key: Key) => Promise<Row | undefined> {
  function loaderOn(db: Database): DataLoader<Key, Row | undefined> {
    let running: Promise<unknown> = Promise.resolve();
    return new DataLoader(
      async keys => {
        const found = Promise.resolve(query(db, [...new Set(keys)]));
        running = found.catch(() => {});
        const rows = new Map((await found).map(row => [keyOf(row), row]));
        return keys.map(wanted => rows.get(wanted));
      },
      { cache: false, batchScheduleFn: send => void running.then(() => setImmediate(send)) },
    );
  }

  const loaders = new WeakMap<Database, DataLoader<Key, Row | undefined>>();
  return (db, key) => {
    if (!loaders.has(db)) loaders.set(db, loaderOn(db));
    return loaders.get(db)!.load(key);
  };
}
