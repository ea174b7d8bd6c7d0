import createHttpError from 'http-errors';
import { z } from 'zod';
import { readSheets } from '../store/class-sheets';
import { todayOn } from '../clock';
import { driverSummary, driverSummarySchema } from '../drivers/summary';
import { explainChange, ratingChangeSchema } from './explain-change';
import { driveSchema, explainDrive, NO_DRIVE_REASONS, whyNoDrive } from './explain-pace';
import { rawPlaces } from './raw-places';
import type { Services } from '../services';
import { gapBetween, resultOf, resultSchema, withSheets } from './class-results';
import { eventSummary, eventSummarySchema } from './event-summary';
import { entryWithId } from '../archive/result-id';

export const resultDetailSchema = resultSchema
  .extend({
    event: eventSummarySchema,
    driver: z.union([driverSummarySchema, z.null()]),
    className: z.string(),
    indexed: z.boolean(),
    counted: z.boolean(),
    fieldSize: z.int(),
    overallFieldSize: z.int(),
    rawPosition: z.int().nullable().describe('Overall, on time without the index.'),
    rawFieldSize: z.int(),
    drive: z.union([driveSchema, z.null()]),
    noDrive: z.enum(NO_DRIVE_REASONS).nullable().describe('Why it says nothing of pace.'),
    gapToTrophy: z.number().nullable().describe('To the last trophy. Negative when ahead of it.'),
    corrected: z.boolean().describe('The operator changed or added it after the import.'),
    secondEntry: z.boolean().describe('The driver has a better entry in this class.'),
    source: z.object({ file: z.string(), format: z.string() }),
    rating: z.union([ratingChangeSchema, z.null()]),
  })
  .meta({ id: 'ResultDetail' });

export function resultDetail(
  services: Services,
  id: string,
): Promise<z.infer<typeof resultDetailSchema>> {
  return withSheets(services, async archive => {
    const entry = entryWithId(archive, id);
    if (!entry) throw createHttpError(404, 'There is no such result.');
    const { event, class: eventClass } = entry;
    const [sheet] = await readSheets(services.db, event, eventClass);
    if (!sheet) return null;
    const driver = archive.driver(entry.driverId);
    const printed = sheet.entries[entry.row - eventClass.start]!;
    const field = archive.entriesIn(event, eventClass);
    const lastTrophy = field.findLast(other => other.trophy && other.status === 'finished');
    const wasPassedOver = !entry.trophy && entry.row < (lastTrophy?.row ?? 0);
    const betterEntry = field.find(other => other.driverId === driver?.id);
    const raw = rawPlaces(archive, event);
    const drive = explainDrive(archive, entry);
    return {
      ...resultOf(archive, entry, printed),
      corrected: printed.corrected ?? false,
      event: eventSummary(event),
      driver: driver ? driverSummary(archive, driver, todayOn(services.clock)) : null,
      className: eventClass.name,
      indexed: eventClass.indexed,
      counted: eventClass.counted,
      fieldSize: eventClass.fieldSize,
      overallFieldSize: event.overallFieldSize,
      rawPosition: raw.get(entry.row) ?? null,
      rawFieldSize: raw.size,
      drive,
      noDrive: drive ? null : whyNoDrive(archive, entry),
      gapToTrophy: wasPassedOver ? null : gapBetween(entry, lastTrophy),
      secondEntry: !!betterEntry && betterEntry.row < entry.row,
      source: { file: event.sourceFile, format: event.sourceFormat },
      rating: explainChange(archive, entry),
    };
  });
}
