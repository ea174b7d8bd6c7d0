import { MIN_RAW_MS } from '@autocross/rules/time';
import { isNationalClass } from '../../../sport/class-codes';
import { readRun, runStatusOf } from '../run-text';

// What a cell looks like, whatever its column is called.

type Shape = (text: string) => boolean;

export const PLACE = /^(t?) ?(\d+)(?:st|nd|rd|th|[.,]0*)? ?(t?)m?$/i;
export const TIME_ONLY = /^(to|t\/o|(time[ds]?[ -]?only|fun runs?|exhibition)\b.*)$/i;
export const YES = /^(t|x|y|yes|true|-?1|\*|✓|trophy|dsq|dq)$/i;
export const OPEN = /^(open|none|regular|standard)( class(es)?)?$/i;

/** Whether at least that share of the cells have the shape. False of no cells. */
export function mostly(cells: readonly string[], shape: Shape, share = 0.5): boolean {
  return cells.length > 0 && cells.filter(shape).length >= cells.length * share;
}

/** With decimals, so that no count, year or price is taken for one. */
export const isTime: Shape = text =>
  /^[[(]?(\d+:)*\d{2,3}[.,](?!00?\b)\d+(?![\d./-]*[/.-]\d\d)/.test(text);

/** Anything that a column of times may hold. */
export const fitsTimes: Shape = text => {
  const run = readRun(text, 1);
  return !run || (run.rawMs === null ? !run.oddMark : run.rawMs >= MIN_RAW_MS);
};

/** The number in `2`, `+2`, `-2` or `(2)`. */
export function countIn(text: string): number | null {
  const [, count] = /^[(+-]?(\d{1,2})(?:[.,]0+)?\)?$/.exec(text) ?? [];
  return count ? Number(count) : null;
}

export const isPenalty: Shape = text => countIn(text) !== null || runStatusOf(text) !== null;

/** A national class, alone or after its group as in `P-STS`. */
export const isClass: Shape = text =>
  isNationalClass(text) || isNationalClass(text.replace(/^\w+-/, ''));

export const isGroupWord: Shape = text =>
  /^([lnpxz]|nov|novice|pro|pax|index|ladies|open|masters?|rookie)( class)?$/i.test(text) ||
  TIME_ONLY.test(text);

/** A car as it is marked on its doors: `12 AS`, `12AS` or `AS 12`. */
export function classAndNumberIn(text: string): { code: string; number: string } | null {
  const [, before, code = '', after] =
    /^(?:#?(\d{1,4})[ /]?)?([a-z-]+)(?: #?(\d{1,4}))?$/i.exec(text) ?? [];
  const number = before ?? after;
  return number && isNationalClass(code) ? { code, number } : null;
}
