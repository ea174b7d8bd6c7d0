import createHttpError from 'http-errors';
import type { Archive } from '../archive/archive';
import type { Driver } from '../sport/driver';

/** Follows merges. */
export function requireDriver(archive: Archive, id: number): Driver {
  const driver = archive.driver(id);
  if (!driver) throw createHttpError(404, 'There is no such driver.');
  return driver;
}
