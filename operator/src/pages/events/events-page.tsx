import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'wouter';
import { api, byId, client } from '../../api/client';
import type { Event } from '../../api/types';
import { useFilters } from '../../lib/use-filters';
import { ActionButton } from '../../parts/action-button';
import { ClubAndSeason, Pager, SearchField } from '../../parts/filters';
import { LoadedList } from '../../parts/loaded';
import { Page } from '../../parts/page';
import { Table } from '../../parts/table';
import { Tabs } from '../../parts/tabs';
import { eventColumns } from './event-columns';

const PAGE = 50;
const tabs = <Tabs of={{ '/events': 'Published', '/events/deleted': 'Deleted' }} />;

export function EventsPage(): ReactNode {
  const { get, set, offset } = useFilters();
  const wanted = { q: get('q'), region: get('club'), year: Number(get('season')) || undefined };
  const query = api.useQuery(
    'get',
    '/operator/events',
    { params: { query: { ...wanted, offset, limit: PAGE } } },
    { placeholderData: keepPreviousData },
  );
  const empty = Object.values(wanted).some(Boolean) ? (
    'No event matches. Try fewer words, or another season.'
  ) : (
    <>
      No events yet. <Link href="/">Import a result file</Link> to publish one.
    </>
  );
  return (
    <Page title="Events">
      {tabs}
      <div className="row">
        <SearchField label="Find an event" text={wanted.q} onSearch={text => set('q', text)} />
        <ClubAndSeason />
      </div>
      <LoadedList query={query} empty={empty}>
        {events => (
          <Table
            label="Events"
            rows={events}
            columns={[
              ...eventColumns<Event>(({ id, name }) => <Link href={`/events/${id}`}>{name}</Link>),
              { title: 'Entrants', kind: 'figure', cell: ({ entrantCount }) => entrantCount },
            ]}
          />
        )}
      </LoadedList>
      <Pager total={query.data?.total} size={PAGE} />
    </Page>
  );
}

async function restore(id: string): Promise<string> {
  const { data } = await client.POST('/operator/events/{id}/restore', byId(id));
  return `${data!.name} is back, with its results.`;
}

export function DeletedEventsPage(): ReactNode {
  const query = api.useQuery('get', '/operator/events/deleted');
  return (
    <Page title="Events">
      {tabs}
      <LoadedList query={query} empty="No event has been deleted.">
        {events => (
          <Table
            label="Deleted events"
            rows={events}
            columns={[
              ...eventColumns<(typeof events)[number]>(({ name }) => name),
              {
                title: 'Actions',
                kind: 'actions',
                cell: ({ id, name }) => (
                  <ActionButton
                    label="Restore"
                    about={name}
                    look="link"
                    onPress={() => restore(id)}
                  />
                ),
              },
            ]}
          />
        )}
      </LoadedList>
    </Page>
  );
}
