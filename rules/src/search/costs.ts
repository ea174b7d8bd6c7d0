/**
 * What each liberty taken with a query costs. A match is the sum of its costs, and the cheapest
 * comes first. The first three together stay under any other, so an exact name always leads.
 */
export const COST = {
  /** The name has a word more than was typed, such as Jr. */
  leftOver: 1,
  otherOrder: 1,
  otherSpelling: 3,

  unfinished: 6,
  /** A space missing, added or misplaced. */
  respaced: 6,
  /** A title before one word, as in `dr reed`. Before several words, it is left out. */
  title: 7,
  nickname: 8,
  /** The word is a class, a region or a car, and no part of the name. */
  detail: 10,
  /** The end of a word, typed alone. Too many names are one slip from a lone word. */
  loneEnding: 12,
  slip: 13,
  /** An initial or a suffix was typed that the name lacks. */
  dropped: 13,
  /** Just over a slip, since White and Gray are names too. */
  colour: 14,
  unfinishedDetail: 15,
  /** Only the end of a word was typed: `donald` for McDonald. */
  ending: 16,
  unfinishedSlip: 20,
  /** A middle name was typed that the name lacks. */
  extraMiddle: 20,
  /** A slip in another form of the given name: `micheal` for Mike. */
  slippedNickname: 21,
  unfinishedColour: 21,
  /** Two letters of a detail: dear enough that `reed DS` leaves out the Reeds in DSP. */
  barelyBegunDetail: 24,
  /** A first or last word that fits nothing, as the middle name of `reed sam taylor`. */
  extraWord: 24,
} as const;

/** A match that is more than one slip worse than the best is noise. */
export const TOLERANCE = COST.slip;

/** Dearer than any match, and still a byte. */
export const NO_MATCH = 255;
