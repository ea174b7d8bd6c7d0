import type { components } from './schema';

export type ContestSummary = components['schemas']['ContestSummary'];
export type Contest = components['schemas']['Contest'];
export type ClassField = Contest['fields'][number];
export type ClassPick = Contest['picks'][number];
