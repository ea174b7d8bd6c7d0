import { foldedWords } from '@autocross/rules/fold';
import { groupBy } from '@autocross/rules/collections';
import type { Entry } from '../../archive/archive';
import { modelOf } from '../../identity/clues';
import { isSlip } from '../../identity/likeness';

/** Each part is empty where the file left it out. */
interface Car {
  /** Its last two digits, since files print both 1995 and 95. */
  year: string;
  /** Its first letters, which Chevy and Chevrolet share. */
  make: string;
  model: string;
  words: string[];
}

const YEAR = /^(?:19|20)?(\d\d)$/;
/** The gap in "MR 2", "MX- 5" and "S 2000", but not the one in "BMW 330". */
const GAP_IN_A_MODEL = /(?<=\b\p{L}{1,2})(?<!\bVW)[\s-]+(?=\d)/giu;
const MAKE_LETTERS = 3;
/** A shorter word that starts another, or is one slip from it, may well be another model. */
const LEAST_LETTERS = /^\p{L}{4}/u;

function carOf(printed: string): Car {
  const name = printed.replace(GAP_IN_A_MODEL, '');
  const all = foldedWords(name.replace(/(?<=\p{L})[-/]/gu, ''));
  const year = YEAR.exec(all[0] ?? '')?.[1] ?? '';
  const words = all.slice(year ? 1 : 0);
  const [first = ''] = words;
  const make = modelOf(first) || /^\d/.test(first) ? '' : first.replace(/^vw$/, 'volkswagen');
  return { year, make: make.slice(0, MAKE_LETTERS), model: modelOf(name), words };
}

/** Files cut long names short, mistype them, and put "Impreza" or "1LE" before the model. */
function namesModel({ model, words }: Car, wanted: string): boolean {
  const isNear = (word: string): boolean =>
    LEAST_LETTERS.test(wanted) && (word.startsWith(wanted) || isSlip(word, wanted));
  return [model, ...words].some(word => word === wanted || isNear(word));
}

function isSameCar(a: Car, b: Car): boolean {
  const agree = (part: 'year' | 'make'): boolean => !a[part] || !b[part] || a[part] === b[part];
  if (!agree('year') || !agree('make')) return false;
  if (a.model && b.model) return namesModel(a, b.model) || namesModel(b, a.model);
  return a.year === b.year && a.make === b.make;
}

/**
 * Gives a driver's cars of one year, make and model one name, the commonest and then the latest:
 * "95 Chevy Camaro Red" and "1995 Chevrolet Camaro Z28" are one car.
 */
export function withCarsNamedAlike(entries: readonly Entry[]): Entry[] {
  const spellings = [...groupBy(entries.toReversed(), entry => entry.car)]
    .map(([name, driven]) => ({ name, times: driven.length, ...carOf(name) }))
    .filter(car => car.year || car.words.length > 0)
    // A spelling with no year or model joins a car, and never joins two cars together.
    .sort((a, b) => +!a.year - +!b.year || +!a.model - +!b.model || b.times - a.times);
  const cars: typeof spellings = [];
  const names = new Map<string, string>();
  for (const spelling of spellings) {
    const known = cars.find(car => isSameCar(car, spelling));
    if (!known) cars.push(spelling);
    names.set(spelling.name, (known ?? spelling).name);
  }
  return entries.map(entry => {
    const car = names.get(entry.car) ?? '';
    return car === entry.car ? entry : { ...entry, car };
  });
}
