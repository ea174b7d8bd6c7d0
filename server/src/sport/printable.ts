import { stripVTControlCharacters } from 'node:util';
import { LIMITS } from './limits';

/** Whitespace, control characters, half a surrogate pair, and marks that reorder what follows. */
const BLANKS = /[\s\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]+/gu;

const ROOM_FOR_PADDING = 5;

/** One trimmed line that is safe to store and to print in a terminal. */
export function printable(text: string, maxLength: number = LIMITS.textLength): string {
  return stripVTControlCharacters(text.slice(0, maxLength * ROOM_FOR_PADDING))
    .replace(BLANKS, ' ')
    .trim()
    .slice(0, maxLength)
    .replace(/\p{Cs}$/u, '')
    .trimEnd();
}

/** A file's own text, short enough for a message. */
export function quoted(text: string): string {
  return `"${printable(text, 40)}"`;
}
