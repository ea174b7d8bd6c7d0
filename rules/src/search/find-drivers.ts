import { otherFormsOf } from '../nicknames';
import { COST, NO_MATCH } from './costs';
import { AS_DETAIL, Fitter } from './fit';
import { END } from './lists';
import { queryWords, type Reading, readingsOf } from './query';
import type { Roster } from './roster';
import { type Candidate, Shortlist } from './shortlist';
import { detailCostsOf, type Term, termOf } from './term';

const NO_DETAIL = -1;
/**
 * A search looks among the cheaper matches first, and goes on only if those do not settle the list.
 * One word is usually settled without slips, and any query without the very many unfinished ones.
 */
const BUDGETS = [COST.unfinishedSlip - 1, NO_MATCH];
const ONE_WORD_BUDGETS = [COST.slip - 1, ...BUDGETS];

/** Why a driver was found. */
export interface Match {
  /** The other spelling that matched, or null for the name itself. */
  spelling: string | null;
  /** The classes, regions and cars that words of the query were taken for. */
  details: string[];
  /** Folded beginnings of words, to be marked wherever the row shows them. */
  marks: string[];
}

export interface FindOptions {
  limit: number;
  /** Orders drivers who match equally well. */
  compareDrivers: (a: number, b: number) => number;
}

/** One reading of the query, tried against the roster. */
interface Attempt {
  terms: Term[];
  cost: number;
  /** For each term, by detail. All null in an attempt on names alone. */
  detailCosts: (Uint8Array | null)[];
}

interface Found extends Candidate {
  attempt: Attempt;
  spelling: string | null;
  places: number[];
}

export interface Findings {
  found: { driver: number; match: Match }[];
  /** More drivers match than the limit allows. */
  more: boolean;
}

/** The drivers that a query may mean, best match first. */
export function findDrivers(
  roster: Roster,
  query: string,
  { limit, compareDrivers }: FindOptions,
): Findings {
  const typed = queryWords(query);
  if (typed.length === 0) return { found: [], more: false };
  const { names, details } = roster.vocabulary;
  const terms = new Map<string, Term>();
  const term = (word: string, most: number): Term => {
    const known = terms.get(word);
    if (!known || known.most < most) terms.set(word, termOf(word, names, typed.length === 1, most));
    return terms.get(word)!;
  };
  const readings = readingsOf(typed, {
    isWord: letters => names.find(letters) >= 0 || otherFormsOf(letters).length > 0,
    canEnd: letters => names.hasCompletion(letters) || term(letters, NO_MATCH).reach > 0,
  });

  const shortlist = new Shortlist<Found>(limit + 1, compareDrivers);
  const tryReading = ({ words, cost }: Reading, withDetails: boolean, budget: number): void => {
    const most = Math.min(shortlist.ceiling, budget) - cost;
    if (most < 0 || (withDetails && (words.length === 1 || words.length > typed.length))) return;
    const detailCosts = words.map(word =>
      withDetails ? detailCostsOf(word, details, most) : null,
    );
    if (withDetails && !detailCosts.some(Boolean)) return;
    attemptOn(roster, { terms: words.map(word => term(word, most)), cost, detailCosts }, shortlist);
  };
  for (const budget of typed.length === 1 ? ONE_WORD_BUDGETS : BUDGETS) {
    // Names alone go first: once they fill the list, the dearer attempts end before they start.
    for (const reading of readings) tryReading(reading, false, budget);
    for (const reading of readings) tryReading(reading, true, budget);
    if (shortlist.ceiling <= budget) break;
  }
  const best = shortlist.best();
  return {
    found: best.slice(0, limit).map(one => ({ driver: one.driver, match: explain(roster, one) })),
    more: best.length > limit,
  };
}

/** The terms whose names cover every possible match: the rarest that must be in a name, or all. */
function leadingTerms({ terms, detailCosts }: Attempt): Term[] {
  const nameOnly = terms.filter((_, index) => !detailCosts[index]);
  if (nameOnly.length === 0) return terms;
  return [nameOnly.reduce((rarest, term) => (term.reach < rarest.reach ? term : rarest))];
}

function attemptOn(roster: Roster, attempt: Attempt, shortlist: Shortlist<Found>): void {
  const { bearers, vocabulary } = roster;
  const fitter = new Fitter(attempt.terms, vocabulary.names);
  const withDetails = attempt.detailCosts.some(Boolean);
  // Few names fit several words, so that is asked before who bears them.
  const isFullName = !withDetails && attempt.terms.length > 1;

  /** `least` is the cost of the one word that led to the name, which rules most drivers out. */
  function tryName(name: number, least: number): void {
    const most = shortlist.ceiling - attempt.cost;
    if (isFullName && fitter.fit(name, most) > most) return;
    for (let at = bearers.first(name); at !== END; at = bearers.after(at)) {
      const driver = bearers.valueAt(at) >> 1;
      const isOther = (bearers.valueAt(at) & 1) === 1;
      const fixed = attempt.cost + (isOther ? COST.otherSpelling : 0);
      if (!shortlist.admits(driver, fixed + least)) continue;
      if (withDetails && !priceDetails(roster, driver, attempt, fitter)) continue;
      const cost = fixed + fitter.fit(name, shortlist.ceiling - fixed);
      if (!shortlist.admits(driver, cost)) continue;
      const spelling = isOther ? vocabulary.names.texts[name]! : null;
      shortlist.add({ driver, cost, attempt, spelling, places: fitter.places.slice() });
    }
  }

  for (const { words, costs } of leadingTerms(attempt)) {
    for (const word of words) {
      if (attempt.cost + costs[word]! > shortlist.ceiling) continue;
      for (const name of vocabulary.names.textsWith[word]!) tryName(name, costs[word]!);
    }
  }
}

/** Tells the fitter what each term costs as one of this driver's details. False if none is one. */
function priceDetails(roster: Roster, driver: number, attempt: Attempt, fitter: Fitter): boolean {
  let any = false;
  for (let index = 0; index < attempt.terms.length; index++) {
    const costs = attempt.detailCosts[index];
    const detail = costs ? cheapestDetail(roster, driver, costs) : NO_DETAIL;
    fitter.detailCosts[index] = detail === NO_DETAIL ? NO_MATCH : costs![detail]!;
    any ||= detail !== NO_DETAIL;
  }
  return any;
}

function cheapestDetail({ details }: Roster, driver: number, costs: Uint8Array): number {
  let cheapest = NO_DETAIL;
  let least = NO_MATCH;
  for (let at = details.first(driver); at !== END; at = details.after(at)) {
    const detail = details.valueAt(at);
    if (costs[detail]! >= least) continue;
    cheapest = detail;
    least = costs[detail]!;
  }
  return cheapest;
}

function explain(roster: Roster, { driver, attempt, spelling, places }: Found): Match {
  const { names, details } = roster.vocabulary;
  const match: Match = { spelling, details: [], marks: [] };
  attempt.terms.forEach(({ typed, costs }, index) => {
    if (places[index] === AS_DETAIL) {
      const detail = details.texts[cheapestDetail(roster, driver, attempt.detailCosts[index]!)]!;
      if (!match.details.includes(detail)) match.details.push(detail);
      match.marks.push(typed);
    } else {
      const word = names.wordsInOrder[places[index]!]!;
      const begun = costs[word] === COST.unfinished || costs[word] === COST.unfinishedSlip;
      match.marks.push(names.words[word]!.slice(0, begun ? typed.length : undefined));
    }
  });
  return match;
}
