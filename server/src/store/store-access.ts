import type { Connection } from '../db/database';
import { giveWay } from '../give-way';
import { ResultStore } from './result-store';

export type StoreAccess = <T>(work: (store: ResultStore) => Promise<T>) => Promise<T>;

/** Runs one piece of work at a time, across processes, on a store that is up to date. */
export function storeAccess(lock: Connection['locks']['archive']): StoreAccess {
  const store = new ResultStore(lock.db);
  return work =>
    lock.hold(async () => {
      await giveWay();
      await store.catchUp();
      return work(store);
    });
}
