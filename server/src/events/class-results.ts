import { countingRuns } from '@autocross/rules/counting-runs';
import { RESULT_STATUSES } from '@autocross/rules/event';
import { isTimed, type Run, RUN_STATUSES } from '@autocross/rules/run';
import { toSeconds } from '@autocross/rules/time';
import createHttpError from 'http-errors';
import { z } from 'zod';
import type { Archive, Entry } from '../archive/archive';
import { readSheets } from '../store/class-sheets';
import type { ParsedEntry } from '../sport/parsed-event';
import { toHundredths } from '../ratings/rounding';
import type { Services } from '../services';
import { requireEvent } from './event-summary';
import { resultId } from '../archive/result-id';

const seconds = z.number().nullable();

export const resultSchema = z
  .object({
    id: z.string(),
    eventId: z.string(),
    driverId: z.string().nullable().describe('Null where the file gave no name.'),
    driverName: z.string(),
    classCode: z.string(),
    carClass: z.string(),
    position: z.int().nullable(),
    status: z.enum(RESULT_STATUSES),
    car: z.string(),
    number: z.string(),
    runs: z.array(
      z.object({
        course: z.int(),
        raw: seconds,
        cones: z.int(),
        dnf: z.boolean().describe('True for every run that is not timed.'),
        status: z.enum(RUN_STATUSES),
        counts: z.boolean().describe("Part of the result's time."),
      }),
    ),
    bestRaw: seconds.describe(
      'The counting runs without their cones. Null where runs are unknown.',
    ),
    cones: z.int().nullable().describe('On the counting runs.'),
    time: seconds.describe('With cones, without the index.'),
    paxTime: seconds,
    gap: seconds.describe('To the class winner, in the time that decided the class.'),
    trophy: z.boolean(),
    overallPosition: z.int().nullable(),
    ratingDelta: z.number().nullable(),
  })
  .meta({ id: 'Result' });

export type Result = z.infer<typeof resultSchema>;

/**
 * Between two finishers of a class. Null where their times and printed places disagree, as when
 * one ran only one of two days, or only one has a PAX time.
 */
export function gapBetween(entry: Entry, other: Entry | undefined): number | null {
  if (!other?.classMs || !entry.classMs) return null;
  if (entry.status !== 'finished' || other.status !== 'finished') return null;
  if (entry.class.indexed && !entry.paxMs !== !other.paxMs) return null;
  const gapMs = entry.classMs - other.classMs;
  // A class's rows are in finishing order.
  return gapMs * (entry.row - other.row) < 0 ? null : toSeconds(gapMs);
}

export function resultOf(archive: Archive, entry: Entry, printed: ParsedEntry): Result {
  const counting: Run[] | undefined = countingRuns(printed.runs, entry.timeMs)?.runs;
  const sum = (part: (run: Run) => number): number | null =>
    counting?.reduce((total, run) => total + part(run), 0) ?? null;
  return {
    id: resultId(entry),
    eventId: String(entry.event.id),
    driverId: entry.driverId ? String(entry.driverId) : null,
    // Never the printed name, which a driver may have asked to hide.
    driverName: archive.driver(entry.driverId)?.name ?? '',
    classCode: entry.class.code,
    carClass: entry.carClass,
    position: entry.position,
    status: entry.status,
    car: entry.car,
    number: printed.number,
    runs: printed.runs.map(run => ({
      course: run.course,
      raw: toSeconds(run.rawMs),
      cones: run.cones,
      dnf: !isTimed(run),
      status: run.status,
      counts: counting?.includes(run) ?? false,
    })),
    bestRaw: toSeconds(sum(run => run.rawMs ?? 0)),
    cones: sum(run => run.cones),
    time: toSeconds(entry.timeMs),
    paxTime: toSeconds(entry.paxMs),
    gap: gapBetween(entry, archive.entry(entry.event, entry.class.start)),
    trophy: entry.trophy,
    overallPosition: entry.overallPosition,
    ratingDelta: entry.ratingDelta === null ? null : toHundredths(entry.ratingDelta),
  };
}

/** `read` gives null if the event's sheets were replaced under it, and gets the newer archive. */
export async function withSheets<T>(
  services: Services,
  read: (archive: Archive) => Promise<T | null>,
): Promise<T> {
  const found =
    (await read(await services.publisher.archive())) ??
    (await read(await services.publisher.archive()));
  if (found === null) throw createHttpError(503, 'These results are being updated. Try again.');
  return found;
}

/** One class, or with no code every class. A class that the event lacks has no results. */
export function classResults(
  services: Services,
  eventId: number,
  classCode?: string,
): Promise<Result[]> {
  return withSheets(services, async archive => {
    const event = requireEvent(archive, eventId);
    const classes = event.classes.filter(
      ({ code }) => !classCode || code === classCode.toUpperCase(),
    );
    if (!classes.length) return [];
    const sheets = await readSheets(services.db, event, classCode ? classes[0] : undefined);
    if (!sheets.length) return null;
    return classes.flatMap((eventClass, index) =>
      archive
        .entriesIn(event, eventClass)
        .map((entry, place) => resultOf(archive, entry, sheets[index]!.entries[place]!)),
    );
  });
}
