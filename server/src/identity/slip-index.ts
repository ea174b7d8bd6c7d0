import { isSlip } from './likeness';

interface WordList<Value> {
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

/** Digits are never slips, so numbered names such as "Driver 12" each get a list of their own. */
const listKey = (label: string, word: string): string =>
  /\d/.test(word) ? `${label} ${word.replace(/\D/g, '')}` : label;

/** Values filed under one word exactly and another roughly, such as a given name and a surname. */
export class SlipIndex<Value> {
  private readonly lists = new Map<string, WordList<Value>>();

  add(label: string, word: string, value: Value): void {
    const list = this.lists.get(listKey(label, word));
    if (!list) {
      const first = { letters: [lettersIn(word)], words: [word], values: [value] };
      this.lists.set(listKey(label, word), first);
      return;
    }
    list.letters.push(lettersIn(word));
    list.words.push(word);
    list.values.push(value);
  }

  /** Adds to `found` the values under `label` whose word is this one, or a slip away from it. */
  collectNear(label: string, word: string, found: Set<Value>): void {
    const list = this.lists.get(listKey(label, word));
    if (!list) return;
    const { letters, words, values } = list;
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
    const list = this.lists.get(listKey(label, start));
    list?.words.forEach((word, at) => {
      if (word.startsWith(start)) found.add(list.values[at] as Value);
    });
  }
}
