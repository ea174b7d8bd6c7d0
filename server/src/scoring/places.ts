import { RESULT_STATUSES } from '@autocross/rules/event';
import { placesOf } from '@autocross/rules/places';
import { formatTime } from '@autocross/rules/time';
import type { ParsedClass } from '../sport/parsed-event';
import type { ScoredClass, ScoredResult } from '../sport/scored-event';
import { shortTotals } from './short-totals';

/** Fills in the places and trophies that the file left out, and returns the finishing order. */
export function placeClass(
  results: ScoredResult[],
  { counted, indexed }: ParsedClass,
  marksTrophies: boolean,
): ScoredResult[] {
  const hasTimes = results.some(result => result.timeMs !== null);
  const onPax = (indexed || !hasTimes) && results.some(result => result.paxMs !== null);
  const decidingMs = (result: ScoredResult): number | null =>
    result.printed.unplaced ? null : onPax ? result.paxMs : result.timeMs;
  const placeOf = placesByTime(results.map(decidingMs));
  const entrants = results.filter(({ status }) => status !== 'dns').length;

  for (const result of results) {
    const finished = result.status === 'finished';
    if (counted && finished) result.position ??= placeOf.get(decidingMs(result)) ?? null;
    const earned = marksTrophies
      ? result.printed.trophy === true
      : finished && result.position !== null && result.position <= Math.ceil(entrants / 3);
    result.trophy = earned && counted && result.status !== 'dsq';
  }
  return results.sort(
    (a, b) =>
      lowestFirst(a.position, b.position) ||
      RESULT_STATUSES.indexOf(a.status) - RESULT_STATUSES.indexOf(b.status) ||
      lowestFirst(decidingMs(a), decidingMs(b)),
  );
}

/** Fills in overall PAX positions, and returns a warning for each time too quick to be true. */
export function placeOverall(classes: readonly ScoredClass[]): string[] {
  const counted = classes.filter(scored => scored.counted);
  const short = shortTotals(counted);
  const field = counted.flatMap(({ results }) => results).filter(result => !short.has(result));
  const placeOf = placesByTime(field.map(({ paxMs }) => paxMs));
  for (const result of field) result.overallPosition = placeOf.get(result.paxMs) ?? null;
  return counted.flatMap(({ code, results }) =>
    results
      .filter(result => short.has(result))
      .map(
        ({ printed, paxMs }) =>
          `Class ${code}, ${printed.name}: a PAX time of ${formatTime(paxMs!)} is far below ` +
          `the field's, so it has no overall position.`,
      ),
  );
}

function placesByTime(times: readonly (number | null)[]): Map<number | null, number> {
  const sorted = times.filter(ms => ms !== null).sort((a, b) => a - b);
  return new Map(placesOf(sorted).map((place, at) => [sorted[at]!, place]));
}

function lowestFirst(a: number | null, b: number | null): number {
  return a === b ? 0 : (a ?? Infinity) - (b ?? Infinity);
}
