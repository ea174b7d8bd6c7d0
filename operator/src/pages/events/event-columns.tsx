import type { ReactNode } from 'react';
import type { Event } from '../../api/types';
import { day, EVENT_STATUS_LABELS } from '../../lib/words';
import type { Column } from '../../parts/table';

export function EventStatus({ status }: Pick<Event, 'status'>): ReactNode {
  return <span className={`tag ${status}`}>{EVENT_STATUS_LABELS[status]}</span>;
}

/** The first columns of any table of events. */
export function eventColumns<Row extends Omit<Event, 'entrantCount'>>(
  name: (event: Row) => ReactNode,
): Column<Row>[] {
  return [
    { title: 'Date', kind: 'unbroken', cell: ({ date }) => day(date) },
    { title: 'Event', cell: name },
    { title: 'Club', cell: ({ region }) => region },
    { title: 'Status', cell: ({ status }) => <EventStatus status={status} /> },
  ];
}
