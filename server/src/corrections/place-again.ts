import { scoreEvent } from '../scoring/score-event';
import type { IndexLookup, ScoredClass } from '../sport/scored-event';
import type { NumberedEntry, NumberedSheet } from '../store/class-sheets';
import type { Edited } from './apply-edits';

type TrophyRule = (entry: NumberedEntry, position: number) => boolean;

/**
 * The trophies that run unbroken from first place stay with those places. One further down was for
 * something else, and stays with its driver. A new class follows the usual rule.
 */
function trophyRule(printed: readonly NumberedSheet[], { code, results }: ScoredClass): TrophyRule {
  const entries = printed.find(sheet => sheet.code === code)?.entries;
  if (!entries) return (_, position) => position <= Math.ceil(results.length / 3);
  const inOrder = entries.toSorted(
    (a, b) => (a.position ?? Infinity) - (b.position ?? Infinity) || 0,
  );
  const places = [...inOrder, null].findIndex(entry => !entry?.trophy);
  const awarded = inOrder.slice(places).flatMap(entry => (entry.trophy ? entry.resultNumber : []));
  return ({ resultNumber }, position) => position <= places || awarded.includes(resultNumber);
}

function placedEntries(
  scored: ScoredClass,
  { entries }: NumberedSheet,
  earns: TrophyRule | null,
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
    const trophy = earns && position !== null && earns(entry, position);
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
    const earns = marksTrophies ? trophyRule(printed, scored) : null;
    return { ...sheet, entries: placedEntries(scored, sheet, earns) };
  });
}
