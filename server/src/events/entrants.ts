import { RESULT_STATUSES } from '@autocross/rules/event';
import { groupBy } from '@autocross/rules/collections';
import { toSeconds } from '@autocross/rules/time';
import { z } from 'zod';
import type { Archive, Entry } from '../archive/archive';
import { resultId } from '../archive/result-id';
import { expectedFinish, expectedFinishSchema } from '../drivers/expected-finish';
import { publicScale, scaleOrNull } from '../drivers/pace-scale';
import { rankingsOn } from '../drivers/rankings/rankings';
import { paceSchema } from '../drivers/summary';
import type { ArchivedEvent } from '../sport/event';
import { rawPlaces } from './raw-places';

const entrantSchema = z.object({
  id: z.string().describe("The result's."),
  driverId: z.string().nullable(),
  driverName: z.string(),
  classCode: z.string(),
  carClass: z.string(),
  car: z.string(),
});

export const overallRowSchema = entrantSchema
  .extend({
    status: z.enum(RESULT_STATUSES),
    time: z.number().nullable(),
    paxTime: z.number().nullable(),
    overallPosition: z.int().nullable(),
    rawPosition: z.int().nullable(),
  })
  .meta({ id: 'OverallRow' });

export const entryListSchema = z.object({
  items: z
    .array(
      entrantSchema
        .extend({ rank: z.int().nullable(), pace: z.union([paceSchema, z.null()]) })
        .meta({ id: 'ListedEntrant' }),
    )
    .describe('Quickest first, and then those with no pace.'),
  scale: scaleOrNull,
  expected: z.union([expectedFinishSchema, z.null()]).describe('For the driver asked about.'),
});

function entriesAt(archive: Archive, event: ArchivedEvent): Entry[] {
  return event.classes.flatMap(eventClass => archive.entriesIn(event, eventClass));
}

function entrantOf(archive: Archive, entry: Entry): z.infer<typeof entrantSchema> {
  return {
    id: resultId(entry),
    driverId: entry.driverId ? String(entry.driverId) : null,
    driverName: archive.driver(entry.driverId)?.name ?? '',
    classCode: entry.class.code,
    carClass: entry.carClass,
    car: entry.car,
  };
}

const LAST = Number.MAX_VALUE;

/** Every entry of every class: in PAX order, and then those with no overall position. */
export function overallTable(
  archive: Archive,
  event: ArchivedEvent,
): z.infer<typeof overallRowSchema>[] {
  const raw = rawPlaces(archive, event);
  return entriesAt(archive, event)
    .sort((a, b) => (a.overallPosition ?? LAST) - (b.overallPosition ?? LAST))
    .map(entry =>
      Object.assign(entrantOf(archive, entry), {
        status: entry.status,
        time: toSeconds(entry.timeMs),
        paxTime: toSeconds(entry.paxMs),
        overallPosition: entry.overallPosition,
        rawPosition: raw.get(entry.row) ?? null,
      }),
    );
}

/** Who is entered, with the rank and pace that they hold on the ISO date `today`. */
export function entryList(
  archive: Archive,
  event: ArchivedEvent,
  driverId: number | undefined,
  today: string,
): z.infer<typeof entryListSchema> {
  const { paces } = archive;
  const rankings = rankingsOn(archive, today);
  const entries = entriesAt(archive, event);
  const scales = groupBy(entries, entry => paces.scaleOf(entry.driverId));
  scales.delete(undefined);
  // One list needs one scale, so it takes the one that most entrants are on.
  const [scale] = [...scales].sort((a, b) => b[1].length - a[1].length)[0] ?? [];
  const askedId = archive.driver(driverId ?? 0)?.id;
  const asked = entries.find(entry => entry.driverId === askedId && entry.class.counted);
  return {
    items: entries
      .map(entry =>
        Object.assign(entrantOf(archive, entry), {
          rank: rankings.rankOf(entry.driverId),
          pace: paces.of(entry.driverId, today, scale),
        }),
      )
      .sort((a, b) => (a.pace?.percent ?? LAST) - (b.pace?.percent ?? LAST)),
    scale: scale ? publicScale(scale) : null,
    expected: asked ? expectedFinish(archive, asked, today) : null,
  };
}
