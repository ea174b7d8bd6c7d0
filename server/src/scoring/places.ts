import { RESULT_STATUSES } from '@autocross/rules/event';
import { placesOf } from '@autocross/rules/places';
import { formatTime } from '@autocross/rules/time';
import type { ParsedClass } from '../sport/parsed-event';
import type { ScoredClass, ScoredResult } from '../sport/scored-event';

/** A PAX time under this share of the median is a misprint, or one course of two. */
const LEAST_SHARE_OF_MEDIAN = 0.6;
/** In a smaller field one lost driver can move the median that far. */
const LEAST_FIELD_FOR_MEDIAN = 10;

/** Fills in the places and trophies that the file left out, and returns the finishing order. */
export function placeClass(
  results: ScoredResult[],
  { counted, indexed }: ParsedClass,
  marksTrophies: boolean,
): ScoredResult[] {
  const onPax = indexed && results.some(result => result.paxMs !== null);
  const decidingMs = (result: ScoredResult): number | null =>
    onPax ? result.paxMs : result.timeMs;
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
  const field = classes
    .filter(({ counted }) => counted)
    .flatMap(({ code, results }) =>
      results.flatMap(result => (result.paxMs === null ? [] : { code, result, ms: result.paxMs })),
    )
    .sort((a, b) => a.ms - b.ms);
  const median = field.length >= LEAST_FIELD_FOR_MEDIAN ? (field[field.length >> 1]?.ms ?? 0) : 0;
  const leastMs = median * LEAST_SHARE_OF_MEDIAN;

  const placeOf = placesByTime(field.map(({ ms }) => (ms < leastMs ? null : ms)));
  for (const { result, ms } of field) result.overallPosition = placeOf.get(ms) ?? null;
  return field
    .filter(({ ms }) => ms < leastMs)
    .map(
      ({ code, result, ms }) =>
        `Class ${code}, ${result.printed.name}: a PAX time of ${formatTime(ms)} is far below ` +
        `the field's, so it has no overall position.`,
    );
}

function placesByTime(times: readonly (number | null)[]): Map<number | null, number> {
  const sorted = times.filter(ms => ms !== null).sort((a, b) => a - b);
  return new Map(placesOf(sorted).map((place, at) => [sorted[at]!, place]));
}

function lowestFirst(a: number | null, b: number | null): number {
  return a === b ? 0 : (a ?? Infinity) - (b ?? Infinity);
}
