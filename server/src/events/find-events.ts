import { seasonOf } from '@autocross/rules/event';
import { foldedWords } from '@autocross/rules/fold';
import type { Archive } from '../archive/archive';
import type { ArchivedEvent } from '../sport/event';
import { inSteps, type Steps } from '../archive/in-steps';
import { perArchive } from '../archive/per-archive';
import { fullClubNames } from '../archive/club-names';

export interface EventQuery {
  q?: string;
  year?: number;
  region?: string;
}

/** What a query is held against, so that a search of every event reads none of them. */
interface Listing {
  event: ArchivedEvent;
  season: number;
  /** In lower case. */
  region: string;
  /** Each word follows a space, so that a query's words match from their start. */
  text: string;
}

/** Letters and numbers are words of their own, so "Mowog3", "mowog 3" and "MOWOG 03" are alike. */
function wordsOf(text: string): string[] {
  return foldedWords(text)
    .flatMap(word => word.match(/\d+|\D+/g) ?? [])
    .map(word => word.replace(/^0+(?=\d)/, ''));
}

const listings = new WeakMap<ArchivedEvent, Listing>();

function listingOf(event: ArchivedEvent): Listing {
  let listing = listings.get(event);
  if (!listing) {
    const { name, locationName, region, date } = event;
    const season = seasonOf(date);
    const text = ['', ...wordsOf(`${name} ${locationName} ${region} ${season}`), ''].join(' ');
    listing = { event, season, region: region.toLowerCase(), text };
    listings.set(event, listing);
  }
  return listing;
}

const newestFirst = inSteps(function* ({ events }: Archive): Steps<Listing[]> {
  const listed = [];
  for (const event of events) {
    listed.push(listingOf(event));
    yield;
  }
  return listed.reverse();
});

export const prepareEventSearch = newestFirst.prepare;

/** Newest first. A number must match whole, so that "event 2" is not every event of 2025. */
export function findEvents(
  archive: Archive,
  { q = '', year, region }: EventQuery,
): ArchivedEvent[] {
  const words = [...new Set(wordsOf(q))].map(word =>
    /^\d+$/.test(word) ? ` ${word} ` : ` ${word}`,
  );
  const fullNames = fullClubNames(archive);
  const clubOf = (name: string): string => (fullNames.get(name) ?? name).toLowerCase();
  const club = region ? clubOf(region) : '';
  const namesOfClub = [club, ...[...fullNames.keys()].filter(short => clubOf(short) === club)];
  const regions = new Set(namesOfClub.map(name => name.toLowerCase()));
  return newestFirst(archive)
    .filter(
      listing =>
        (!year || listing.season === year) &&
        (!region || regions.has(listing.region)) &&
        words.every(word => listing.text.includes(word)),
    )
    .map(listing => listing.event);
}

export const eventFilters = perArchive(archive => {
  const { events } = archive;
  const regions = new Map(
    [...new Set(events.map(({ region }) => region))].map(name => [name.toLowerCase(), name]),
  );
  for (const name of ['', ...fullClubNames(archive).keys()]) regions.delete(name.toLowerCase());
  return {
    years: [...new Set(events.map(({ date }) => seasonOf(date)))].reverse(),
    regions: [...regions.values()].sort((a, b) => a.localeCompare(b, 'en')),
  };
});
