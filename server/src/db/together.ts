import { setImmediate } from 'node:timers/promises';
import type { Database } from './database';

/**
 * For a look-up that every request makes: callers in one turn of the event loop share a query, so
 * it costs less the busier the server is. None joins a query already sent, whose answer could be
 * older than the call.
 */
export function together<Key, Row>(
  query: (db: Database, keys: Key[]) => Promise<Row[]>,
  keyOf: (row: Row) => Key,
): (db: Database, key: Key) => Promise<Row | undefined> {
  const unsent = new WeakMap<Database, { keys: Set<Key>; rows: Promise<Map<Key, Row>> }>();

  async function send(db: Database, keys: Set<Key>): Promise<Map<Key, Row>> {
    await setImmediate();
    unsent.delete(db);
    return new Map((await query(db, [...keys])).map(row => [keyOf(row), row]));
  }

  return async (db, key) => {
    const keys = unsent.get(db)?.keys ?? new Set<Key>();
    const rows = unsent.get(db)?.rows ?? send(db, keys);
    unsent.set(db, { keys: keys.add(key), rows });
    return (await rows).get(key);
  };
}
