import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvent, useEventSearch } from '~/hooks/use-events';
import type { EventSummary } from '~/lib/api/events';
import { whenAndWhere } from '~/lib/event-text';
import { Button } from '~/views/components/button';
import { EmptyState } from '~/views/components/empty-state';
import { List } from '~/views/components/list';
import { QueryState } from '~/views/components/query-state';
import { Row } from '~/views/components/row';
import { HeaderSearch } from '~/views/components/search-field';
import { SelectField } from '~/views/components/select-field';
import { Sheet } from '~/views/components/sheet';

export type Linked = Pick<EventSummary, 'name' | 'date'>;

interface Props {
  eventId: string | null;
  onChange: (event: EventSummary | null, previous?: Linked) => void;
}

/** Links a notebook event to one of the imported events. */
export function EventLinkField({ eventId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const [previous, setPrevious] = useState<Linked>();
  const field = { label: t('notebook.event.link'), onPress: () => setOpen(true) };
  return (
    <>
      {eventId ? (
        <>
          <LinkedEvent {...field} eventId={eventId} onKnown={setPrevious} />
          <Button
            variant="link"
            label={t('notebook.event.unlink')}
            onPress={() => onChange(null)}
          />
        </>
      ) : (
        <SelectField {...field} value={undefined} placeholder={t('notebook.event.notLinked')} />
      )}
      <Sheet
        tall
        visible={open}
        title={t('notebook.event.notLinked')}
        onClose={() => setOpen(false)}
      >
        <EventChoices
          onChoose={event => {
            onChange(event, previous);
            setPrevious(event);
            setOpen(false);
          }}
        />
      </Sheet>
    </>
  );
}

interface LinkedProps {
  label: string;
  eventId: string;
  onPress: () => void;
  onKnown: (event: Linked) => void;
}

function LinkedEvent({ eventId, onKnown, ...field }: LinkedProps): ReactElement {
  const { t } = useTranslation();
  const { data } = useEvent(eventId);
  useEffect(() => data && onKnown(data), [data, onKnown]);
  return <SelectField {...field} value={data?.name ?? t('notebook.event.linked')} />;
}

function EventChoices({ onChoose }: { onChoose: (event: EventSummary) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { query, filter, loadMore } = useEventSearch(typed);
  return (
    <>
      <HeaderSearch label={t('events.search')} value={typed} onChangeText={setTyped} />
      <QueryState query={query}>
        {items => (
          <List
            key={filter.q}
            data={items}
            keyExtractor={event => event.id}
            renderItem={({ item }) => (
              <Row title={item.name} subtitle={whenAndWhere(item)} onPress={() => onChoose(item)} />
            )}
            onEndReached={loadMore}
            ListEmptyComponent={
              <EmptyState
                icon="flag-outline"
                title={t('notebook.event.noEvents')}
                message={t('notebook.event.noEventsMessage')}
              />
            }
          />
        )}
      </QueryState>
    </>
  );
}
