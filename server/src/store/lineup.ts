import { deflateRawSync, inflateRawSync } from 'node:zlib';

/**
 * An event's results as columns of numbers, which is how two million of them load in a second
 * and fit in memory. Text is held as the ID of a label or a signature, and 0 is "none".
 */
export type Lineup = Columns<typeof COLUMNS>;

type Columns<T extends Record<string, ColumnType>> = { [Name in keyof T]: T[Name]['prototype'] };
type ColumnType = Int32ArrayConstructor | Uint16ArrayConstructor | Uint8ArrayConstructor;

// The stored format is these columns in this order, little-endian. To change them, raise FORMAT.
const FORMAT = 1;
const CLASS_COLUMNS = {
  classCode: Int32Array,
  className: Int32Array,
  classEnd: Int32Array,
  classCounted: Uint8Array,
  classIndexed: Uint8Array,
};
const ROW_COLUMNS = {
  signature: Int32Array,
  car: Int32Array,
  carClass: Int32Array,
  timeMs: Int32Array,
  paxMs: Int32Array,
  coneFreeSavingMs: Int32Array,
  position: Int32Array,
  overallPosition: Uint16Array,
  cones: Uint16Array,
  runs: Uint8Array,
  cleanRuns: Uint8Array,
  status: Uint8Array,
  trophy: Uint8Array,
};
const COLUMNS = { ...CLASS_COLUMNS, ...ROW_COLUMNS };
const HEADER_BYTES = 12;
const LAYOUT = Object.entries<ColumnType>(COLUMNS).map(([name, type]) => ({
  name,
  type,
  perClass: name in CLASS_COLUMNS,
}));

function alignedBytes(type: ColumnType, length: number): number {
  return Math.ceil((length * type.BYTES_PER_ELEMENT) / 4) * 4;
}

function columnsOver(buffer: ArrayBuffer): Lineup {
  const [format, classes = 0, rows = 0] = new Int32Array(buffer, 0, 3);
  if (format !== FORMAT)
    throw new Error(`Stored results are in format ${format}: upgrade autocross.`);
  let offset = HEADER_BYTES;
  // Starting from one shape keeps every lineup a fast object.
  const lineup: Record<string, unknown> = { ...COLUMNS };
  for (const { name, type, perClass } of LAYOUT) {
    const length = perClass ? classes : rows;
    lineup[name] = new type(buffer, offset, length);
    offset += alignedBytes(type, length);
  }
  return lineup as Lineup;
}

export function emptyLineup(classes: number, rows: number): Lineup {
  const bytes = LAYOUT.reduce(
    (sum, { type, perClass }) => sum + alignedBytes(type, perClass ? classes : rows),
    HEADER_BYTES,
  );
  const buffer = new ArrayBuffer(bytes);
  new Int32Array(buffer).set([FORMAT, classes, rows]);
  return columnsOver(buffer);
}

export function packLineup(lineup: Lineup): string {
  return deflateRawSync(lineup.signature.buffer as ArrayBuffer).toString('base64');
}

export function unpackLineup(packed: string): Lineup {
  return columnsOver(new Uint8Array(inflateRawSync(Buffer.from(packed, 'base64'))).buffer);
}

export function packIds(ids: Int32Array): string {
  return Buffer.from(ids.buffer).toString('base64');
}

export function unpackIds(packed: string): Int32Array {
  return new Int32Array(new Uint8Array(Buffer.from(packed, 'base64')).buffer);
}
