import { toMs } from '@autocross/rules/time';
import { plainClassCode } from '../../../sport/class-codes';
import type { ParsedEntry } from '../../../sport/parsed-event';
import { quoted } from '../../../sport/printable';
import { FileRefusal } from '../../../sport/refusal';
import { LOWEST_FACTOR } from '../factor';
import type { AxrClass, AxrDocument, AxrDriver } from './document';

/** `paxNote` is free text, which may hold the car's class or a word such as "Provisional". */
const CAR_CLASS = /^[A-Z][A-Z\d-]{1,5}(?= |$)/;

/** The classes that the file says are scored on index, or null where it does not say. */
export function indexedClasses({ event, classes }: AxrDocument): Set<AxrClass> | null {
  if (event.isPaxed) return new Set(classes);
  if (!event.paxClasses) return null;
  return new Set(
    [...new Set(event.paxClasses)].map(key => {
      const named = classes.filter(({ shortName, name }) => (shortName ?? name) === key);
      if (named.length === 1) return named[0]!;
      throw new FileRefusal(
        `At event.paxClasses: ${quoted(key)} must name exactly one class, and names ${named.length}.`,
      );
    }),
  );
}

/** In such a class `totalTime` is the indexed score, and `bestTime` may be the time behind it. */
export function withIndexedScore(entry: ParsedEntry, driver: AxrDriver, code: string): ParsedEntry {
  const paxMs = entry.paxMs ?? (driver.totalTime ? entry.timeMs : null);
  const bestMs = typeof driver.bestTime === 'number' ? toMs(driver.bestTime) : null;
  // Over two courses the best time is one run, far below the score.
  const behindScore = (ms: number | null): boolean =>
    ms !== null && (paxMs === null || (ms > paxMs && ms * LOWEST_FACTOR < paxMs));
  const carClass = plainClassCode(CAR_CLASS.exec(driver.paxNote ?? '')?.[0] ?? code);
  return {
    ...entry,
    carClass: carClass === code ? null : carClass,
    timeMs:
      [entry.timeMs, entry.runs.length > 0 && paxMs === null ? null : bestMs].find(behindScore) ??
      null,
    paxMs,
  };
}
