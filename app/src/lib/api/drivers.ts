import type { components } from './schema';

export type DriverSummary = components['schemas']['DriverSummary'];
export type FoundDriver = components['schemas']['FoundDriver'];
export type RankedDriver = components['schemas']['RankedDriver'];
