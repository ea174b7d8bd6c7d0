import { fileTypeFromBuffer } from 'file-type';
import type { ParsedEvent } from '../../sport/parsed-event';
import type { Answers } from '../../sport/question';
import { FileRefusal } from '../../sport/refusal';
import { readAxr } from './axr/read-axr';
import { decode } from './decode';
import { isMjtimingData, readMjtimingData } from './mjtiming/read-data';
import { isMjtimingText, readMjtimingText } from './mjtiming/read-report';
import type { Reader } from './reader';
import { readSheetPage, readSheetText, readSheetWorkbook } from './sheet/sources';

/** The first to claim a text reads it. What none claims is tried as a plain table. */
const TEXT_READERS: readonly Reader<string>[] = [
  { claims: text => /^\s*(\{|\[\s*[[{\]])|"specVersion"\s*:/.test(text), read: readAxr },
  { claims: isMjtimingText, read: readMjtimingText },
  { claims: isMjtimingData, read: readMjtimingData },
];

const INSTEAD =
  'Import the results by class as the timing software wrote them, or copy them into the ' +
  'spreadsheet template.';

/** Tells a file's format from its content. The larger libraries load when first needed. */
export async function readAnyFormat(bytes: Buffer, answers: Answers): Promise<ParsedEvent> {
  const text = decode(bytes);
  if (!text.trim()) throw new FileRefusal('The file is empty.');
  // Two or three letters can be all that marks a format, so text that starts "BMW" is no picture.
  // A page that was pasted into a website can hold a stray control character.
  if (/^%PDF|^(?!\s*<)[^]*\0/.test(text.slice(0, 64))) return readBinary(bytes, answers);
  if (/^\s*[{[]/.test(text) || !/<(html|body|table|pre)\b/i.test(text)) {
    return claimed(TEXT_READERS, text, answers) ?? readSheetText(text, answers);
  }
  const { readPage } = await import('./page');
  const { PAGE_READERS } = await import('./page-readers');
  const page = readPage(text);
  return claimed(PAGE_READERS, page, answers) ?? readSheetPage(page, answers);
}

function claimed<Source>(
  readers: readonly Reader<Source>[],
  source: Source,
  answers: Answers,
): ParsedEvent | Promise<ParsedEvent> | undefined {
  return readers.find(reader => reader.claims(source))?.read(source, answers);
}

async function readBinary(bytes: Buffer, answers: Answers): Promise<ParsedEvent> {
  const { ext = '', mime = '' } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
  if (ext === 'xlsx' || ext === 'xlsm') return readSheetWorkbook(bytes, answers);
  if (ext === 'pdf') return (await import('./pdf/read-pdf')).readPdf(bytes, answers);
  if (mime.startsWith('image/')) throw new FileRefusal(`This is a picture. ${INSTEAD}`);
  if (ext === 'cfb' || ext === 'ods') {
    throw new FileRefusal('This kind of office file cannot be read. Save it as .xlsx or CSV.');
  }
  if (['zip', 'gz', '7z', 'rar', 'tar'].includes(ext)) {
    throw new FileRefusal('This is an archive. Unpack it, and import the files in it.');
  }
  throw new FileRefusal(`The file is not text or a workbook. ${INSTEAD}`);
}
