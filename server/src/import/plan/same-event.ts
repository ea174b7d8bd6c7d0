import { stands } from '../originals';
import type { Arrival, Draft } from './draft';
import { type Overlap, overlapOf } from './overlap';
import {
  isNamesake,
  otherClub,
  otherRound,
  otherTitle,
  sameDay,
  sameName,
  sameWords,
  type Title,
} from './titles';
import { hasRuns } from './versions';

/** This many of the same people with the same times, to the thousandth, is no accident. */
const TELLING_RUNS = 8;

/** The batch's files. */
type PathsByDigest = ReadonlyMap<string, string>;

/** A file beside an event that it may be for. */
interface Pair extends Overlap {
  arrival: Arrival;
  draft: Draft;
  batch: PathsByDigest;
  file: Title;
  event: Title;
  thatDay: boolean;
  /** Both have times, and they are of one day. */
  raced: boolean;
  /** One or both is an entry list, and they are of one day. */
  listed: boolean;
  live: boolean;
  named: boolean;
  sameField: boolean;
  /** Nothing in their titles says that they are two events. */
  compatible: boolean;
}

function pairOf(arrival: Arrival, draft: Draft, batch: PathsByDigest): Pair {
  const [file, event] = [arrival.title, draft.record];
  const overlap = overlapOf(arrival.parsed.classes, draft.classes);
  const statuses = [file.status, event.status];
  const thatDay = sameDay(file, event);
  return {
    ...overlap,
    arrival,
    draft,
    batch,
    file,
    event,
    thatDay,
    raced: thatDay && !statuses.includes('scheduled'),
    listed: thatDay && statuses.includes('scheduled'),
    live: statuses.includes('live'),
    named: sameName(file, event),
    sameField: overlap.entrantShare >= 0.5,
    compatible: !otherTitle(file, event) && !otherClub(file, event),
  };
}

/** The event has this file already. A replaced one counts only if its replacement is sent too. */
function isKeptFile({ arrival, draft, file, event, thatDay, batch }: Pair): boolean {
  const kept = draft.sources.some(({ digest }) => digest === arrival.upload.digest);
  const inUse = draft.sources.some(source => stands(source) && batch.has(source.digest));
  return thatDay && kept && inUse && !otherRound(file, event);
}

/** Times alone tell a copy. An entry list or a handful of times must agree on the day as well. */
function isCopy({ file, event, thatDay, named }: Pair): boolean {
  if (file.fingerprint !== event.fingerprint) return false;
  if (file.status === 'scheduled') return thatDay && named;
  const refiled = (['sourceName', 'sourceDate', 'sourceFile'] as const).every(
    key => file[key] === event[key],
  );
  return otherTitle(file, event) ? refiled && thatDay : refiled || thatDay;
}

/** So many times agree that the title or the date, but not both, can be anything. */
function hasItsTimes({ file, event, thatDay, timeShare, sharedTimes }: Pair): boolean {
  return timeShare >= 0.5 && sharedTimes >= TELLING_RUNS && (thatDay || !otherTitle(file, event));
}

function isCorrection(pair: Pair): boolean {
  const { file, event, raced, named, sameField, timeShare, sharedTimes } = pair;
  if (!raced) return false;
  if (named) return timeShare >= 0.25 && (sharedTimes > 0 || sameField);
  const titledOtherwise = pair.live || file.sourceFormat !== event.sourceFormat;
  const needed = otherTitle(file, event) ? (titledOtherwise ? 3 : Infinity) : 1;
  return sameField && timeShare >= 0.5 && sharedTimes >= needed;
}

/** Only the runs can tell a correction of every time from a second session under one title. */
function isRetimed(pair: Pair): boolean {
  const { file, event, raced, named, sameField, penaltiesAgree, shifted, sharedPenalties } = pair;
  const oneRace = penaltiesAgree && (shifted || sharedPenalties >= TELLING_RUNS);
  return raced && named && sameField && file.date === event.date && oneRace;
}

