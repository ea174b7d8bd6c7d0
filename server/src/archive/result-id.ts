import type { Archive, Entry } from './archive';

export function resultId({ event, row }: { event: { id: number }; row: number }): string {
  return `${event.id}-${row}`;
}

export function entryWithId(archive: Archive, id: string): Entry | undefined {
  const [, eventId, row] = /^(\d+)-(\d+)$/.exec(id) ?? [];
  const event = archive.event(Number(eventId));
  return event && Number(row) < event.driverIds.length
    ? archive.entry(event, Number(row))
    : undefined;
}
