import { isNationalLevel } from '@autocross/rules/event';
import type { Archive } from '../archive/archive';
import { inSteps, type Steps } from '../archive/in-steps';
import { runningTotal, tableOfDrivers } from '../archive/running-total';
import type { ArchivedEvent } from '../sport/event';

export const RATING_DOUBTS = ['few-opponents', 'isolated'] as const;
export type RatingDoubt = (typeof RATING_DOUBTS)[number];

/** Whom each driver's rating was won from. A game is one opponent in class at one event. */
export interface Opposition {
  doubtAbout(driverId: number): RatingDoubt | null;
}

const LEAST_GAMES = 10;
/** A rating is tied to everyone else's by games against drivers who have raced more widely. */
const LEAST_WIDER_GAMES = 5;
const LEAST_WIDER_SHARE = 0.1;

// A driver's numbers.
const GAMES = 0;
const GAMES_WITH_NATIONALS = 1;
const GAMES_WITH_MOVERS = 2;
const IS_NATIONAL = 3;
/** Has been in more than one class. */
const IS_MOVER = 4;
const CLASS = 5;
const WIDTH = 6;

function add(table: Int32Array, archive: Archive, event: ArchivedEvent): void {
  const counting = archive.countingRows(event);
  const { position, classCode } = archive.columnsOf(event);
  const { driverIds, classes } = event;
  const isNational = isNationalLevel(event.level);
  const placeOf = (row: number): number =>
    counting[row] && position[row] ? driverIds[row]! * WIDTH : 0;

  classes.forEach(({ start, end }, index) => {
    let [finishers, nationals, movers] = [0, 0, 0];
    for (let row = start; row < end; row++) {
      const at = placeOf(row);
      if (!at) continue;
      if (isNational) table[at + IS_NATIONAL] = 1;
      if ((table[at + CLASS] ||= classCode[index]!) !== classCode[index]) table[at + IS_MOVER] = 1;
      finishers++;
      nationals += table[at + IS_NATIONAL]!;
      movers += table[at + IS_MOVER]!;
    }
    for (let row = start; row < end; row++) {
      const at = placeOf(row);
      if (!at) continue;
      table[at + GAMES]! += finishers - 1;
      table[at + GAMES_WITH_NATIONALS]! += nationals - table[at + IS_NATIONAL]!;
      table[at + GAMES_WITH_MOVERS]! += movers - table[at + IS_MOVER]!;
    }
  });
}

const tableOf = runningTotal<Int32Array>({
  start: (archive, from) => tableOfDrivers(archive, WIDTH, from),
  add,
});

export const oppositionIn = inSteps(function* (archive: Archive): Steps<Opposition> {
  const table = yield* tableOf(archive);
  const hasNationals = archive.events.some(
    ({ level, rated, status }) => isNationalLevel(level) && rated && status === 'final',
  );
  // With no national events, only drivers who change class tie one class's ratings to another's.
  const wider = hasNationals ? GAMES_WITH_NATIONALS : GAMES_WITH_MOVERS;
  return {
    doubtAbout(id) {
      const games = table[id * WIDTH + GAMES] ?? 0;
      if (games < LEAST_GAMES) return 'few-opponents';
      const needed = Math.max(LEAST_WIDER_GAMES, games * LEAST_WIDER_SHARE);
      return table[id * WIDTH + wider]! < needed ? 'isolated' : null;
    },
  };
});
