import { seasonOf } from '@autocross/rules/event';
import { foldedWords } from '@autocross/rules/fold';
import { groupBy } from '@autocross/rules/group-by';
import { z } from 'zod';
import type { Entry } from '../../archive/archive';
import { tallyOf } from '../career';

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

/** Gives "2016 MAZDA MX5" and "2016 Mazda MX-5" one spelling, the latest. */
export function withCarsSpeltAlike(entries: readonly Entry[]): Entry[] {
  const latest = new Map<string, string>();
  const spelling = new Map<string, string>();
  for (const car of new Set(entries.map(entry => entry.car).reverse())) {
    const key = foldedWords(car).join('');
    if (!latest.has(key)) latest.set(key, key === '' ? '' : car);
    spelling.set(car, latest.get(key) ?? car);
  }
  return entries.map(entry => {
    const car = spelling.get(entry.car) ?? entry.car;
    return car === entry.car ? entry : { ...entry, car };
  });
}
