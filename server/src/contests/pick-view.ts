import { winsClass } from '@autocross/rules/finish';
import { z } from 'zod';
import type { Entry } from '../archive/archive';
import { perArchive } from '../archive/per-archive';
import { entryWithId, formatResultId } from '../archive/result-id';
import type { picks } from '../db/schema/picks';
import type { Contest } from './contest';

export const namedDriver = { driverId: z.string(), name: z.string() };

export const pickSchema = z.object({
  ...namedDriver,
  classCode: z.string(),
  state: z.enum(['entered', 'first', 'moved', 'withdrew']).describe('`first` earns the point.'),
});

export type PickView = z.infer<typeof pickSchema>;

export function named({ archive }: Contest, id: number): { driverId: string; name: string } {
  const found = archive.driver(id);
  return { driverId: String(found?.id ?? id), name: found?.name ?? '' };
}

export type Choice = Pick<typeof picks.$inferSelect, 'classCode' | 'driverId' | 'resultNumber'>;

/**
 * The results may name an entrant otherwise than the list did, and so as another driver. Then the
 * pick goes with the result that their line of the list became.
 */
function entriesPicked({ archive, event }: Contest, { driverId, resultNumber }: Choice): Entry[] {
  const id = archive.driver(driverId)?.id ?? driverId;
  const entries: Entry[] = [];
  for (let row = -1; (row = event.driverIds.indexOf(id, row + 1)) >= 0;) {
    entries.push(archive.entry(event, row));
  }
  if (entries.length > 0 || resultNumber === null) return entries;
  const followed = entryWithId(archive, formatResultId(event.id, resultNumber));
  return followed ? [followed] : [];
}

function describe(contest: Contest, choice: Choice): PickView {
  const { classCode } = choice;
  const { status } = contest.event;
  const entries = entriesPicked(contest, choice);
  const taking = entries.filter(entry => entry.status !== 'dns' || status !== 'final');
  const inClass = taking.filter(entry => entry.class.code === classCode);
  const stateOf = (): PickView['state'] => {
    if (inClass.some(entry => entry.class.counted && winsClass(entry))) return 'first';
    if (inClass.length) return 'entered';
    if (taking.length) return 'moved';
    // A live page may list only those who have run.
    return status === 'live' ? 'entered' : 'withdrew';
  };
  return {
    ...named(contest, entries[0]?.driverId || choice.driverId),
    classCode,
    state: stateOf(),
  };
}

/** Thousands of players make the same few choices, each of which is one object in their pool. */
const described = perArchive(() => new WeakMap<Choice, PickView>());

/** A pick, with what has become of its entrant. */
export function pickOf(contest: Contest, choice: Choice): PickView {
  const known = described(contest.archive);
  if (!known.has(choice)) known.set(choice, describe(contest, choice));
  return known.get(choice)!;
}
