import type { EventLevel, EventStatus, ResultStatus } from '@autocross/rules/event';
import type { RunStatus } from '@autocross/rules/run';
import { formatTime, toMs } from '@autocross/rules/time';
import { format, parseISO } from 'date-fns';
import type { FilePlan } from '../api/types';

export const LEVELS: Record<EventLevel, string> = {
  local: 'Local',
  regional: 'Regional',
  prosolo: 'ProSolo',
  'national-tour': 'National Tour',
  'national-championship': 'National Championship',
};

export const EVENT_STATUSES: Record<EventStatus, string> = {
  scheduled: 'Entry list',
  live: 'Live',
  final: 'Final',
};

export const RESULT_STATUSES: Record<ResultStatus, string> = {
  finished: 'Finished',
  dnf: 'DNF',
  dns: 'DNS',
  dsq: 'DSQ',
};

export const RUN_STATUSES: Record<RunStatus, string> = {
  timed: 'Timed',
  dnf: 'DNF',
  rerun: 'Rerun',
  dns: 'DNS',
  dsq: 'DSQ',
};

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;
}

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

/** The parts that are there, on one line. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function detailsLine({
  date,
  region,
  locationName,
  level,
  rated,
}: NonNullable<FilePlan['event']>): string {
  return dotted(day(date), region || 'No club', locationName, LEVELS[level], !rated && 'Not rated');
}
