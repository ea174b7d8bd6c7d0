import type { ArchivedEvent } from '../sport/event';
import { perArchive } from './per-archive';

const wordsOf = (name: string): string[] => name.match(/\p{L}+/gu) ?? [];

/** "Lakeside Region SCCA" and "LR-SCCA" both give "LRSCCA". */
function initialsOf(name: string): string {
  return wordsOf(name)
    .map(word => (word === word.toUpperCase() ? word : word[0]!.toUpperCase()))
    .join('');
}

function driversAt(events: readonly ArchivedEvent[], club: string): Set<number> {
  const held = events.filter(({ region }) => region === club);
  return new Set(held.flatMap(({ driverIds }) => [...driverIds]));
}

/** The full name of each club that also prints its initials. Clubs share initials, so most of its drivers must match too. */
export const fullClubNames = perArchive(({ events }) => {
  const clubs = [...new Set(events.map(({ region }) => region))].filter(Boolean);
  const fullNames = new Map<string, string>();
  const spelledOut = clubs.filter(club => club !== club.toUpperCase());
  for (const short of clubs.filter(club => club === club.toUpperCase())) {
    const full = spelledOut.find(club => {
      if (initialsOf(club) !== initialsOf(short)) return false;
      const [ours, theirs] = [driversAt(events, short), driversAt(events, club)];
      return [...ours].filter(id => theirs.has(id)).length * 2 > ours.size;
    });
    if (full) fullNames.set(short, full);
  }
  return fullNames;
});
