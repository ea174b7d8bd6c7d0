import { groupBy } from '../collections';

interface Row {
  name: string;
  region: string;
  usualClass: string | null;
  events: number;
  firstSeason: number | null;
  lastSeason: number | null;
  lastEvent?: string;
}

function alike<Item>(rows: readonly Item[], keyOf: (row: Item) => string): Item[] {
  return [...groupBy(rows, keyOf).values()].filter(group => group.length > 1).flat();
}

/** The namesakes in a list of drivers whose rows say nothing to tell them apart. */
export function lookAlikes<Found extends Row>(rows: readonly Found[]): Found[] {
  const namesakes = alike(rows, row => row.name);
  return alike(
    namesakes,
    ({ name, region, usualClass, events, firstSeason, lastSeason, lastEvent }) =>
      [name, region, usualClass, events, firstSeason, lastSeason, lastEvent].join(),
  );
}
