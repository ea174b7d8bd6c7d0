import type { ArchivedEvent } from '../sport/event';
import type { Archive, Entry } from './archive';

interface EventRow {
  event: Pick<ArchivedEvent, 'id' | 'resultNumbers'>;
  row: number;
}

export function formatResultId(eventId: number, resultNumber: number): string {
  return `${eventId}-${resultNumber}`;
}

export function resultNumberOf({ event, row }: EventRow): number {
  return event.resultNumbers?.[row] ?? row;
}

/** It stays with the result when a corrected file or a live page moves the row. */
export function resultId({ event, row }: EventRow): string {
  return formatResultId(event.id, resultNumberOf({ event, row }));
}

/** Text that is no ID gives event 0, and no event has that ID. */
export function parseResultId(id: string): { eventId: number; resultNumber: number } {
  const [, eventId = 0, resultNumber = 0] = /^(\d{1,9})-(\d{1,9})$/.exec(id) ?? [];
  return { eventId: Number(eventId), resultNumber: Number(resultNumber) };
}

export function entryWithId(archive: Archive, id: string): Entry | undefined {
  const { eventId, resultNumber } = parseResultId(id);
  const event = archive.event(eventId);
  const row = event?.resultNumbers?.indexOf(resultNumber) ?? resultNumber;
  return event && row >= 0 && row < event.driverIds.length ? archive.entry(event, row) : undefined;
}
