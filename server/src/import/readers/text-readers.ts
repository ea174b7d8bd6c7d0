import { readAxr } from './axr/read-axr';
import type { TextReader } from './reader';

/** The first to claim a text reads it. What none claims is tried as a plain table. */
export const TEXT_READERS: readonly TextReader[] = [
  { claims: text => /^\s*(\{|\[\s*[[{\]])|"specVersion"\s*:/.test(text), read: readAxr },
];
