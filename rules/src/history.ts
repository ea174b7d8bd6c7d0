import { type EventLevel, seasonOf } from './event';
import { type Tally, tally } from './tally';

/** What a result in a driver's history is filtered and summed by. */
export interface PastResult {
  eventId: string;
  date: string;
  level: EventLevel;
  classCode: string;
  carClass: string;
  car: string;
  fieldSize: number;
  cones: number | null;
  win: boolean;
  trophy: boolean;
  shownChange: number | null;
  uncounted: string | null;
  conesCostWin: boolean;
  conesCostTrophy: boolean;
}

/** The results behind a figure that no ordinary filter reaches. */
export const SUBSETS = {
  contested: row => !row.uncounted && row.fieldSize > 1,
  runsKnown: row => !row.uncounted && row.cones !== null,
  winsLost: row => row.conesCostWin,
  trophiesLost: row => row.conesCostTrophy,
} satisfies Record<string, (row: PastResult) => boolean>;

export interface HistoryFilter {
  /** The class that was scored, or the car's class within it. */
  classCode?: string;
  level?: EventLevel;
  wins?: boolean;
  trophies?: boolean;
  season?: number;
  /** These two take only results that count, so that they agree with the profile's totals. */
  carClass?: string;
  car?: string;
  only?: keyof typeof SUBSETS;
}

export function filterHistory<Row extends PastResult>(
  results: readonly Row[],
  { classCode, level, wins, trophies, season, carClass, car, only }: HistoryFilter,
): Row[] {
  return results.filter(
    row =>
      (!classCode || row.classCode === classCode || row.carClass === classCode) &&
      (!level || row.level === level) &&
      (!wins || row.win) &&
      (!trophies || row.trophy) &&
      (!season || seasonOf(row.date) === season) &&
      (!carClass || (row.carClass === carClass && !row.uncounted)) &&
      (!car || (row.car === car && !row.uncounted)) &&
      (!only || SUBSETS[only](row)),
  );
}

/** What a heading says of the results under it, which are in order of event. */
export function totalsOf(results: readonly PastResult[]): Tally & { shownChange: number | null } {
  const counting = results.filter(row => !row.uncounted);
  const changes = results.flatMap(row => row.shownChange ?? []);
  return {
    ...tally(counting.map(({ eventId, win, trophy }) => ({ event: Number(eventId), win, trophy }))),
    shownChange: changes.length === 0 ? null : changes.reduce((sum, change) => sum + change),
  };
}
