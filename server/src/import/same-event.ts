import { totalMs } from '@autocross/rules/run';
import { addDays, formatISO, parseISO } from 'date-fns';
import { and, between, eq, lte, or } from 'drizzle-orm';
import { readSheets } from '../store/class-sheets';
import type { ResultStore } from '../store/result-store';
import { giveWay } from '../pacer';
import { events } from '../db/schema/events';
import { eventRecord } from '../store/event-record';
import { type Likeness, likenessOf, type Marks, marksOf } from './likeness';
import { FileRefusal } from '../sport/refusal';
import {
  type Arrival,
  type Candidate,
  isCopy,
  isNamedByOperator,
  otherClub,
  sameDay,
  sameName,
  sureness,
} from './sureness';

/** No event lasts longer. */
const LONGEST_DAYS = 14;
/** A correction may take this many drivers out of even the smallest event. */
const FEW_DRIVERS = 4;

export interface Recognition {
  same?: Candidate;
  /** An event with this name and date that is not this one. */
  namesake?: Candidate;
}

/** One class's page, or a file that was cut short, must not take the place of the whole event. */
function refusePart(arrival: Arrival, { id, status }: Candidate, like: Likeness): void {
  const [arriving, stored] = like.entrants;
  const bothFinal = arrival.status === 'final' && status === 'final';
  if (bothFinal && stored - arriving > Math.max(FEW_DRIVERS, stored / 2)) {
    throw new FileRefusal(
      `This is only part of event ${id}: ${arriving} of its ${stored} drivers. ` +
        `Import the whole event's file, or give --replace ${id} to drop the others.`,
    );
  }
}

async function candidatesFor({ db }: ResultStore, arrival: Arrival): Promise<Candidate[]> {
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
export async function recogniseEvent(store: ResultStore, arrival: Arrival): Promise<Recognition> {
  const candidates = await candidatesFor(store, arrival);
  const stored = candidates.filter(({ deleted }) => !deleted);
  const copy = stored.find(candidate => isCopy(arrival, candidate));
  if (copy) return { same: copy };

  const matches = [];
  let arriving: Marks | undefined;
  for (const candidate of stored.filter(other => mayShareEntrants(store, arrival, other))) {
    arriving ??= marksOf(arrival.classes);
    // Waiting requests go between the steps, since each is long for a championship.
    await giveWay();
    const sheets = await readSheets(store.db, candidate);
    await giveWay();
    const like = likenessOf(arriving, marksOf(sheets));
    matches.push({ candidate, like, sureness: sureness(arrival, candidate, like) });
  }
  const [best] = matches.sort((a, b) => b.sureness - a.sureness);
  if (best?.sureness) {
    refusePart(arrival, best.candidate, best.like);
    return { same: best.candidate };
  }

  const isNamesake = (other: Candidate): boolean =>
    sameDay(arrival, other) && sameName(arrival, other) && !otherClub(arrival, other);
  const doubtful = matches.find(
    ({ candidate, like }) =>
      isNamesake(candidate) &&
      like.entrantShare >= 0.5 &&
      // A date that the operator gives sets it apart.
      [arrival.sourceDate, candidate.date].includes(arrival.date) &&
      (candidate.sourceFile === arrival.sourceFile ||
        (like.penaltiesAgree && isNamedByOperator(arrival))),
  );
  if (doubtful) {
    const { id } = doubtful.candidate;
    throw new FileRefusal(
      `Event ${id} has this name, date and drivers but other times, so this file may be a ` +
        `correction or a second session. Give --replace ${id} to replace it, ` +
        'or another --name to keep both.',
    );
  }
  return {
    same: candidates.find(other => other.deleted && (isCopy(arrival, other) || isNamesake(other))),
    namesake: stored.find(isNamesake),
  };
}

/** A quick look in memory, which spares reading the sheets of every event on a busy Sunday. */
function mayShareEntrants(store: ResultStore, arrival: Arrival, candidate: Candidate): boolean {
  if (sameDay(arrival, candidate) && sameName(arrival, candidate)) return true;
  if (arrival.status !== 'final' || candidate.status !== 'final')
    return sameDay(arrival, candidate);
  const times = new Set(store.events.get(candidate.id)?.lineup.timeMs);
  const entries = arrival.classes.flatMap(({ entries }) => entries);
  const alike = entries.filter(({ timeMs, runs }) =>
    times.has(timeMs ?? totalMs(runs) ?? 0),
  ).length;
  return alike >= Math.min(entries.length, times.size) / 4;
}
