import type { Archive } from './archive';

/** Works something out once for each archive, and forgets it with the archive. */
export function perArchive<T extends object>(
  derive: (archive: Archive) => T,
): (archive: Archive) => T {
  const derived = new WeakMap<Archive, T>();
  return archive => {
    const value = derived.get(archive) ?? derive(archive);
    derived.set(archive, value);
    return value;
  };
}
