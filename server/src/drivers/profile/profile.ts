import { z } from 'zod';
import type { Archive } from '../../archive/archive';
import type { Driver } from '../../sport/driver';
import { leaderboardsOn, MEASURES } from '../rankings/leaderboards';
import { rankingsOn } from '../rankings/rankings';
import { driverSummary, driverSummarySchema } from '../summary';
import { appearancesIn } from './appearances';
import { withCarsNamedAlike } from './car-names';
import { classFinishes } from './class-finish';
import { coneRecord, coneRecordSchema } from './cones';
import { stintSchema, stintsOf } from './garage';
import { historyOf, historyRowSchema } from './history';
import { frequentOpponents, opponentSchema } from './opponents';
import { drivesOf, paceRecord, paceRecordSchema } from './pace';
import { peakOf, ratingMoves, ratingPoint, ratingPointSchema } from './rating-history';
import { seasonSchema, seasonsOf } from './seasons';
import { trophyCase, trophyShelfSchema } from './trophy-case';
import { upcomingEntries, upcomingSchema } from './upcoming';
import { winRecord, winRecordSchema } from './win-record';

const place = z.object({ rank: z.int(), of: z.int() });

export const profileSchema = z
  .object({
    ...driverSummarySchema.shape,
    ratingHistory: z.array(ratingPointSchema).describe('Oldest first.'),
    peak: z.union([ratingPointSchema, z.null()]),
    ranks: z.object({
      national: place.nullable(),
      regional: place.extend({ region: z.string() }).nullable(),
      class: place.extend({ classCode: z.string() }).nullable(),
      pace: place.nullable().describe('In the national ranking by pace.'),
      clubs: z.array(place.extend({ club: z.string(), by: z.enum(MEASURES) })),
      eventsNeeded: z.int().describe('To become ranked: 0 for a ranked driver.'),
      lapsesOn: z.string().nullable().describe('The first day unranked, with no more events.'),
    }),
    paceRecord: z.union([paceRecordSchema, z.null()]),
    upcoming: z.array(upcomingSchema).describe('Soonest first.'),
    winRecord: winRecordSchema,
    results: z.array(historyRowSchema).describe('Newest first.'),
    seasons: z.array(seasonSchema).describe('Newest first.'),
    trophyCase: z.array(trophyShelfSchema),
    classes: z.array(stintSchema),
    cars: z.array(stintSchema),
    coneRecord: z.union([coneRecordSchema, z.null()]),
    opponents: z.array(opponentSchema),
  })
  .meta({ id: 'DriverProfile' });

export type Profile = z.infer<typeof profileSchema>;

/** `today` is an ISO date. */
export function profileOf(archive: Archive, driver: Driver, today: string): Profile {
  const listed = archive.entriesOf(driver.id);
  const started = listed.filter(entry => entry.status !== 'dns');
  const entries = withCarsNamedAlike(started);
  const appearances = appearancesIn(entries);
  const finishes = classFinishes(archive, appearances);
  const moves = ratingMoves(entries);
  const drives = drivesOf(archive, entries);
  const leaderboards = leaderboardsOn(archive, today);
  const results = historyOf(entries, finishes, moves, drives);
  const ratings = moves.map(ratingPoint);
  return {
    ...driverSummary(archive, driver, today),
    ratingHistory: ratings,
    peak: peakOf(ratings),
    ranks: {
      ...rankingsOn(archive, today).standingOf(driver.id),
      pace: leaderboards.paceRankOf(driver.id),
      clubs: leaderboards.clubPlacesOf(driver.id),
    },
    paceRecord: paceRecord(archive, driver.id, drives),
    upcoming: upcomingEntries(archive, listed, today),
    winRecord: winRecord(finishes),
    results,
    seasons: seasonsOf(archive, entries, drives),
    trophyCase: trophyCase(results),
    classes: stintsOf(entries, entry => entry.carClass),
    cars: stintsOf(entries, entry => entry.car),
    coneRecord: coneRecord(entries, results),
    opponents: frequentOpponents(archive, driver.id, appearances, today),
  };
}
