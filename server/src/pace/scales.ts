import { groupBy } from '@autocross/rules/collections';
import type { EventPaces } from './event-paces';
import { type Club, NATIONAL } from './knowledge';
import type { PaceReplay } from './replay';
import { TUNING } from './tuning';

export const ZEROS = ['championship', 'national', 'club'] as const;

/** The clubs that travellers tie together share a scale. Paces on different scales say nothing. */
export interface Scale {
  /** What is won at a pace of 0: an open class at such national events, or top PAX at a club's. */
  zero: (typeof ZEROS)[number];
  /** The club that holds most of its events. Empty on the national scale, or if none is named. */
  club: string;
  /** More than one club is on it. */
  shared: boolean;
  /** Where zero lay in the model's own numbers, which wander over the years. */
  zeroIn(year: number): number;
}

export interface Scales {
  /** By club number. */
  ofClubs: readonly (Scale | undefined)[];
  /** The national scale, or else the one with most events. */
  main: Scale | undefined;
}

/** Fewer journeys between two clubs could be one namesake, or one bad day. */
const JOURNEYS_TO_LINK = 3;
/** The winning drives that set zero on a date count for less by e over this many years. */
const YEARS_OF_WINNERS = 1.5;

/** For each club, the lowest-numbered club that it is linked to. */
function linkClubs(clubs: readonly Club[]): number[] {
  const links = clubs.map(({ number }) => number);
  const rootOf = (club: number): number => {
    while (links[club] !== club) club = links[club] = links[links[club]!]!;
    return club;
  };
  for (const { number, arrivals } of clubs) {
    for (const [from, count] of arrivals) {
      if (count + (clubs[from]!.arrivals.get(number) ?? 0) < JOURNEYS_TO_LINK) continue;
      const roots = [rootOf(number), rootOf(from)];
      links[Math.max(...roots)] = Math.min(...roots);
    }
  }
  return clubs.map(({ number }) => rootOf(number));
}

/** What travellers have shown of a club since an event, as far as it held back then. */
export function hindsight(
  { club, clubMean, clubVariance, year }: EventPaces,
  clubs: readonly Club[],
): number {
  if (club === NATIONAL) return 0;
  const now = clubs[club]!;
  const driftSince = TUNING.club.perYear * (now.year - year);
  return ((now.mean - clubMean) * clubVariance) / (clubVariance + driftSince);
}

/** The mean of the values around any year, given oldest first with their years. */
function smoothed(years: readonly number[], values: readonly number[]): (year: number) => number {
  // Each value's own half is met once in each direction.
  const sums = new Float64Array(years.length);
  const weights = new Float64Array(years.length);
  for (const step of [1, -1]) {
    let [sum, weight] = [0, 0];
    for (let at = step > 0 ? 0 : years.length - 1; at in years; at += step) {
      const kept = Math.exp(-Math.abs(years[at]! - (years[at - step] ?? 0)) / YEARS_OF_WINNERS);
      sum = sum * kept + values[at]!;
      weight = weight * kept + 1;
      sums[at]! += sum - values[at]! / 2;
      weights[at]! += weight - 1 / 2;
    }
  }
  const means = sums.map((sum, at) => sum / weights[at]!);
  return year => {
    let [low, high] = [0, years.length - 1];
    if (year >= years[high]!) return means[high]!;
    if (year <= years[low]!) return means[low]!;
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (years[middle]! <= year) low = middle;
      else high = middle;
    }
    const share = (year - years[low]!) / (years[high]! - years[low]!);
    return means[low]! + share * (means[high]! - means[low]!);
  };
}

function longest<T>(lists: Iterable<T[]>): T[] {
  return [...lists].reduce((most, list) => (list.length > most.length ? list : most), []);
}

function scaleOf(held: readonly EventPaces[], clubs: readonly Club[]): Scale {
  const byClub = groupBy(held, ({ club }) => club);
  const nationals = byClub.get(NATIONAL);
  const championships = nationals?.filter(({ event }) => event.level === 'national-championship');
  const [zero, setters] = championships?.length
    ? (['championship', championships] as const)
    : nationals
      ? (['national', nationals] as const)
      : (['club', longest(byClub.values())] as const);
  return {
    zero,
    club: clubs[setters[0]!.club]!.name,
    shared: byClub.size > 1,
    zeroIn: smoothed(
      setters.map(({ year }) => year),
      setters.map(paces => paces.winningDrive + hindsight(paces, clubs)),
    ),
  };
}

export function scalesOf({ events, knowledge: { clubs } }: PaceReplay): Scales {
  const roots = linkClubs(clubs);
  const byRoot = groupBy(events, ({ club }) => roots[club]!);
  const scales = new Map([...byRoot].map(([root, held]) => [root, scaleOf(held, clubs)]));
  const ofClubs = roots.map(root => scales.get(root));
  return { ofClubs, main: ofClubs[NATIONAL] ?? ofClubs[longest(byRoot.values())[0]?.club ?? -1] };
}
