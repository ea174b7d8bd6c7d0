import { TUNING } from './tuning';

/** How far everyone in a club, or in a class, is from where their own results put them. */
export interface Offset {
  /** Its place in its list. */
  number: number;
  name: string;
  mean: number;
  variance: number;
  /** When it was last seen. */
  year: number;
}

export interface Club extends Offset {
  /** How often a driver's next event was here, by the number of the club before. */
  arrivals: Map<number, number>;
}

/** National events are one club, which the others are measured from. */
export const NATIONAL = 0;

// A driver's numbers. Their pace is skill + form + their club's offset + their class's offset.
export const SKILL = 0;
export const FORM = 1;
export const SKILL_VARIANCE = 2;
export const FORM_VARIANCE = 3;
export const COVARIANCE = 4;
export const EVENTS = 5;
export const NATIONAL_EVENTS = 6;
/** These five are of the latest event. */
export const CLUB = 7;
export const CLASS = 8;
export const EVENT = 9;
export const ROW = 10;
export const YEAR = 11;
/** The share of newcomers at their first event. Where it is high, the records were new, not they. */
export const FOUNDER = 12;
export const WIDTH = 13;

const MS_A_YEAR = 365.25 * 24 * 60 * 60 * 1000;

/** An ISO date as years since 1970. */
export function yearOf(date: string): number {
  return Date.parse(date) / MS_A_YEAR;
}

/** Everything that the events so far say of drivers, clubs and classes. */
export class Knowledge {
  /** `WIDTH` numbers for each driver ID. */
  readonly drivers: Float32Array;
  readonly clubs: Club[];
  readonly classes: Offset[];
  /** How many events it rests on. */
  events: number;
  private readonly clubsByName: Map<string, Club>;
  private readonly classesByCode: Map<string, Offset>;

  constructor(lastDriverId: number, from?: Knowledge) {
    this.drivers = new Float32Array((lastDriverId + 1) * WIDTH);
    if (from) this.drivers.set(from.drivers);
    this.events = from?.events ?? 0;
    this.clubs = from?.clubs.map(club => ({ ...club, arrivals: new Map(club.arrivals) })) ?? [
      { number: NATIONAL, name: '', mean: 0, variance: 0, year: 0, arrivals: new Map() },
    ];
    this.classes = from?.classes.map(offset => ({ ...offset })) ?? [];
    this.clubsByName = new Map(this.clubs.slice(1).map(club => [club.name, club]));
    this.classesByCode = new Map(this.classes.map(offset => [offset.name, offset]));
  }

  /** The club as it stands in `year`, by when it is less well known than it was. */
  clubIn(year: number, name: string): Club {
    let club = this.clubsByName.get(name);
    if (!club) {
      const { variance } = TUNING.club;
      club = { number: this.clubs.length, name, mean: 0, variance, year, arrivals: new Map() };
      this.clubs.push(club);
      this.clubsByName.set(name, club);
    }
    return aged(club, year, TUNING.club);
  }

  classIn(year: number, code: string): Offset {
    let offset = this.classesByCode.get(code);
    if (!offset) {
      const { variance } = TUNING.class;
      offset = { number: this.classes.length, name: code, mean: 0, variance, year };
      this.classes.push(offset);
      this.classesByCode.set(code, offset);
    }
    return aged(offset, year, TUNING.class);
  }
}

function aged<T extends Offset>(
  offset: T,
  year: number,
  { variance, perYear }: { variance: number; perYear: number },
): T {
  offset.variance = Math.min(variance, offset.variance + perYear * (year - offset.year));
  offset.year = year;
  return offset;
}
