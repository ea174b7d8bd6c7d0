import { seasonOf } from '@autocross/rules/event';
import { perArchive } from '../archive/per-archive';
import type { Archive } from '../archive/archive';
import { todayOn } from '../clock';
import { rankingsOn } from '../drivers/rankings/rankings';
import { regionKey } from '../identity/clues';
import { type DoubtfulPair, doubtfulPairs } from '../identity/doubtful-pairs';
import type { Evidence } from '../identity/evidence';
import { readRulings } from '../identity/stored-rulings';
import { timeSlicer } from '../give-way';
import type { Services } from '../services';
import { type PairView, pairView } from './operator-view';

export interface ReviewQuery {
  /** Either driver ran an event of this club, in `season` if that is given too. */
  club?: string;
  season?: number;
  offset: number;
  limit: number;
}

interface Review {
  evidence: Evidence;
  pairs: DoubtfulPair[];
}

/** Works on a copy of the drivers, so that imports need not wait for it. */
async function findPairs({ publisher, db }: Services): Promise<Review> {
  const { evidence, rulings } = await publisher.withEvidence(async live => ({
    evidence: { ...live, drivers: live.drivers.slice() },
    rulings: await readRulings(db),
  }));
  return { evidence, pairs: await doubtfulPairs(evidence, rulings) };
}

const kept = perArchive((): { review?: Promise<Review> } => ({}));

function reviewOf(services: Services, archive: Archive): Promise<Review> {
  const slot = kept(archive);
  return (slot.review ??= findPairs(services).catch((error: unknown) => {
    slot.review = undefined;
    throw error;
  }));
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
  const giveWayIfDue = timeSlicer();
  const listed = [];
  for (const pair of pairs) {
    await giveWayIfDue();
    if (!pair.drivers.every(isShown)) continue;
    const events = pair.drivers.flatMap(({ id }) =>
      archive.entriesOf(id).map(entry => entry.event),
    );
    const isWanted = events.some(
      ({ region, date }) =>
        (!club || regionKey(region) === regionKey(club)) && (!season || seasonOf(date) === season),
    );
    if (!isWanted) continue;
    const withheld = pair.drivers.every(({ hidden }) => hidden);
    const ranked = pair.drivers.some(({ id }) => rankings.rankOf(id) !== null);
    const lastSeason = Math.max(...events.map(({ date }) => seasonOf(date)));
    listed.push({ pair, withheld, ranked, lastSeason: ranked ? 0 : lastSeason });
  }
  listed.sort(
    (a, b) => +b.withheld - +a.withheld || +b.ranked - +a.ranked || b.lastSeason - a.lastSeason,
  );
  return {
    items: listed.slice(offset, offset + limit).map(({ pair }) => pairView(evidence, pair)),
    total: listed.length,
  };
}
