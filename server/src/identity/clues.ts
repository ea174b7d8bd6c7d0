import { overlap } from '@autocross/rules/collections';
import { COLOURS } from '@autocross/rules/colours';
import { foldedWords } from '@autocross/rules/fold';
import type { NamedResult } from './evidence';

const MOST_REMEMBERED = 100_000;

/** The same few thousand towns, regions and cars come up in millions of results. */
function remembering<Value>(work: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return text => {
    let value = known.get(text);
    if (value === undefined) {
      if (known.size >= MOST_REMEMBERED) known.clear();
      known.set(text, (value = work(text)));
    }
    return value;
  };
}

const NOTHING = new Set(['', 'na', 'none', 'unknown', 'tbd', 'tba', 'multi', 'other']);
const unlessNothing = (key: string): string => (NOTHING.has(key) ? '' : key);

const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

/** Folded, and empty where unknown. */
export interface Place {
  town: string;
  state: string;
}

/** "St. Paul, MN", "Saint Paul MN" and "st paul,mn" are one place. */
export const placeOf = remembering((text): Place => {
  const words = foldedWords(text).map(word => SHORT_FORMS.get(word) ?? word);
  const comma = text.lastIndexOf(',');
  const afterComma = comma < 0 ? 0 : foldedWords(text.slice(comma)).length;
  const stateWords = comma < 0 && words.length > 1 && words.at(-1)?.length === 2 ? 1 : afterComma;
  const state = words.splice(words.length - stateWords).join('');
  return { town: unlessNothing(words.join('')), state };
});

export function townsDiffer(a: Place, b: Place): boolean {
  if (a.town && b.town && a.town !== b.town) return true;
  return !a.state.startsWith(b.state) && !b.state.startsWith(a.state);
}

