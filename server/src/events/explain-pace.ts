import { z } from 'zod';
import type { Archive, Entry } from '../archive/archive';
import { publicScale, scaleSchema } from '../drivers/pace-scale';
import { toHundredths } from '../ratings/rounding';
import { median } from '../sport/median';

export const driveSchema = z
  .object({
    driven: z.number().describe('The drive, as a percentage off zero like a pace.'),
    expected: z.number().nullable().describe("Null at a driver's first event."),
    paceAfter: z.number(),
    fieldPace: z.number().describe("The median pace of the event's drivers."),
    quickestPace: z.number().describe('The pace of the quickest of them.'),
    scale: scaleSchema,
  })
  .meta({ id: 'Drive' });

export const NO_DRIVE_REASONS = [
  'live',
  'unrated',
  'time-only',
  'no-time',
  'no-index',
  'no-name',
  'small-field',
  'second-entry',
  'stray',
] as const;

export function explainDrive(
  { paces }: Archive,
  { event, row, driverId }: Entry,
): z.infer<typeof driveSchema> | null {
  const scale = paces.scaleOf(driverId);
  const drive = paces.driveAt(event, row);
  if (!drive || !scale) return null;
  const field = [...event.driverIds.keys()].flatMap(
    other => paces.driveAt(event, other, scale)?.paceAfter ?? [],
  );
  const { driven, expected, paceAfter } = drive;
  return {
    driven,
    expected,
    paceAfter,
    fieldPace: toHundredths(median(field)),
    quickestPace: field.reduce((quickest, pace) => Math.min(quickest, pace)),
    scale: publicScale(scale),
  };
}

export function whyNoDrive({ paces }: Archive, entry: Entry): (typeof NO_DRIVE_REASONS)[number] {
  const { event, driverId } = entry;
  if (event.status !== 'final') return 'live';
  if (!event.rated) return 'unrated';
  if (!entry.class.counted) return 'time-only';
  if (entry.status !== 'finished') return 'no-time';
  if (entry.paxMs === null) return 'no-index';
  if (!driverId) return 'no-name';
  if (!paces.at(event)) return 'small-field';
  const hasDrive = event.driverIds.some((id, row) => id === driverId && paces.driveAt(event, row));
  return hasDrive ? 'second-entry' : 'stray';
}
