import { foldedWords } from '../fold';

export interface Stretch {
  text: string;
  marked: boolean;
}

/** A word as printed, with the accents and apostrophes that folding takes out of it. */
const PRINTED_WORD = /([\p{L}\p{N}][\p{L}\p{N}\p{M}'’‘`´ʼ]*)/u;
const LETTER = /\P{M}\p{M}*/gu;

const fold = (text: string): string => foldedWords(text).join('');

/** Cuts a text at the ends of a match's marks: "Kit O'Dell" with `ode` is "Kit ", "O'De", "ll". */
export function markLetters(text: string, marks: readonly string[]): Stretch[] {
  const stretches: Stretch[] = [];
  const add = (part: string, marked: boolean): void => {
    const last = stretches[stretches.length - 1];
    if (last?.marked === marked) last.text += part;
    else if (part !== '') stretches.push({ text: part, marked });
  };

  for (const part of marks.length > 0 ? text.split(PRINTED_WORD) : [text]) {
    const folded = marks.length > 0 ? fold(part) : '';
    const length = Math.max(0, ...marks.map(mark => (folded.startsWith(mark) ? mark.length : 0)));
    let begun = '';
    for (const letter of (length > 0 && part.match(LETTER)) || []) {
      if (fold(begun).length < length) begun += letter;
    }
    add(begun, true);
    add(part.slice(begun.length), false);
  }
  return stretches;
}
