import { addTo, groupBy } from '@autocross/rules/collections';
import { foldedWords } from '@autocross/rules/fold';
import type { Decision, RuledResult } from '../sport/decision';
import type { NameIndex, Spelling } from './name-index';
import type { NamedResult } from './evidence';

export interface Ruling {
  id: number;
  /** The drivers that the operator named. */
  driverIds: number[];
  decision: Decision;
}

export function ruledResultOf({ event, signature, classCode, car, row }: NamedResult): RuledResult {
  const { id: eventId, date, name: eventName } = event;
  return { eventId, date, eventName, signatureId: signature.id, classCode, car, row };
}

export function resultsNamedIn(decision: Decision): RuledResult[] {
  if (decision.kind === 'rename') return [];
  return decision.kind === 'split' ? [...decision.results, ...decision.others] : decision.results;
}

const bystandersIn = (decision: Decision): RuledResult[][] =>
  (decision.kind === 'merge' && decision.bystanders) || [];

/** Every result that a ruling bears on, named or not. */
export function resultsUnder(decision: Decision): RuledResult[] {
  return [...resultsNamedIn(decision), ...bystandersIn(decision).flat()];
}

function resemblance(ruled: RuledResult, result: NamedResult, index: NameIndex): number {
  const title = (name: string): string => foldedWords(name).join('');
  const sameEvent =
    ruled.eventId === result.event.id || title(ruled.eventName) === title(result.event.name);
  const sameName = index.spellingOf(ruled.signatureId) === index.spellingOf(result.signature.id);
  const sameClass = ruled.classCode === result.classCode;
  const sameCar = ruled.car === result.car;
  if (!sameEvent || !(sameName || (sameClass && sameCar))) return 0;
  const sameSignature = ruled.signatureId === result.signature.id;
  return (
    16 * +sameName +
    8 * +sameSignature +
    4 * +sameCar +
    2 * +sameClass +
    +(ruled.row === result.row)
  );
}

/** Pairs each ruled result with the one that is most like it today, and none twice. */
export function findRuled(
  remembered: readonly RuledResult[],
  results: readonly NamedResult[],
  index: NameIndex,
): Map<RuledResult, NamedResult> {
  const byEvent = groupBy(results, result => result.event.id);
  const byDate = groupBy(results, result => result.event.date);
  const byResemblance = new Map<number, [RuledResult, NamedResult][]>();
  for (const ruled of remembered) {
    for (const result of byEvent.get(ruled.eventId) ?? byDate.get(ruled.date) ?? []) {
      const score = resemblance(ruled, result, index);
      if (score > 0) addTo(byResemblance, score, [ruled, result]);
    }
  }
  const found = new Map<RuledResult, NamedResult>();
  const taken = new Set<NamedResult>();
  for (const [, pairs] of [...byResemblance].sort(([a], [b]) => b - a)) {
    for (const [ruled, result] of pairs) {
      if (found.has(ruled) || taken.has(result)) continue;
      found.set(ruled, result);
      taken.add(result);
    }
  }
  return found;
}

/** What the rulings say of one result. */
export interface RulingEffect {
  /** The latest merge or side of a split. Results that share one are one person's, whatever else. */
  boundBy: number;
  /** A split's ID for the results that left, and its negative for those that stayed. */
  sides: number[];
  /** By a merge's ID: 0 for the merged, and a number of their own for each bystander. */
  parties: Map<number, number>;
}

export interface RulingEffects {
  of: Map<NamedResult, RulingEffect>;
  /** For each merge, the signatures that it declared to be one person's. */
  merged: Set<number>[];
}

export function effectsOf(
  rulings: readonly Ruling[],
  results: readonly NamedResult[],
  index: NameIndex,
): RulingEffects {
  const effects: RulingEffects = { of: new Map(), merged: [] };
  for (const { id, decision } of [...rulings].sort((a, b) => a.id - b.id)) {
    if (decision.kind === 'hide') continue;
    const remembered = resultsNamedIn(decision);
    const partyOf = new Map(
      bystandersIn(decision).flatMap((own, at) => own.map(ruled => [ruled, at + 1] as const)),
    );
    const stayed = new Set(decision.kind === 'split' ? decision.others : []);
    if (decision.kind === 'merge')
      effects.merged.push(new Set(remembered.map(ruled => ruled.signatureId)));
    for (const [ruled, result] of findRuled(resultsUnder(decision), results, index)) {
      const effect: RulingEffect = effects.of.get(result) ?? {
        boundBy: 0,
        sides: [],
        parties: new Map(),
      };
      effects.of.set(result, effect);
      if (partyOf.size > 0) effect.parties.set(id, partyOf.get(ruled) ?? 0);
      if (!partyOf.has(ruled)) effect.boundBy = stayed.has(ruled) ? -id : id;
      if (decision.kind === 'split') effect.sides.push(effect.boundBy);
    }
  }
  // A split that applies to one result applies to all that are bound to it.
  for (const [boundBy, bound] of groupBy(effects.of.values(), effect => effect.boundBy)) {
    const sides = [...new Set(bound.flatMap(effect => effect.sides))];
    if (boundBy !== 0) for (const effect of bound) effect.sides = sides;
  }
  return effects;
}

/** The rulings that speak of each name's results. */
export function rulingsBySpelling(
  rulings: readonly Ruling[],
  index: NameIndex,
): Map<Spelling | undefined, Ruling[]> {
  const found = new Map<Spelling | undefined, Ruling[]>();
  for (const ruling of rulings) {
    const spellings = resultsUnder(ruling.decision).map(ruled =>
      index.spellingOf(ruled.signatureId),
    );
    for (const spelling of new Set(spellings)) addTo(found, spelling, ruling);
  }
  return found;
}
