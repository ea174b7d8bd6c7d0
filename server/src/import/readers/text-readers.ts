import { readAxr } from './axr/read-axr';
import { isMjtimingData, readMjtimingData } from './mjtiming/read-data';
import { isMjtimingText, readMjtimingText } from './mjtiming/read-report';
import type { TextReader } from './reader';

/** The first to claim a text reads it. What none claims is tried as a plain table. */
export const TEXT_READERS: readonly TextReader[] = [
  { claims: text => /^\s*(\{|\[\s*[[{\]])|"specVersion"\s*:/.test(text), read: readAxr },
  { claims: isMjtimingText, read: readMjtimingText },
  { claims: isMjtimingData, read: readMjtimingData },
];
