import type { components } from './schema';

type Schemas = components['schemas'];

export type Profile = Schemas['DriverProfile'];
export type HistoryRow = Schemas['HistoryRow'];
export type Stint = Schemas['Stint'];
export type Opponent = Schemas['Opponent'];
export type Comparison = Schemas['Comparison'];
export type Meeting = Schemas['Meeting'];
export type ResultDetail = Schemas['ResultDetail'];
export type PaceScale = Schemas['PaceScale'];
export type ExpectedFinish = Schemas['ExpectedFinish'];
