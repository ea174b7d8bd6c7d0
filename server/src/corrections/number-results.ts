import { groupBy } from '@autocross/rules/collections';
import { placeOf, townsDiffer } from '../identity/clues';
import { isCloseEnoughToJoin, likenessOf } from '../identity/likeness';
import { type Name, parseName } from '../identity/name';
import { namesNobody } from '../sport/driver';
import { hasTimes, type ParsedClass, type ParsedEntry } from '../sport/parsed-event';
import type { EventSheets, NumberedEntry, NumberedSheet, ClassSheet } from '../store/class-sheets';

interface Listing<Entry = ParsedEntry> {
  entry: Entry;
  code: string;
  name: Name;
  /** Empty before the first run. */
  times: string;
}

/** Two listings are one result if they have the same key, and `fits` agrees. */
interface Match {
  key(listing: Listing): unknown[] | false;
  fits?(now: Listing, before: Listing): boolean;
}

const whence = ({ entry }: Listing): unknown[] => [entry.town, entry.region, entry.memberNumber];

function mayBeOnePerson({ entry: a }: Listing, { entry: b }: Listing): boolean {
  if (a.memberNumber && b.memberNumber) return a.memberNumber === b.memberNumber;
  return !townsDiffer(placeOf(a.town ?? ''), placeOf(b.town ?? ''));
}

/** The surest first. A result follows its driver, so times alone never carry an ID to a stranger. */
const MATCHES: Record<string, Match> = {
  unchanged: { key: of => [of.name.key, of.code, of.entry.number, whence(of), of.times] },
  retimed: { key: of => [of.name.key, of.code, of.entry.number, whence(of)] },
  'same times': { key: of => !!of.times && [of.name.key, of.times] },
  'same car number': { key: of => !!of.entry.number && [of.name.key, of.code, of.entry.number] },
  renumbered: { key: of => [of.name.key, of.code], fits: mayBeOnePerson },
  reclassed: { key: of => !namesNobody(of.entry.name) && [of.name.key], fits: mayBeOnePerson },
  'respelled, with the same times': {
    key: of => !!of.times && [of.times],
    fits: (now, before) =>
      namesNobody(before.entry.name) || likenessOf(now.name, before.name) !== null,
  },
  'respelled, with the same car number': {
    key: of => !!of.entry.number && [of.code, of.entry.number],
    fits: (now, before) => isCloseEnoughToJoin(likenessOf(now.name, before.name)),
  },
};

function listingsOf<Entry extends ParsedEntry>(
  sheets: readonly ClassSheet<Entry>[],
): Listing<Entry>[] {
  return sheets.flatMap(({ code, entries }) =>
    entries.map(entry => ({
      entry,
      code,
      name: parseName(entry.name),
      times: hasTimes(entry)
        ? entry.runs
            .map(run => run.rawMs ?? '')
            .join(' ')
            .trim() || String(entry.timeMs ?? entry.paxMs ?? '')
        : '',
    })),
  );
}

function numbersIn(sheets: readonly NumberedSheet[]): Set<number> {
  return new Set(sheets.flatMap(({ entries }) => entries.map(entry => entry.resultNumber)));
}

/** No number is given out twice, since the withdrawn keep theirs. */
export function nextResultNumber({ printed, shown, withdrawn }: EventSheets): number {
  const numbers = [...numbersIn([...printed, ...shown, ...withdrawn])];
  return numbers.reduce((last, number) => Math.max(last, number), -1) + 1;
}

/** A result is known both as it was printed and as it was edited, since a file may catch up. */
function knownListings({ printed, shown, withdrawn }: EventSheets): Listing<NumberedEntry>[] {
  const showing = numbersIn(shown);
  const isShown = ({ entry }: Listing<NumberedEntry>): number => +showing.has(entry.resultNumber);
  // Of a row printed twice, the one that the operator left in keeps the number.
  return listingsOf([...printed, ...(shown === printed ? [] : shown), ...withdrawn]).sort(
    (a, b) => isShown(b) - isShown(a),
  );
}

/** Gives each entry of a new edition the number that its result had before, or else a new one. */
export function numberResults(
  classes: readonly ParsedClass[],
  before: EventSheets,
): NumberedSheet[] {
  const numberOf = new Map<ParsedEntry, number>();
  const taken = new Set<number>();
  const isFree = ({ entry }: Listing<NumberedEntry>): boolean => !taken.has(entry.resultNumber);
  const [arriving, known] = [listingsOf(classes), knownListings(before)];
  for (const { key, fits = () => true } of Object.values(MATCHES)) {
    const keyOf = (listing: Listing): string => JSON.stringify(key(listing));
    const byKey = groupBy(known.filter(isFree), keyOf);
    for (const listing of arriving) {
      if (numberOf.has(listing.entry) || !key(listing)) continue;
      const match = byKey.get(keyOf(listing))?.find(one => isFree(one) && fits(listing, one));
      if (!match) continue;
      numberOf.set(listing.entry, match.entry.resultNumber);
      taken.add(match.entry.resultNumber);
    }
  }
  let next = nextResultNumber(before);
  return classes.map(sheet => ({
    ...sheet,
    entries: sheet.entries.map(entry => ({
      ...entry,
      resultNumber: numberOf.get(entry) ?? next++,
    })),
  }));
}

/** The results that the event has had and that `printed` lacks, each once. */
export function withdrawnFrom(
  printed: readonly NumberedSheet[],
  before: EventSheets,
): NumberedSheet[] {
  const seen = numbersIn(printed);
  const isNew = ({ resultNumber }: NumberedEntry): boolean =>
    !seen.has(resultNumber) && !!seen.add(resultNumber);
  return [...before.printed, ...before.withdrawn, ...before.shown]
    .map(sheet => ({ ...sheet, entries: sheet.entries.filter(isNew) }))
    .filter(({ entries }) => entries.length);
}
