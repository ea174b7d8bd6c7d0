import { placesOf } from '@autocross/rules/places';
import type { Archive } from '../archive/archive';
import type { ArchivedEvent } from '../sport/event';

/** Each row's place on time without the index, quickest first. A misprint is left out, as on PAX. */
export function rawPlaces(archive: Archive, event: ArchivedEvent): Map<number, number> {
  const { timeMs, paxMs, overallPosition } = archive.columnsOf(event);
  const rows: number[] = [];
  for (const { start, end, counted } of event.classes) {
    for (let row = start; counted && row < end; row++)
      if (timeMs[row] && (overallPosition[row] || !paxMs[row])) rows.push(row);
  }
  rows.sort((a, b) => timeMs[a]! - timeMs[b]!);
  const places = placesOf(rows.map(row => timeMs[row]!));
  return new Map(rows.map((row, at) => [row, places[at]!]));
}
