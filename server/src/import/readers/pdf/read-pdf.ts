import type { ParsedEvent } from '../../../sport/parsed-event';
import type { Answers } from '../../../sport/question';
import { FileRefusal } from '../../../sport/refusal';
import { readTable } from '../sheet/read-sheet';
import { toRow } from '../table/table';
import { axwareResults } from './axware-results';
import { indexList } from './index-list';
import { withPdf } from './open-pdf';
import { prontoResults } from './pronto-results';
import { tableOf } from './table';

const PDF_READERS = [prontoResults, indexList, axwareResults];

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
    const rows = tableOf(pdf.lines).flatMap(({ cells }, at) => toRow(at + 1, cells) ?? []);
    return readTable(rows, { format: 'PDF table', answers });
  });
}
