import { RESULT_STATUSES } from '@autocross/rules/event';
import { toSeconds } from '@autocross/rules/time';
import { z } from 'zod';
import type { Archive, Entry } from '../../archive/archive';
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
