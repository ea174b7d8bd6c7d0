import { groupBy } from '@autocross/rules/collections';
import { orderOf } from '@autocross/rules/order';
import type { Archive } from '../../archive/archive';
import type { Driver } from '../../sport/driver';
import type { Steps } from '../../archive/in-steps';
import { activityOf } from '../activity';
import { toHundredths } from '../../ratings/rounding';
import { daily, EVENTS_TO_RANK, expiryOf, firstRecentEvent } from './recent';

export interface RankedDriver {
  driver: Driver;
  /** The driver's, kept here so that filtering a list reads nothing else. */
  region: string;
  rating: number;
  usualClass: string;
}

export interface Place {
  /** Equal ratings share a rank: 1, 1, 3. */
  rank: number;
  /** How many drivers are ranked in the same list. */
  of: number;
}

export interface Standing {
  /** All three are null for an unranked driver, and `regional` also with no home region. */
  national: Place | null;
  regional: (Place & { region: string }) | null;
  class: (Place & { classCode: string }) | null;
  /** 0 for a ranked driver. */
  eventsNeeded: number;
  /** The first day without a rank, if the driver enters nothing more. */
  lapsesOn: string | null;
}

export interface Rankings {
  /** Best first, and by ID among equals. */
  national: readonly RankedDriver[];
  rankedDriver(driverId: number): RankedDriver | undefined;
  /** The national rank, or null. */
  rankOf(driverId: number): number | null;
  standingOf(driverId: number): Standing;
}

/** The rankings on the ISO date `today`. Ranks lapse with the calendar, so none is ever stored. */
export const rankingsOn = daily(rank);

/** The rank that a merit has in a list that is sorted highest merit first. */
export function rankAmong(
  list: readonly RankedDriver[],
  merit: number,
  meritOf = (ranked: RankedDriver): number => ranked.rating,
): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (meritOf(list[middle]!) > merit) low = middle + 1;
    else high = middle;
  }
  return low + 1;
}

function* rank(archive: Archive, today: string): Steps<Rankings> {
  const activity = activityOf(archive);
  const firstRecent = firstRecentEvent(archive, today);
  const isRecent = (id: number, nth: number): boolean =>
    activity.latestIndex(id, nth) >= firstRecent;

  const eligible = archive.drivers.filter(driver => isRecent(driver.id, EVENTS_TO_RANK));
  yield;
  const ratings = eligible.map(({ id }) => toHundredths(archive.rating(id)));
  const classes = eligible.map(({ id }) => activity.usualClass(id)!);
  yield;
  const order = orderOf(Int32Array.from(ratings.map(rating => Math.round(-100 * rating))));
  const national = Array.from(order).map((index): RankedDriver => {
    const driver = eligible[index]!;
    return { driver, region: driver.region, rating: ratings[index]!, usualClass: classes[index]! };
  });
  yield;
  const byRegion = groupBy(national, ranked => ranked.region);
  yield;
  const byClass = groupBy(national, ranked => ranked.usualClass);
  yield;

  const ranks = new Int32Array((archive.drivers.at(-1)?.id ?? 0) + 1);
  const indexes = new Int32Array(ranks.length);
  national.forEach(({ driver, rating }, index) => {
    indexes[driver.id] = index + 1;
    const above = national[index - 1];
    ranks[driver.id] = above?.rating === rating ? ranks[above.driver.id]! : index + 1;
  });

  return {
    national,
    rankedDriver: id => national[indexes[id]! - 1],
    rankOf: id => ranks[id] || null,
    standingOf(id) {
      if (!ranks[id]) {
        let eventsNeeded = EVENTS_TO_RANK;
        while (isRecent(id, EVENTS_TO_RANK - eventsNeeded + 1)) eventsNeeded--;
        return { national: null, regional: null, class: null, eventsNeeded, lapsesOn: null };
      }
      const { region } = archive.driver(id)!;
      const classCode = activity.usualClass(id)!;
      const placeIn = (list: readonly RankedDriver[] = []): Place => ({
        rank: rankAmong(list, toHundredths(archive.rating(id))),
        of: list.length,
      });
      return {
        national: placeIn(national),
        regional: region ? { ...placeIn(byRegion.get(region)), region } : null,
        class: { ...placeIn(byClass.get(classCode)), classCode },
        eventsNeeded: 0,
        lapsesOn: expiryOf(activity.latestEvent(id, EVENTS_TO_RANK)!.date),
      };
    },
  };
}
