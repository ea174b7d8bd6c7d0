import { DRIVES_TO_SETTLE } from '@autocross/rules/pace';
import { countOne, sumOf } from '@autocross/rules/collections';
import { isNationalLevel } from '@autocross/rules/event';
import { median } from '../sport/median';
import type { LoadedEvent } from '../store/loaded-event';
import * as paced from './event-paces';
import { type Entrant, fitEvent, Group, LastingGroup, sayOf } from './fit-event';
import { Forecast } from './forecast';
import {
  CLASS,
  type Club,
  CLUB,
  EVENT,
  EVENTS,
  FOUNDER,
  type Knowledge,
  NATIONAL,
  NATIONAL_EVENTS,
  type Offset,
  ROW,
  WIDTH,
  YEAR,
  yearOf,
} from './knowledge';
import { TUNING } from './tuning';

/** In a smaller class, the winner may have had nobody to beat. */
const LEAST_CONTESTED_CLASS = 5;
const LADIES = /(?<=..)L$/;

const NOBODY = new LastingGroup({ number: -1, name: '', mean: 0, variance: 0, year: 0 });

class Start extends Forecast implements Entrant {
  row = 0;
  /** How many the driver has had before. */
  events = 0;
  /** 100 × ln(PAX time). */
  time = NaN;
  gap = NaN;
  paceVariance = NaN;
  strayVariance = NaN;
  surprise = NaN;
  weight = NaN;
  doubted = false;
  /** As `FOUNDER`, for a driver at their own club. */
  founder = NaN;
  club = NOBODY;
  heat: Group = NOBODY;
  class = NOBODY;
}

// Used again for every event: making two million of them takes longer than all the arithmetic.
const spareStarts: Start[] = [];

/** The groups of one event, by their offset. */
class Groups extends Map<Offset, LastingGroup> {
  of(offset: Offset): LastingGroup {
    let group = this.get(offset);
    if (!group) this.set(offset, (group = new LastingGroup(offset)));
    return group;
  }
}

/** Paces events in date order, moving `knowledge` on past each. */
export class EventPacer {
  /** By label. A ladies' class has the cars and the index of its open class. */
  private readonly openClasses = new Map<number, string>();

  constructor(
    private readonly knowledge: Knowledge,
    private readonly labels: readonly string[],
  ) {}

  pace(event: LoadedEvent, rows: readonly number[]): paced.EventPaces {
    const { knowledge } = this;
    const year = yearOf(event.date);
    const host = isNationalLevel(event.level)
      ? knowledge.clubs[NATIONAL]!
      : knowledge.clubIn(year, event.region);
    const result = blankPaces(event, year, host);
    const [clubs, classes] = [new Groups(), new Groups()];
    const heats: Group[] = [];
    // In a loop of their own, since the memory then fetches many drivers at once.
    const starts = rows.map((row, at) => {
      const start = (spareStarts[at] ??= new Start());
      start.row = row;
      start.events = knowledge.drivers[event.driverIds[row]! * WIDTH + EVENTS]! | 0;
      return start;
    });

    let [nextClass, classEnd] = [0, 0];
    let above: Start | undefined;
    for (const start of starts) {
      const { row } = start;
      if (row >= classEnd) heats.push(new Group());
      while (row >= classEnd) classEnd = event.lineup.classEnd[nextClass++]!;
      const label = event.lineup.carClass[row]!;
      start.heat = heats[heats.length - 1]!;
      start.class =
        above && event.lineup.carClass[above.row] === label
          ? above.class
          : classes.of(knowledge.classIn(year, this.openClass(label)));
      start.club = clubs.of(this.foretell(start, result, host));
      above = start;
    }

    holdFoundersLevel(starts);
    for (const start of starts) measure(start, result);

    const field = {
      entrants: starts,
      heats,
      clubs: [...clubs.values()],
      classes: [...classes.values()],
    };
    const course = fitEvent(field);
    moveClubs(field.clubs);
    for (const { offset, effect, weight } of field.classes) {
      offset.mean += effect;
      offset.variance = 1 / (1 / offset.variance + weight);
    }
    const newcomers = starts.filter(start => !start.events);
    for (const { row } of newcomers)
      knowledge.drivers[event.driverIds[row]! * WIDTH + FOUNDER] = newcomers.length / starts.length;
    for (const start of starts) this.learn(start, course, result);
    knowledge.events++;
    result.clubMean = host.mean;
    result.clubVariance = host.variance;
    result.winningDrive = winningDrive(result);
    return result;
  }

  private openClass(label: number): string {
    let code = this.openClasses.get(label);
    if (code === undefined)
      this.openClasses.set(label, (code = this.labels[label]!.replace(LADIES, '')));
    return code;
  }

