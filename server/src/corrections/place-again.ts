import { scoreEvent } from '../scoring/score-event';
import type { IndexLookup, ScoredClass } from '../sport/scored-event';
import type { NumberedEntry, NumberedSheet } from '../store/class-sheets';
import type { Edited } from './apply-edits';

/** The places that the file gave trophies to keep them. A new class follows the usual rule. */
function trophyPlaces(printed: readonly NumberedSheet[], { code, results }: ScoredClass): number[] {
  const entries = printed.find(sheet => sheet.code === code)?.entries;
  if (!entries) return results.flatMap((_, at) => (at < results.length / 3 ? at + 1 : []));
  return entries
    .toSorted((a, b) => (a.position ?? entries.length) - (b.position ?? entries.length))
    .flatMap(({ trophy }, at) => (trophy ? at + 1 : []));
}

function placedEntries(
  scored: ScoredClass,
  { entries }: NumberedSheet,
  trophies: readonly number[] | null,
): NumberedEntry[] {
  const placeOf = new Map(
    scored.results.map(({ printed, position }) => [
      (printed as NumberedEntry).resultNumber,
      position,
    ]),
  );
  // A tie that the club broke, as on second-best runs, stays broken.
  const wonTie = (one: NumberedEntry, other: NumberedEntry): boolean =>
    placeOf.get(one.resultNumber) === placeOf.get(other.resultNumber) &&
    !one.corrected &&
    !other.corrected &&
    (one.position ?? Infinity) < (other.position ?? 0);
  return entries.map(entry => {
    const onTime = placeOf.get(entry.resultNumber) ?? null;
    const position = onTime && onTime + entries.filter(other => wonTie(other, entry)).length;
    const trophy = trophies && trophies.includes(position ?? 0);
    return { ...entry, position, trophy };
  });
}

/** Gives the classes that edits have unsettled new places and trophy marks, from their times. */
export function placeAgain(
  { sheets, unsettled }: Edited<unknown>,
  printed: readonly NumberedSheet[],
  indexOf: IndexLookup,
): NumberedSheet[] {
  if (!unsettled.size) return sheets;
  const unplaced = sheets.map(sheet => ({
    ...sheet,
    entries: sheet.entries.map(entry =>
      unsettled.has(sheet.code) ? { ...entry, position: null } : entry,
    ),
  }));
  const marksTrophies = printed.some(({ entries }) =>
    entries.some(({ trophy }) => trophy !== null),
  );
  return scoreEvent(unplaced, indexOf).classes.map((scored, at) => {
    const sheet = sheets[at]!;
    if (!unsettled.has(sheet.code)) return sheet;
    const trophies = marksTrophies ? trophyPlaces(printed, scored) : null;
    return { ...sheet, entries: placedEntries(scored, sheet, trophies) };
  });
}
