import type { ParsedEvent } from '../../../sport/parsed-event';
import type { Answers } from '../../../sport/question';
import { FileRefusal } from '../../../sport/refusal';
import { readTable } from '../sheet/read-sheet';
import { isTime } from '../sheet/shapes';
import { toRow } from '../table/table';
import { axwareResults } from './axware-results';
import { indexList } from './index-list';
import { type Line, textOf, wordsOf } from './lines';
import { type Pdf, withPdf } from './open-pdf';
import { prontoResults } from './pronto-results';
import { tableOf } from './table';

const PDF_READERS = [prontoResults, indexList, axwareResults];

async function withStruckVoid({ lines, findStruck }: Pdf): Promise<Line[]> {
  const isStruck = await findStruck();
  return lines.map(({ page, spans: drawn }) => {
    const spans = drawn.flatMap(span => {
      const words = wordsOf(span);
      const struck = words.filter(word => isTime(word.text) && isStruck(word, page));
      if (struck.length === 0) return span;
      return words.map(word =>
        struck.includes(word) ? { ...word, text: `${word.text}+DNF` } : word,
      );
    });
    return { page, spans, text: textOf(spans) };
  });
}

/** What no timing program's reader claims is tried as a plain table. */
export function readPdf(bytes: Buffer, answers: Answers): Promise<ParsedEvent> {
  return withPdf(bytes, async pdf => {
    if (pdf.lines.length === 0) {
      throw new FileRefusal(
        'The PDF is a scan: it holds pictures and no text. Import the file that was printed.',
      );
    }
    const reader = PDF_READERS.find(({ claims }) => claims(pdf));
    if (reader) return reader.read(pdf, answers);
    const rows = tableOf(await withStruckVoid(pdf)).flatMap(
      ({ cells }, at) => toRow(at + 1, cells) ?? [],
    );
    return readTable(rows, { format: 'PDF table', answers });
  });
}
