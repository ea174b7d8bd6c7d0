import { sumOf } from '@autocross/rules/collections';
import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { LIMITS, refuseOver } from '../../../sport/limits';
import { FileRefusal } from '../../../sport/refusal';
import { numberText, type Row, toRow } from './table';

export interface Worksheet {
  name: string;
  rows: Row[];
}

const DAY_MS = 86_400_000;

/** The sheets of an xlsx file, as text. */
export async function readWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  try {
    const sheets = await readExcelFile(repacked(bytes), { trim: false });
    // One grid can be listed as many sheets.
    const cells = sumOf(sheets, ({ data }) => data.length * (data[0]?.length || 1));
    refuseOver(LIMITS.cells, cells, 'cells');
    refuseOver(LIMITS.rows, Math.max(...sheets.map(({ data }) => data.length)), 'rows');
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((values, above) => toRow(above + 1, values.map(textOf)) ?? []),
    }));
  } catch (error) {
    if (error instanceof FileRefusal) throw error;
    throw new FileRefusal('The workbook is damaged. Save it again, or save the sheet as CSV.');
  }
}

/** The worker's limit on memory leaves buffers out, so the library is given only what was counted. */
function repacked(bytes: Buffer): Buffer {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/^xl\/.*\.(xml|rels)$/.test(name)) return false;
      unpacked += Math.max(size, originalSize);
      refuseOver(LIMITS.unpackedBytes, unpacked, 'bytes when unpacked');
      return true;
    },
  });
  return Buffer.from(zipSync(parts, { level: 0 }));
}

function textOf(value: unknown): string {
  if (typeof value === 'number') return numberText(value);
  if (!(value instanceof Date)) return String(value ?? '');
  if (value.getUTCFullYear() > 1904) return value.toISOString().slice(0, 10);
  // A time typed as 1:02.345 is kept as a moment on the calendar's first day.
  return String((((value.getTime() % DAY_MS) + DAY_MS) % DAY_MS) / 1000);
}
