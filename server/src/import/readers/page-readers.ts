import { readAxware } from './axware/read-axware';
import type { PageReader } from './reader';

/** The first to claim a page reads it. What none claims is tried as a plain table. */
export const PAGE_READERS: readonly PageReader[] = [
  { claims: () => true, read: page => readAxware(page.$.html()) },
];
