import { totalMs } from '@autocross/rules/run';
import { addDays, formatISO, parseISO } from 'date-fns';
import { and, between, eq, lte, or } from 'drizzle-orm';
import type { EventDetails } from '../archive/archive';
import { readSheets } from '../archive/class-sheets';
import type { Ledger } from '../archive/ledger';
import type { EventRecord } from '../archive/store-event';
import { events } from '../db/schema/events';
import { eventRecord } from './event-record';
import { type Likeness, likenessOf, sameWords } from './likeness';
import type { ParsedClass } from './parsed-event';
import { FileRefusal } from './refusal';

/** No event lasts longer. */
const LONGEST_DAYS = 14;
/** This many of the same people with the same times, to the thousandth, is no accident. */
const TELLING_RUNS = 8;

export type Arrival = Omit<EventRecord, 'id' | 'edition' | 'given'> & { classes: ParsedClass[] };
export type Candidate = EventRecord & { deleted: boolean };

export interface Recognition {
  same?: Candidate;
  /** An event with this name and date that is not this one. */
  namesake?: Candidate;
}

function sameDay(a: Arrival, b: Candidate): boolean {
  return (
    (a.date <= b.endDate && b.date <= a.endDate) ||
    (!!a.sourceDate && a.sourceDate === b.sourceDate)
  );
}

/** A name that the operator gives sets an event apart, whatever its file is titled. */
function sameName(a: Arrival, b: Candidate): boolean {
  const named = a.sourceName !== null && a.name !== a.sourceName;
  return sameWords(a.name, b.name) || (!named && sameWords(a.sourceName, b.sourceName));
}

function otherClub(a: EventDetails, b: EventDetails): boolean {
  return !!a.region && !!b.region && !sameWords(a.region, b.region);
}

/** 0 for a different event. Otherwise, the higher the surer. */
function sureness(arrival: Arrival, candidate: Candidate, likeness: Likeness): number {
  const named = sameName(arrival, candidate);
  const { entrantShare, timeShare, sharedRuns } = likeness;
  const otherTitle =
    !!arrival.sourceName && !!arrival.sourceDate && !named && !sameDay(arrival, candidate);
  if (sharedRuns >= TELLING_RUNS && timeShare >= 0.5 && !otherTitle) return 4 + timeShare;
  if (!sameDay(arrival, candidate)) return 0;
  const sameFile = arrival.sourceFile === candidate.sourceFile;
  const statuses = [arrival.status, candidate.status];
  if (!statuses.includes('scheduled')) {
    const corrected = named && timeShare >= 0.25 && (sharedRuns > 0 || entrantShare >= 0.5);
    if (corrected) return 3 + timeShare;
    // Early in the day a live page has few times, or none.
    return statuses.includes('live') && (named || sharedRuns > 2) && entrantShare >= 0.5 ? 2 : 0;
  }
  if (named && (entrantShare > 0 || !otherClub(arrival, candidate))) return 2;
  const bothLists = arrival.status === candidate.status;
  return entrantShare >= 0.5 && (!bothLists || sameFile) ? entrantShare : 0;
}

/** Times alone tell a copy. An entry list or a handful of times must agree on the day as well. */
function isCopy(arrival: Arrival, candidate: Candidate): boolean {
  if (arrival.fingerprint !== candidate.fingerprint) return false;
  const sameTitle =
    arrival.sourceName === candidate.sourceName && arrival.sourceDate === candidate.sourceDate;
  const refiled =
    arrival.status !== 'scheduled' && sameTitle && arrival.sourceFile === candidate.sourceFile;
  return refiled || (sameDay(arrival, candidate) && sameName(arrival, candidate));
}

async function candidatesFor({ db }: Ledger, arrival: Arrival): Promise<Candidate[]> {
  const latestEnd = formatISO(addDays(parseISO(arrival.endDate), LONGEST_DAYS), {
    representation: 'date',
  });
  return db
    .select({ ...eventRecord, deleted: events.deleted })
    .from(events)
    .where(
      or(
        and(between(events.endDate, arrival.date, latestEnd), lte(events.date, arrival.endDate)),
        arrival.sourceDate ? eq(events.sourceDate, arrival.sourceDate) : undefined,
        eq(events.fingerprint, arrival.fingerprint),
        eq(events.sourceFile, arrival.sourceFile),
      ),
    )
    .orderBy(events.deleted, events.id);
}

/** Finds the event that a file is another copy, a correction or a later stage of. */
export async function recogniseEvent(ledger: Ledger, arrival: Arrival): Promise<Recognition> {
  const candidates = await candidatesFor(ledger, arrival);
  const stored = candidates.filter(({ deleted }) => !deleted);
  const copy = stored.find(candidate => isCopy(arrival, candidate));
  if (copy) return { same: copy };

  const matches = [];
  for (const candidate of stored.filter(other => mayShareEntrants(ledger, arrival, other))) {
    const like = likenessOf(arrival.classes, await readSheets(ledger.db, candidate));
    matches.push({ candidate, like, sureness: sureness(arrival, candidate, like) });
  }
  const [best] = matches.sort((a, b) => b.sureness - a.sureness);
  if (best?.sureness) return { same: best.candidate };

  const isNamesake = (other: Candidate): boolean =>
    sameDay(arrival, other) && sameName(arrival, other) && !otherClub(arrival, other);
  const doubtful = matches.find(
    ({ candidate, like }) =>
      isNamesake(candidate) &&
      like.entrantShare >= 0.5 &&
      candidate.sourceFile === arrival.sourceFile,
  );
  if (doubtful) {
    const { id } = doubtful.candidate;
    throw new FileRefusal(
      `Event ${id} has this name, date and file name, but none of these times. ` +
        `Give --replace ${id} to replace it, or another --name to keep both.`,
    );
  }
  return {
    same: candidates.find(other => other.deleted && (isCopy(arrival, other) || isNamesake(other))),
    namesake: stored.find(isNamesake),
  };
}

/** A quick look in memory, which spares reading the sheets of every event on a busy Sunday. */
function mayShareEntrants(ledger: Ledger, arrival: Arrival, candidate: Candidate): boolean {
  if (sameDay(arrival, candidate) && sameName(arrival, candidate)) return true;
  if (arrival.status !== 'final' || candidate.status !== 'final')
    return sameDay(arrival, candidate);
  const times = new Set(ledger.events.get(candidate.id)?.lineup.timeMs);
  const entries = arrival.classes.flatMap(({ entries }) => entries);
  const alike = entries.filter(({ timeMs, runs }) =>
    times.has(timeMs ?? totalMs(runs) ?? 0),
  ).length;
  return alike >= Math.min(entries.length, times.size) / 4;
}
