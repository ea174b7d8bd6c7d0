import { CsvError, parse } from 'csv-parse/sync';
import { LIMITS, refuseOver } from '../../../sport/limits';
import { FileRefusal } from '../../../sport/refusal';
import { type Row, toRow } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 16_384;
const SAMPLE_LINES = 60;

/** Rows of text. Of the usual separators, it takes the one whose first rows `merit` scores highest. */
export function readCsv(text: string, merit: (rows: Row[]) => number): Row[] {
  const lines = text.trimEnd().split(/\r{0,2}\n|\r/, LIMITS.rows + 1);
  refuseOver(LIMITS.rows, lines.length, 'rows');
  const sample = lines.slice(0, SAMPLE_LINES).join('\n').slice(0, SAMPLE_LENGTH);
  const merits = SEPARATORS.map(separator => merit(sampleRows(sample, separator)));
  const separator = SEPARATORS[merits.indexOf(Math.max(...merits))] as string;
  refuseOver(LIMITS.cells, text.split(separator, LIMITS.cells + 1).length, 'cells');
  return rowsOf(lines.join('\n').replace(/^sep=.\n/i, '\n'), separator);
}

function sampleRows(sample: string, separator: string): Row[] {
  const rows: Row[] = [];
  try {
    rowsOf(sample, separator, rows);
  } catch (error) {
    // The sample may end inside quotes. A real fault is met again in the whole file.
    if (!(error instanceof FileRefusal)) throw error;
  }
  return rows;
}

function rowsOf(text: string, delimiter: string, rows: Row[] = []): Row[] {
  let lastLine = 0;
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      on_record: (cells: string[], { lines }) => {
        const row = toRow(lastLine + 1, cells);
        if (row) rows.push(row);
        lastLine = lines;
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileRefusal(`Line ${lastLine + 1}: a quotation mark is out of place or not closed.`);
  }
  return rows;
}
