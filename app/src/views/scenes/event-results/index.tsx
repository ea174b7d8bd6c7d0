import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClassResults, useEvent } from '~/hooks/use-events';
import { useLiveRefresh } from '~/hooks/use-live-refresh';
import { usePageTitle } from '~/hooks/use-page-title';
import { useTypedParam } from '~/hooks/use-typed-param';
import { statusOf } from '~/lib/api/error';
import type { ScreenProps } from '~/lib/nav/routes';
import { checkSoon } from '~/lib/query/connection';
import { refreshReplies } from '~/lib/query/revision';
import { EmptyState } from '~/views/components/empty-state';
import { NotFoundState } from '~/views/components/not-found-state';
import { QueryState } from '~/views/components/query-state';
import { RefreshBar } from '~/views/components/refresh-bar';
import { HeaderSearch } from '~/views/components/search-field';
import { ListSkeleton } from '~/views/components/skeleton';
import { ClassPicker } from './class-picker';
import { ClassTable } from './class-table';
import { EntryList } from './entry-list';
import { EventHeading } from './event-heading';
import { OverallTable } from './overall-table';
import { chosenTable, tablesOf } from './tables';

export function EventResultsScreen({
  route,
  navigation,
}: ScreenProps<'EventResults'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, resultId } = route.params;
  const eventQuery = useEvent(eventId);
  const event = statusOf(eventQuery.error) === 404 ? undefined : eventQuery.data;
  const tables = event ? tablesOf(t, event) : [];
  // A live page can add a class before the first, which must not change the table in view.
  const [openedAt, setOpenedAt] = useState<string>();
  const shown = chosenTable(tables, {
    ...route.params,
    classCode: route.params.classCode ?? openedAt,
  });
  if (!openedAt && shown?.choice.classCode && !route.params.classCode)
    setOpenedAt(shown.choice.classCode);
  const isScheduled = event?.status === 'scheduled';
  const results = useClassResults(eventId, isScheduled ? undefined : shown?.eventClass?.code);
  const search = useTypedParam(route.params.q, q => navigation.setParams({ q }));
  usePageTitle(event?.name);

  const waitingSince = useLiveRefresh(checkSoon, event?.status === 'live');

  const skeleton = <ListSkeleton badge />;
  if (!event || !shown) {
    const notFound = (
      <NotFoundState
        title={t('eventResults.missing.title')}
        message={t('eventResults.missing.message')}
        instead={{ tab: 'Events', label: t('eventResults.missing.action') }}
      />
    );
    return (
      <QueryState query={eventQuery} skeleton={skeleton} notFound={notFound}>
        {loaded => (
          <>
            <EventHeading event={loaded} />
            <EmptyState
              icon="people-outline"
              title={t('eventResults.empty.title')}
              message={t('eventResults.empty.message')}
            />
          </>
        )}
      </QueryState>
    );
  }

  const typed = search.text.trim();
  const { eventClass, choice } = shown;
  return (
    <>
      <HeaderSearch label={t('eventResults.find')} value={search.text} onChangeText={search.type} />
      <RefreshBar since={waitingSince} />
      {!typed && (
        <>
          <EventHeading event={event} />
          <ClassPicker
            tables={tables}
            shown={shown}
            onChange={table => navigation.setParams(table.choice)}
          />
        </>
      )}
      {isScheduled ? (
        <EntryList
          eventId={eventId}
          classCode={typed ? undefined : choice.classCode}
          typed={typed}
        />
      ) : typed || !eventClass ? (
        <OverallTable
          eventId={eventId}
          by={choice.table ?? 'pax'}
          typed={typed}
          resultId={resultId}
        />
      ) : (
        <QueryState query={{ ...results, refetch: refreshReplies }} skeleton={skeleton}>
          {({ items }) => (
            <ClassTable
              key={eventClass.code}
              eventClass={eventClass}
              eventStatus={event.status}
              results={items}
              onRefresh={refreshReplies}
            />
          )}
        </QueryState>
      )}
    </>
  );
}
