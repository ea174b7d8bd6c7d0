import { seasonOf } from '@autocross/rules/event';
import type { Archive } from '../archive/archive';
import { todayOn } from '../clock';
import { rankingsOn } from '../drivers/rankings/rankings';
import { regionKey } from '../identity/clues';
import { timeSlicer } from '../give-way';
import type { Services } from '../services';
import { type PairView, pairView } from './operator-view';
import { reviewOf } from './review';

export interface ReviewQuery {
  /** Either driver ran an event of this club, in `season` if that is given too. */
  club?: string;
  season?: number;
  offset: number;
  limit: number;
}

/** Everyone who ran an event of the club in the season. */
function entrantsAt({ events }: Archive, club?: string, season?: number): Set<number> {
  const entrants = new Set<number>();
  for (const { region, date, driverIds } of events) {
    if (season && seasonOf(date) !== season) continue;
    if (!club || regionKey(region) === regionKey(club))
      for (const id of driverIds) entrants.add(id);
  }
  return entrants;
}

/** Pairs with a withheld name come first, then those with a ranked driver, then the most recent. */
export async function reviewList(
  services: Services,
  { club, season, offset, limit }: ReviewQuery,
  isShown: (driver: { id: number }) => boolean = () => true,
): Promise<{ items: PairView[]; total: number }> {
  const archive = await services.publisher.archive();
  const { evidence, pairs } = await reviewOf(services, archive);
  const rankings = rankingsOn(archive, todayOn(services.clock));
  const wanted = club || season ? entrantsAt(archive, club, season) : undefined;
  const giveWayIfDue = timeSlicer();
  const listed = [];
  for (const pair of pairs) {
    await giveWayIfDue();
    if (wanted && !pair.drivers.some(({ id }) => wanted.has(id))) continue;
    if (!pair.drivers.every(isShown)) continue;
    const withheld = pair.drivers.every(({ hidden }) => hidden);
    const ranked = pair.drivers.some(({ id }) => rankings.rankOf(id) !== null);
    const entries = ranked ? [] : pair.drivers.flatMap(({ id }) => archive.entriesOf(id).slice(-1));
    const lastSeason = Math.max(0, ...entries.map(({ event }) => seasonOf(event.date)));
    listed.push({ pair, withheld, ranked, lastSeason });
  }
  listed.sort(
    (a, b) => +b.withheld - +a.withheld || +b.ranked - +a.ranked || b.lastSeason - a.lastSeason,
  );
  return {
    items: listed.slice(offset, offset + limit).map(({ pair }) => pairView(evidence, pair)),
    total: listed.length,
  };
}
