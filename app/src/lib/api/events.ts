import type { components, paths } from './schema';

export type EventSummary = components['schemas']['Event'];
export type EventWithClasses =
  paths['/events/{id}']['get']['responses'][200]['content']['application/json'];
export type EventClass = EventWithClasses['classes'][number];
export type Result = components['schemas']['Result'];
export type OverallRow = components['schemas']['OverallRow'];
export type EntryList =
  paths['/events/{id}/entry-list']['get']['responses'][200]['content']['application/json'];
