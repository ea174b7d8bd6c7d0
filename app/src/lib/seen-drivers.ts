import { findDrivers } from '@autocross/rules/search/find-drivers';
import { lookAlikes } from '@autocross/rules/search/look-alikes';
import { NameGrid } from '@autocross/rules/search/name-grid';
import { Roster } from '@autocross/rules/search/roster';
import type { QueryClient } from '@tanstack/react-query';
import type { DriverSummary, FoundDriver } from './api/drivers';

const MOST_RESULTS = 50;
/** Deep enough for the rows of a paged list: data, pages, a page, items, a row. */
const DEPTH = 5;

export interface SeenDriver extends FoundDriver {
  showsId?: boolean;
}

export interface SeenDrivers {
  count: number;
  search(query: string): { items: SeenDriver[]; more: boolean };
}

function byStanding(a: DriverSummary, b: DriverSummary): number {
  const last = Number.MAX_SAFE_INTEGER;
  return (a.rank ?? last) - (b.rank ?? last) || (b.lastSeason ?? 0) - (a.lastSeason ?? 0);
}

/** The drivers in any reply that this phone has kept, searched as the server searches. */
export function seenDrivers(cache: QueryClient, recent: readonly DriverSummary[]): SeenDrivers {
  const byId = new Map(recent.map(driver => [driver.id, driver]));
  const replies = cache.getQueryCache().getAll();
  replies.sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
  for (const { state } of replies) eachDriver(state.data, DEPTH, seen => byId.set(seen.id, seen));

  const drivers = [...byId.values()].sort(byStanding);
  const roster = new Roster();
  drivers.forEach(({ name, region, usualClass, latestCar }, index) => {
    roster.addDriver(index, name);
    for (const detail of [region, usualClass, latestCar]) {
      if (detail) roster.addDetail(index, detail);
    }
  });
  const grid = new NameGrid(roster, index => index);

  return {
    count: drivers.length,
    search(query) {
      const { found, more } = findDrivers(grid, query, MOST_RESULTS);
      const items: SeenDriver[] = found.map(({ driver, match }) => ({
        ...drivers[driver]!,
        match,
      }));
      // The server would add their last events, which this phone may not have.
      for (const twin of lookAlikes(items)) twin.showsId = true;
      return { items, more };
    },
  };
}

function eachDriver(data: unknown, depth: number, visit: (driver: DriverSummary) => void): void {
  if (depth === 0 || typeof data !== 'object' || data === null) return;
  if ('rankedCount' in data && 'name' in data) return visit(data as DriverSummary);
  for (const part of Object.values(data)) eachDriver(part, depth - 1, visit);
}
