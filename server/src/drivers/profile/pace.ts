import { z } from 'zod';
import type { Archive, Entry } from '../../archive/archive';
import { resultId } from '../../archive/result-id';
import { yearOf } from '../../pace/knowledge';
import type { Drive } from '../../pace/paces';
import { toHundredths } from '../../ratings/rounding';
import { median } from '../../sport/median';
import { publicScale, scaleSchema } from '../pace-scale';

export const paceRecordSchema = z
  .object({
    scale: scaleSchema,
    drives: z.int(),
    change: z.number().nullable().describe('Over the latest drive. Negative is quicker.'),
    trend: z
      .object({ from: z.number(), since: z.string() })
      .nullable()
      .describe('The pace held a year before the latest drive, or else after the first.'),
    best: z
      .object({ driven: z.number(), resultId: z.string(), eventName: z.string(), date: z.string() })
      .nullable(),
    consistency: z
      .number()
      .nullable()
      .describe('Half of the last ten drives were within this of what was expected.'),
  })
  .meta({ id: 'PaceRecord' });

type PaceRecord = z.infer<typeof paceRecordSchema>;

/** A driver's entries that have a drive, oldest first. */
export type Drives = ReadonlyMap<Entry, Drive>;

const DRIVES_FOR_CONSISTENCY = { least: 3, most: 10 };

export function drivesOf({ paces }: Archive, entries: readonly Entry[]): Drives {
  const drives = new Map<Entry, Drive>();
  for (const entry of entries) {
    const drive = paces.driveAt(entry.event, entry.row);
    if (drive) drives.set(entry, drive);
  }
  return drives;
}

export function paceRecord(
  { paces }: Archive,
  driverId: number,
  drives: Drives,
): PaceRecord | null {
  const scale = paces.scaleOf(driverId);
  const all = [...drives].map(([entry, drive]) => ({ entry, date: entry.event.date, ...drive }));
  const [first, previous, latest] = [all[0], all.at(-2), all.at(-1)];
  if (!scale || !first || !latest) return null;

  const yearAgo = yearOf(latest.date) - 1;
  const start = all.findLast(({ date }) => yearOf(date) <= yearAgo) ?? first;
  const [best] = all.filter(({ doubted }) => !doubted).sort((a, b) => a.driven - b.driven);
  const misses = all
    .flatMap(({ driven, expected }) => (expected === null ? [] : Math.abs(driven - expected)))
    .slice(-DRIVES_FOR_CONSISTENCY.most);
  return {
    scale: publicScale(scale),
    drives: all.length,
    change: previous ? toHundredths(latest.paceAfter - previous.paceAfter) : null,
    trend: previous ? { from: start.paceAfter, since: start.date } : null,
    best: best
      ? {
          driven: best.driven,
          resultId: resultId(best.entry),
          eventName: best.entry.event.name,
          date: best.date,
        }
      : null,
    consistency:
      misses.length >= DRIVES_FOR_CONSISTENCY.least ? toHundredths(median(misses)) : null,
  };
}
