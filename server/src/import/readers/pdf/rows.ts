import { type Line, overlap, type Span, textOf } from './lines';

/** What a browser prints at the top and bottom of each page. */
const MARGIN = /^\d+\/\d+\/\d+,? \d+:\d\d|\b(file|https?):\/\/|\bpage \d+ of \d+/i;
const RULE = /^[-=_*]{4}[-=_* ]*$/;
const TIME = /\d[.,]\d\d/;
const PENALTY = /^(\+ ?\d+|\(\d+\)|\+?(dnf|off))$/i;
/** The most that two lines of one cell are apart, in heights of their text. */
const LEADING = 1.3;

/** A printed table's lines without its margins and rules, and with each cell on its row's line. */
export function rowLines(lines: readonly Line[]): Line[] {
  const isAtEdge = (at: number): boolean =>
    [at - 1, at + 1].some(other => lines[other]?.page !== lines[at]!.page);
  return unwrapped(
    lines.filter(({ text }, at) => !RULE.test(text) && !(isAtEdge(at) && MARGIN.test(text))),
  );
}

/** In heights of the upper line's text. */
export function stepDown(upper: Line | undefined, lower: Line | undefined): number {
  if (!upper || upper.page !== lower?.page) return Infinity;
  return (lower.spans[0]!.baseline - upper.spans[0]!.baseline) / upper.spans[0]!.height;
}

/** Whether two lines are too close together to be rows of their own. */
export const touches = (upper?: Line, lower?: Line): boolean => stepDown(upper, lower) < 0.9;

/** A cell of several lines is centred on its row, so as much of it is above the row as below. */
function unwrapped(lines: readonly Line[]): Line[] {
  const rows = lines.map(({ page, spans }) => ({ page, spans }));
  lines.forEach((line, at) => {
    const row = rows[at]!;
    for (let reach = 1; reach <= 3; reach++) {
      const [above, below] = [lines[at - reach], lines[at + reach]];
      const [up, down] = [stepDown(above, line), stepDown(line, below)];
      if (!above || !below || !(Math.abs(up - down) < 0.25) || up > LEADING * reach) return;
      // A whole line off, it may be a heading, a sponsor or another entry.
      const isFar = !touches(above, line);
      if (isFar && (TIME.test(above.text + below.text) || !TIME.test(textOf(row.spans)))) return;
      const isRow = ({ spans, text }: Line): boolean =>
        spans[0]!.left < line.spans[0]!.right && (isFar || text.length > line.text.length);
      if (isRow(above) || isRow(below)) return;
      const [top, bottom] = [rows[at - reach]!, rows[at + reach]!];
      for (const upper of top.spans) {
        const lower = bottom.spans.find(span => overlap(span, upper) > 0);
        if (!lower || (TIME.test(upper.text + lower.text) && !PENALTY.test(lower.text))) continue;
        const middle = row.spans.find(({ left }) => Math.abs(left - upper.left) < 1);
        const parts = middle && !TIME.test(middle.text) ? [upper, middle, lower] : [upper, lower];
        for (const other of [top, row, bottom])
          other.spans = other.spans.filter(span => !parts.includes(span));
        row.spans = [...row.spans, stacked(parts, line)].sort((a, b) => a.left - b.left);
      }
    }
  });
  return rows.flatMap(row => (row.spans.length > 0 ? { ...row, text: textOf(row.spans) } : []));
}

function stacked(parts: readonly Span[], { spans }: Line): Span {
  return {
    ...spans[0]!,
    text: textOf(parts).replace(/(?<=\S)- /g, '-'),
    left: Math.min(...parts.map(({ left }) => left)),
    right: Math.max(...parts.map(({ right }) => right)),
    isWhole: true,
  };
}
