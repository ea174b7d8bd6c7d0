import { fieldOf, labelOf, runLabelOf } from '../labels';
import { joined, type Line, overlap, type Span, wordsOf } from './lines';

function isLabel({ text }: Span): boolean {
  const label = labelOf(text);
  return fieldOf(label) !== undefined || runLabelOf(label) !== null;
}

/** Labels that stand close together are drawn as one span, such as "Pos Name". */
function splitLabels(words: readonly Span[]): Span[] | null {
  if (words.length === 0) return [];
  const length = [3, 2, 1].find(count => isLabel(joined(words.slice(0, count))));
  const rest = length && splitLabels(words.slice(length));
  return rest ? [joined(words.slice(0, length)), ...rest] : null;
}

/** A line's column labels, with any that begin on the line above, or null if it is no header. */
export function headerOf(line: Line, above: Line | undefined): Span[] | null {
  if (line.spans.length < 2 || /\d\.\d/.test(line.text)) return null;
  const labels = line.spans.flatMap(span => splitLabels(wordsOf(span)) ?? span);
  if (labels.filter(isLabel).length < Math.max(2, labels.length / 3)) return null;

  const under = (span: Span): Span[] => labels.filter(label => overlap(label, span) > 0);
  const beginsLabels =
    above &&
    above.spans.length > 1 &&
    above.spans.every(span => /^\p{L}+$/u.test(span.text) && under(span).length === 1);
  if (!beginsLabels) return labels;
  return labels.map(label => {
    const upper = above.spans.find(span => overlap(label, span) > 0);
    return upper ? { ...label, text: `${upper.text} ${label.text}` } : label;
  });
}
