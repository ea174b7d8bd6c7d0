import type { EventDetails } from '../sport/event';
import type { EventRecord } from '../store/store-event';
import { nameInFileName } from './file-name';
import { type Likeness, sameWords } from './likeness';
import type { ParsedClass } from '../sport/parsed-event';

/** This many of the same people with the same times, to the thousandth, is no accident. */
const TELLING_RUNS = 8;

export type Arrival = Omit<EventRecord, 'id' | 'edition' | 'given'> & { classes: ParsedClass[] };
export type Candidate = EventRecord & { deleted: boolean };

export function sameDay(a: Arrival, b: Candidate): boolean {
  return (
    (a.date <= b.endDate && b.date <= a.endDate) ||
    (!!a.sourceDate && a.sourceDate === b.sourceDate)
  );
}

/** A name that the operator gives sets an event apart, whatever its file is titled. */
export function sameName(a: Arrival, b: Candidate): boolean {
  const named = a.sourceName !== null && a.name !== a.sourceName;
  return sameWords(a.name, b.name) || (!named && sameWords(a.sourceName, b.sourceName));
}

export function otherClub(a: EventDetails, b: EventDetails): boolean {
  return !!a.region && !!b.region && !sameWords(a.region, b.region);
}

/** Whether the file or the operator named it. A file's own name says little: files get renamed. */
function isTitled({ name, sourceName, sourceFile }: Arrival | Candidate): boolean {
  return sourceName !== null || name !== nameInFileName(sourceFile);
}

function otherTitle(a: Arrival, b: Candidate): boolean {
  return isTitled(a) && isTitled(b) && !sameName(a, b);
}

/** "Points 9" and "Points 10". */
function otherRound(a: Arrival, b: Candidate): boolean {
  return otherTitle(a, b) && sameWords(a.name.replace(/\d/g, ''), b.name.replace(/\d/g, ''));
}

export function isNamedByOperator(arrival: Arrival): boolean {
  return isTitled(arrival) && arrival.name !== arrival.sourceName;
}

/**
 * Tells a correction of every time from a second event that the same people ran under one title.
 * Only the runs can: timing software writes each session to the same file name.
 */
function isRetimed(arrival: Arrival, candidate: Candidate, like: Likeness): boolean {
  return (
    arrival.date === candidate.date &&
    like.penaltiesAgree &&
    (like.shifted || like.sharedPenalties >= TELLING_RUNS)
  );
}

/** Early in the day a live page has few times, or none. It never takes a fuller one's place. */
function isEarly(arrival: Arrival, candidate: Candidate, { times }: Likeness): boolean {
  const [arriving, stored] = times;
  if (candidate.status === 'live') return stored < TELLING_RUNS;
  return arrival.status === 'live' && arriving < TELLING_RUNS;
}

/** 0 for a different event. Otherwise, the higher the surer. */
export function sureness(arrival: Arrival, candidate: Candidate, like: Likeness): number {
  const named = sameName(arrival, candidate);
  const { entrantShare, timeShare, sharedRuns } = like;
  const mostTimes = sharedRuns > 0 && timeShare >= 0.5;
  const telling = mostTimes && sharedRuns >= TELLING_RUNS;
  if (!sameDay(arrival, candidate))
    return telling && !otherTitle(arrival, candidate) ? 4 + timeShare : 0;
  if (telling) return 4 + timeShare;

  const statuses = [arrival.status, candidate.status];
  const sameField = entrantShare >= 0.5;
  if (!statuses.includes('scheduled')) {
    const live = statuses.includes('live');
    const corrected = named
      ? timeShare >= 0.25 && (sharedRuns > 0 || sameField)
      : mostTimes && sameField && (!otherTitle(arrival, candidate) || (live && sharedRuns > 2));
    if (corrected) return 3 + timeShare;
    const renewed = isEarly(arrival, candidate, like) || isRetimed(arrival, candidate, like);
    return named && sameField && renewed ? 2 : 0;
  }
  const sameClub = !!arrival.region && sameWords(arrival.region, candidate.region);
  if (named && (sameClub || entrantShare >= 0.25)) return 2;
  if (!sameField || otherRound(arrival, candidate)) return 0;
  const bothLists = arrival.status === candidate.status;
  return !bothLists || arrival.sourceFile === candidate.sourceFile ? entrantShare : 0;
}

/** Times alone tell a copy. An entry list or a handful of times must agree on the day as well. */
export function isCopy(arrival: Arrival, candidate: Candidate): boolean {
  if (arrival.fingerprint !== candidate.fingerprint) return false;
  const thatDay = sameDay(arrival, candidate);
  if (arrival.status === 'scheduled') return thatDay && sameName(arrival, candidate);
  const refiled = (['sourceName', 'sourceDate', 'sourceFile'] as const).every(
    key => arrival[key] === candidate[key],
  );
  return otherTitle(arrival, candidate) ? refiled && thatDay : refiled || thatDay;
}
