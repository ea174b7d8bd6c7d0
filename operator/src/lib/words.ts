import type { EventLevel, EventStatus, ResultStatus } from '@autocross/rules/event';
import type { RunStatus } from '@autocross/rules/run';
import { formatTime, toMs } from '@autocross/rules/time';
import { joinFacts } from '@autocross/rules/words';
import { format, parseISO } from 'date-fns';
import type { FilePlan } from '../api/types';

export const LEVEL_LABELS: Record<EventLevel, string> = {
  local: 'Local',
  regional: 'Regional',
  prosolo: 'ProSolo',
  'national-tour': 'National Tour',
  'national-championship': 'National Championship',
};

export const EVENT_STATUS_LABELS: Record<EventStatus, string> = {
  scheduled: 'Entry list',
  live: 'Live',
  final: 'Final',
};

export const RESULT_STATUS_LABELS: Record<ResultStatus, string> = {
  finished: 'Finished',
  dnf: 'DNF',
  dns: 'DNS',
  dsq: 'DSQ',
};

export const RUN_STATUS_LABELS: Record<RunStatus, string> = {
  timed: 'Timed',
  dnf: 'DNF',
  rerun: 'Rerun',
  dns: 'DNS',
  dsq: 'DSQ',
};

export function day(date: string): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

/** In this computer's time zone. */
export function moment(instant: string): string {
  return format(parseISO(instant), 'MMM d, yyyy, h:mm a');
}

export function time(seconds: number | null): string {
  return seconds === null ? '' : formatTime(toMs(seconds));
}

export function detailsLine({
  date,
  region,
  locationName,
  level,
  rated,
}: NonNullable<FilePlan['event']>): string {
  return joinFacts([
    day(date),
    region || 'No club',
    locationName,
    LEVEL_LABELS[level],
    !rated && 'Not rated',
  ]);
}
