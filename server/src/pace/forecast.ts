import {
  COVARIANCE,
  EVENTS,
  FORM,
  FORM_VARIANCE,
  type Knowledge,
  CLUB,
  SKILL,
  SKILL_VARIANCE,
  WIDTH,
} from './knowledge';
import { TUNING } from './tuning';

/** What is expected of a driver before an event, apart from their class's offset. */
export class Forecast {
  /** With the club's offset in it. */
  skill = NaN;
  form = NaN;
  skillVariance = NaN;
  formVariance = NaN;
  covariance = NaN;
  /** What `advance` expected them to have learned. */
  gain = NaN;

  get mean(): number {
    return this.skill + this.form;
  }

  get variance(): number {
    return this.skillVariance + this.formVariance + 2 * this.covariance;
  }

  /** How far one day's drive strays from a pace that is known exactly. */
  get dayVariance(): number {
    return TUNING.dayVariance * spreadAt(this.mean);
  }

  ofNewcomer(isNational: boolean): this {
    const { atClub, atNational, variance } = TUNING.newcomer;
    this.skill = isNational ? atNational : atClub;
    this.skillVariance = variance;
    this.formVariance = TUNING.form.variance;
    this.form = this.covariance = this.gain = 0;
    return this;
  }

  /** A driver who has run before, as their latest event left them. */
  ofDriver({ drivers, clubs }: Knowledge, driverId: number): this {
    const at = driverId * WIDTH;
    this.skill = drivers[at + SKILL]! + clubs[drivers[at + CLUB]!]!.mean;
    this.form = drivers[at + FORM]!;
    this.skillVariance = drivers[at + SKILL_VARIANCE]!;
    this.formVariance = drivers[at + FORM_VARIANCE]!;
    this.covariance = drivers[at + COVARIANCE]!;
    return this;
  }

  /** Moves on to the driver's next event, which is `years` later. */
  advance(events: number, years: number, keepsForm: boolean): this {
    const { learning, drift, form } = TUNING;
    const spread = spreadAt(this.mean);
    const kept = keepsForm ? Math.exp(-years / form.years) : 0;
    this.gain = (learning.share * Math.max(0, this.mean - learning.limit)) / (events + 1);
    this.skill -= this.gain;
    this.skillVariance += spread * (drift.perYear * years + drift.perEvent / events);
    this.form *= kept;
    this.covariance *= kept;
    this.formVariance = kept ** 2 * this.formVariance + (1 - kept ** 2) * form.variance * spread;
    return this;
  }

  /** Shares a surprise between skill and form. `weight` is 1 ÷ its variance, or less if doubted. */
  learn(surprise: number, weight: number): void {
    const ofSkill = this.skillVariance + this.covariance;
    const ofForm = this.formVariance + this.covariance;
    this.skill += ofSkill * weight * surprise;
    this.form += ofForm * weight * surprise;
    this.skillVariance -= ofSkill * ofSkill * weight;
    this.formVariance -= ofForm * ofForm * weight;
    this.covariance -= ofSkill * ofForm * weight;
  }

  /** Keeps this as what is known of the driver, whose club must already be noted. */
  save({ drivers, clubs }: Knowledge, driverId: number): void {
    const at = driverId * WIDTH;
    drivers[at + SKILL] = this.skill - clubs[drivers[at + CLUB]!]!.mean;
    drivers[at + FORM] = this.form;
    drivers[at + SKILL_VARIANCE] = this.skillVariance;
    drivers[at + FORM_VARIANCE] = this.formVariance;
    drivers[at + COVARIANCE] = this.covariance;
    drivers[at + EVENTS]!++;
  }
}

/** What variances are multiplied by at a pace. */
function spreadAt(pace: number): number {
  const { perPoint, pivot, least } = TUNING.spread;
  return Math.max(least, 1 + (pace - pivot) * perPoint) ** 2;
}
