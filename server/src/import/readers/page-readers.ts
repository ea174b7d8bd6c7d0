import { isAxtimePage, readAxtimePage } from './axtime/read-axtime';
import { readAxware } from './axware/read-axware';
import { isAxwarePage } from './axware/signs';
import { isMjtimingPage, readMjtimingPage } from './mjtiming/read-report';
import type { Page } from './page';
import { isProntoPage, readProntoPage } from './pronto/read-pronto';
import type { Reader } from './reader';

/** The first to claim a page reads it. What none claims is tried as a plain table. */
export const PAGE_READERS: readonly Reader<Page>[] = [
  { claims: isProntoPage, read: readProntoPage },
  { claims: isAxtimePage, read: readAxtimePage },
  { claims: isMjtimingPage, read: readMjtimingPage },
  { claims: isAxwarePage, read: readAxware },
];
