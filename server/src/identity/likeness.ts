import { otherFormsOf } from '@autocross/rules/nicknames';
import { differ, type Name } from './name';

/** Given names with no other form that lie one letter from another name, as Dana does from Dan. */
const DISTINCT_GIVENS = new Set(
  `adam aidan alec alana amy ava barry beau blair blaine blake brady brandon branden brenda brendan
  brent brett bret bruce bryce byron carl carla carly cary casey chad cody cole colin cory craig
  dale dana dane darin daryl dawn dean diana diane dylan earl ella elle emma erin ethan evan gary
  grant ian ivan jace jane janel jean jesse jill joan jodi jody joel juan julian june kara karen
  karl kent kerry kevin devin kyle kylie lance landon laura lauren linda lisa lori marco marcy maria
  marie mario mary mason miles myron nancy paul paula perry rene renee rory rose ross roy ryan
  sherry shane tara todd toni tracy trent troy vance wade wayne`.split(/\s+/),
);

/** How two different spellings may be one person's. The last three are too loose to act on. */
export type Likeness =
  | 'suffix'
  | 'middle name'
  | 'stray digit'
  | 'nickname'
  | 'slip'
  | 'name order'
  | 'similar given name'
  | 'initial'
  | 'added surname';

const TOO_LOOSE: readonly (Likeness | null)[] = [
  null,
  'similar given name',
  'initial',
  'added surname',
];

export function isCloseEnoughToJoin(likeness: Likeness | null): boolean {
  return !TOO_LOOSE.includes(likeness);
}

/** One wrong, missing or extra letter, or two swapped. Digits are never slips. */
export function isSlip(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1 || a === b) return false;
  let start = 0;
  while (a[start] === b[start]) start++;
  let endA = a.length;
  let endB = b.length;
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1]) {
    endA--;
    endB--;
  }
  const swapped =
    endA - start === 2 && endB === endA && a[start] === b[start + 1] && a[start + 1] === b[start];
  if (!swapped && (endA - start > 1 || endB - start > 1)) return false;
  return !/\d/.test(a.slice(start, endA) + b.slice(start, endB));
}

export function isKnownGiven(given: string): boolean {
  return otherFormsOf(given).length > 0 || DISTINCT_GIVENS.has(given);
}

/** Relatives share a surname, a town and a car, so Eric and Erica must not pass for a slip. */
function areDistinctGivens(a: string, b: string): boolean {
  if (a === b || otherFormsOf(a).includes(b)) return false;
  const masculine = (given: string): string => given.replace(/[ao]$/, '');
  return (isKnownGiven(a) && isKnownGiven(b)) || masculine(a) === masculine(b);
}

function likenessOfGivens(a: string, b: string): Likeness | 'same' | null {
  if (a === b) return a.length > 1 ? 'same' : 'similar given name';
  if (otherFormsOf(a).includes(b)) return 'nickname';
  if (Math.max(a.length, b.length) > 3 && isSlip(a, b)) {
    return areDistinctGivens(a, b) ? 'similar given name' : 'slip';
  }
  return a.startsWith(b) || b.startsWith(a) ? 'similar given name' : null;
}

const CLOSEST_FIRST = ['same', 'nickname', 'slip', 'similar given name'] as const;

function closestGivens(a: Name, b: Name): Likeness | 'same' | null {
  const found = a.givens.flatMap(one => b.givens.map(other => likenessOfGivens(one, other)));
  return CLOSEST_FIRST.find(likeness => found.includes(likeness)) ?? null;
}

function middlesDiffer(a: Name, b: Name): boolean {
  const [few, many] =
    a.middles.length < b.middles.length ? [a.middles, b.middles] : [b.middles, a.middles];
  const agree = (one: string, other: string): boolean =>
    one.startsWith(other) || other.startsWith(one) || (one.length > 3 && isSlip(one, other));
  // "Van" in Bill Van Dyke is no middle name beside Bill A VanDyke.
  const inSurname = (word: string): boolean =>
    word.length > 1 && [a, b].some(name => name.surnames[0]?.startsWith(word));
  return !few.every(one => inSurname(one) || many.some(other => agree(one, other)));
}

/** A digit counts as one, since Guest1 Lee and Guest2 Lee were numbered to tell them apart. */
function suffixesDiffer(a: Name, b: Name): boolean {
  return differ(a.suffix, b.suffix) || differ(a.strayDigit, b.strayDigit);
}

/** True where no third spelling can make these one person: Jr. and Sr., Patrick and Patricia. */
export function contradict(a: Name, b: Name): boolean {
  if (a.key === b.key) return false;
  if (suffixesDiffer(a, b) || middlesDiffer(a, b)) return true;
  return (
    a.givens.length > 0 &&
    b.givens.length > 0 &&
    a.givens.every(one => b.givens.every(other => areDistinctGivens(one, other)))
  );
}

export function likenessOf(a: Name, b: Name): Likeness | null {
  const sameSurname = a.surnames.some(surname => b.surnames.includes(surname));
  const slippedSurname =
    !sameSurname &&
    a.surnames.some(one =>
      b.surnames.some(other => Math.max(one.length, other.length) > 3 && isSlip(one, other)),
    );
  if (!sameSurname && !slippedSurname) return likenessAcrossSurnames(a, b);
  const givens = closestGivens(a, b);
  if (givens === null || suffixesDiffer(a, b) || middlesDiffer(a, b)) return null;
  if (slippedSurname) return givens === 'same' || givens === 'nickname' ? 'slip' : null;
  if (givens !== 'same') return givens;
  if (a.strayDigit !== b.strayDigit) return 'stray digit';
  return a.suffix === b.suffix ? 'middle name' : 'suffix';
}

function likenessAcrossSurnames(a: Name, b: Name): Likeness | null {
  if (suffixesDiffer(a, b)) return null;
  if (a.givens[0] === b.surnames[0] && b.givens[0] === a.surnames[0]) return 'name order';
  const extend = (one: Name, other: Name): boolean => one.middles.includes(other.surnames[0] ?? '');
  if (a.givens[0] !== b.givens[0]) return null;
  const [ours = '', theirs = ''] = [a.surnames[0], b.surnames[0]];
  if (ours === theirs.charAt(0) || theirs === ours.charAt(0)) return 'initial';
  return extend(a, b) || extend(b, a) ? 'added surname' : null;
}
