import { foldedWords } from '@autocross/rules/fold';
import type { EventDetails } from '../../sport/event';
import type { EventRecord } from '../../store/event-record';
import { nameInFileName } from '../file-name';

/** An event's details, with what its file itself said. */
export type Title = Omit<EventRecord, 'id' | 'edition' | 'given'>;

export function sameWords(a: string | null, b: string | null): boolean {
  return a !== null && b !== null && foldedWords(a).join('') === foldedWords(b).join('');
}

export function sameDetails(a: EventDetails, b: EventDetails): boolean {
  return (
    (['name', 'locationName', 'region'] as const).every(key => sameWords(a[key], b[key])) &&
    (['date', 'endDate', 'level', 'rated', 'status'] as const).every(key => a[key] === b[key])
  );
}

export function sameDay(a: Title, b: Title): boolean {
  return (
    (a.date <= b.endDate && b.date <= a.endDate) ||
    (!!a.sourceDate && a.sourceDate === b.sourceDate)
  );
}

/** A name that the operator gives to the arriving file, `a`, sets it apart whatever its title. */
export function sameName(a: Title, b: Title): boolean {
  const named = a.sourceName !== null && a.name !== a.sourceName;
  return sameWords(a.name, b.name) || (!named && sameWords(a.sourceName, b.sourceName));
}

export function otherClub(a: EventDetails, b: EventDetails): boolean {
  return !!a.region && !!b.region && !sameWords(a.region, b.region);
}

export function isNamesake(a: Title, b: Title): boolean {
  return sameDay(a, b) && sameName(a, b) && !otherClub(a, b);
}

/** Whether the file or the operator named it. A file's own name says little: files get renamed. */
function isTitled({ name, sourceName, sourceFile }: Title): boolean {
  return sourceName !== null || name !== nameInFileName(sourceFile);
}

export function otherTitle(a: Title, b: Title): boolean {
  return isTitled(a) && isTitled(b) && !sameName(a, b);
}

/** "Points 9" and "Points 10". */
export function otherRound(a: Title, b: Title): boolean {
  return otherTitle(a, b) && sameWords(a.name.replace(/\d/g, ''), b.name.replace(/\d/g, ''));
}
