import { addTo, countOne } from '@autocross/rules/collections';
import { totalMs } from '@autocross/rules/run';
import { bareCode, isNationalClass } from '../../../sport/class-codes';
import { hasTimes } from '../../../sport/parsed-event';
import type { Interview } from '../../../sport/question';
import { GROUP_NAME } from '../indexed-groups';
import { cleaned, codeOf } from './class-text';
import { joinedCodes } from './joined-codes';
import type { Listing } from './listings';
import { isGroupWord, OPEN, TIME_ONLY } from './shapes';

/** The class that a listing is scored in, and its car's class where that is another. */
export interface Placement {
  classText: string;
  carText: string | null;
}

/** A listing that names a group beside its car's class. The group may or may not be scored. */
interface Member {
  listing: Listing;
  group: string;
  own: string;
  /** Its class, if the group is not scored as one. */
  apart: string;
  /** `stated` is a column or a hyphen, as in `P-STS`. `joined` is `PSTS`. */
  basis: 'stated' | 'joined' | 'likely-joined' | 'heading';
}

const INDEXED_BELOW_RUNS = 0.97;

/** Where each listing is scored. Places decide first, then totals, and only then the words. */
export function placementsOf(
  listings: readonly Listing[],
  interview: Interview,
): Map<Listing, Placement> {
  const placements = new Map<Listing, Placement>();
  const groups = new Map<string, Member[]>();
  const memberOf = memberFinder(listings);
  for (const listing of listings) {
    placements.set(listing, { classText: listing.classText || listing.heading, carText: null });
    const member = memberOf(listing);
    const code = member && codeOf(member.group);
    if (code) addTo(groups, code, member);
  }
  const winners = new Map<string, number>();
  for (const { classText } of listings.filter(({ entry }) => entry.position === 1)) {
    countOne(winners, classText);
  }

  for (const [code, members] of groups) {
    const isScored = isScoredAsOne(code, members, winners, interview);
    for (const { listing, group, own, apart } of members) {
      // Novices who are placed class by class still do not meet the open class.
      const isSetApart = apart === own && GROUP_NAME.test(group);
      const classText = isScored ? group : isSetApart ? `${code}-${codeOf(own)}` : apart;
      placements.set(listing, { classText, carText: isScored || isSetApart ? own : null });
    }
  }
  return placements;
}

function memberFinder(listings: readonly Listing[]): (listing: Listing) => Member | null {
  const texts = [...new Set(listings.map(({ classText }) => cleaned(classText).toUpperCase()))];
  const split = (text: string): string[] =>
    /^(\w+)(?:[-/]| \(?)([^\s)]+)\)?$/.exec(text)?.slice(1) ?? [];
  const prefixes = new Set(
    texts.flatMap(text => (isNationalClass(split(text)[1] ?? '') ? split(text)[0] : [])),
  );
  // SS-P alone is SSP, but beside HS-P it is an SS car in group P.
  const suffixes = new Set(
    texts.flatMap(text => {
      const [own = '', group = ''] = split(text);
      return isNationalClass(own) && isGroupWord(group) && !isNationalClass(text) ? group : [];
    }),
  );
  const joined = joinedCodes(new Set(texts.filter(text => /^[\w-]+$/.test(text)).map(bareCode)));
  // One heading over everything is a title.
  const hasHeadings = new Set(listings.map(({ heading }) => heading)).size > 1;

  return listing => {
    const { classText, groupText, heading, entry } = listing;
    const member = (group: string, own: string, apart: string, basis: Member['basis']): Member => ({
      listing,
      group,
      own: entry.carClass ?? own,
      apart,
      basis,
    });
    const text = cleaned(classText).toUpperCase();
    const [prefix = '', own = ''] = split(text);
    const join = joined.get(bareCode(text));
    if (hasHeadings && TIME_ONLY.test(heading))
      return member(heading, classText, classText, 'stated');
    if (groupText) return member(groupText, classText, classText, 'stated');
    if (prefixes.has(prefix)) return member(prefix, own, classText, 'stated');
    if (isNationalClass(prefix) && suffixes.has(own))
      return member(own, prefix, classText, 'likely-joined');
    if (entry.carClass) return member(classText || heading, '', entry.carClass, 'stated');
    if (join)
      return member(join.prefix, join.own, classText, join.likely ? 'likely-joined' : 'joined');
    return hasHeadings && heading && classText
      ? member(heading, classText, classText, 'heading')
      : null;
  };
}

function isScoredAsOne(
  code: string,
  members: readonly Member[],
  winnersByClass: ReadonlyMap<string, number>,
  interview: Interview,
): boolean {
  const [{ group, basis, own }] = members as [Member];
  if (TIME_ONLY.test(group)) return true;
  const byPlaces = numbering(members, ({ entry }) =>
    entry.position === null ? null : entry.position === 1,
  );
  if (byPlaces) return byPlaces === 'through';
  if (OPEN.test(group)) return false;
  if (basis === 'stated') return true;
  if (basis === 'heading') {
    const isWonElsewhere = (winnersByClass.get(own) ?? 0) > 1;
    return isWonElsewhere || (GROUP_NAME.test(group) && isNationalClass(own));
  }

  const timed = members.filter(({ listing }) => hasTimes(listing.entry));
  if (timed.filter(hasIndexedTotal).length * 2 > timed.length) return true;
  const byGaps = numbering(members, ({ leads }) => leads);
  if (byGaps) return byGaps === 'through';
  if (basis === 'joined') return false;
  const codes = [...new Set(members.map(({ apart }) => cleaned(apart)))];
  if (timed.length === 0 || codes.length === 1) return timed.length === 0;
  const answer = interview.ask({
    id: `group-${code}`,
    code: 'joined-classes',
    message: `Are ${codes.slice(0, 8).join(', ')} scored together as group ${code}, or apart?`,
    samples: codes.slice(0, 5),
    choices: [
      { answer: 'together', label: 'Together, on PAX time' },
      { answer: 'apart', label: 'Each is a class of its own' },
    ],
    guess: 'together',
  });
  return answer !== 'apart';
}

function hasIndexedTotal({ listing: { entry, scoredOnIndex } }: Member): boolean {
  const { timeMs, runs } = entry;
  return scoredOnIndex || (timeMs !== null && timeMs < (totalMs(runs) ?? 0) * INDEXED_BELOW_RUNS);
}

/** Whether places run through a group or start again in each class. Null if they do not show. */
function numbering(
  members: readonly Member[],
  wins: (listing: Listing) => boolean | null,
): 'through' | 'by-class' | null {
  const placed = members.filter(({ listing }) => wins(listing) !== null);
  const won = placed.filter(({ listing }) => wins(listing));
  const classesOf = (some: readonly Member[]): number =>
    new Set(some.map(({ own }) => codeOf(own))).size;
  const classes = classesOf(placed);
  if (classes < 2) return null;
  const times = new Set(
    won.map(({ listing: { entry } }) => entry.timeMs ?? totalMs(entry.runs) ?? entry),
  );
  if (times.size > 1) return classesOf(won) >= classes * 0.8 ? 'by-class' : null;
  const isUnbroken = placed.every(
    ({ listing }) => (listing.entry.position ?? 0) <= members.length + 2,
  );
  return times.size === 1 && isUnbroken ? 'through' : null;
}
