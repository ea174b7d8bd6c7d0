import { readAxware } from './axware/read-axware';
import { isAxwarePage } from './axware/signs';
import type { PageReader } from './reader';

/** The first to claim a page reads it. What none claims is tried as a plain table. */
export const PAGE_READERS: readonly PageReader[] = [{ claims: isAxwarePage, read: readAxware }];
