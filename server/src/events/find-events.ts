import { seasonOf } from '@autocross/rules/event';
import { foldedWords } from '@autocross/rules/fold';
import type { Archive, ArchivedEvent } from '../archive/archive';
import { pacer } from '../archive/pacer';
import { perArchive } from '../archive/per-archive';

export interface EventQuery {
  q?: string;
  year?: number;
  region?: string;
}

const searchTexts = new WeakMap<ArchivedEvent, string>();

/** Each word follows a space, so that a query's words match from their start. */
function searchText(event: ArchivedEvent): string {
  let text = searchTexts.get(event);
  if (text === undefined) {
    const { name, locationName, region, date } = event;
    text = ` ${foldedWords(`${name} ${locationName} ${region} ${seasonOf(date)}`).join(' ')} `;
    searchTexts.set(event, text);
  }
  return text;
}

export async function prepareEventSearch({ events }: Archive): Promise<void> {
  const pace = pacer();
  for (const event of events) {
    searchText(event);
    await pace();
  }
}

/** Newest first. A number must match whole, so that "event 2" is not every event of 2025. */
export function findEvents(
  { events }: Archive,
  { q = '', year, region }: EventQuery,
): ArchivedEvent[] {
  const words = [...new Set(foldedWords(q))].map(word =>
    /^\d+$/.test(word) ? ` ${word} ` : ` ${word}`,
  );
  const regionName = region?.toLowerCase();
  return events
    .filter(
      event =>
        (!year || seasonOf(event.date) === year) &&
        (!regionName || event.region.toLowerCase() === regionName) &&
        words.every(word => searchText(event).includes(word)),
    )
    .reverse();
}

export const eventFilters = perArchive(({ events }) => {
  const regions = new Map(
    [...new Set(events.map(({ region }) => region))].map(name => [name.toLowerCase(), name]),
  );
  regions.delete('');
  return {
    years: [...new Set(events.map(({ date }) => seasonOf(date)))].reverse(),
    regions: [...regions.values()].sort((a, b) => a.localeCompare(b, 'en')),
  };
});
