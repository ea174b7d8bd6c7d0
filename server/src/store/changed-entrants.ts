import type { EventDetails } from '../sport/event';
import type { Lineup } from './lineup';
import type { LoadedEvent } from './loaded-event';

/** All that deciding who is who reads of an event, besides its entrants. */
const SETTING = ['name', 'date', 'endDate', 'locationName', 'region', 'level'] as const;

/** By signature, the class and the car of each of its entries. */
function entriesIn({ signature, car, classCode, classEnd }: Lineup): Map<number, string> {
  const entries = new Map<number, string>();
  let index = 0;
  signature.forEach((id, row) => {
    while (classEnd[index]! <= row) index++;
    entries.set(id, `${entries.get(id) ?? ''}${classCode[index]} ${car[row]},`);
  });
  return entries;
}

/** People who were in the last edition start as the drivers they were. */
export function carriedOver(lineup: Lineup, previous: LoadedEvent | undefined): Int32Array {
  const driverOf = new Map<number, number>();
  previous?.lineup.signature.forEach((signatureId, row) => {
    const driverId = previous.driverIds[row]!;
    driverOf.set(signatureId, (driverOf.get(signatureId) ?? driverId) === driverId ? driverId : 0);
  });
  return lineup.signature.map(signatureId => driverOf.get(signatureId) ?? 0);
}

/**
 * The signatures that must be identified afresh after a new edition. Times say nothing of who is
 * who, so most live saves have none. Final results have all, so that importing an old event again
 * puts it through today's rules.
 */
export function changedEntrants(
  details: EventDetails,
  { lineup, driverIds }: Pick<LoadedEvent, 'lineup' | 'driverIds'>,
  previous: LoadedEvent | undefined,
): number[] {
  const everyone = [...lineup.signature, ...(previous?.lineup.signature ?? [])];
  if (!previous || details.status === 'final') return everyone;
  if (SETTING.some(detail => details[detail] !== previous[detail])) return everyone;
  const [had, has] = [entriesIn(previous.lineup), entriesIn(lineup)];
  return everyone.filter((id, row) => driverIds[row] === 0 || had.get(id) !== has.get(id));
}
