import { z } from 'zod';
import type { Archive } from '../archive/archive';
import type { Scale } from '../pace/scales';
import type { Driver } from '../sport/driver';
import { toHundredths } from '../ratings/rounding';
import { rankingsOn } from './rankings/rankings';
import { oppositionIn, RATING_DOUBTS } from './opposition';
import { careerOf } from './career';

export const shownChangeSchema = z
  .int()
  .nullable()
  .describe('The change between the whole ratings that screens show.');
export const paceSchema = z
  .object({
    percent: z.number().describe('How far off the very top, on PAX time. Lower is quicker.'),
    plusMinus: z.number().describe('One standard deviation, in the same unit.'),
    provisional: z.boolean(),
  })
  .meta({ id: 'Pace' });

/** One shape for every row that names a driver, so that a profile can paint from any of them. */
export const driverSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    region: z.string().describe('The home region, or empty where unknown.'),
    rank: z.int().nullable().describe('The national rank, or null for an unranked driver.'),
    rankedCount: z.int().describe('How many drivers hold a national rank.'),
    rating: z.number(),
    ratingChange: z.number().nullable().describe('Over the latest rated event.'),
    shownChange: shownChangeSchema,
    ratingProvisional: z
      .enum(RATING_DOUBTS)
      .nullable()
      .describe('Why the rating says little yet, or null if it stands.'),
    pace: z.union([paceSchema, z.null()]),
    events: z.int(),
    classWins: z.int(),
    trophies: z.int(),
    winRate: z.number().describe('Class wins ÷ events, from 0 to 1.'),
    usualClass: z.string().nullable(),
    latestCar: z.string().nullable(),
    firstSeason: z.int().nullable(),
    lastSeason: z.int().nullable(),
  })
  .meta({ id: 'DriverSummary' });

export type DriverSummary = z.infer<typeof driverSummarySchema>;

/** `today` is an ISO date. The pace is on the driver's own scale unless a list needs another. */
export function driverSummary(
  archive: Archive,
  driver: Driver,
  today: string,
  scale?: Scale,
): DriverSummary {
  const career = careerOf(archive, driver.id);
  const rankings = rankingsOn(archive, today);
  return {
    id: String(driver.id),
    name: driver.name,
    region: driver.region,
    rank: rankings.rankOf(driver.id),
    rankedCount: rankings.national.length,
    rating: toHundredths(archive.rating(driver.id)),
    ratingChange: career.ratingChange === null ? null : toHundredths(career.ratingChange),
    shownChange: career.shownChange,
    ratingProvisional: oppositionIn(archive).doubtAbout(driver.id),
    pace: archive.paces.of(driver.id, today, scale),
    events: career.events,
    classWins: career.classWins,
    trophies: career.trophies,
    winRate: career.winRate,
    usualClass: career.usualClass,
    latestCar: career.latestCar,
    firstSeason: career.firstSeason,
    lastSeason: career.lastSeason,
  };
}
