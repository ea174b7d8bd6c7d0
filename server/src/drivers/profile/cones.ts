import { sumOf } from '@autocross/rules/collections';
import { z } from 'zod';
import type { Entry } from '../../archive/archive';
import { tallyOf } from '../tally';
import type { HistoryRow } from './history';

export const coneRecordSchema = z
  .object({
    events: z.int().describe('Those whose runs are known.'),
    runs: z.int().describe('Timed runs and DNFs.'),
    cleanRuns: z.int(),
    cones: z.int(),
    winsLost: z.int(),
    trophiesLost: z.int(),
  })
  .meta({ id: 'ConeRecord' });

/** Null when no file gave the driver's runs. */
export function coneRecord(
  entries: readonly Entry[],
  history: readonly HistoryRow[],
): z.infer<typeof coneRecordSchema> | null {
  const known = entries.filter(entry => entry.counts && entry.runTally);
  if (known.length === 0) return null;
  const total = (figure: 'runs' | 'cleanRuns' | 'cones'): number =>
    sumOf(known, entry => entry.runTally?.[figure] ?? 0);
  return {
    events: tallyOf(known).events,
    runs: total('runs'),
    cleanRuns: total('cleanRuns'),
    cones: total('cones'),
    winsLost: history.filter(row => row.conesCostWin).length,
    trophiesLost: history.filter(row => row.conesCostTrophy).length,
  };
}
