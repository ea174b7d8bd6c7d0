import { type EventLevel, isNationalLevel } from '@autocross/rules/event';
import { foldedWords } from '@autocross/rules/fold';

/** Case, accents and punctuation make no second club. */
export function clubKey(name: string): string {
  return foldedWords(name).join('');
}

/** Whether an operator for `club` may touch the event. With no club, they may touch every event. */
export function isWithin(club: string | null, { region }: { region: string }): boolean {
  return club === null || clubKey(region) === clubKey(club);
}

export const NATIONAL_IS_OWNERS = 'Only the owner can give an event a national level.';

/** National events give titles and set the scale of pace, so they reach far beyond one club. */
export function becomesNational(
  level: EventLevel | undefined,
  was: EventLevel | undefined,
): boolean {
  return level !== undefined && level !== was && isNationalLevel(level);
}
