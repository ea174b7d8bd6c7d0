import { countOne, groupBy } from '@autocross/rules/collections';
import { isNationalLevel } from '@autocross/rules/event';
import type { Archive } from '../../archive/archive';
import { fullClubNames } from '../../archive/club-names';
import type { Steps } from '../../archive/in-steps';
import type { Scale } from '../../pace/scales';
import { EVENTS_TO_RANK, firstRecentEvent } from './recent';

export interface Club {
  name: string;
  /** Those who ran its events often enough lately to be ranked on them alone. */
  regulars: ReadonlySet<number>;
  scale: Scale | undefined;
}

/** The clubs that have regulars, by name in lower case. A national event is no club's. */
export function* clubsOn(archive: Archive, today: string): Steps<Map<string, Club>> {
  const fullNames = fullClubNames(archive);
  const nameOf = (region: string): string => fullNames.get(region) ?? region;
  const recent = archive.events
    .slice(firstRecentEvent(archive, today))
    .filter(({ region, level }) => region && !isNationalLevel(level));

  // By driver ID, so that two entries at one event are one start.
  const countedAt = new Int32Array((archive.drivers.at(-1)?.id ?? 0) + 1);
  const clubs = new Map<string, Club>();
  for (const [key, events] of groupBy(recent, ({ region }) => nameOf(region).toLowerCase())) {
    const starts = new Map<number, number>();
    for (const event of events) {
      const counting = archive.countingRows(event);
      event.driverIds.forEach((id, row) => {
        if (!id || !counting[row] || countedAt[id] === event.id) return;
        countedAt[id] = event.id;
        countOne(starts, id);
      });
      yield;
    }
    const regulars = new Set([...starts.keys()].filter(id => starts.get(id)! >= EVENTS_TO_RANK));
    const paced = events.findLast(event => archive.paces.at(event));
    const scale = paced && archive.paces.scaleAt(paced);
    if (regulars.size > 0) clubs.set(key, { name: nameOf(events.at(-1)!.region), regulars, scale });
  }
  return clubs;
}
