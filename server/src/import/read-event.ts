import { checkEvent } from './check-event';
import { refuseLargeFile } from './limits';
import type { ParsedEvent } from './parsed-event';
import { readAxr } from './readers/axr/read-axr';
import { readAxware } from './readers/axware/read-axware';
import { decode } from './readers/decode';
import { FileRefusal } from './refusal';

/** Reads a result file or entry list, telling its format from its content. Throws `FileRefusal`. */
export async function readEvent(bytes: Buffer): Promise<ParsedEvent> {
  refuseLargeFile(bytes.length);
  const text = decode(bytes);
  if (/^\s*[{[]/.test(text)) return checkEvent(readAxr(text));
  if (/<(html|body|table)\b/i.test(text)) return checkEvent(readAxware(bytes));
  throw new FileRefusal('The file is not in a format that can be read.');
}
