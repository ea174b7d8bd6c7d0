import type { Archive } from './archive';

/** Changes with the results, and daily, since ranks lapse. */
export function publicRevision(archive: Archive, today: string): string {
  return `${archive.revision}.${today}`;
}
