import { EVENT_LEVELS } from '@autocross/rules/event';
import { placeTaken } from '@autocross/rules/finish';
import { z } from 'zod';
import { byPlace } from './appearances';
import type { HistoryRow } from './history';

export const trophyShelfSchema = z
  .object({
    level: z.enum(EVENT_LEVELS),
    wins: z.int().describe('How many of the trophies are for first place.'),
    resultIds: z.array(z.string()).describe('The best place first, then the newest.'),
  })
  .meta({ id: 'TrophyShelf' });

/** A shelf for each level that has a trophy, national championships first. */
export function trophyCase(history: readonly HistoryRow[]): z.infer<typeof trophyShelfSchema>[] {
  const trophies = history
    .filter(row => row.trophy)
    .sort((a, b) => byPlace(placeTaken(a), placeTaken(b)));
  return EVENT_LEVELS.toReversed().flatMap(level => {
    const shelf = trophies.filter(row => row.level === level);
    if (shelf.length === 0) return [];
    return {
      level,
      wins: shelf.filter(row => row.win).length,
      resultIds: shelf.map(row => row.id),
    };
  });
}
