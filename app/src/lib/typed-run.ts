import { parseDecimal } from '@autocross/rules/decimal';
import {
  isConeCount,
  isRawTime,
  MAX_CONES,
  MAX_RAW_MS,
  MIN_RAW_MS,
  parseTime,
  toSeconds,
} from '@autocross/rules/time';
import { i18n } from './i18n';

/** Null for text that is no time, or is outside a run's limits. */
export function typedRawMs(text: string): number | null {
  const ms = parseTime(text);
  return ms !== null && isRawTime(ms) ? ms : null;
}

/** An empty field is a clean run. */
export function typedCones(text: string): number | null {
  const cones = text.trim() === '' ? 0 : parseDecimal(text);
  return cones !== null && isConeCount(cones) ? cones : null;
}

export function rawTimeLimits(): string {
  return i18n.t('tools.badTime', { min: toSeconds(MIN_RAW_MS), max: toSeconds(MAX_RAW_MS) });
}

export function coneLimits(): string {
  return i18n.t('tools.badCones', { max: MAX_CONES });
}

/** Errors show as one types, after a pause, since 5 is on the way to 50. */
export const CHECK_WHILE_TYPING = { mode: 'onChange', delayError: 700 } as const;
