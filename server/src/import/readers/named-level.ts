import type { EventLevel } from '@autocross/rules/event';

const LEVELS: readonly (readonly [RegExp, EventLevel])[] = [
  [/\bpro ?solo\b/i, 'prosolo'],
  [/\b(national|champ|championship|match) tour\b/i, 'national-tour'],
  [/\bsolo national(s| championships?)\b(?!.*(warm|test|practice))/i, 'national-championship'],
];

/** The level that the name of one of the SCCA's national events shows. */
export function levelNamedIn(name: string): EventLevel | null {
  return LEVELS.find(([pattern]) => pattern.test(name))?.[1] ?? null;
}
