import { CsvError, parse } from 'csv-parse/sync';
import { LIMITS, refuseOver } from '../../../sport/limits';
import { FileRefusal } from '../../../sport/refusal';
import { linesOf, type Row, toRow } from './table';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 16_384;
const SAMPLE_LINES = 60;

type Merit = (rows: Row[]) => number;

/** Rows of text. Of the usual separators, it takes the one whose first rows `merit` scores highest. */
export function readCsv(text: string, merit: Merit): Row[] {
  const lines = linesOf(text);
  const { separator } = bestSeparator(lines, merit);
  refuseOver(LIMITS.cells, text.split(separator, LIMITS.cells + 1).length, 'cells');
  return rowsOf(lines.join('\n').replace(/^sep=.\n/i, '\n'), separator);
}

export function bestSeparator(
  lines: readonly string[],
  meritOf: Merit,
): { separator: string; merit: number } {
  const sample = lines.slice(0, SAMPLE_LINES).join('\n').slice(0, SAMPLE_LENGTH);
  const merits = SEPARATORS.map(separator => meritOf(sampleRows(sample, separator)));
  const merit = Math.max(...merits);
  return { separator: SEPARATORS[merits.indexOf(merit)]!, merit };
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
      trim: true,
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
