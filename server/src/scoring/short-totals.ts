import type { ScoredClass, ScoredResult } from '../sport/scored-event';

/** In a smaller field one lost driver can move the median too far. */
const LEAST_FIELD = 10;
/** Shares of the field's median PAX time. No winner is under the first, and few under the second. */
const NEVER_UNDER = 0.65;
const SELDOM_UNDER = 0.78;
/** The quickest are close together, so a time under this share of the next stands apart. */
const APART_FROM_FIELD = 0.85;
/** Under this share of the times placed just ahead and behind, a time is not what was scored. */
const APART_FROM_PLACE = 0.95;

/** The results whose total is a misprint, or is of one course where the field ran two. */
export function shortTotals(classes: readonly ScoredClass[]): Set<ScoredResult> {
  const timed = classes.map(({ results }) => results.filter(({ paxMs }) => paxMs !== null));
  const field = timed.flat().sort((a, b) => a.paxMs! - b.paxMs!);
  return new Set([...shortForField(field), ...timed.flatMap(shortForPlace)]);
}

function shortForField(field: readonly ScoredResult[]): ScoredResult[] {
  if (field.length < LEAST_FIELD) return [];
  const times = field.map(({ paxMs }) => paxMs!);
  const median = times[times.length >> 1]!;
  const last = times.findLastIndex(
    (ms, at) =>
      ms < median * NEVER_UNDER ||
      (ms < median * SELDOM_UNDER && ms < times[at + 1]! * APART_FROM_FIELD),
  );
  return field.slice(0, last + 1);
}

/** `results` are in finishing order. */
function shortForPlace(results: readonly ScoredResult[]): ScoredResult[] {
  const placed = results.filter(({ position }) => position !== null);
  const isFarUnder = (result: ScoredResult, other?: ScoredResult): boolean =>
    !other ||
    (['paxMs', 'timeMs'] as const).every(
      key => (result[key] ?? 0) < (other[key] ?? Infinity) * APART_FROM_PLACE,
    );
  return placed.filter(
    (result, at) => at > 0 && [0, at - 1, at + 1].every(other => isFarUnder(result, placed[other])),
  );
}