/** Early in the day a live page has few times, or none, to know it by. */
function isEarlyPage(pair: Pair): boolean {
  const { arrival, draft, file, event, raced, live, named, sameField, comparedRuns } = pair;
  const [arriving, stored] = pair.times;
  const { writtenAt } = arrival.parsed;
  const overtaken =
    event.status === 'final' ||
    draft.sources.some(source => writtenAt && source.writtenAt && writtenAt < source.writtenAt);
  const early =
    comparedRuns === 0 ||
    (event.status === 'live' && stored < TELLING_RUNS) ||
    (file.status === 'live' && arriving < TELLING_RUNS && overtaken);
  return raced && live && named && sameField && early;
}

/** A page of a class, or of a heat, that the event does not have yet. */
function isAnotherPart(pair: Pair): boolean {
  const { arrival, file, event, thatDay, raced, named, compatible, classShare } = pair;
  if (!thatDay || !compatible) return false;
  if (arrival.parsed.partial) {
    const oneTimer = named || file.sourceFormat === event.sourceFormat;
    return oneTimer && (classShare === 0 || pair.comparedRuns === 0);
  }
  const bothLive = file.status === 'live' && event.status === 'live';
  return raced && bothLive && named && !pair.sameField && classShare < 0.5;
}

/** An entry list and its results, or two entry lists. */
function hasItsEntrants(pair: Pair): boolean {
  const { file, event, listed, named, sameField, entrantShare } = pair;
  if (!listed) return false;
  const sameClub = !!file.region && sameWords(file.region, event.region);
  if (named && (sameClub || entrantShare >= 0.25)) return true;
  if (!sameField || otherRound(file, event)) return false;
  return file.status !== event.status || pair.compatible;
}

/** A date that the operator gives to a file with a stale title sets it apart. */
function mayBeSecondSession({ file, event, raced, sameField, compatible }: Pair): boolean {
  return raced && sameField && compatible && [file.sourceDate, event.date].includes(file.date);
}

/** No time can agree if, say, one prints PAX times and the other raw ones. */
function mayBeOtherFormat({ arrival, draft, file, event, raced, entrantShare }: Pair): boolean {
  const totalsOnly = !hasRuns(arrival.parsed.classes) || !hasRuns(draft.classes);
  return raced && file.sourceFormat !== event.sourceFormat && totalsOnly && entrantShare >= 0.8;
}

function mayBeAnotherPart({ file, event, raced, live, classShare }: Pair): boolean {
  return raced && isNamesake(file, event) && (live || classShare === 0);
}

function mayBeNewerList({ file, event, listed, sameField }: Pair): boolean {
  return listed && sameField && !otherRound(file, event) && !otherClub(file, event);
}

/** The ways in which a file can be for an event. The first that fits any event decides. */
const CASES = {
  'kept-file': isKeptFile,
  copy: isCopy,
  'same-times': hasItsTimes,
  corrected: isCorrection,
  retimed: isRetimed,
  'early-page': isEarlyPage,
  'another-part': isAnotherPart,
  'same-entrants': hasItsEntrants,
  // The operator is asked about these.
  'second-session': mayBeSecondSession,
  'other-format': mayBeOtherFormat,
  'other-drivers': mayBeAnotherPart,
  'other-list': mayBeNewerList,
} as const;

export type SameEventCase = keyof typeof CASES;

export interface Match {
  draft: Draft;
  because: SameEventCase;
}

/** Finds the event that a file is a copy, a correction, a part or another stage of. */
export function matchEvent(
  arrival: Arrival,
  drafts: readonly Draft[],
  batch: PathsByDigest,
): Match | undefined {
  const pairs = drafts
    .map(draft => pairOf(arrival, draft, batch))
    .sort((a, b) => b.timeShare - a.timeShare || b.entrantShare - a.entrantShare);
  for (const [because, fits] of Object.entries(CASES)) {
    const pair = pairs.find(fits);
    if (pair) return { draft: pair.draft, because: because as SameEventCase };
  }
  return undefined;
}
