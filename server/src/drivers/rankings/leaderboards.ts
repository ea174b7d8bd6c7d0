import { beginsWords, foldedWords } from '@autocross/rules/fold';
import { orderOf } from '@autocross/rules/order';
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
  percents: Map<number, number>;
}

const NOBODY: Field = { scale: undefined, rating: [], pace: [], percents: new Map() };
const DRIVERS_A_STEP = 1000;

/** `rating` is best first. */
function fieldOf(
  rating: Field['rating'],
  scale: Field['scale'],
  percents: Field['percents'],
): Field {
  const settled: RankedDriver[] = [];
  const hundredths: number[] = [];
  for (const ranked of rating) {
    const percent = percents.get(ranked.driver.id);
    if (percent === undefined) continue;
    settled.push(ranked);
    hundredths.push(Math.round(100 * percent));
  }
  const pace = Array.from(orderOf(Int32Array.from(hundredths))).map(at => settled[at]!);
  return { scale, rating, pace, percents };
}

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
  yield;

  const { mainScale } = paces;
  const percents: Field['percents'] = new Map();
  for (let from = 0; from < archive.drivers.length; from += DRIVERS_A_STEP) {
    // In order of ID, which is how paces lie in memory.
    for (const { id } of archive.drivers.slice(from, from + DRIVERS_A_STEP)) {
      if (rankings.rankOf(id) && paces.scaleOf(id) === mainScale) notePace(percents, id, mainScale);
    }
    yield;
  }
  const national = fieldOf(rankings.national, mainScale, percents);

  /** A pace counts once it is settled. */
  function notePace(settled: Field['percents'], id: number, scale: Scale | undefined): void {
    const pace = scale && paces.of(id, today, scale);
    if (pace && !pace.provisional) settled.set(id, pace.percent);
  }

  const clubFields = new Map<Club, Field>();
  function fieldAt(club: Club): Field {
    if (!clubFields.has(club)) {
      const ids = [...club.regulars].sort(
        (a, b) => rankings.rankOf(a)! - rankings.rankOf(b)! || a - b,
      );
      const settled: Field['percents'] = new Map();
      for (const id of ids) notePace(settled, id, club.scale);
      const regulars = ids.map(id => rankings.rankedDriver(id)!);
      clubFields.set(club, fieldOf(regulars, club.scale, settled));
    }
    return clubFields.get(club)!;
  }

  function placeIn(field: Field, by: Measure, driverId: number): Place {
    const board = boardOf(field, by);
    return { rank: board.placeOf(rankings.rankedDriver(driverId)!), of: board.drivers.length };
  }
  const wordsOf = new Map(clubs.map(club => [club, foldedWords(club.name)]));

  return {
    clubs,
    board({ by, club, region, classCode, national: isNational }) {
      const named = club && clubsByKey.get(club.toLowerCase());
      const field = named ? fieldAt(named) : club ? NOBODY : national;
      const keep = (ranked: RankedDriver): boolean =>
        (!region || ranked.region === region) &&
        (!classCode || ranked.usualClass === classCode) &&
        (!isNational || paces.hasNationalDrive(ranked.driver.id));
      const measure = by ?? (club && field.pace.length > 0 ? 'pace' : 'rating');
      return boardOf(field, measure, region || classCode || isNational ? keep : undefined);
    },
    paceRankOf: id => (national.percents.has(id) ? placeIn(national, 'pace', id) : null),
    clubPlacesOf: id =>
      clubs
        .filter(club => club.regulars.has(id))
        .map(club => {
          const field = fieldAt(club);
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
