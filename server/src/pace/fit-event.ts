import { median } from '../sport/median';
import type { Offset } from './knowledge';
import { TUNING } from './tuning';

/** Entrants who share an unknown: the club they came from, their heat, or their car's class. */
export class Group {
  /** How much slower than expected the event says that they all are. */
  effect = 0;
  weight = 0;
  private sum = 0;

  add(surprise: number, weight: number): void {
    this.sum += surprise * weight;
    this.weight += weight;
  }

  clear(): void {
    this.sum = this.weight = 0;
  }

  get mean(): number {
    return this.sum / this.weight;
  }

  /** Believes its members as far as their numbers outweigh how small such effects tend to be. */
  settle(variance: number): void {
    this.effect = this.sum / (this.weight + 1 / variance);
  }
}

/** A group whose effect lasts beyond the event. */
export class LastingGroup extends Group {
  constructor(readonly offset: Offset) {
    super();
  }
}

export interface Entrant {
  /** What they drove less what was expected, with the course still in it. */
  gap: number;
  /** How unsure their pace is, and how far one day strays from it. */
  paceVariance: number;
  strayVariance: number;
  club: LastingGroup;
  heat: Group;
  class: LastingGroup;
  /** The fit sets these two: what no group explains, and how much it counts. */
  surprise: number;
  weight: number;
  /** Far quicker than anything known of them. */
  doubted: boolean;
}

export interface Field {
  entrants: readonly Entrant[];
  clubs: readonly LastingGroup[];
  heats: readonly Group[];
  classes: readonly LastingGroup[];
}

const ROUNDS = 2;
/** An event starts as if it had this many ordinary entrants, and this many ordinary heats. */
const USUAL_ENTRANTS = 10;
const USUAL_HEATS = 2;
/** Squared deviations are capped, so that one spin does not make a day look wild. */
const MOST_SQUARED = 4;
const USUAL_SQUARED = 0.7;

/** Splits each entrant's gap into course, club, heat, class and their own. Returns the course. */
export function fitEvent(field: Field): number {
  const { entrants } = field;
  let course = median(entrants.map(entrant => entrant.gap));
  let wildness = 1;
  let heatVariance: number = TUNING.heatVariance;
  findSurprises(entrants, course, wildness);
  weigh(entrants, wildness);
  for (let round = 0; round < ROUNDS; round++) {
    course = fitClubs(field);
    heatVariance = fitHeats(field, course, heatVariance);
    fitClasses(field, course, heatVariance);
    wildness = Math.max(1, wildness * findSurprises(entrants, course, wildness));
    weigh(entrants, wildness);
  }
  return course;
}

/** Returns how much larger they are than `wildness` allows for, as on a drying course. */
function findSurprises(entrants: readonly Entrant[], course: number, wildness: number): number {
  let squares = 0;
  for (const entrant of entrants) {
    const { gap, club, heat, paceVariance, strayVariance } = entrant;
    const surprise = gap - course - club.effect - heat.effect - entrant.class.effect;
    entrant.surprise = surprise;
    squares += Math.min(MOST_SQUARED, surprise ** 2 / (paceVariance + strayVariance * wildness));
  }
  return (squares / USUAL_SQUARED + USUAL_ENTRANTS) / (entrants.length + USUAL_ENTRANTS);
}

function weigh(entrants: readonly Entrant[], wildness: number): void {
  for (const entrant of entrants) {
    const { surprise } = entrant;
    const variance = entrant.paceVariance + entrant.strayVariance * wildness;
    const limit = (surprise > 0 ? 1 : 2) * TUNING.outlier * Math.sqrt(variance);
    entrant.weight = Math.min(1, limit / Math.abs(surprise)) / variance;
    entrant.doubted = surprise < -limit;
  }
}

/** How much a club's entrants say of the course: little, however many, if it is itself unplaced. */
export function sayOf(club: LastingGroup): number {
  return 1 / (club.offset.variance + 1 / club.weight);
}

/** Travellers carry the scale: a club whose drivers beat their forecasts moves as a whole. */
function fitClubs({ entrants, clubs }: Field): number {
  for (const club of clubs) club.clear();
  for (const entrant of entrants)
    entrant.club.add(entrant.gap - entrant.heat.effect - entrant.class.effect, entrant.weight);
  const everyone = new Group();
  for (const club of clubs) everyone.add(club.mean, sayOf(club));
  const course = everyone.mean;
  for (const club of clubs) club.effect = club.offset.variance * sayOf(club) * (club.mean - course);
  return course;
}

/** Returns how far heats differ at this event, which is a long way if it rained on some. */
function fitHeats({ entrants, heats }: Field, course: number, assumed: number): number {
  for (const heat of heats) heat.clear();
  for (const entrant of entrants) {
    const { gap, club, heat, weight } = entrant;
    heat.add(gap - course - club.effect - entrant.class.effect, weight);
  }
  const squares = new Group();
  squares.add(TUNING.heatVariance, USUAL_HEATS);
  for (const { mean, weight } of heats)
    squares.add(mean ** 2 - 1 / weight, (assumed / (assumed + 1 / weight)) ** 2);
  const variance = Math.max(TUNING.heatVariance, squares.mean);
  for (const heat of heats) heat.settle(variance);
  return variance;
}

function fitClasses({ entrants, classes }: Field, course: number, heatVariance: number): void {
  for (const group of classes) group.clear();
  for (const entrant of entrants) {
    const { gap, club, heat, weight } = entrant;
    // A class that ran together shared its weather, so its members count as fewer.
    entrant.class.add(gap - course - club.effect, weight / (1 + heatVariance * heat.weight));
  }
  for (const group of classes) group.settle(group.offset.variance);
}
