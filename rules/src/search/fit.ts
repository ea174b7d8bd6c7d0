import { COST, NO_MATCH } from './costs';
import type { Term } from './term';
import type { WordIndex } from './word-index';

/** In `places`: the term is a class, a region or a car. */
export const AS_DETAIL = -1;

/** Finds the cheapest way to give each term a word of its own in a name. Reused for every name. */
export class Fitter {
  /** Set before a fit: what each term costs as a detail of the driver in hand. */
  readonly detailCosts: number[];
  /** After a fit: where in the index's `wordsInOrder` each term went. */
  readonly places: number[];
  private readonly trial: number[];
  private readonly terms: readonly Term[];
  private readonly names: WordIndex;
  private start = 0;
  private end = 0;
  private best = 0;

  constructor(terms: readonly Term[], names: WordIndex) {
    this.terms = terms;
    this.names = names;
    this.detailCosts = terms.map(() => NO_MATCH);
    this.places = terms.map(() => AS_DETAIL);
    this.trial = terms.map(() => AS_DETAIL);
  }

  /** The cost of the best fit, or more than `most` if none is that good. */
  fit(name: number, most: number): number {
    this.start = this.names.starts[name]!;
    this.end = this.names.starts[name + 1]!;
    this.best = most + 1;
    this.place(0, 0, 0);
    return this.best;
  }

  /** `taken` has a bit for each word of the name that an earlier term holds. */
  private place(index: number, taken: number, cost: number): void {
    if (cost >= this.best) return;
    const term = this.terms[index];
    if (!term) return taken === 0 ? undefined : this.settle(cost);
    for (let at = this.start, bit = 1; at < this.end; at++, bit <<= 1) {
      const more = term.costs[this.names.wordsInOrder[at]!]!;
      if (more === NO_MATCH || taken & bit) continue;
      this.trial[index] = at;
      this.place(index + 1, taken | bit, cost + more);
    }
    this.trial[index] = AS_DETAIL;
    this.place(index + 1, taken, cost + this.detailCosts[index]!);
  }

  private settle(wordCosts: number): void {
    const { trial } = this;
    let cost = wordCosts;
    if (cost === 0 && trial.length > 1 && trial.length < this.end - this.start) {
      cost += COST.leftOver;
    }
    for (let index = 1; index < trial.length; index++) {
      if (trial[index] === AS_DETAIL || trial[index]! > trial[index - 1]!) continue;
      cost += COST.otherOrder;
      break;
    }
    if (cost >= this.best) return;
    this.best = cost;
    for (let index = 0; index < trial.length; index++) this.places[index] = trial[index]!;
  }
}
