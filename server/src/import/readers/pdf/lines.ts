/** Text that was drawn in one go. Distances are points from the page's top left, as it is read. */
export interface Span {
  text: string;
  left: number;
  right: number;
  baseline: number;
  height: number;
}

export interface Line {
  page: number;
  /** From left to right. */
  spans: Span[];
  text: string;
}

/** One row's baselines differ by up to this share of the text's height. */
const SAME_LINE = 0.3;

/** A page's spans in reading order, which is not the order in which they are drawn. */
export function linesOf(spans: readonly Span[], page: number): Line[] {
  const rows: Span[][] = [];
  for (const span of spans.toSorted((a, b) => a.baseline - b.baseline)) {
    const row = rows.at(-1);
    if (row && span.baseline - row[0]!.baseline <= span.height * SAME_LINE) row.push(span);
    else rows.push([span]);
  }
  return rows.map(row => ({
    page,
    spans: row.sort((a, b) => a.left - b.left),
    text: textOf(row),
  }));
}

export function textOf(spans: readonly Span[]): string {
  return spans.map(({ text }) => text).join(' ');
}

/** A PDF says only where a whole span is, so each word's place is judged by its letters. */
export function wordsOf(span: Span, word = /\S+/g): Span[] {
  const perLetter = (span.right - span.left) / span.text.length;
  return [...span.text.matchAll(word)].map(({ 0: text, index }) => ({
    ...span,
    text,
    left: span.left + index * perLetter,
    right: span.left + (index + text.length) * perLetter,
  }));
}

export function joined(words: readonly Span[]): Span {
  return { ...words[0]!, text: textOf(words), right: words.at(-1)!.right };
}

/** Negative for the distance between two that do not overlap. */
export function overlap(a: Pick<Span, 'left' | 'right'>, b: Pick<Span, 'left' | 'right'>): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}
