import { looksLikeCar } from '../../../sport/looks-like';

/** Text that was drawn in one go. Distances are points from the page's top left, as it is read. */
export interface Span {
  text: string;
  left: number;
  right: number;
  baseline: number;
  height: number;
  /** Set where it is known to be one cell. */
  isWhole?: boolean;
}

export interface Line {
  page: number;
  /** From left to right. */
  spans: Span[];
  text: string;
}

/** One row's baselines differ by up to this share of the text's height. */
const SAME_LINE = 0.3;
const LIGATURE = /^f(f?[il]|f)$/;

/** A page's spans in reading order, which is not the order in which they are drawn. */
export function linesOf(spans: readonly Span[], page: number): Line[] {
  const rows: Span[][] = [];
  for (const span of spans.toSorted((a, b) => a.baseline - b.baseline)) {
    const row = rows.at(-1);
    if (row && span.baseline - row[0]!.baseline <= span.height * SAME_LINE) row.push(span);
    else rows.push([span]);
  }
  return rows.map(row => {
    const spans = withLigatures(row.sort((a, b) => a.left - b.left));
    return { page, spans, text: textOf(spans) };
  });
}

/** A browser draws the "ff" of "Jeff" apart from the letters on each side. */
function withLigatures(row: readonly Span[]): Span[] {
  const spans: Span[] = [];
  row.forEach((span, at) => {
    const before = row[at - 1];
    const gap = before ? (span.left - before.right) / span.height : Infinity;
    if (gap > -0.1 && gap < 0.4 && [before!, span].some(({ text }) => LIGATURE.test(text))) {
      const last = spans.pop()!;
      const text = `${last.text}${gap > 0.1 ? ' ' : ''}${span.text}`;
      spans.push({ ...last, text, right: span.right });
    } else spans.push(span);
  });
  return spans;
}

export function textOf(spans: readonly Span[]): string {
  return spans.map(({ text }) => text).join(' ');
}

/** A PDF says only where a whole span is, so each word's place is judged by its letters. */
export function wordsOf(span: Span, word = /\S+/g): Span[] {
  const matches = [...span.text.matchAll(word)];
  if (matches[0]?.[0] === span.text) return [span];
  const ends = [0];
  for (const letter of span.text.split('')) ends.push(ends.at(-1)! + widthOf(letter));
  const at = (index: number): number =>
    span.left + ((span.right - span.left) * ends[index]!) / ends.at(-1)!;
  return matches.map(({ 0: text, index }) => ({
    ...span,
    text,
    left: at(index),
    right: at(index + text.length),
  }));
}

/** Roughly, in widths of a digit. */
const WIDTHS = new Map(
  Object.entries({
    wABCDEFGHKLNOPQRSTUVXYZ: 1.27,
    mMW: 1.55,
    cksvxyzJ: 0.9,
    '()r-': 0.65,
    ' .,:/ftI': 0.55,
    "'ijl": 0.45,
  }).flatMap(([letters, width]) => [...letters].map(letter => [letter, width] as const)),
);
const widthOf = (letter: string): number => WIDTHS.get(letter) ?? 1;

/** Cells that touch are drawn with no space between them: `Montgomery2017`, `MontgomeryFord`. */
const UNGLUED = /\p{L}{3,}?(?<!Mac)(?=\d\d|\p{Lu}\p{Ll}|(?<=\p{Ll}|III)\p{Lu})|.+/gu;

function partsAround(word: Span, start: number): Span[] {
  const parts = wordsOf(word, UNGLUED);
  const at = parts.findIndex(
    ({ left }, before) => before > 0 && Math.abs(left - start) < word.height,
  );
  const glued = (some: Span[]): Span => ({
    ...joined(some),
    text: some.map(({ text }) => text).join(''),
  });
  return at < 0 ? [word] : [glued(parts.slice(0, at)), glued(parts.slice(at))];
}

/** Parts a span's words at the one that begins nearest to `start`. */
export function partAt(drawn: readonly Span[], start: number): [Span[], Span[]] {
  const words = drawn.flatMap(word => partsAround(word, start));
  // A car begins with its year or its make, if it has one.
  const carAt = words.findIndex((_, at) => at > 0 && looksLikeCar(textOf(words.slice(at, at + 2))));
  const distances = words
    .slice(1)
    .map(({ left }, at) => Math.abs(left - start) / (at + 1 === carAt ? 4 : 1));
  const cut = distances.indexOf(Math.min(...distances)) + 1;
  return [words.slice(0, cut), words.slice(cut)];
}

export function joined(words: readonly Span[]): Span {
  return { ...words[0]!, text: textOf(words), right: words.at(-1)!.right };
}

/** Negative for the distance between two that do not overlap. */
export function overlap(a: Pick<Span, 'left' | 'right'>, b: Pick<Span, 'left' | 'right'>): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}
