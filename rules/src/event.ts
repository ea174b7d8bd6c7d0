/** Lowest first. */
export const EVENT_LEVELS = [
  'local',
  'regional',
  'prosolo',
  'national-tour',
  'national-championship',
] as const;
export type EventLevel = (typeof EVENT_LEVELS)[number];

/** A ProSolo, a tour or the championship: an event that belongs to no club. */
export function isNationalLevel(level: EventLevel): boolean {
  return level !== 'local' && level !== 'regional';
}

/** The statuses of an event that has begun. */
export const TIMED_STATUSES = ['live', 'final'] as const;
/** Earliest first. */
export const EVENT_STATUSES = ['scheduled', ...TIMED_STATUSES] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

/** `dnf` is an entrant who started and has no time; `dns` never started, or has not yet. */
export const RESULT_STATUSES = ['finished', 'dnf', 'dns', 'dsq'] as const;
export type ResultStatus = (typeof RESULT_STATUSES)[number];

/** The season of an ISO date is its year. */
export function seasonOf(date: string): number {
  return Number(date.slice(0, 4));
}
