import { joined, type Line, type Span, wordsOf } from './lines';

export const LEAD_LABELS = ['Pos', 'Class', '#', 'Driver'];

/** An unplaced entry has no place, and a novice may have no class. */
const LEAD = /^(?:(\d{1,4}T?m?) )?(?:([a-z][\w-]*) )?(\d{1,4}[a-z]?) (?=\p{L})/iu;

const CLASS_ALONE = /^()([A-Z][A-Z\d-]*) (?=\p{L})/u;

/** Takes the cells of `LEAD_LABELS` off the front of a line, which may run them together. */
export function leadOf({ spans, text }: Line): { lead: string[]; rest: Span[] } {
  const [printed, place = '', classCode = '', number = ''] =
    LEAD.exec(text) ?? (spans[0]!.text.includes(' ') ? null : CLASS_ALONE.exec(text)) ?? [];
  if (!printed || !(place || classCode)) return { lead: LEAD_LABELS.map(() => ''), rest: spans };

  const after = spans
    .flatMap(span => wordsOf(span).map(word => ({ word, span })))
    .slice(printed.trim().split(' ').length);
  const { span } = after[0]!;
  const name = after.filter(held => held.span === span).map(({ word }) => word);
  // A long name runs into the car, which begins with its year.
  const end = name.findIndex(word => /^\d/.test(word.text));
  const overflow = end < 0 ? [] : [joined(name.splice(end))];
  return {
    lead: [place, classCode, number, joined(name).text],
    rest: [...overflow, ...spans.slice(spans.indexOf(span) + 1)],
  };
}
