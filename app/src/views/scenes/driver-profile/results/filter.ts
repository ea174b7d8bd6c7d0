import { EVENT_LEVELS } from '@autocross/rules/event';
import { type HistoryFilter, SUBSETS } from '@autocross/rules/history';

/** A filter as the address holds it. */
export type FilterParams = Partial<Record<keyof HistoryFilter, string>>;

const subsets = Object.keys(SUBSETS) as (keyof typeof SUBSETS)[];

/** What an address holds may have been typed, so what makes no sense is left out. */
export function filterIn(params: FilterParams): HistoryFilter {
  return {
    classCode: params.classCode,
    level: EVENT_LEVELS.find(level => level === params.level),
    wins: !!params.wins,
    trophies: !!params.trophies,
    season: Number(params.season) || undefined,
    carClass: params.carClass,
    car: params.car,
    only: subsets.find(only => only === params.only),
  };
}

/** Names every part, so that it replaces the filter before it. */
export function paramsOf(filter: HistoryFilter): FilterParams {
  const parts = Object.entries({ ...filterIn({}), ...filter });
  return Object.fromEntries(
    parts.map(([part, value]) => [part, value ? String(value) : undefined]),
  );
}
