import type { components } from './schema';

export type FoundDriver = components['schemas']['FoundDriver'];
export type RankedDriver = components['schemas']['RankedDriver'];
export type DriverSummary = Omit<FoundDriver, 'match'>;
