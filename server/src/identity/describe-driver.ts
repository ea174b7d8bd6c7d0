import { best, compareText, countOne } from '@autocross/rules/collections';
import { seasonOf } from '@autocross/rules/event';
import { bestSpelling } from './best-spelling';
import { hostOf, ownRegionOf, regionName } from './clues';
import type { NameIndex } from './name-index';
import type { NamedResult } from './evidence';
import type { DriverRecord } from '../sport/driver';

export type Description = Pick<DriverRecord, 'name' | 'spellings' | 'region' | 'signatureIds'>;

/** How many of the latest results decide a home: few for a region that the driver gave. */
const LATEST_WITH_REGION = 3;
const LATEST_AT_CLUBS = 12;
/** A region given longer ago than this, before the driver's last season, yields to their club. */
const SEASONS_A_REGION_HOLDS = 3;

function commonestOfLatest(
  newestFirst: readonly NamedResult[],
  count: number,
  regionOf: (result: NamedResult) => string,
): string {
  const counts = new Map<string, number>();
  let left = count;
  for (const result of newestFirst) {
    const region = regionOf(result);
    if (region === '') continue;
    countOne(counts, region);
    if (--left === 0) break;
  }
  return best(counts, ([, times]) => times)?.[0] ?? '';
}

function homeRegion(newestFirst: readonly NamedResult[], lastSeason: number): string {
  const since = String(lastSeason - SEASONS_A_REGION_HOLDS);
  const recent = newestFirst.filter(result => result.event.date >= since);
  return (
    commonestOfLatest(recent, LATEST_WITH_REGION, ownRegionOf) ||
    commonestOfLatest(recent, LATEST_AT_CLUBS, result => regionName(hostOf(result))) ||
    commonestOfLatest(newestFirst, LATEST_WITH_REGION, ownRegionOf) ||
    commonestOfLatest(newestFirst, LATEST_AT_CLUBS, result => regionName(hostOf(result)))
  );
}

export function describeDriver(results: readonly NamedResult[], index: NameIndex): Description {
  const newestFirst = [...results].sort(
    (a, b) =>
      compareText(b.event.date, a.event.date) ||
      compareText(b.event.name, a.event.name) ||
      compareText(b.event.region, a.event.region) ||
      compareText(a.signature.region, b.signature.region) ||
      compareText(a.signature.name, b.signature.name),
  );
  const lastSeason = seasonOf(newestFirst[0]?.event.date ?? '');
  const signatures = new Set(newestFirst.map(result => result.signature));
  const names = new Set([...signatures].map(signature => index.nameOf(signature)));
  const weights = new Map([...names].map(name => [name, 0]));
  for (const { signature, event } of names.size === 1 ? [] : newestFirst) {
    // Use fades with age, so a driver who changes their name comes to be shown under the new one.
    const name = index.nameOf(signature);
    weights.set(name, weights.get(name)! + 1 / (1 + lastSeason - seasonOf(event.date)));
  }
  return {
    ...bestSpelling(weights),
    region: homeRegion(newestFirst, lastSeason),
    signatureIds: [...signatures].map(({ id }) => id).sort((a, b) => a - b),
  };
}

/** A driver with no results left is described from the signatures that they had. */
export function describeFormerDriver(record: DriverRecord, index: NameIndex): Description {
  const signatures = record.signatureIds.flatMap(id => index.signature(id) ?? []);
  return {
    ...bestSpelling(new Map(signatures.map(signature => [index.nameOf(signature), 1]))),
    region: record.region,
    signatureIds: record.signatureIds,
  };
}
