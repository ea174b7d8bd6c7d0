import { COLOURS } from '../colours';
import { givenNamesWithForms, otherFormsOf } from '../nicknames';
import { COST, NO_MATCH } from './costs';
import { WordIndex } from './word-index';

/** Shorter words are one slip away from too many others. */
const SLIP_ALONE_FROM = 3;
const UNFINISHED_SLIP_FROM = 4;
const BROAD_FROM = 100;
const MOST_KEPT = 400;

let givenNames: WordIndex | undefined;

/** The other forms of every given name that is one slip from what was typed. */
function formsOfSlips(typed: string): string[] {
  if (!givenNames) {
    givenNames = new WordIndex();
    for (const name of givenNamesWithForms()) givenNames.add(name);
  }
  const { words } = givenNames;
  const forms: string[] = [];
  givenNames.eachSlip(typed, false, word => forms.push(...otherFormsOf(words[word]!)));
  return forms;
}

/** One typed word, with what it costs to take it for each word of a name. */
export interface Term {
  typed: string;
  /** By word. */
  costs: Uint8Array;
  /** The words that it can be taken for. */
  words: number[];
  /** Words that cost more than this were not looked for. */
  most: number;
}

function termOf(typed: string, names: WordIndex, alone: boolean, most: number): Term {
  const costs = new Uint8Array(names.words.length).fill(NO_MATCH);
  const term: Term = { typed, costs, words: [], most };
  const offer = (word: number, cost: number): void => {
    if (costs[word] === NO_MATCH) term.words.push(word);
    if (cost < costs[word]!) costs[word] = cost;
  };
  const offerWord = (spelled: string, cost: number): void => {
    const word = names.find(spelled);
    if (word >= 0) offer(word, cost);
  };

  offerWord(typed, 0);
  if (most >= COST.unfinished) names.eachCompletion(typed, word => offer(word, COST.unfinished));
  for (const form of otherFormsOf(typed)) offerWord(form, COST.nickname);
  const ending = alone ? COST.loneEnding : COST.ending;
  if (most >= ending) names.eachEnding(typed, word => offer(word, ending));
  if (most >= COST.slip && (!alone || typed.length >= SLIP_ALONE_FROM)) {
    const unfinished = most >= COST.unfinishedSlip && typed.length >= UNFINISHED_SLIP_FROM;
    names.eachSlip(typed, unfinished, (word, whole) => {
      const isInitial = names.lengths[word] === 1;
      if (!isInitial) offer(word, whole ? COST.slip : COST.unfinishedSlip);
    });
    if (most >= COST.slippedNickname) {
      for (const form of formsOfSlips(typed)) offerWord(form, COST.slippedNickname);
    }
  }
  return term;
}

/** Makes terms, and keeps the broad ones: they are slow to make, and the same few are typed all day. */
export class Terms {
  private readonly kept = new Map<string, Term>();
  private readonly names: WordIndex;

  constructor(names: WordIndex) {
    this.names = names;
  }

  /** It has every word that costs `most` or less, of those known when it was first asked for. */
  of(typed: string, alone: boolean, most: number): Term {
    const key = alone ? typed : ` ${typed}`;
    const known = this.kept.get(key);
    const term = known && known.most >= most ? known : termOf(typed, this.names, alone, most);
    if (term.words.length < BROAD_FROM) return term;
    this.kept.delete(key);
    this.kept.set(key, term);
    if (this.kept.size > MOST_KEPT) this.kept.delete(this.kept.keys().next().value!);
    return term;
  }
}

/** What it costs to take a typed word for each class, region or car; null if it fits none. */
export function detailCostsOf(typed: string, details: WordIndex, most: number): Uint8Array | null {
  const unfinished =
    typed.length > 2 ? COST.unfinishedDetail : typed.length > 1 ? COST.barelyBegunDetail : NO_MATCH;
  let costs: Uint8Array | null = null;
  details.eachCompletion(typed, (word, whole) => {
    const asColour = whole ? COST.colour : COST.unfinishedColour;
    const least = COLOURS.has(details.words[word]!) ? asColour : 0;
    const cost = Math.max(whole ? COST.detail : unfinished, least);
    if (cost > most) return;
    costs ??= new Uint8Array(details.texts.length).fill(NO_MATCH);
    for (const text of details.textsWith[word]!) if (cost < costs[text]!) costs[text] = cost;
  });
  return costs;
}