/** "Texas Region (#41)" and "Texas Region SCCA" show as "Texas Region". Empty for "1" or "n/a". */
export const regionName = remembering((text): string => {
  const name = text
    .replace(/\(\s*#?\s*\d+\s*\)|#\s*\d+/g, '')
    .trim()
    .replace(/(?<=\bRegion),? SCCA$/i, '');
  return /\p{L}/u.test(name) && unlessNothing(foldedWords(name).join('')) ? name : '';
});

/** The same for "Texas Region (#41)" and "Texas Region SCCA", and empty for the SCCA itself. */
export const regionKey = remembering((text): string =>
  foldedWords(regionName(text))
    .join(' ')
    .replace(/\b(sports car club of america|scca|region|solo|the|of)\b/g, '')
    .replaceAll(' ', ''),
);

/** The club that ran the event. A national event has none. */
export function hostOf({ event }: NamedResult): string {
  return event.level === 'local' || event.level === 'regional' ? event.region : '';
}

/** The region that the driver gave. A club's short form of itself, "STL", is spelled out. */
export function ownRegionOf(result: NamedResult): string {
  const region = regionName(result.signature.region);
  if (!/^[A-Z]{2,5}$/.test(region)) return region;
  const host = hostOf(result);
  return new RegExp(`^${[...region].join('.*')}`, 'i').test(host) ? regionName(host) : region;
}

const MAKES = new Set(
  `acura alfa romeo audi bmw cadillac chevrolet chevy chrysler datsun dodge eagle fiat ford honda
  hyundai infiniti jaguar kia lexus lotus mazda mercedes benz mercedesbenz mercury mitsubishi
  nissan plymouth pontiac porsche saab saturn scion subaru suzuki tesla toyota triumph volkswagen
  volvo vw`.split(/\s+/),
);
const MAKE_NAMES = new Map([
  ['chevy', 'chevrolet'],
  ['vw', 'volkswagen'],
]);

/** Empty unless the car is of a well-known make. */
export const makeOf = remembering((car): string => {
  const make = foldedWords(car).find(word => MAKES.has(word)) ?? '';
  return MAKE_NAMES.get(make) ?? make;
});

const MODEL_NAMES = new Map([
  ['mx5', 'miata'],
  ['vette', 'corvette'],
  ['mini', 'cooper'],
]);

/** The model alone: "1999 Mazda MX-5 Red" and "Miata" are both miata. */
export const modelOf = remembering((car): string => {
  const words = foldedWords(car.replace(/(?<=\p{L})[-/]/gu, ''));
  const model = words.find(
    (word, at) =>
      !MAKES.has(word) && !COLOURS.has(word) && !(at === 0 && /^(19|20)?\d\d$/.test(word)),
  );
  return unlessNothing(MODEL_NAMES.get(model ?? '') ?? model ?? '');
});

export interface MemberNumber {
  /** Who issued it. Numbers from different issuers say nothing about each other. */
  series: string;
  number: string;
  /** The 1 of 123456_1, which marks one person in a family membership. */
  relative: string;
}

const NATIONAL_DIGITS = 5;

const parseMemberNumber = remembering((text): MemberNumber | null => {
  const [, letters = '', digits = '', relative = ''] =
    /^([a-z]*)[-#]*0*(\d+)(?:[-_](\d{1,2}))?$/.exec(text.toLowerCase().replace(/\s/g, '')) ?? [];
  if (/^(0?|9{4,})$/.test(digits)) return null;
  return { series: letters.replace('scca', ''), number: digits, relative };
});

/** Null for a placeholder or a remark. A short number is the club's own. */
export function memberNumberOf(result: NamedResult): MemberNumber | null {
  const member = parseMemberNumber(result.signature.memberNumber);
  if (!member || member.number.length >= NATIONAL_DIGITS) return member;
  return { ...member, series: `${member.series}@${regionKey(result.event.region)}` };
}

/** What two sets of results can have in common, strongest first, and what each is worth. */
export const CLUE_WEIGHTS = {
  'member number': 100,
  town: 40,
  'club and car': 12,
  club: 10,
  car: 8,
  state: 6,
  class: 3,
};
export type ClueKind = keyof typeof CLUE_WEIGHTS;
export const CLUE_KINDS = Object.keys(CLUE_WEIGHTS) as ClueKind[];

/** The clues that are enough to join two different spellings. */
export const SUPPORT: readonly ClueKind[] = ['member number', 'town', 'club and car'];

export type Clues = Record<ClueKind, Set<string>>;

/** Cars and classes are slow to look up, so a quick reading leaves them out. */
export function cluesOf(
  results: readonly NamedResult[],
  reading: 'full' | 'quick' = 'full',
): Clues {
  const clues = Object.fromEntries(CLUE_KINDS.map(kind => [kind, new Set()])) as Clues;
  let last: NamedResult | undefined;
  for (const result of results) {
    const car = reading === 'full' ? result.car : '';
    if (reading === 'full' && result.classCode) clues.class.add(result.classCode);
    const repeats =
      result.signature === last?.signature &&
      result.event.region === last.event.region &&
      result.event.level === last.event.level &&
      (reading === 'quick' || car === last.car);
    last = result;
    if (repeats) continue;
    const member = memberNumberOf(result);
    if (member) clues['member number'].add(`${member.series} ${member.number}`);
    const { town, state } = placeOf(result.signature.town);
    if (town) clues.town.add(`${town} ${state}`);
    if (state) clues.state.add(state);
    const model = modelOf(car);
    if (model) clues.car.add(model);
    for (const club of [regionKey(ownRegionOf(result)), regionKey(hostOf(result))]) {
      if (club) clues.club.add(club);
      if (club && model) clues['club and car'].add(`${club} ${model}`);
    }
  }
  return clues;
}

/** Tells whether other results have enough in common with these to join two spellings. */
export function supportFor(
  ours: readonly NamedResult[],
): (theirs: readonly NamedResult[]) => boolean {
  let quick: Clues | undefined;
  let full: Clues | undefined;
  const supports = (a: Clues, b: Clues): boolean => SUPPORT.some(kind => overlap(a[kind], b[kind]));
  return theirs => {
    const theirQuick = cluesOf(theirs, 'quick');
    if (supports((quick ??= cluesOf(ours, 'quick')), theirQuick)) return true;
    // Most near names are strangers from other clubs, whose cars would say nothing.
    return (
      overlap(quick.club, theirQuick.club) && supports((full ??= cluesOf(ours)), cluesOf(theirs))
    );
  };
}
