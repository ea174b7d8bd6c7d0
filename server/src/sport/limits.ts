import { FileRefusal } from './refusal';

/** Each is well above the Solo Nationals: 1,400 entries, classes of 100 and a 600 KB file. */
export const LIMITS = {
  fileBytes: 8 * 1024 * 1024,
  /** Of a workbook, which is a zip archive. */
  unpackedBytes: 32 * 1024 * 1024,
  /** Of a PDF. */
  pages: 200,
  /** For the process that reads one file. */
  readingSeconds: 20,
  readingMegabytes: 400,
  rows: 20_000,
  columns: 400,
  cells: 1_000_000,
  entries: 5000,
  classes: 500,
  classSize: 1000,
  runs: 100,
  /** Longer names are refused. Longer descriptions, such as a car's, are cut. */
  textLength: 200,
  codeLength: 50,
  /** A total over every course. */
  totalMs: 3_600_000,
  warnings: 200,
} as const;

/** `what` reads after a number: "rows", "entries in class AS". */
export function refuseOver(limit: number, count: number, what: string): void {
  if (count > limit) {
    throw new FileRefusal(`The file has more than ${limit.toLocaleString('en-US')} ${what}.`);
  }
}

export function refuseLargeFile(byteCount: number): void {
  if (byteCount > LIMITS.fileBytes) {
    throw new FileRefusal(`The file is larger than ${LIMITS.fileBytes / 2 ** 20} MB.`);
  }
}

/** Past any text that is kept, so that a name over the limit is still seen to be. */
const LONGEST_TEXT = LIMITS.textLength * 2;
const ROOM_FOR_PADDING = 2000;

/** A file's text, trimmed and cut short so that no later step is slow on it. */
export function clipped(text: string): string {
  return text.slice(0, ROOM_FOR_PADDING).trim().slice(0, LONGEST_TEXT);
}
