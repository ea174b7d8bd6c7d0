import { addTo } from '../collections';
import { foldedWords } from '../fold';

const ROOT = 0;
const NONE = -1;
/** Words past this many in one text are not indexed, which bounds the work of matching it. */
const MOST_WORDS = 8;
/** Words are filed under this many of their last letters. Fewer would fit too many words. */
const SHORT_ENDING = 3;
const LONG_ENDING = 6;

/** `whole` is false where the word goes on after the letters typed. */
export type VisitWord = (word: number, whole: boolean) => void;

/**
 * Texts by their folded words, in a trie. It only grows, and a text's number never changes, so
 * one index serves every snapshot of the results and a new event costs only its new names.
 */
export class WordIndex {
  readonly texts: string[] = [];
  readonly words: string[] = [];
  /** For each word, the texts that hold it. */
  readonly textsWith: number[][] = [];
  /** For each word, its length, which saves fetching the word. */
  readonly lengths: number[] = [];
  /** A text's words are `wordsInOrder` from `starts[text]` up to `starts[text + 1]`. */
  readonly wordsInOrder: number[] = [];
  readonly starts = [0];

  private readonly numbers = new Map<string, number>();
  private readonly wordNumbers = new Map<string, number>();
  private readonly byEnding = new Map<string, number[]>();
  // One slot a node, in flat arrays: objects would take five times the memory.
  private readonly letter = [0];
  private readonly firstChild = [NONE];
  private readonly sibling = [NONE];
  private readonly wordAt = [NONE];

  /** The text's number, adding it if it is new. A right `guess` saves looking it up. */
  add(text: string, guess = 0): number {
    if (this.texts[guess] === text) return guess;
    const known = this.numbers.get(text);
    if (known !== undefined) return known;
    const number = this.texts.push(text) - 1;
    this.numbers.set(text, number);
    for (const spelled of foldedWords(text).slice(0, MOST_WORDS)) {
      const word = this.wordNumbers.get(spelled) ?? this.addWord(spelled);
      this.wordsInOrder.push(word);
      this.textsWith[word]!.push(number);
    }
    this.starts.push(this.wordsInOrder.length);
    return number;
  }

  /** The number of a folded word, or −1. */
  find(spelled: string): number {
    return this.wordNumbers.get(spelled) ?? NONE;
  }

  hasCompletion(typed: string): boolean {
    return this.follow(ROOT, typed, 0) !== NONE;
  }

  /** Visits the words that start with `typed`. */
  eachCompletion(typed: string, visit: VisitWord): void {
    this.visitFrom(this.follow(ROOT, typed, 0), true, visit);
  }

  /** Visits the longer words that end in `typed`. */
  eachEnding(typed: string, visit: (word: number) => void): void {
    const ending = typed.slice(typed.length < LONG_ENDING ? -SHORT_ENDING : -LONG_ENDING);
    for (const word of this.byEnding.get(ending) ?? []) {
      if (this.lengths[word]! > typed.length && this.words[word]!.endsWith(typed)) visit(word);
    }
  }

  /**
   * Visits the words from which `typed` has one wrong, missing or extra letter or two swapped,
   * and with `unfinished` those that start with such a word. A word may be visited twice.
   */
  eachSlip(typed: string, unfinished: boolean, visit: VisitWord): void {
    const rest = (node: number, from: number): void =>
      this.visitFrom(this.follow(node, typed, from), unfinished, visit);

    for (let at = 0, node = ROOT; at < typed.length && node !== NONE; at++) {
      const letter = typed.charCodeAt(at);
      rest(node, at + 1);
      for (let child = this.firstChild[node]!; child !== NONE; child = this.sibling[child]!) {
        if (this.letter[child] === letter) continue;
        rest(child, at);
        rest(child, at + 1);
        if (this.letter[child] === typed.charCodeAt(at + 1)) rest(this.step(child, letter), at + 2);
      }
      node = this.step(node, letter);
    }
  }

  private visitFrom(node: number, below: boolean, visit: VisitWord, whole = true): void {
    if (node === NONE) return;
    if (this.wordAt[node] !== NONE) visit(this.wordAt[node]!, whole);
    if (!below) return;
    for (let child = this.firstChild[node]!; child !== NONE; child = this.sibling[child]!) {
      this.visitFrom(child, true, visit, false);
    }
  }

  private step(node: number, letter: number): number {
    let child = this.firstChild[node]!;
    while (child !== NONE && this.letter[child] !== letter) child = this.sibling[child]!;
    return child;
  }

  private follow(start: number, typed: string, from: number): number {
    let node = start;
    for (let at = from; at < typed.length && node !== NONE; at++) {
      node = this.step(node, typed.charCodeAt(at));
    }
    return node;
  }

  private addWord(spelled: string): number {
    let node = ROOT;
    for (let at = 0; at < spelled.length; at++) {
      const letter = spelled.charCodeAt(at);
      let child = this.step(node, letter);
      if (child === NONE) {
        child = this.letter.push(letter) - 1;
        this.firstChild.push(NONE);
        this.sibling.push(this.firstChild[node]!);
        this.wordAt.push(NONE);
        this.firstChild[node] = child;
      }
      node = child;
    }
    const word = (this.wordAt[node] = this.words.push(spelled) - 1);
    this.wordNumbers.set(spelled, word);
    for (const length of [SHORT_ENDING, LONG_ENDING].filter(each => each < spelled.length)) {
      const ending = spelled.slice(-length);
      addTo(this.byEnding, ending, word);
    }
    this.textsWith.push([]);
    this.lengths.push(spelled.length);
    return word;
  }
}