  /** Sets what is expected of a start. Returns the club they came from. */
  private foretell(start: Start, { event, year, rows, marks }: paced.EventPaces, host: Club): Club {
    const { drivers, clubs, classes } = this.knowledge;
    const { row, events } = start;
    const driverId = event.driverIds[row]!;
    const [at, out] = [driverId * WIDTH, row * paced.ROW_WIDTH];
    const from = events ? clubs[drivers[at + CLUB]!]! : host;
    const carClass = start.class.offset;

    if (events) {
      const years = Math.fround(year) - drivers[at + YEAR]!;
      const lastClass = classes[drivers[at + CLASS]!]!;
      rows[out + paced.PACE_BEFORE] =
        start.ofDriver(this.knowledge, driverId).mean + lastClass.mean;
      start.advance(events, years, true);
      rows[out + paced.VARIANCE_BEFORE] = start.variance + start.dayVariance;
      if (lastClass !== carClass || from !== host)
        start.ofDriver(this.knowledge, driverId).advance(events, years, false);
      if (lastClass !== carClass) start.form += TUNING.form.newClassCost;
      if (events >= DRIVES_TO_SETTLE) marks[row] = paced.ESTABLISHED;
      if (host.number === NATIONAL && !drivers[at + NATIONAL_EVENTS])
        marks[row]! |= paced.FIRST_NATIONAL;
      if (from !== host) countOne(host.arrivals, from.number);
    } else {
      start.ofNewcomer(host.number === NATIONAL);
      marks[row] = paced.NEWCOMER;
    }
    start.founder =
      events && from === host && host.number !== NATIONAL ? drivers[at + FOUNDER]! : 0;
    return from;
  }

  private learn(
    start: Start,
    course: number,
    { event, year, club, rows, marks }: paced.EventPaces,
  ): void {
    const { drivers, events } = this.knowledge;
    const { row } = start;
    const driverId = event.driverIds[row]!;
    const [at, out] = [driverId * WIDTH, row * paced.ROW_WIDTH];
    start.skill += start.club.effect;
    start.learn(start.surprise, start.weight);
    drivers[at + CLUB] = club;
    drivers[at + CLASS] = start.class.offset.number;
    drivers[at + EVENT] = events;
    drivers[at + ROW] = row;
    drivers[at + YEAR] = year;
    if (club === NATIONAL) drivers[at + NATIONAL_EVENTS]!++;
    start.save(this.knowledge, driverId);
    rows[out + paced.DRIVE] = start.time - course - start.heat.effect;
    rows[out + paced.PACE_AFTER] = start.mean + start.class.offset.mean;
    if (start.doubted) marks[row]! |= paced.DOUBTED;
  }
}

/**
 * A field that all gains at once looks like an easier course, so nothing would correct the belief.
 * Those who were there when a club's records began may gain on each other, but not all together.
 */
function holdFoundersLevel(starts: readonly Start[]): void {
  const gains = new Group();
  for (const { gain, founder } of starts) gains.add(gain, founder);
  if (gains.weight > 0) for (const start of starts) start.skill += start.founder * gains.mean;
}

/** Sets what was driven against what was expected. */
function measure(start: Start, { event, rows }: paced.EventPaces): void {
  const { row } = start;
  const { paxMs, timeMs, coneFreeSavingMs } = event.lineup;
  const coneShare = coneFreeSavingMs[row]! > 0 ? coneFreeSavingMs[row]! / timeMs[row]! : 0;
  const expected = start.mean + start.class.offset.mean;
  rows[row * paced.ROW_WIDTH + paced.EXPECTED] = expected;
  start.time = 100 * Math.log(paxMs[row]!);
  start.gap = start.time - 100 * TUNING.coneLuck * coneShare - expected;
  start.paceVariance = start.variance;
  start.strayVariance = start.dayVariance;
}

function blankPaces(event: LoadedEvent, year: number, host: Club): paced.EventPaces {
  const size = event.driverIds.length;
  const numbers = size * paced.ROW_WIDTH;
  const buffer = new ArrayBuffer(numbers * Float32Array.BYTES_PER_ELEMENT + size);
  const rows = new Float32Array(buffer, 0, numbers).fill(NaN);
  const marks = new Uint8Array(buffer, rows.byteLength);
  const club = host.number;
  return { event, year, rows, marks, club, clubMean: NaN, clubVariance: NaN, winningDrive: NaN };
}

function moveClubs(clubs: readonly LastingGroup[]): void {
  const allSay = sumOf(clubs, sayOf);
  for (const club of clubs) {
    const [{ offset }, say] = [club, sayOf(club)];
    offset.mean += club.effect;
    // A club alone at its event learns nothing of where it stands.
    offset.variance -= offset.variance ** 2 * say * (1 - say / allSay);
  }
}

function winningDrive({ event, club, rows, marks }: paced.EventPaces): number {
  const bestOf = (start: number, end: number): number => {
    let best = Infinity;
    for (let row = start; row < end; row++) {
      const drive = rows[row * paced.ROW_WIDTH + paced.DRIVE]!;
      if (drive < best && !(marks[row]! & paced.DOUBTED)) best = drive;
    }
    return best;
  };
  const winners = (club === NATIONAL ? event.classes : [])
    .filter(({ code, indexed }) => !indexed && !LADIES.test(code))
    .filter(({ fieldSize }) => fieldSize >= LEAST_CONTESTED_CLASS)
    .map(({ start, end }) => bestOf(start, end))
    .filter(Number.isFinite);
  return winners.length > 0 ? median(winners) : bestOf(0, marks.length);
}
