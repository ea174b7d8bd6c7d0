import { sumOf } from '../collections';
import { otherFormsOf } from '../nicknames';
import { COST, NO_MATCH } from './costs';
import { AS_DETAIL, Fitter } from './fit';
import { END } from './lists';
import type { NameGrid } from './name-grid';
import { queryWords, type Reading, readingsOf } from './query';
import type { Roster } from './roster';
import { type Candidate, Shortlist } from './shortlist';
import { detailCostsOf, type Term } from './term';

const NO_DETAIL = -1;
/**
 * A search looks among the cheaper matches first, and goes on only if those do not settle the list.
 * One word is usually settled without slips, and any query without the very many unfinished ones.
 */
const BUDGETS = [COST.unfinishedSlip - 1, NO_MATCH];
const ONE_WORD_BUDGETS = [COST.loneEnding - 1, ...BUDGETS];

/** Why a driver was found. */
export interface Match {
  /** The other spelling that matched, or null for the name itself. */
  spelling: string | null;
  /** The classes, regions and cars that words of the query were taken for. */
  details: string[];
  /** Folded beginnings of words, to be marked wherever the row shows them. */
  marks: string[];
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
export function findDrivers(grid: NameGrid, query: string, limit: number): Findings {
  const { roster } = grid;
  const typed = queryWords(query);
  if (typed.length === 0) return { found: [], more: false };
  const { names, details } = roster.vocabulary;
  const terms = new Map<string, Term>();
  const term = (word: string, most: number): Term => {
    const known = terms.get(word);
    if (!known || known.most < most) terms.set(word, grid.terms.of(word, typed.length === 1, most));
    return terms.get(word)!;
  };
  const readings = readingsOf(typed, {
    isWord: letters => names.find(letters) >= 0 || otherFormsOf(letters).length > 0,
    canEnd: letters => names.hasCompletion(letters) || term(letters, NO_MATCH).words.length > 0,
  });

  const shortlist = new Shortlist<Found>(limit + 1);
  const tryReading = ({ words, cost }: Reading, withDetails: boolean, budget: number): void => {
    const most = Math.min(shortlist.ceiling, budget) - cost;
    if (most < 0 || (withDetails && (words.length === 1 || words.length > typed.length))) return;
    const detailCosts = words.map(word =>
      withDetails ? detailCostsOf(word, details, most) : null,
    );
    if (withDetails && !detailCosts.some(Boolean)) return;
    attemptOn(grid, { terms: words.map(word => term(word, most)), cost, detailCosts }, shortlist);
  };
  for (const budget of typed.length === 1 ? ONE_WORD_BUDGETS : BUDGETS) {
    // Names alone go first: once they fill the list, the dearer attempts end before they start.
    for (const reading of readings) tryReading(reading, false, budget);
    for (const reading of readings) if (!reading.namesOnly) tryReading(reading, true, budget);
    if (shortlist.ceiling <= budget) break;
  }
  const best = shortlist.best();
  return {
    found: best.slice(0, limit).map(one => ({ driver: one.driver, match: explain(roster, one) })),
    more: best.length > limit,
  };
}

/** The terms whose names cover every possible match: the rarest that must be in a name, or all. */
function leadingTerms(grid: NameGrid, { terms, detailCosts }: Attempt): Term[] {
  const nameOnly = terms.filter((_, index) => !detailCosts[index]);
  if (nameOnly.length === 0 || terms.length === 1) return terms;
  const reaches = nameOnly.map(({ words }) =>
    sumOf(words, word => grid.firstSlot(word + 1) - grid.firstSlot(word)),
  );
  return [nameOnly[reaches.indexOf(Math.min(...reaches))]!];
}

function attemptOn(grid: NameGrid, attempt: Attempt, shortlist: Shortlist<Found>): void {
  const { names } = grid.roster.vocabulary;
  const fitter = new Fitter(attempt.terms, names);
  const withDetails = attempt.detailCosts.some(Boolean);

  function trySlot(slot: number): void {
    const driver = grid.driverAt(slot);
    if (withDetails && !priceDetails(grid.roster, driver, attempt, fitter)) return;
    const isOther = grid.isOtherSpellingAt(slot);
    const fixed = attempt.cost + (isOther ? COST.otherSpelling : 0);
    const cost = fixed + fitter.fit(grid.nameAt(slot), shortlist.ceiling - fixed);
    const seat = grid.seatAt(slot);
    if (!shortlist.admits(seat, cost)) return;
    const spelling = isOther ? names.texts[grid.nameAt(slot)]! : null;
    shortlist.add({ driver, seat, cost, attempt, spelling, places: fitter.places.slice() });
  }

  for (const { words, costs } of leadingTerms(grid, attempt)) {
    for (const word of words) {
      // No match through this word can cost less, so once one driver is out, so are the rest.
      const least = attempt.cost + costs[word]!;
      const end = grid.firstSlot(word + 1);
      for (let slot = grid.firstSlot(word); slot < end; slot++) {
        if (!shortlist.admits(grid.seatAt(slot), least)) break;
        trySlot(slot);
      }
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
