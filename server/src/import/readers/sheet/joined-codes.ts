import { countOne } from '@autocross/rules/collections';
import { isNationalClass } from '../../../sport/class-codes';

const LONGEST_PREFIX = 5;
const USUAL_PREFIX = /^(N|NOV|P|PRO|X|Z|L)$/;

export interface JoinedCode {
  prefix: string;
  own: string;
  /** With no times to go on, whether the file's other codes make this a group. */
  likely: boolean;
}

/** Of a file's bare codes, those that could be a group and a class: NSTH is N and STH. */
export function joinedCodes(codes: ReadonlySet<string>): Map<string, JoinedCode> {
  const local = [...codes].filter(code => !isNationalClass(code));
  const prefixesOf = (code: string): string[] =>
    Array.from({ length: Math.min(LONGEST_PREFIX, code.length - 1) }, (_, at) =>
      code.slice(0, at + 1),
    );
  const classesAfter = new Map<string, number>();
  for (const code of local) {
    for (const prefix of prefixesOf(code).filter(({ length }) =>
      isNationalClass(code.slice(length)),
    )) {
      countOne(classesAfter, prefix);
    }
  }
  const support = (prefix: string): number => classesAfter.get(prefix) ?? 0;
  // A club with classes of its own may have an NAS that is not Novice A Street.
  const usesNationalClasses = local.length < codes.size;

  const joined = new Map<string, JoinedCode>();
  for (const code of local) {
    const [prefix] = prefixesOf(code)
      .filter(start => {
        const own = code.slice(start.length);
        return isNationalClass(own) || (support(start) > 1 && (start.length > 1 || codes.has(own)));
      })
      .sort((a, b) => support(b) - support(a));
    if (!prefix) continue;
    const likely =
      support(prefix) > (usesNationalClasses ? (USUAL_PREFIX.test(prefix) ? 0 : 1) : 2);
    joined.set(code, { prefix, own: code.slice(prefix.length), likely });
  }
  return joined;
}
