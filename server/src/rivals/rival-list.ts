import { z } from 'zod';
import type { User } from '../accounts/sessions';
import { todayOn } from '../clock';
import { appearancesOf } from '../drivers/profile/appearances';
import { scorelinesAgainst, scorelineSchema } from '../drivers/profile/head-to-head';
import { driverSummary, driverSummarySchema } from '../drivers/summary';
import { toHundredths, shownGap } from '../ratings/rounding';
import type { Services } from '../services';
import { followedDrivers } from './following';

export const rivalSchema = z
  .object({
    ...driverSummarySchema.shape,
    ratingGap: z
      .number()
      .nullable()
      .describe("The user's rating less the rival's. Null with no claim."),
    shownGap: z.int().nullable().describe('The same, between the whole ratings that screens show.'),
    sharedEvents: z.int().nullable(),
    classRecord: z.object(scorelineSchema.shape).nullable().describe('By class position.'),
    // A named schema loses its null in the OpenAPI document.
    record: z
      .object(scorelineSchema.shape)
      .nullable()
      .describe("From the user's side, by overall PAX position."),
  })
  .meta({ id: 'Rival' });

/** Best ranked first, then the unranked by rating. */
export async function rivalList(
  services: Services,
  user: User,
): Promise<z.infer<typeof rivalSchema>[]> {
  const archive = await services.publisher.archive();
  const own = archive.driver(user.driverId ?? 0);
  const rivals = await followedDrivers(services.db, archive, user);
  const rivalIds = rivals.map(rival => rival.id);
  const scorelines = own && scorelinesAgainst(archive, appearancesOf(archive, own.id), rivalIds);
  const today = todayOn(services.clock);
  return rivals
    .map(driver => ({
      ...driverSummary(archive, driver, today),
      ratingGap: own ? toHundredths(archive.rating(own.id) - archive.rating(driver.id)) : null,
      shownGap: own ? shownGap(archive.rating(driver.id), archive.rating(own.id)) : null,
      sharedEvents: scorelines?.get(driver.id)?.sharedEvents ?? null,
      classRecord: scorelines?.get(driver.id)?.inClass ?? null,
      record: scorelines?.get(driver.id)?.overall ?? null,
    }))
    .sort((a, b) => Number(!a.rank) - Number(!b.rank) || b.rating - a.rating);
}
