import { Roster, Vocabulary } from '@autocross/rules/search/roster';
import type { Archive, ArchivedEvent } from '../../archive/archive';
import { inSteps, type Steps } from '../../archive/in-steps';

const DRIVERS_A_STEP = 500;

/** Only a cache of texts: a name that no driver of a snapshot bears finds nobody in it. */
const vocabulary = new Vocabulary();

/** Everyone who is not hidden, by each spelling, home region, and every class and car driven. */
export const rosterOf = inSteps(function* (archive: Archive): Steps<Roster> {
  const roster = new Roster(vocabulary);
  for (const [index, { id, name, spellings, region, hidden }] of archive.drivers.entries()) {
    if (hidden) continue;
    roster.addDriver(id, name, spellings);
    roster.addDetail(id, region);
    if (index % DRIVERS_A_STEP === 0) yield;
  }

  // Most rows repeat the driver's last car and class, and are passed over on that alone.
  const last = new Int32Array(2 * ((archive.drivers.at(-1)?.id ?? 0) + 1));
  function note(id: number, slot: number, label: number): void {
    if (last[slot] === label) return;
    last[slot] = label;
    roster.addDetail(id, archive.label(label));
  }
  function noteRows(event: ArchivedEvent): void {
    const { car, carClass } = archive.labelRows(event);
    for (let row = 0; row < car.length; row++) {
      const id = event.driverIds[row]!;
      if (id === 0) continue;
      note(id, 2 * id, car[row]!);
      note(id, 2 * id + 1, carClass[row]!);
    }
  }
  for (const event of archive.events) {
    noteRows(event);
    yield;
  }
  return roster;
});
