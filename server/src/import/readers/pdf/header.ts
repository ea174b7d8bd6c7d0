import { fieldOf, labelOf, runLabelOf } from '../labels';
import { joined, type Line, overlap, type Span, wordsOf } from './lines';

/** Labels that results do not keep, and whose words would pass for labels of their own. */
const OF_TWO_WORDS = /^((pax|raw|overall)(pos|rank)|carcolou?r)$/;
/** In a typewriter's font each word is drawn alone, with a space of 0.6 of its height. */
const SPACE = 0.7;

function isLabel({ text }: Span): boolean {
  const label = labelOf(text);
  return fieldOf(label) !== undefined || runLabelOf(label) !== null || OF_TWO_WORDS.test(label);
}

/** Labels that stand close together are drawn as one span, such as "Pos Name". */
function splitLabels(words: readonly Span[]): Span[] {
  const labels: Span[] = [];
  for (let at = 0; at < words.length;) {
    const length = [3, 2].find(count => isLabel(joined(words.slice(at, at + count)))) ?? 1;
    labels.push(joined(words.slice(at, (at += length))));
  }
  const known = labels.filter(isLabel).length;
  return known === labels.length || (known > 1 && labels.length > 2) ? labels : [joined(words)];
}

function phrasesOf({ spans }: Line): Span[][] {
  const phrases: Span[][] = [];
  spans.forEach((span, at) => {
    const isPlain = [span, spans[at - 1]].every(one => one && /^\S+$/.test(one.text));
    const follows = isPlain && span.left - spans[at - 1]!.right < span.height * SPACE;
    if (follows && isLabel(joined([spans[at - 1]!, span]))) phrases.at(-1)!.push(span);
    else phrases.push(span.isWhole ? [span] : wordsOf(span));
  });
  return phrases;
}

/** A line's column labels, with any that begin on the line above, or null if it is no header. */
export function headerOf(line: Line, above: Line | undefined): Span[] | null {
  if (line.spans.length < 2 || /\d\.\d/.test(line.text)) return null;
  const labels = phrasesOf(line).flatMap(splitLabels);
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
