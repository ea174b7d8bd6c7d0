import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshResults, useClassResults, useEvent } from '~/hooks/use-events';
import { useLiveRefresh } from '~/hooks/use-live-refresh';
import { usePageTitle } from '~/hooks/use-page-title';
import { statusOf } from '~/lib/api/error';
import type { ScreenProps } from '~/lib/nav/routes';
import { EmptyState } from '~/views/components/empty-state';
import { NotFoundState } from '~/views/components/not-found-state';
import { QueryState } from '~/views/components/query-state';
import { RefreshBar } from '~/views/components/refresh-bar';
import { ListSkeleton } from '~/views/components/skeleton';
import { ClassPicker } from './class-picker';
import { ClassTable } from './class-table';
import { EventHeading } from './event-heading';

export function EventResultsScreen({
  route,
  navigation,
}: ScreenProps<'EventResults'>): ReactElement {
  const { t } = useTranslation();
  const { eventId, classCode } = route.params;
  const eventQuery = useEvent(eventId);
  const event = statusOf(eventQuery.error) === 404 ? undefined : eventQuery.data;
  const shown =
    event?.classes.find(({ code }) => code === classCode?.toUpperCase()) ?? event?.classes[0];
  const results = useClassResults(eventId, shown?.code);
  usePageTitle(event?.name);

  const waitingSince = useLiveRefresh(refreshResults, event?.status === 'live');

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

  return (
    <>
      <RefreshBar since={waitingSince} />
      <EventHeading event={event} />
      <ClassPicker
        classes={event.classes}
        shown={shown}
        onChange={code => navigation.setParams({ classCode: code })}
      />
      <QueryState query={{ ...results, refetch: refreshResults }} skeleton={skeleton}>
        {({ items }) => (
          <ClassTable
            key={shown.code}
            eventClass={shown}
            eventStatus={event.status}
            results={items}
            onRefresh={refreshResults}
          />
        )}
      </QueryState>
    </>
  );
}
