/**
 * The model's constants. Paces are 100 × ln(PAX time), so a difference of 1 is about 1%, and
 * variances are in squares of that. docs/pace.md says how they were chosen.
 */
export const TUNING = {
  newcomer: { atClub: 11, atNational: 4, variance: 25 },
  /** A driver closes this share of the way to the limit, divided by one more than their events. */
  learning: { share: 0.15, limit: -3 },
  /** Skill drifts with the years, and with each event divided by the events before it. */
  drift: { perYear: 1, perEvent: 3 },
  /** What belongs to this car at this club lately. It fades, and starts again with either. */
  form: { variance: 2, years: 2, newClassCost: 0.7 },
  /** Slower drivers vary more: by this share for each point past the pivot. */
  spread: { perPoint: 0.05, pivot: 5, least: 0.7 },
  dayVariance: 1,
  /** Of the time lost to cones, the share that says nothing about the next event. */
  coneLuck: 0.75,
  /** A drive this many deviations slow counts for less, as does one twice as far the other way. */
  outlier: 2,
  heatVariance: 0.1,
  club: { variance: 6, perYear: 0.05 },
  class: { variance: 1, perYear: 0.025 },
} as const;

/** A pace with a wider uncertainty is provisional. */
export const WIDEST_SETTLED = 3;
