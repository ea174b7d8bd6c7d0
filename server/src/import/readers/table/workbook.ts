import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { LIMITS, refuseOver } from '../../limits';
import { FileRefusal } from '../../refusal';
import { type Row, toRow } from './table';

export interface Worksheet {
  name: string;
  rows: Row[];
}

/** Small enough that one chunk cannot inflate far past the limit. */
const CHUNK_BYTES = 4096;
const MOST_PARTS = 1000;
const DAY_MS = 86_400_000;

/** The sheets of an xlsx file, as text. */
export async function readWorkbook(bytes: Buffer): Promise<Worksheet[]> {
  try {
    const parts = unpack(bytes);
    const cells = Object.values(parts).reduce((sum, part) => sum + gridSize(part.toString()), 0);
    refuseOver(LIMITS.cells, cells, 'cells');
    // The library has no limits of its own, so it is given only what was measured.
    const sheets = await readExcelFile(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.flatMap((values, above) => toRow(above + 1, values.map(textOf)) ?? []),
    }));
  } catch (error) {
    if (error instanceof FileRefusal) throw error;
    throw new FileRefusal('The workbook is damaged. Save it again, or save the sheet as CSV.');
  }
}

function unpack(bytes: Buffer): Record<string, Buffer> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const zip = new Unzip(part => {
    if (!/\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    refuseOver(MOST_PARTS, parts.set(part.name, chunks).size, 'parts');
    part.ondata = (error, chunk) => {
      if (error) throw error;
      refuseOver(LIMITS.unpackedBytes, (unpacked += chunk.length), 'bytes when unpacked');
      chunks.push(chunk);
    };
    part.start();
  });
  zip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    zip.push(bytes.subarray(at, at + CHUNK_BYTES), at + CHUNK_BYTES >= bytes.length);
  }
  return Object.fromEntries([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

/** A sheet is read as a full grid, so one far-off cell would cost as much as a billion. */
function gridSize(xml: string): number {
  let [row, column, rows, columns] = [0, 0, 0, 0];
  for (const [, tag, rest = ''] of xml.matchAll(/<(?:\w{1,20}:)?(row|c)\b([^<]*)/g)) {
    const [, address] = /\sr\s*=\s*["']([^"']*)/.exec(rest) ?? [];
    if (tag === 'row') [row, column] = [address ? Number(address) || Infinity : row + 1, 0];
    else column = address ? columnNumber(address) : column + 1;
    [rows, columns] = [Math.max(rows, row), Math.max(columns, column)];
    refuseOver(LIMITS.rows, rows, 'rows');
    refuseOver(LIMITS.columns, columns, 'columns');
  }
  return rows * Math.max(columns, 1);
}

function columnNumber(address: string): number {
  const [, letters] = /^([A-Z]{1,3})\d{1,5}$/.exec(address) ?? [];
  if (!letters) return Infinity;
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

function textOf(value: unknown): string {
  // 64.1 - 2 in a formula is stored as 62.099999999999994.
  if (typeof value === 'number') return String(Number(value.toPrecision(12)));
  if (!(value instanceof Date)) return String(value ?? '');
  if (value.getUTCFullYear() > 1904) return value.toISOString().slice(0, 10);
  // A time typed as 1:02.345 is kept as a moment on the calendar's first day.
  return String((((value.getTime() % DAY_MS) + DAY_MS) % DAY_MS) / 1000);
}
