import { orderOf } from '../order';
import type { Roster } from './roster';
import { Terms } from './term';

/** The numbers held for each slot. */
const SEAT = 0;
const BEARER = 1;
const NAME = 2;
const WIDTH = 3;

/**
 * For each word, the drivers whose names hold it, best standing first. A search for a common word
 * can then stop at the first driver who would not make the list.
 */
export class NameGrid {
  readonly roster: Roster;
  readonly terms: Terms;
  /** A word's slots run from its start up to the next word's. */
  private readonly starts: Int32Array;
  private readonly slots: Int32Array;

  /** A standing is a small whole number, and the lower comes first among drivers who match equally well. */
  constructor(roster: Roster, standingOf: (driver: number) => number) {
    const { bearers, names } = roster;
    const { words, wordsInOrder, starts: firstWords } = roster.vocabulary.names;
    const standings = new Int32Array(names.length);
    const starts = new Int32Array(words.length + 1);
    for (let at = 0; at < names.length; at++) {
      standings[at] = standingOf(bearers[at]! >> 1);
      const name = names[at]!;
      for (let word = firstWords[name]!; word < firstWords[name + 1]!; word++) {
        starts[wordsInOrder[word]! + 1]!++;
      }
    }
    for (let word = 0; word < words.length; word++) starts[word + 1]! += starts[word]!;

    const slots = new Int32Array(starts[words.length]! * WIDTH);
    const next = starts.slice();
    orderOf(standings).forEach((at, seat) => {
      const name = names[at]!;
      for (let word = firstWords[name]!; word < firstWords[name + 1]!; word++) {
        const slot = next[wordsInOrder[word]!]!++ * WIDTH;
        slots[slot + SEAT] = seat;
        slots[slot + BEARER] = bearers[at]!;
        slots[slot + NAME] = name;
      }
    });
    this.roster = roster;
    this.terms = new Terms(roster.vocabulary.names);
    this.starts = starts;
    this.slots = slots;
  }

  /** A word that joined the vocabulary after this grid was made has no slots. */
  firstSlot(word: number): number {
    return this.starts[Math.min(word, this.starts.length - 1)]!;
  }

  /** Where the slot's driver stands among everyone. */
  seatAt(slot: number): number {
    return this.slots[slot * WIDTH + SEAT]!;
  }

  driverAt(slot: number): number {
    return this.slots[slot * WIDTH + BEARER]! >> 1;
  }

  isOtherSpellingAt(slot: number): boolean {
    return (this.slots[slot * WIDTH + BEARER]! & 1) === 1;
  }

  nameAt(slot: number): number {
    return this.slots[slot * WIDTH + NAME]!;
  }
}
