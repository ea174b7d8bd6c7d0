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
  nickname: 8,
  /** The word is a class, a region or a car, and no part of the name. */
  detail: 10,
  slip: 13,
  /** An initial or a suffix was typed that the name lacks. */
  dropped: 13,
  unfinishedDetail: 15,
  unfinishedSlip: 20,
  /** Two letters of a detail: dear enough that `reed DS` leaves out the Reeds in DSP. */
  barelyBegunDetail: 24,
} as const;

/** A match that is more than one slip worse than the best is noise. */
export const TOLERANCE = COST.slip;

/** Dearer than any match, and still a byte. */
export const NO_MATCH = 255;
