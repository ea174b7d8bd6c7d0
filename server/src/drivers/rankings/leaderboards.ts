import { beginsWords, foldedWords } from '@autocross/rules/fold';
import type { Archive } from '../../archive/archive';
import type { Steps } from '../../archive/in-steps';
import type { Scale } from '../../pace/scales';
import { type Club, clubsOn } from './clubs';
import { type Place, rankAmong, type RankedDriver, rankingsOn } from './rankings';
import { daily } from './recent';

export const MEASURES = ['rating', 'pace'] as const;
export type Measure = (typeof MEASURES)[number];

/** Leave everything out for the national ranking. */
export interface BoardFilter {
  /** By default a club's ranking goes by pace, and any other by rating. */
  by?: Measure;
  club?: string;
  region?: string;
  classCode?: string;
  /** Only drivers who have run a national event. */
  national?: boolean;
}

/** Ranked drivers, narrowed by a filter and ordered by one measure. */
export interface Board {
  by: Measure;
  /** Best first. */
  drivers: readonly RankedDriver[];
  /** What its paces are measured against. */
  scale: Scale | undefined;
  /** How many more the same filter gives by rating. */
  leftOut: number;
  placeOf(ranked: RankedDriver): number;
}

export interface ClubPlace extends Place {
  club: string;
  by: Measure;
}

export interface Leaderboards {
  clubs: readonly Club[];
  board(filter: BoardFilter): Board;
  /** The national place by pace. */
  paceRankOf(driverId: number): Place | null;
  /** By pace, or by rating for a driver whose pace is provisional. */
  clubPlacesOf(driverId: number): ClubPlace[];
  /** The clubs with a word that begins with each word of the query, largest first. */
  findClubs(query: string): Club[];
}

/** Everyone who can be listed, in the order of each measure. */
interface Field {
  scale: Scale | undefined;
  rating: readonly RankedDriver[];
  pace: readonly RankedDriver[];
  /** By driver ID, for those in `pace`. */
  percents: ReadonlyMap<number, number>;
}

const NOBODY: Field = { scale: undefined, rating: [], pace: [], percents: new Map() };
const DRIVERS_A_STEP = 1000;

function boardOf(field: Field, by: Measure, keep?: (ranked: RankedDriver) => boolean): Board {
  const listed = (measure: Measure): readonly RankedDriver[] =>
    keep ? field[measure].filter(keep) : field[measure];
  const drivers = listed(by);
  const merit = (ranked: RankedDriver): number =>
    by === 'rating' ? ranked.rating : -field.percents.get(ranked.driver.id)!;
  return {
    by,
    drivers,
    scale: field.scale,
    leftOut: by === 'rating' ? 0 : listed('rating').length - drivers.length,
    placeOf: ranked => rankAmong(drivers, merit(ranked), merit),
  };
}

export const leaderboardsOn = daily(function* (archive: Archive, today): Steps<Leaderboards> {
  const { paces } = archive;
  const rankings = rankingsOn(archive, today);
  const clubsByKey = yield* clubsOn(archive, today);
  const clubs = [...clubsByKey.values()];

  /** `rating` is best first. A pace counts if it is settled and `isOnScale`. */
  function* fieldOf(
    rating: readonly RankedDriver[],
    scale: Scale | undefined,
    isOnScale: (driverId: number) => boolean,
  ): Steps<Field> {
    const percents = new Map<number, number>();
    const settled: [number, RankedDriver][] = [];
    for (const [at, ranked] of rating.entries()) {
      const { id } = ranked.driver;
      const pace = isOnScale(id) ? paces.of(id, today, scale) : null;
      if (pace && !pace.provisional) {
        percents.set(id, pace.percent);
        settled.push([pace.percent, ranked]);
      }
      if (at % DRIVERS_A_STEP === 0) yield;
    }
    const pace = settled.sort((a, b) => a[0] - b[0]).map(([, ranked]) => ranked);
    return { scale, rating, pace, percents };
  }

  const { mainScale } = paces;
  const national = yield* fieldOf(
    rankings.national,
    mainScale,
    id => paces.scaleOf(id) === mainScale,
  );
  const clubFields = new Map<Club | undefined, Field>();
  for (const club of clubs) {
    const regulars = [...club.regulars]
      .sort((a, b) => rankings.rankOf(a)! - rankings.rankOf(b)! || a - b)
      .map(id => rankings.rankedDriver(id)!);
    clubFields.set(club, yield* fieldOf(regulars, club.scale, () => !!club.scale));
  }

  function placeIn(field: Field, by: Measure, driverId: number): Place {
    const board = boardOf(field, by);
    return { rank: board.placeOf(rankings.rankedDriver(driverId)!), of: board.drivers.length };
  }
  const wordsOf = new Map(clubs.map(club => [club, foldedWords(club.name)]));

  return {
    clubs,
    board({ by, club, region, classCode, national: isNational }) {
      const field = club
        ? (clubFields.get(clubsByKey.get(club.toLowerCase())) ?? NOBODY)
        : national;
      const keep = ({ driver, usualClass }: RankedDriver): boolean =>
        (!region || driver.region === region) &&
        (!classCode || usualClass === classCode) &&
        (!isNational || paces.hasNationalDrive(driver.id));
      const measure = by ?? (club && field.pace.length > 0 ? 'pace' : 'rating');
      return boardOf(field, measure, region || classCode || isNational ? keep : undefined);
    },
    paceRankOf: id => (national.percents.has(id) ? placeIn(national, 'pace', id) : null),
    clubPlacesOf: id =>
      clubs
        .filter(club => club.regulars.has(id))
        .map(club => {
          const field = clubFields.get(club)!;
          const by = field.percents.has(id) ? 'pace' : 'rating';
          return { club: club.name, by, ...placeIn(field, by, id) };
        }),
    findClubs(query) {
      const typed = foldedWords(query);
      return clubs
        .filter(club => typed.length > 0 && beginsWords(typed, wordsOf.get(club)!))
        .sort((a, b) => b.regulars.size - a.regulars.size);
    },
  };
});
