import { Unzip, UnzipInflate } from 'fflate';
import { LIMITS, refuseOver } from '../../../sport/limits';

/** Small enough that one chunk cannot inflate far past the limit. */
const CHUNK_BYTES = 4096;

/** An xlsx file's XML, by path. Throws if it is damaged, or would take too long to read. */
export function measuredParts(bytes: Buffer): Record<string, Buffer> {
  const parts = unpack(bytes);
  const cells = Object.values(parts).reduce((sum, part) => sum + measure(part.toString()), 0);
  refuseOver(LIMITS.cells, cells, 'cells');
  return parts;
}

function unpack(bytes: Buffer): Record<string, Buffer> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const zip = new Unzip(part => {
    if (!/^xl\/.*\.(xml|rels)$/.test(part.name)) return;
    const chunks: Uint8Array[] = [];
    refuseOver(LIMITS.workbookParts, parts.set(part.name, chunks).size, 'parts');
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

const TAG = /<([^\s<>/!?]+)([^<]*)/g;
const ATTRIBUTE = /^\s+([^\s=>]+)\s*=\s*(?:"([^"]*)"|'([^']*)')/;
const TAG_END = /^\s*\/?>/;

/** The library ignores prefixes: `x:row` is a row. */
const localName = (name: string): string => name.slice(name.indexOf(':') + 1);

/** Holds a part to the limits, and returns the size of its grid: one far-off cell costs a billion. */
function measure(xml: string): number {
  let [row, column, rows, columns, sheets] = [0, 0, 0, 0, 0];
  for (const [, name = '', rest = ''] of xml.matchAll(TAG)) {
    const tag = localName(name);
    const attributes = attributesIn(rest);
    const address = attributes.get('r');
    if (tag === 'row') [row, column] = [address ? Number(address) || Infinity : row + 1, 0];
    if (tag === 'c') column = address ? columnNumber(address) : column + 1;
    if (tag === 'sheet') refuseOver(LIMITS.workbookParts, ++sheets, 'sheets');
    const format = attributes.get('formatCode') ?? '';
    refuseOver(LIMITS.numberFormatLength, format.length, 'characters in a number format');
    [rows, columns] = [Math.max(rows, row), Math.max(columns, column)];
    refuseOver(LIMITS.rows, rows, 'rows');
    refuseOver(LIMITS.columns, columns, 'columns');
  }
  return rows * Math.max(columns, 1);
}

function attributesIn(text: string): Map<string, string> {
  const attributes = new Map<string, string>();
  let [count, end] = [0, 0];
  for (let found; (found = ATTRIBUTE.exec(text.slice(end))); end += found[0].length) {
    refuseOver(LIMITS.tagAttributes, ++count, 'attributes in one tag');
    attributes.set(localName(found[1]!), found[2] ?? found[3]!);
  }
  if (!TAG_END.test(text.slice(end))) throw new SyntaxError('A tag is not closed.');
  return attributes;
}

function columnNumber(address: string): number {
  const [, letters] = /^([A-Z]{1,3})\d{1,5}$/.exec(address) ?? [];
  if (!letters) return Infinity;
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}
