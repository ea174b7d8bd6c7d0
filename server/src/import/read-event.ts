import { fileTypeFromBuffer } from 'file-type';
import { checkEvent } from './check-event';
import { refuseLargeFile } from '../sport/limits';
import type { ParsedEvent } from '../sport/parsed-event';
import { readAxr } from './readers/axr/read-axr';
import { decode } from './readers/decode';
import { readSheetText, readSheetWorkbook } from './readers/sheet/read-sheet';
import { FileRefusal } from '../sport/refusal';

const INSTEAD =
  'Import what the timing software wrote (AXWare HTML, AXR JSON, or AXti.me or Pronto CSV), ' +
  'or copy the results into the spreadsheet template.';

/** Reads a result file or entry list, telling its format from its content. Throws `FileRefusal`. */
export async function readEvent(bytes: Buffer): Promise<ParsedEvent> {
  refuseLargeFile(bytes.length);
  return checkEvent(await readAnyFormat(bytes));
}

async function readAnyFormat(bytes: Buffer): Promise<ParsedEvent> {
  const text = decode(bytes);
  if (!text.trim()) throw new FileRefusal('The file is empty.');
  if (/^\s*(\{|\[\s*[[{\]])|"specVersion"\s*:/.test(text)) return readAxr(text);
  // Two or three letters can be all that marks a format, so text that starts "BMW" is no picture.
  // A page that was pasted into a website can hold a stray control character.
  if (/^%PDF|^(?!\s*<)[^]*\0/.test(text.slice(0, 64))) return readBinary(bytes);
  if (/<(html|body|table)\b/i.test(text)) {
    // The HTML parser takes longer to load than most other files take to read.
    const { readAxware } = await import('./readers/axware/read-axware');
    return readAxware(text);
  }
  return readSheetText(text);
}

async function readBinary(bytes: Buffer): Promise<ParsedEvent> {
  const { ext = '', mime = '' } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
  if (ext === 'xlsx' || ext === 'xlsm') return readSheetWorkbook(bytes);
  if (ext === 'pdf') throw new FileRefusal(`A PDF cannot be read reliably. ${INSTEAD}`);
  if (mime.startsWith('image/')) throw new FileRefusal(`This is a picture. ${INSTEAD}`);
  if (ext === 'cfb' || ext === 'ods') {
    throw new FileRefusal('This kind of office file cannot be read. Save it as .xlsx or CSV.');
  }
  if (['zip', 'gz', '7z', 'rar', 'tar'].includes(ext)) {
    throw new FileRefusal('This is an archive. Unpack it, and import the files in it.');
  }
  throw new FileRefusal(`The file is not text or a workbook. ${INSTEAD}`);
}
