/** The limits of a single run. A total over several courses can be longer. */
export const MIN_RAW_MS = 10_000;
export const MAX_RAW_MS = 600_000;
export const MAX_CONES = 50;

export function isRawTime(ms: number): boolean {
  return ms >= MIN_RAW_MS && ms <= MAX_RAW_MS;
}

export function isConeCount(cones: number): boolean {
  return Number.isInteger(cones) && cones >= 0 && cones <= MAX_CONES;
}

const TIME = /^(?:(\d{1,3}):([0-5]\d)|(\d{0,6}))(?:[.,](\d*))?$/;

/**
 * Milliseconds from `50`, `50.1`, `50,123` or `1:02.345`, and null from anything else. Further
 * decimals round half up. The limits are the caller's to check.
 */
export function parseTime(text: string): number | null {
  const match = TIME.exec(text.trim());
  if (!match) return null;
  const [, minutes, clockSeconds, plainSeconds, decimals = ''] = match;
  if (!minutes && !plainSeconds && !decimals) return null;
  const seconds = minutes ? Number(minutes) * 60 + Number(clockSeconds) : Number(plainSeconds);
  const tenthsOfMs = Number(decimals.slice(0, 4).padEnd(4, '0'));
  return seconds * 1000 + Math.round(tenthsOfMs / 10);
}

/** 62345 is "62.345": autocross times are read in seconds, however long. */
export function formatTime(ms: number): string {
  return toSeconds(ms).toFixed(3);
}

export function toSeconds(ms: number): number;
export function toSeconds(ms: number | null): number | null;
export function toSeconds(ms: number | null): number | null {
  return ms === null ? null : ms / 1000;
}

export function toMs(seconds: number): number;
export function toMs(seconds: number | null): number | null;
export function toMs(seconds: number | null): number | null {
  // Through whole microseconds, because 64.0005 × 1000 falls just short of 64000.5.
  return seconds === null ? null : Math.round(Math.round(seconds * 1e6) / 1000);
}
