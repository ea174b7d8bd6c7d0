import { seasonOf } from '@autocross/rules/event';
import { groupBy } from '@autocross/rules/collections';
import { z } from 'zod';
import type { Entry } from '../../archive/archive';
import { tallyOf } from '../tally';

export const stintSchema = z
  .object({
    name: z.string(),
    events: z.int(),
    classWins: z.int(),
    trophies: z.int(),
    firstSeason: z.int(),
    lastSeason: z.int(),
  })
  .meta({ id: 'Stint' });

/** A career by class or by car: the most driven first, and among equals the latest. */
export function stintsOf(
  entries: readonly Entry[],
  nameOf: (entry: Entry) => string,
): z.infer<typeof stintSchema>[] {
  const named = entries.filter(entry => entry.counts && nameOf(entry) !== '');
  return [...groupBy(named, nameOf)]
    .map(([name, stint]) => {
      const { events, classWins, trophies } = tallyOf(stint);
      const seasons = stint.map(entry => seasonOf(entry.event.date));
      const [firstSeason, lastSeason] = [Math.min(...seasons), Math.max(...seasons)];
      return { name, events, classWins, trophies, firstSeason, lastSeason };
    })
    .sort((a, b) => b.events - a.events || b.lastSeason - a.lastSeason);
}
