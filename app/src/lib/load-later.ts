import * as later from '~/later';

export type Later = typeof later;

/** A phone has the whole app from the start. */
export const loadedLater = (): Later | undefined => later;

export const loadLater = (): Promise<Later> => Promise.resolve(later);
