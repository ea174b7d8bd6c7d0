import type { components } from './schema';

export type FoundDriver = components['schemas']['FoundDriver'];
export type RankedDriver = components['schemas']['RankedDriver'];
export type DriverSummary = Omit<FoundDriver, 'match'>;

export const MEASURES = ['pace', 'rating'] as const;
export type Measure = (typeof MEASURES)[number];

/** Which ranking. Its parts are strings, because they are also part of an address. */
export type RankingFilter = {
  by?: Measure;
  club?: string;
  region?: string;
  classCode?: string;
  national?: 'true';
};
