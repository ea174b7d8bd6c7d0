import type { Career } from './career';
import { CLUE_KINDS, CLUE_WEIGHTS } from './clues';
import { addTo } from './collections';

export interface Joining {
  /** Whether the two could be joined on their evidence, objections aside. */
  eligible(a: Career, b: Career): boolean;
  opposed(a: Career, b: Career): boolean;
  pace(): Promise<void> | undefined;
}

/** Strong evidence is acted on first, so that weak evidence is weighed against whole careers. */
const BARS = [CLUE_WEIGHTS['member number'], CLUE_WEIGHTS.town, 20, CLUE_WEIGHTS.state];
/** How far one namesake's evidence must lead another's. A shared class alone decides nothing. */
const CLEAR_LEAD = CLUE_WEIGHTS.class + 1;
/** A clue that this many careers of one name share tells none of them apart. */
const MOST_SHARERS = 300;

function sharersOf(careers: readonly Career[]): Map<Career, Set<Career>> {
  const sharers = new Map(careers.map(career => [career, new Set<Career>()]));
  for (const kind of CLUE_KINDS) {
    if (kind === 'class' || kind === 'club and car') continue;
    const holders = new Map<string, Career[]>();
    for (const career of careers)
      for (const clue of career.clues[kind]) addTo(holders, clue, career);
    for (const group of holders.values()) {
      if (group.length > MOST_SHARERS) continue;
      for (const one of group) for (const other of group) sharers.get(one)?.add(other);
    }
  }
  return sharers;
}

/** Joins every pair whose evidence reaches the bar, unless a third career has as good a claim. */
async function joinAbove(bar: number, careers: Career[], joining: Joining): Promise<Career[]> {
  const sharers = sharersOf(careers);
  const places = new Map(careers.map((career, place) => [career, place]));
  const pairs: { one: Career; other: Career; weight: number }[] = [];
  for (const [one, others] of sharers) {
    for (const other of others) {
      if ((places.get(one) ?? 0) >= (places.get(other) ?? 0)) continue;
      const weight = one.evidenceWith(other);
      if (weight >= bar) pairs.push({ one, other, weight });
    }
    await joining.pace();
  }

  const canJoin = (a: Career, b: Career): boolean =>
    a !== b && joining.eligible(a, b) && !joining.opposed(a, b);
  const isContested = (career: Career, suitor: Career): boolean => {
    const toBeat = career.evidenceWith(suitor) - CLEAR_LEAD;
    return [...(sharers.get(career) ?? [])].some(
      ({ current: rival }) =>
        rival !== suitor &&
        career.evidenceWith(rival) > toBeat &&
        canJoin(career, rival) &&
        joining.opposed(suitor, rival),
    );
  };

  for (const pair of pairs.sort((a, b) => b.weight - a.weight)) {
    const [one, other] = [pair.one.current, pair.other.current];
    if (canJoin(one, other) && !isContested(one, other) && !isContested(other, one)) {
      one.absorb(other);
      for (const sharer of sharers.get(other) ?? []) sharers.get(one)?.add(sharer);
    }
    await joining.pace();
  }
  return careers.filter(career => career.current === career);
}

/** The outcome depends on the order of `careers`, so give them in one that imports cannot change. */
export async function joinCareers(careers: Career[], joining: Joining): Promise<Career[]> {
  let left = careers;
  for (const bar of BARS) {
    for (let before = Infinity; left.length > 1 && left.length < before;) {
      before = left.length;
      left = await joinAbove(bar, left, joining);
    }
  }
  return left;
}
