import { EVENT_LEVELS, RESULT_STATUSES } from '@autocross/rules/event';
import { toSeconds } from '@autocross/rules/time';
import { z } from 'zod';
import type { Entry } from '../../archive/archive';
import { resultId } from '../../archive/result-id';
import { toHundredths } from '../../ratings/rounding';
import { isClassWin } from '../tally';
import { shownChangeSchema } from '../summary';
import type { RatingMove } from '../rating-move';
import type { ClassFinish } from './class-finish';
import type { Drives } from './pace';

export const historyRowSchema = z
  .object({
    id: z.string(),
    eventId: z.string(),
    eventName: z.string(),
    date: z.string(),
    level: z.enum(EVENT_LEVELS),
    classCode: z.string(),
    carClass: z.string(),
    car: z.string(),
    status: z.enum(RESULT_STATUSES),
    position: z.int().nullable(),
    fieldSize: z.int(),
    overallPosition: z.int().nullable(),
    overallFieldSize: z.int(),
    driven: z.number().nullable().describe('The drive, as a percentage off zero like a pace.'),
    paceAfter: z.number().nullable(),
    time: z.number().nullable(),
    cones: z.int().nullable().describe('Over all runs. Null where the file had totals only.'),
    win: z.boolean(),
    trophy: z.boolean(),
    ratingDelta: z.number().nullable(),
    shownChange: shownChangeSchema,
    uncounted: z
      .enum(['live', 'unrated', 'time-only'])
      .nullable()
      .describe('Why the result is in no figure of the career.'),
    conesCostWin: z.boolean(),
    conesCostTrophy: z.boolean(),
  })
  .meta({ id: 'HistoryRow' });

export type HistoryRow = z.infer<typeof historyRowSchema>;

/** Newest first. */
export function historyOf(
  entries: readonly Entry[],
  finishes: readonly ClassFinish[],
  moves: readonly RatingMove[],
  drives: Drives,
): HistoryRow[] {
  const costs = new Map(finishes.map(finish => [finish.entry, finish.coneCost]));
  const changes = new Map(
    moves.flatMap(move => move.parts.map(part => [part.entry, part.shownChange])),
  );
  return entries.toReversed().map(entry => ({
    id: resultId(entry),
    eventId: String(entry.event.id),
    eventName: entry.event.name,
    date: entry.event.date,
    level: entry.event.level,
    classCode: entry.class.code,
    carClass: entry.carClass,
    car: entry.car,
    status: entry.status,
    position: entry.position,
    fieldSize: entry.class.fieldSize,
    overallPosition: entry.overallPosition,
    overallFieldSize: entry.event.overallFieldSize,
    driven: drives.get(entry)?.driven ?? null,
    paceAfter: drives.get(entry)?.paceAfter ?? null,
    time: toSeconds(entry.timeMs),
    cones: entry.runTally?.cones ?? null,
    win: isClassWin(entry),
    trophy: entry.counts && entry.trophy,
    ratingDelta: entry.ratingDelta === null ? null : toHundredths(entry.ratingDelta),
    shownChange: changes.get(entry) ?? null,
    uncounted: whyUncounted(entry),
    conesCostWin: costs.get(entry)?.win ?? false,
    conesCostTrophy: costs.get(entry)?.trophy ?? false,
  }));
}

function whyUncounted({ counts, event }: Entry): HistoryRow['uncounted'] {
  if (counts) return null;
  if (event.status !== 'final') return 'live';
  return event.rated ? 'time-only' : 'unrated';
}
