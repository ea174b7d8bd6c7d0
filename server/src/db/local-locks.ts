import { Mutex } from 'async-mutex';
import type { WithLock } from './database';

/** Named locks within this process. A name is forgotten once nobody holds or awaits it. */
export function localLocks(): WithLock {
  const mutexes = new Map<string, Mutex>();
  return async (name, work) => {
    const mutex = mutexes.get(name) ?? new Mutex();
    mutexes.set(name, mutex);
    try {
      return await mutex.runExclusive(work);
    } finally {
      if (!mutex.isLocked()) mutexes.delete(name);
    }
  };
}
