import { foldedWords } from '@autocross/rules/fold';

/** Case, accents and punctuation make no second club. */
export function clubKey(name: string): string {
  return foldedWords(name).join('');
}

/** Whether an operator for `club` may touch the event. With no club, they may touch every event. */
export function isWithin(club: string | null, { region }: { region: string }): boolean {
  return club === null || clubKey(region) === clubKey(club);
}
