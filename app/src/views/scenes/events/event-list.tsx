import { type ReactElement, useMemo } from 'react';
import type { EventSummary } from '~/lib/api/events';
import { formatDate } from '~/lib/format';
import { List } from '~/views/components/list';
import { SectionHeader } from '~/views/components/section-header';
import { ListSkeleton } from '~/views/components/skeleton';
import { EventRow } from './event-row';

interface Props {
  events: EventSummary[];
  empty: ReactElement;
  loadingMore: boolean;
  onEndReached: () => unknown;
  onRefresh: () => unknown;
}

/** A month's heading, as `2026-09`, or an event. */
type Line = string | EventSummary;

const isMonth = (line: Line): line is string => typeof line === 'string';
const monthOf = (event: EventSummary | undefined): string => event?.date.slice(0, 7) ?? '';

export function EventList({ events, empty, loadingMore, ...handlers }: Props): ReactElement {
  const { lines, headings } = useMemo(() => {
    const lines = events.flatMap<Line>((event, at) =>
      monthOf(event) === monthOf(events[at - 1]) ? event : [monthOf(event), event],
    );
    return { lines, headings: lines.flatMap((line, at) => (isMonth(line) ? at : [])) };
  }, [events]);

  return (
    <List
      // A heading that the next one pushes out would slide over the filters.
      style={{ overflow: 'hidden' }}
      data={lines}
      stickyHeaderIndices={headings}
      keyExtractor={line => (isMonth(line) ? line : line.id)}
      getItemType={line => typeof line}
      renderItem={renderLine}
      onEndReachedThreshold={1}
      ListEmptyComponent={empty}
      ListFooterComponent={loadingMore ? <ListSkeleton rows={2} /> : null}
      {...handlers}
    />
  );
}

function renderLine({ item }: { item: Line }): ReactElement {
  if (isMonth(item)) return <SectionHeader title={formatDate(item, 'MMMM yyyy')} />;
  return <EventRow event={item} />;
}
