import { bareCode, classCodeOf, isNationalClass, UNCLASSED } from '../../../sport/class-codes';
import type { Listing } from './listings';

/** Each listing's class code. `links` are the page's links to its classes. */
export function classCodesOf(listings: Listing[], links: string[]): string[] {
  const linked = [...new Set(links.map(bareCode))].filter(code => /^(?!TOP$)\w{1,10}$/.test(code));
  const linkSet = new Set(linked);
  const stated = listings.map(listing => statedCode(listing, linkSet));
  const claimed = new Set(stated);
  let previous = -1;
  return listings.map((listing, at) => {
    // The links are in the order of the classes, so a group with no heading has the next one.
    const next = linked[previous + 1];
    const code = stated[at] ?? (next && !claimed.has(next) ? next : guessedCode(listing));
    claimed.add(code);
    previous = Math.max(previous, linked.indexOf(code));
    return code;
  });
}

function rowCodes({ entries }: Listing): string[] {
  return [...new Set(entries.map(entry => entry.classCode))].filter(Boolean);
}

function statedCode(listing: Listing, linked: Set<string>): string | null {
  const { heading, anchor } = listing;
  const codes = rowCodes(listing);
  const [only] = codes.length === 1 ? codes : [];
  if (heading?.code) return bareCode(heading.code);
  if (anchor && (linked.has(bareCode(anchor)) || (heading && /^\w+$/.test(anchor)))) {
    return bareCode(anchor);
  }
  if (only && linked.has(only)) return only;
  if (heading?.name) return codeForName(heading.name);
  if (codes.length === 0) return UNCLASSED;
  return groupPrefixes(codes).find(prefix => linked.has(prefix)) ?? null;
}

function codeForName(name: string): string {
  if (/^unknown\b/i.test(name)) return UNCLASSED;
  const plain = name.replace(/ \((?!tire).*\)$/i, '').replace(/\bII\b/, '2');
  // Later pages give these two a code, and a driver's history should not change class with them.
  return /^(novice|ladies)$/i.test(plain) ? plain.charAt(0).toUpperCase() : classCodeOf(plain);
}

/** The ways to read codes as a group joined to each car's class: NES and NGS are N. */
function groupPrefixes(codes: string[]): string[] {
  const [first = ''] = codes;
  return [1, 2, 3, 4]
    .map(length => first.slice(0, length))
    .filter(prefix => codes.every(code => code.startsWith(prefix) && code !== prefix))
    .filter(prefix => codes.some(code => isNationalClass(code.slice(prefix.length))));
}

/** Two classes in one listing are a small class bumped into another. More are a group. */
function guessedCode(listing: Listing): string {
  const codes = rowCodes(listing);
  const [prefix] = codes.every(isNationalClass) ? [] : groupPrefixes(codes);
  return prefix ?? (codes.length <= 2 ? (codes[0] as string) : 'GROUP');
}

/**
 * Each entry's own class, or null where it is the class that it is scored in. A row prints it bare
 * or joined to the group, and under X the row XP is X Prepared, where XSTX is STX.
 */
export function carClassesOf(listing: Listing, code: string): (string | null)[] {
  const codes = rowCodes(listing).filter(printed => printed !== code);
  const allJoined = codes.every(own => own.startsWith(code)) && !codes.every(isNationalClass);
  return listing.entries.map(({ classCode }) => {
    if (!classCode || classCode === code) return null;
    const bare = classCode.startsWith(code) ? classCode.slice(code.length) : classCode;
    if (isNationalClass(classCode)) return allJoined && isNationalClass(bare) ? bare : classCode;
    // AXWare takes the group's code off the front even by mistake: CAMS under CA prints as MS.
    if (isNationalClass(code + classCode)) return code + classCode;
    return allJoined || isNationalClass(bare) ? bare : classCode;
  });
}
