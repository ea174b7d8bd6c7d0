import { LIMITS, refuseOver } from '../../../sport/limits';
import { printable } from '../../../sport/printable';
import { FileRefusal } from '../../../sport/refusal';

export function parseJson(source: string): unknown {
  refuseDeepOrWide(source);
  try {
    return JSON.parse(source);
  } catch (error) {
    throw new FileRefusal(`The file is not valid JSON: ${printable((error as Error).message)}.`);
  }
}

/** Above the values of the largest event allowed, and far below what would fill the memory. */
const MOST_VALUES = LIMITS.entries * 50;

function refuseDeepOrWide(source: string): void {
  /** For each list or object that is still open, the count of its parent's values. */
  const outer: number[] = [];
  let siblings = 0;
  let values = 0;
  let inString = false;
  for (let at = 0; at < source.length; at++) {
    const char = source[at];
    if (char === '\\') at++;
    else if (char === '"') inString = !inString;
    else if (inString) continue;
    else if (char === ']' || char === '}') siblings = outer.pop() ?? 0;
    else if (char === '[' || char === '{') {
      refuseOver(LIMITS.nesting, outer.push(siblings), 'levels of nesting');
      refuseOver(MOST_VALUES, ++values, 'values');
      siblings = 1;
    } else if (char === ',') {
      refuseOver(LIMITS.entries, ++siblings, 'values in one list');
      refuseOver(MOST_VALUES, ++values, 'values');
    }
  }
}
