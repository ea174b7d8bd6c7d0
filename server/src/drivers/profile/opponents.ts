import { z } from 'zod';
import type { Archive } from '../../archive/archive';
import { driverSummary, driverSummarySchema } from '../summary';
import { appearancesOf } from './appearances';
import { headToHeadOf, scorelineSchema } from './head-to-head';

const MOST_OPPONENTS = 10;

export const opponentSchema = z
  .object({
    driver: driverSummarySchema,
    classMeetings: z.int().describe('Events at which the two started in one class.'),
    overall: scorelineSchema,
    inClass: scorelineSchema,
  })
  .meta({ id: 'Opponent' });

type Opponent = z.infer<typeof opponentSchema>;

/** The drivers met in class most often, and among equals the most recently met. */
export function frequentOpponents(archive: Archive, driverId: number, today: string): Opponent[] {
  const appearances = appearancesOf(archive, driverId);
  const met = new Map<number, number>();
  for (const [event, entries] of [...appearances].reverse()) {
    const counting = archive.countingRows(event);
    const others = new Set<number>();
    for (const { start, end } of entries.map(entry => entry.class)) {
      for (let row = start; row < end; row++) {
        if (counting[row]) others.add(event.driverIds[row] ?? 0);
      }
    }
    for (const id of others) met.set(id, (met.get(id) ?? 0) + 1);
  }
  met.delete(0);
  met.delete(driverId);

  const opponents: Opponent[] = [];
  for (const [id, classMeetings] of [...met].sort((a, b) => b[1] - a[1])) {
    if (opponents.length === MOST_OPPONENTS) break;
    const driver = archive.driver(id);
    if (!driver || driver.hidden) continue;
    const { overall, inClass } = headToHeadOf(appearances, appearancesOf(archive, id));
    opponents.push({
      driver: driverSummary(archive, driver, today),
      classMeetings,
      overall,
      inClass,
    });
  }
  return opponents;
}
