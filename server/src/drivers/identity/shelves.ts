import { isSlip } from './likeness';

interface Shelf<Value> {
  /** For each word, a bit for each letter that it has. */
  letters: number[];
  words: string[];
  values: Value[];
}

function lettersIn(word: string): number {
  let letters = 0;
  for (let at = 0; at < word.length; at++) letters |= 1 << (word.charCodeAt(at) % 30);
  return letters;
}

/** Digits are never slips, so numbered names such as "Driver 12" each get a shelf of their own. */
const shelfFor = (label: string, word: string): string =>
  /\d/.test(word) ? `${label} ${word.replace(/\D/g, '')}` : label;

/** Values filed under one word exactly and another roughly, such as a given name and a surname. */
export class Shelves<Value> {
  private readonly shelves = new Map<string, Shelf<Value>>();

  add(label: string, word: string, value: Value): void {
    const shelf = this.shelves.get(shelfFor(label, word));
    if (!shelf) {
      const first = { letters: [lettersIn(word)], words: [word], values: [value] };
      this.shelves.set(shelfFor(label, word), first);
      return;
    }
    shelf.letters.push(lettersIn(word));
    shelf.words.push(word);
    shelf.values.push(value);
  }

  /** Adds to `found` the values under `label` whose word is this one, or a slip away from it. */
  collectNear(label: string, word: string, found: Set<Value>): void {
    const shelf = this.shelves.get(shelfFor(label, word));
    if (!shelf) return;
    const { letters, words, values } = shelf;
    const wanted = lettersIn(word);
    for (let at = 0; at < letters.length; at++) {
      // A slip changes at most two bits, which rules out nearly every word without reading it.
      let changed = (letters[at] ?? 0) ^ wanted;
      changed &= changed - 1;
      if ((changed & (changed - 1)) !== 0) continue;
      const other = words[at] ?? '';
      if (other === word || isSlip(other, word)) found.add(values[at] as Value);
    }
  }

  /** Adds to `found` the values under `label` whose word begins with this one. */
  collectLonger(label: string, start: string, found: Set<Value>): void {
    const shelf = this.shelves.get(shelfFor(label, start));
    shelf?.words.forEach((word, at) => {
      if (word.startsWith(start)) found.add(shelf.values[at] as Value);
    });
  }
}
