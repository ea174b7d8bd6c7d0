export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** The ISO date in UTC, so that every process on one database agrees on it. */
export function todayOn(clock: Clock): string {
  return clock.now().toISOString().slice(0, 10);
}
