import { Lists } from '@autocross/rules/search/lists';
import { Roster, Vocabulary } from '@autocross/rules/search/roster';
import type { Archive } from '../../archive/archive';
import { inSteps, type Steps } from '../../archive/in-steps';
import { runningTotal, tableOfDrivers } from '../../archive/running-total';

const DRIVERS_A_STEP = 500;

/** Shared by every archive. A name that is left over from an earlier one finds nobody. */
const vocabulary = new Vocabulary();

interface Driven {
  roster: Roster;
  /** Each driver's last car and class. Most rows repeat them, and are passed over on that alone. */
  last: Int32Array;
}

/** A roster of every class and car driven, with no names yet. */
const drivenIn = runningTotal<Driven>({
  start: (archive, from) => ({
    roster: new Roster(vocabulary, new Lists(from?.roster.details)),
    last: tableOfDrivers(archive, 2, from?.last),
  }),
  add({ roster, last }, archive, event) {
    const { car, carClass } = archive.columnsOf(event);
    const note = (id: number, slot: number, label: number): void => {
      if (id === 0 || last[slot] === label) return;
      last[slot] = label;
      roster.addDetail(id, archive.label(label));
    };
    for (let row = 0; row < car.length; row++) {
      const id = event.driverIds[row]!;
      note(id, 2 * id, car[row]!);
      note(id, 2 * id + 1, carClass[row]!);
    }
  },
});

/** Everyone who is not hidden, by each spelling, home region, and every class and car driven. */
export const rosterOf = inSteps(function* (archive: Archive): Steps<Roster> {
  const { roster } = yield* drivenIn(archive);
  for (let from = 0; from < archive.drivers.length; from += DRIVERS_A_STEP) {
    archive.drivers.slice(from, from + DRIVERS_A_STEP).forEach(driver => {
      if (driver.hidden) return;
      roster.addDriver(driver.id, driver.name, driver.spellings);
      roster.addDetail(driver.id, driver.region);
    });
    yield;
  }
  return roster;
});
