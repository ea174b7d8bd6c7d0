import { groupBy } from '@autocross/rules/group-by';
import { addDays, addYears, lightFormat, parseISO } from 'date-fns';
import type { Archive } from '../../archive/archive';
import type { Driver } from '../../sport/driver';
import { type Derived, inSteps, type Steps } from '../../archive/in-steps';
import { perArchive } from '../../archive/per-archive';
import { activityOf } from '../activity';
import { oppositionIn } from '../opposition';
import { published } from '../../ratings/published';

/** A driver is ranked with this many events in the last `RANKED_YEARS`. */
export const EVENTS_TO_RANK = 3;
const RANKED_YEARS = 2;

export interface RankedDriver {
  driver: Driver;
  rating: number;
  usualClass: string;
}

/** Leave both out for the national ranking. */
export interface RankingFilter {
  region?: string;
  classCode?: string;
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
  list(filter: RankingFilter): readonly RankedDriver[];
  /** The national rank, or null. */
  rankOf(driverId: number): number | null;
  standingOf(driverId: number): Standing;
}

const latestIn = perArchive((): { today?: string; rankings?: Derived<Rankings> } => ({}));

function derivedOn(archive: Archive, today: string): Derived<Rankings> {
  const latest = latestIn(archive);
  if (latest.today !== today || !latest.rankings) {
    latest.rankings = inSteps(() => rank(archive, today));
    latest.today = today;
  }
  return latest.rankings;
}

/** The rankings on the ISO date `today`. Ranks lapse with the calendar, so none is ever stored. */
export function rankingsOn(archive: Archive, today: string): Rankings {
  return derivedOn(archive, today)(archive);
}

export async function prepareRankings(archive: Archive, today: string): Promise<void> {
  await activityOf.prepare(archive);
  await oppositionIn.prepare(archive);
  await derivedOn(archive, today).prepare(archive);
}

/** The rank that `rating` has in a list that is sorted best first. */
export function rankAmong(list: readonly RankedDriver[], rating: number): number {
  let [low, high] = [0, list.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (list[middle]!.rating > rating) low = middle + 1;
    else high = middle;
  }
  return low + 1;
}

function* rank(archive: Archive, today: string): Steps<Rankings> {
  const activity = activityOf(archive);
  // As text, so that 29 February has a day to count back to.
  const since = `${Number(today.slice(0, 4)) - RANKED_YEARS}${today.slice(4)}`;
  const firstRecent = archive.events.findLastIndex(({ date }) => date < since) + 1;
  const isRecent = (id: number, nth: number): boolean =>
    activity.latestIndex(id, nth) >= firstRecent;

  const eligible = archive.drivers.filter(driver => isRecent(driver.id, EVENTS_TO_RANK));
  yield;
  // Sorting indexes by plain numbers is faster than sorting the objects.
  const ratings = new Float64Array(eligible.map(({ id }) => published(archive.rating(id))));
  const order = eligible.map((_, index) => index).sort((a, b) => ratings[b]! - ratings[a]!);
  yield;
  const classes = eligible.map(({ id }) => activity.usualClass(id)!);
  yield;
  const national = order.map(index => ({
    driver: eligible[index]!,
    rating: ratings[index]!,
    usualClass: classes[index]!,
  }));
  yield;
  const byRegion = groupBy(national, ranked => ranked.driver.region);
  const byClass = groupBy(national, ranked => ranked.usualClass);

  const ranks = new Int32Array((archive.drivers.at(-1)?.id ?? 0) + 1);
  national.forEach(({ driver, rating }, index) => {
    const above = national[index - 1];
    ranks[driver.id] = above?.rating === rating ? ranks[above.driver.id]! : index + 1;
  });

  return {
    national,
    list({ region, classCode }) {
      if (!region) return classCode ? (byClass.get(classCode) ?? []) : national;
      const regional = byRegion.get(region) ?? [];
      return classCode ? regional.filter(ranked => ranked.usualClass === classCode) : regional;
    },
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
        rank: rankAmong(list, published(archive.rating(id))),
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

/** The first day on which an event no longer helps to hold a rank. */
function expiryOf(date: string): string {
  return lightFormat(addDays(addYears(parseISO(date), RANKED_YEARS), 1), 'yyyy-MM-dd');
}
