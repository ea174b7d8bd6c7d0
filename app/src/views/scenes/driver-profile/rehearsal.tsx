/** A phone's code is compiled before it ships, and needs no rehearsal. */
export const Rehearsal = (): null => null;
