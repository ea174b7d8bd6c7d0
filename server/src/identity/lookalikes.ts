import { addTo } from '@autocross/rules/collections';
import type { GiveWayIfDue } from '../give-way';
import type { DriverRecord } from '../sport/driver';
import type { Evidence } from './evidence';
import type { Likeness } from './likeness';
import type { NameIndex, Spelling } from './name-index';

export type Resemblance = Likeness | 'same name' | 'same member number';

export interface Lookalikes {
  drivers: DriverRecord[];
  /** The same array as `drivers` where they resemble each other. */
  others: DriverRecord[];
  resemblance: Resemblance;
}

/** Each group of drivers with each group that resembles it. */
export async function* lookalikes(
  evidence: Evidence,
  index: NameIndex,
  giveWayIfDue: GiveWayIfDue,
): AsyncGenerator<Lookalikes> {
  const bySpelling = new Map<Spelling | undefined, DriverRecord[]>();
  const byMember = new Map<string | undefined, DriverRecord[]>();
  for (const driver of evidence.drivers) {
    if (!driver || driver.mergedInto !== null) continue;
    const spellings = driver.signatureIds.map(id => index.spellingOf(id));
    for (const spelling of new Set(spellings)) addTo(bySpelling, spelling, driver);
    const numbers = driver.signatureIds.map(id => index.signature(id)?.memberNumber);
    for (const number of new Set(numbers)) addTo(byMember, number, driver);
    await giveWayIfDue();
  }
  for (const [spelling, drivers] of bySpelling) {
    if (drivers.length > 1) yield { drivers, others: drivers, resemblance: 'same name' };
    for (const [other, resemblance] of spelling ? index.looselyNear(spelling) : []) {
      yield { drivers, others: bySpelling.get(other) ?? [], resemblance };
    }
    await giveWayIfDue();
  }
  for (const [number, drivers] of byMember) {
    if (drivers.length > 1 && /[1-8]/.test(number ?? '')) {
      yield { drivers, others: drivers, resemblance: 'same member number' };
    }
  }
}

/** Up to this many pairs, every one is looked at. */
const FEW_PAIRS = 400;
/** Past that, a driver is paired with this many of those who share each of their clues. */
const PARTNERS_A_CLUE = 2;

/** The pairs to compare. Their number grows with the drivers, not with its square. */
export function* pairsAmong(
  { drivers, others }: Lookalikes,
  cluesOf: (driver: DriverRecord) => string[],
): Generator<[DriverRecord, DriverRecord]> {
  if (drivers.length * others.length <= FEW_PAIRS) {
    for (const one of drivers) for (const other of others) yield [one, other];
    return;
  }
  const sharers = new Map<string, DriverRecord[]>();
  const [first, second] = drivers.length < others.length ? [drivers, others] : [others, drivers];
  const note = (driver: DriverRecord): void => {
    for (const clue of cluesOf(driver)) addTo(sharers, clue, driver);
  };
  if (first !== second) first.forEach(note);
  for (const one of second) {
    for (const clue of cluesOf(one)) {
      for (const other of sharers.get(clue)?.slice(-PARTNERS_A_CLUE) ?? []) yield [other, one];
    }
    if (first === second) note(one);
  }
}
