import { RESULT_STATUSES } from '@autocross/rules/event';
import { toSeconds } from '@autocross/rules/time';
import { z } from 'zod';
import type { Archive, Entry } from '../../archive/archive';
import { chanceAhead } from '../../pace/chance';
import type { Driver } from '../../sport/driver';
import { resultId } from '../../archive/result-id';
import { driverSummary, driverSummarySchema } from '../summary';
import { headToHead, scorelineSchema } from './head-to-head';
import { peakOf, ratingMoves, ratingPoint, ratingPointSchema } from './rating-history';

const sideSchema = z
  .object({
    ...driverSummarySchema.shape,
    ratingHistory: z.array(ratingPointSchema),
    peak: z.union([ratingPointSchema, z.null()]),
  })
  .meta({ id: 'ComparedDriver' });

const finishSchema = z
  .object({
    resultId: z.string(),
    classCode: z.string(),
    status: z.enum(RESULT_STATUSES),
    position: z.int().nullable(),
    overallPosition: z.int().nullable(),
    paxTime: z.number().nullable(),
  })
  .meta({ id: 'ComparedFinish' });

const meetingSchema = z
  .object({
    eventId: z.string(),
    eventName: z.string(),
    date: z.string(),
    first: finishSchema,
    second: finishSchema,
  })
  .meta({ id: 'Meeting' });

export const comparisonSchema = z
  .object({
    first: sideSchema,
    second: sideSchema,
    chance: z
      .number()
      .nullable()
      .describe(
        'That the first is ahead on PAX next time. Null unless both have a pace on one scale.',
      ),
    overall: scorelineSchema,
    inClass: scorelineSchema,
    meetings: z.array(meetingSchema).describe('The events that both entered, newest first.'),
  })
  .meta({ id: 'Comparison' });

export function compare(
  archive: Archive,
  first: Driver,
  second: Driver,
  today: string,
): z.infer<typeof comparisonSchema> {
  const { overall, inClass, meetings } = headToHead(archive, first.id, second.id);
  return {
    first: sideOf(archive, first, today),
    second: sideOf(archive, second, today),
    chance: chanceOf(archive, first, second, today),
    overall,
    inClass,
    meetings: meetings.toReversed().map(meeting => ({
      eventId: String(meeting.event.id),
      eventName: meeting.event.name,
      date: meeting.event.date,
      first: finishOf(meeting.first),
      second: finishOf(meeting.second),
    })),
  };
}

function chanceOf({ paces }: Archive, first: Driver, second: Driver, today: string): number | null {
  const scale = paces.scaleOf(first.id);
  if (!scale || scale !== paces.scaleOf(second.id)) return null;
  const ours = paces.outlookOf(first.id, today, scale)!;
  const theirs = paces.outlookOf(second.id, today, scale)!;
  const chance = chanceAhead(theirs.pace - ours.pace, ours.variance + theirs.variance);
  return Number(chance.toFixed(4));
}

function sideOf(archive: Archive, driver: Driver, today: string): z.infer<typeof sideSchema> {
  const history = ratingMoves(archive.entriesOf(driver.id)).map(ratingPoint);
  return {
    ...driverSummary(archive, driver, today),
    ratingHistory: history,
    peak: peakOf(history),
  };
}

function finishOf(entry: Entry): z.infer<typeof finishSchema> {
  return {
    resultId: resultId(entry),
    classCode: entry.class.code,
    status: entry.status,
    position: entry.position,
    overallPosition: entry.overallPosition,
    paxTime: toSeconds(entry.paxMs),
  };
}
