import { foldedWords } from '@autocross/rules/fold';
import { groupBy } from '@autocross/rules/group-by';
import { addTo } from './collections';
import type { NameIndex, Spelling } from './name-index';
import type { Appearance } from './roll';

/** A result as a ruling remembers it. Rows move when a file is corrected, so it is described. */
export interface Mark {
  eventId: number;
  /** Finds an event that was deleted and imported again. */
  date: string;
  eventName: string;
  signatureId: number;
  classCode: string;
  car: string;
  /** Tells apart entries that are alike in everything else. */
  row: number;
}

/** What the operator decided. Later rulings override earlier ones. */
export type Decision =
  | { kind: 'merge'; results: Mark[] }
  | { kind: 'split'; results: Mark[]; others: Mark[] }
  | { kind: 'hide'; results: Mark[] }
  | { kind: 'rename'; name: string };

export interface Ruling {
  id: number;
  /** The drivers that the operator named. */
  driverIds: number[];
  decision: Decision;
}

export function markOf({ event, signature, classCode, car, row }: Appearance): Mark {
  const { id: eventId, date, name: eventName } = event;
  return { eventId, date, eventName, signatureId: signature.id, classCode, car, row };
}

export function marksOf(decision: Decision): Mark[] {
  if (decision.kind === 'rename') return [];
  return decision.kind === 'split' ? [...decision.results, ...decision.others] : decision.results;
}

function resemblance(mark: Mark, result: Appearance, index: NameIndex): number {
  const title = (name: string): string => foldedWords(name).join('');
  const sameEvent =
    mark.eventId === result.event.id || title(mark.eventName) === title(result.event.name);
  const sameName = index.spellingOf(mark.signatureId) === index.spellingOf(result.signature.id);
  const sameClass = mark.classCode === result.classCode;
  const sameCar = mark.car === result.car;
  if (!sameEvent || !(sameName || (sameClass && sameCar))) return 0;
  const sameSignature = mark.signatureId === result.signature.id;
  return (
    16 * +sameName + 8 * +sameSignature + 4 * +sameCar + 2 * +sameClass + +(mark.row === result.row)
  );
}

/** Pairs each mark with the result that is most like it, and no result with two marks. */
export function findMarked(
  marks: readonly Mark[],
  results: readonly Appearance[],
  index: NameIndex,
): Map<Mark, Appearance> {
  const byEvent = groupBy(results, result => result.event.id);
  const byDate = groupBy(results, result => result.event.date);
  const byResemblance = new Map<number, [Mark, Appearance][]>();
  for (const mark of marks) {
    for (const result of byEvent.get(mark.eventId) ?? byDate.get(mark.date) ?? []) {
      const score = resemblance(mark, result, index);
      if (score > 0) addTo(byResemblance, score, [mark, result]);
    }
  }
  const found = new Map<Mark, Appearance>();
  const taken = new Set<Appearance>();
  for (const [, pairs] of [...byResemblance].sort(([a], [b]) => b - a)) {
    for (const [mark, result] of pairs) {
      if (found.has(mark) || taken.has(result)) continue;
      found.set(mark, result);
      taken.add(result);
    }
  }
  return found;
}

/** What the rulings say of one result. */
export interface Bond {
  /** The latest merge or side of a split. Results that share one are one person's, whatever else. */
  boundBy: number;
  /** A split's ID for the results that left, and its negative for those that stayed. */
  sides: number[];
  hidden: boolean;
}

export interface Bonds {
  of: Map<Appearance, Bond>;
  /** For each merge, the signatures that it declared to be one person's. */
  merged: Set<number>[];
}

export function bondsOf(
  rulings: readonly Ruling[],
  results: readonly Appearance[],
  index: NameIndex,
): Bonds {
  const bonds: Bonds = { of: new Map(), merged: [] };
  for (const { id, decision } of [...rulings].sort((a, b) => a.id - b.id)) {
    const marks = marksOf(decision);
    const stayed = new Set(decision.kind === 'split' ? decision.others : []);
    if (decision.kind === 'merge') bonds.merged.push(new Set(marks.map(mark => mark.signatureId)));
    for (const [mark, result] of findMarked(marks, results, index)) {
      const bond = bonds.of.get(result) ?? { boundBy: 0, sides: [], hidden: false };
      bonds.of.set(result, bond);
      if (decision.kind === 'hide') bond.hidden = true;
      else bond.boundBy = stayed.has(mark) ? -id : id;
      if (decision.kind === 'split') bond.sides.push(bond.boundBy);
    }
  }
  // What a split keeps from one result, it keeps from all that are bound to it.
  for (const [boundBy, bound] of groupBy(bonds.of.values(), bond => bond.boundBy)) {
    const sides = [...new Set(bound.flatMap(bond => bond.sides))];
    if (boundBy !== 0) for (const bond of bound) bond.sides = sides;
  }
  return bonds;
}

/** The rulings that speak of each name's results. */
export function rulingsBySpelling(
  rulings: readonly Ruling[],
  index: NameIndex,
): Map<Spelling | undefined, Ruling[]> {
  const found = new Map<Spelling | undefined, Ruling[]>();
  for (const ruling of rulings) {
    const spellings = marksOf(ruling.decision).map(mark => index.spellingOf(mark.signatureId));
    for (const spelling of new Set(spellings)) addTo(found, spelling, ruling);
  }
  return found;
}
