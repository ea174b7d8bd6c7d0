import { DRIVES_TO_SETTLE } from '@autocross/rules/pace';
import type { ArchivedEvent } from '../sport/event';
import type { Outlook } from './chance';
import * as paced from './event-paces';
import { Forecast } from './forecast';
import {
  CLUB,
  EVENT,
  EVENTS,
  NATIONAL,
  NATIONAL_EVENTS,
  ROW,
  WIDTH,
  YEAR,
  yearOf,
} from './knowledge';
import type { PaceReplay } from './replay';
import { hindsight, type Scale, type Scales, scalesOf } from './scales';
import { WIDEST_SETTLED } from './tuning';

export interface Pace {
  percent: number;
  plusMinus: number;
  provisional: boolean;
}

/** One event's drive. The figures are percentages off zero, like a pace. */
export interface Drive {
  driven: number;
  /** Null at a driver's first event. */
  expected: number | null;
  paceAfter: number;
  /** So much quicker than expected that it may be a mistake in the file. */
  doubted: boolean;
}

/** To a hundredth, which is how the API gives it and how places compare it. */
function percentOf(logged: number): number {
  return Math.round(Math.expm1(logged / 100) * 10_000) / 100 + 0;
}

/** Every driver's pace and every drive, as distances from zero. `today` is always an ISO date. */
export class Paces {
  private readonly scales: Scales;
  private readonly byEvent = new Map<ArchivedEvent, paced.EventPaces>();
  private readonly forecast = new Forecast();
  private day = { date: '', year: 0 };

  constructor(readonly replay: PaceReplay) {
    this.scales = scalesOf(replay);
    for (const paces of replay.events) this.byEvent.set(paces.event, paces);
  }

  /** The scale of the national pace ranking. */
  get mainScale(): Scale | undefined {
    return this.scales.main;
  }

  /** Undefined for a driver with no drive. A visit to an unlinked club loses nobody their scale. */
  scaleOf(driverId: number): Scale | undefined {
    if (!this.read(driverId, EVENTS)) return undefined;
    const club = this.hasNationalDrive(driverId) ? NATIONAL : this.read(driverId, CLUB);
    return this.scales.ofClubs[club];
  }

  scaleAt(event: ArchivedEvent): Scale | undefined {
    return this.scales.ofClubs[this.at(event)?.club ?? -1];
  }

  hasNationalDrive(driverId: number): boolean {
    return this.read(driverId, NATIONAL_EVENTS) > 0;
  }

  /** Null for a driver with no drive. It grows less certain with time away. */
  of(driverId: number, today: string, scale = this.scaleOf(driverId)): Pace | null {
    const events = this.read(driverId, EVENTS);
    if (!events || !scale) return null;
    const club = this.replay.knowledge.clubs[this.read(driverId, CLUB)]!;
    const clubVariance = scale.shared ? club.variance : 0;
    const plusMinus = percentOf(Math.sqrt(this.foretell(driverId, today).variance + clubVariance));
    const provisional = events < DRIVES_TO_SETTLE || plusMinus > WIDEST_SETTLED;
    return { percent: percentOf(this.latest(driverId, scale)), plusMinus, provisional };
  }

  outlookOf(driverId: number, today: string, scale: Scale): Outlook | null {
    if (!this.read(driverId, EVENTS)) return null;
    const { variance, dayVariance } = this.foretell(driverId, today);
    return { pace: this.latest(driverId, scale), variance: variance + dayVariance };
  }

  /** What an event said of its entrants, in the model's own numbers. Undefined if nothing. */
  at(event: ArchivedEvent): paced.EventPaces | undefined {
    return this.byEvent.get(event);
  }

  driveAt(
    event: ArchivedEvent,
    row: number,
    scale = this.scaleOf(event.driverIds[row]!),
  ): Drive | null {
    const paces = this.at(event);
    const at = row * paced.ROW_WIDTH;
    if (!paces || !scale || Number.isNaN(paces.rows[at + paced.DRIVE])) return null;
    const shift = this.shiftAt(paces, scale);
    const percent = (field: number): number => percentOf(paces.rows[at + field]! + shift);
    return {
      driven: percent(paced.DRIVE),
      expected: paces.marks[row]! & paced.NEWCOMER ? null : percent(paced.EXPECTED),
      paceAfter: percent(paced.PACE_AFTER),
      doubted: (paces.marks[row]! & paced.DOUBTED) !== 0,
    };
  }

  private read(driverId: number, field: number): number {
    return this.replay.knowledge.drivers[driverId * WIDTH + field] ?? 0;
  }

  private shiftAt(paces: paced.EventPaces, scale: Scale): number {
    return hindsight(paces, this.replay.knowledge.clubs) - scale.zeroIn(paces.year);
  }

  private latest(driverId: number, scale: Scale): number {
    const paces = this.replay.events[this.read(driverId, EVENT)]!;
    const at = this.read(driverId, ROW) * paced.ROW_WIDTH;
    return paces.rows[at + paced.PACE_AFTER]! + this.shiftAt(paces, scale);
  }

  private foretell(driverId: number, today: string): Forecast {
    if (this.day.date !== today) this.day = { date: today, year: yearOf(today) };
    const years = Math.max(0, this.day.year - this.read(driverId, YEAR));
    return this.forecast
      .ofDriver(this.replay.knowledge, driverId)
      .advance(this.read(driverId, EVENTS), years, true);
  }
}
