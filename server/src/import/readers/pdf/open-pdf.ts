import { getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { clipped, LIMITS, refuseOver } from '../../../sport/limits';
import { FileRefusal } from '../../../sport/refusal';
import type { Reader } from '../reader';
import { type Line, linesOf, overlap, type Span } from './lines';

export interface Pdf {
  lines: Line[];
  /** Reads the drawings, which takes longer than the text did. */
  findStruck(): Promise<(word: Span, page: number) => boolean>;
}

export type PdfReader = Reader<Pdf>;

type Document = Awaited<ReturnType<typeof getDocumentProxy>>;
type Page = Awaited<ReturnType<Document['getPage']>>;

interface Stroke {
  left: number;
  right: number;
  y: number;
}

const THICKEST_STROKE = 1.5;

// Node 20 lacks this, and without it pdf.js silently leaves drawings out.
(ArrayBuffer.prototype as { transferToFixedLength?: unknown }).transferToFixedLength ??= function (
  this: ArrayBuffer,
  length: number,
) {
  return this.slice(0, length);
};

/** Lends `read` the document. Throws `FileRefusal`. */
export async function withPdf<T>(bytes: Buffer, read: (pdf: Pdf) => Promise<T>): Promise<T> {
  // pdf.js takes over the array that it is given, and by default skips what it cannot parse.
  const options = { verbosity: 0, stopAtErrors: true, maxImageSize: 0, disableFontFace: true };
  const document = await orRefuse(getDocumentProxy(new Uint8Array(bytes), options));
  try {
    refuseOver(LIMITS.pages, document.numPages, 'pages');
    const numbers = Array.from({ length: document.numPages }, (_, at) => at + 1);
    const pages = await orRefuse(Promise.all(numbers.map(number => document.getPage(number))));
    const lines = (await orRefuse(Promise.all(pages.map(readLines)))).flat();
    refuseOver(LIMITS.rows, lines.length, 'lines');
    return await read({
      lines,
      async findStruck() {
        const strokes = await orRefuse(Promise.all(pages.map(readStrokes)));
        return (word, page) => strokes[page - 1]!.some(stroke => crosses(stroke, word));
      },
    });
  } finally {
    await document.destroy();
  }
}

function orRefuse<T>(reading: Promise<T>): Promise<T> {
  return reading.catch((error: Error) => {
    throw new FileRefusal(
      error.name === 'PasswordException'
        ? 'The PDF needs a password. Save a copy without one.'
        : 'The PDF is damaged or cut short. Download or save it again.',
    );
  });
}

async function readLines(page: Page): Promise<Line[]> {
  const viewport = page.getViewport({ scale: 1 });
  const spans = (await page.getTextContent()).items.flatMap(item => {
    if (!('str' in item) || !item.str.trim()) return [];
    const [left, baseline] = viewport.convertToViewportPoint(item.transform[4], item.transform[5]);
    const text = clipped(item.str).replace(/\s+/g, ' ');
    return { text, left, right: left + item.width, baseline, height: item.height };
  });
  return linesOf(spans, page.pageNumber);
}

async function readStrokes(page: Page): Promise<Stroke[]> {
  const { OPS, Util } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  const strokes: Stroke[] = [];
  const saved: number[][] = [];
  let matrix = page.getViewport({ scale: 1 }).transform;
  fnArray.forEach((operator, at) => {
    const args = argsArray[at];
    if (operator === OPS.save || operator === OPS.paintFormXObjectBegin) saved.push(matrix);
    if (operator === OPS.restore || operator === OPS.paintFormXObjectEnd)
      matrix = saved.pop() ?? matrix;
    if (operator === OPS.transform) matrix = Util.transform(matrix, args);
    if (operator === OPS.paintFormXObjectBegin && args[0]) matrix = Util.transform(matrix, args[0]);
    if (operator !== OPS.constructPath || args[0] === OPS.endPath || !args[2]) return;
    const box: [number, number, number, number] = [Infinity, Infinity, -Infinity, -Infinity];
    Util.axialAlignedBoundingBox(args[2], matrix, box);
    const [left, top, right, bottom] = box;
    if (bottom - top <= THICKEST_STROKE) strokes.push({ left, right, y: (top + bottom) / 2 });
  });
  return strokes;
}

/** Through the middle of the letters, where neither an underline nor a table's rule lies. */
function crosses(stroke: Stroke, word: Span): boolean {
  const rise = (word.baseline - stroke.y) / word.height;
  return rise > 0.1 && rise < 0.6 && overlap(stroke, word) > (word.right - word.left) / 2;
}
