import { codeForName, isNationalCode } from './class-names';
import { type Listing, normalCode } from './listings';

export const UNCLASSED = 'UNCLASSED';

/** Each listing's class code, unique on the page. `links` are the page's links to its classes. */
export function classCodesOf(listings: Listing[], links: string[]): string[] {
  const linked = [...new Set(links.map(normalCode))].filter(code => /^(?!TOP$)\w+$/.test(code));
  const stated = listings.map(listing => statedCode(listing, new Set(linked)));
  const claimed = new Set(stated);
  const taken = new Map<string, number>();
  let previous = '';
  return listings.map((listing, at) => {
    // The links are in the order of the classes, so a group with no heading has the next free one.
    const nextLink = (): string | undefined =>
      linked.slice(linked.indexOf(previous) + 1).find(code => !claimed.has(code));
    const code = stated[at] ?? nextLink() ?? guessedCode(listing);
    claimed.add(code);
    previous = code;
    const count = (taken.get(code) ?? 0) + 1;
    taken.set(code, count);
    return count === 1 ? code : `${code}-${count}`;
  });
}

function rowCodes({ entries }: Listing): string[] {
  return [...new Set(entries.map(entry => entry.classCode))].filter(Boolean);
}

function statedCode(listing: Listing, linked: Set<string>): string | null {
  const { heading, anchor } = listing;
  const codes = rowCodes(listing);
  const [only] = codes.length === 1 ? codes : [];
  if (heading?.code) return normalCode(heading.code);
  if (anchor && (linked.has(normalCode(anchor)) || (heading && /^\w+$/.test(anchor)))) {
    return normalCode(anchor);
  }
  if (only && linked.has(only)) return only;
  if (heading?.name) return codeForName(heading.name) || UNCLASSED;
  if (codes.length === 0) return UNCLASSED;
  return groupPrefixes(codes).find(prefix => linked.has(prefix)) ?? null;
}

/** The ways to read codes as a group joined to each car's class: NES and NGS are N. */
function groupPrefixes(codes: string[]): string[] {
  const [first = ''] = codes;
  return [1, 2, 3, 4]
    .map(length => first.slice(0, length))
    .filter(prefix => codes.every(code => code.startsWith(prefix) && code !== prefix))
    .filter(prefix => codes.some(code => isNationalCode(code.slice(prefix.length))));
}

function guessedCode(listing: Listing): string {
  const codes = rowCodes(listing);
  const [prefix] = codes.every(isNationalCode) ? [] : groupPrefixes(codes);
  return prefix ?? (codes.length === 1 ? (codes[0] as string) : 'GROUP');
}

/**
 * Each entry's own class, or null where it is the class that it is scored in. A row prints it bare
 * or joined to the group, and under X the row XP is X Prepared, where XSTX is STX.
 */
export function carClassesOf(listing: Listing, code: string): (string | null)[] {
  const codes = rowCodes(listing).filter(printed => printed !== code);
  const allJoined = codes.every(own => own.startsWith(code)) && !codes.every(isNationalCode);
  return listing.entries.map(({ classCode }) => {
    if (!classCode || classCode === code) return null;
    const bare = classCode.startsWith(code) ? classCode.slice(code.length) : classCode;
    if (!isNationalCode(classCode)) return allJoined || isNationalCode(bare) ? bare : classCode;
    return allJoined && isNationalCode(bare) ? bare : classCode;
  });
}
