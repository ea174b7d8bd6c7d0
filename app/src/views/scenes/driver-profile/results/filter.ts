import { type EventLevel, seasonOf } from '@autocross/rules/event';
import type { HistoryRow } from '~/lib/api/profiles';

/** The results behind a figure that no ordinary filter reaches. */
const ONLY = {
  contested: row => !row.uncounted && row.fieldSize > 1,
  runsKnown: row => !row.uncounted && row.cones !== null,
  winsLost: row => row.conesCostWin,
  trophiesLost: row => row.conesCostTrophy,
} satisfies Record<string, (row: HistoryRow) => boolean>;

export interface HistoryFilter {
  /** The class that was scored, or the car's class within it. */
  classCode?: string;
  level?: EventLevel;
  wins?: boolean;
  trophies?: boolean;
  season?: number;
  car?: string;
  only?: keyof typeof ONLY;
}

export function matches(row: HistoryRow, filter: HistoryFilter): boolean {
  const { classCode, level, wins, trophies, season, car, only } = filter;
  return (
    (!classCode || row.classCode === classCode || row.carClass === classCode) &&
    (!level || row.level === level) &&
    (!wins || row.win) &&
    (!trophies || row.trophy) &&
    (!season || seasonOf(row.date) === season) &&
    (!car || row.car === car) &&
    (!only || ONLY[only](row))
  );
}
