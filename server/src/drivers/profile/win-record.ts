import { sumOf } from '@autocross/rules/collections';
import { z } from 'zod';
import { tallyOf } from '../tally';
import type { ClassFinish } from './class-finish';

export const winRecordSchema = z
  .object({
    unopposedWins: z.int(),
    contestedEvents: z.int().describe('Events at which somebody else started in the class.'),
    contestedWins: z.int(),
    opponentsFaced: z.int().describe('Class opponents, counted once for each meeting.'),
    opponentsBeaten: z.int(),
  })
  .meta({ id: 'WinRecord' });

export function winRecord(finishes: readonly ClassFinish[]): z.infer<typeof winRecordSchema> {
  const entries = finishes.map(finish => finish.entry);
  const contested = tallyOf(entries.filter(entry => entry.class.fieldSize > 1));
  return {
    unopposedWins: tallyOf(entries).classWins - contested.classWins,
    contestedEvents: contested.events,
    contestedWins: contested.classWins,
    opponentsFaced: sumOf(finishes, finish => finish.opponentsFaced),
    opponentsBeaten: sumOf(finishes, finish => finish.opponentsBeaten),
  };
}
