import { z } from 'zod';
import type { Entry } from '../archive/archive';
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

/** A pick, with what has become of its driver. */
export function pickOf(
  contest: Contest,
  classCode: string,
  pickedId: number,
  leaders: readonly Entry[] = [],
): PickView {
  const { archive, event } = contest;
  const id = archive.driver(pickedId)?.id ?? pickedId;
  const entries: Entry[] = [];
  for (
    let row = event.driverIds.indexOf(id);
    row >= 0;
    row = event.driverIds.indexOf(id, row + 1)
  ) {
    entries.push(archive.entry(event, row));
  }
  const taking = entries.filter(({ status }) => status !== 'dns' || event.status !== 'final');
  const stateOf = (): PickView['state'] => {
    if (leaders.some(({ driverId }) => driverId === id)) return 'first';
    if (taking.some(entry => entry.class.code === classCode)) return 'entered';
    if (taking.length) return 'moved';
    // A live page may list only those who have run.
    return event.status === 'live' ? 'entered' : 'withdrew';
  };
  return { ...named(contest, id), classCode, state: stateOf() };
}
