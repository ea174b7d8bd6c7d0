import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventClass, EventSummary, Result } from '~/lib/api/events';
import { entrantsText } from '~/lib/event-text';
import { joinFacts } from '~/lib/format';
import { List } from '~/views/components/list';
import { ResultSheet } from '~/views/components/result-sheet';
import { SectionHeader } from '~/views/components/section-header';
import { useRelations } from './entrant-name';
import { EntrantRow } from './entrant-row';

interface Props {
  eventClass: EventClass;
  eventStatus: EventSummary['status'];
  results: Result[];
  onRefresh: () => unknown;
}

export function ClassTable({ eventClass, eventStatus, results, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const relationTo = useRelations();
  const [tapped, setTapped] = useState<Result>();
  const opened = tapped && sameEntry(results, tapped);
  const decidedOn = t(eventClass.indexed ? 'eventResults.paxTime' : 'eventResults.time');
  const entrants = entrantsText(t, eventClass.entrantCount);
  const absent = eventStatus === 'final' ? results.filter(({ status }) => status === 'dns') : [];

  return (
    <>
      <SectionHeader
        title={joinFacts([
          entrants,
          absent.length > 0 && t('eventResults.absent', { count: absent.length }),
          !eventClass.counted && t('eventResults.notCounted'),
        ])}
        detail={decidedOn}
      />
      <List
        data={results}
        keyExtractor={result => result.id}
        onRefresh={onRefresh}
        renderItem={({ item }) => (
          <EntrantRow
            result={item}
            indexed={eventClass.indexed}
            eventStatus={eventStatus}
            relation={relationTo(item.driverId)}
            onPress={() => setTapped(item)}
          />
        )}
      />
      <ResultSheet
        resultId={opened?.id}
        row={opened && { ...opened, eventStatus }}
        onClose={() => setTapped(undefined)}
      />
    </>
  );
}

/** A result's ID follows its place, so a live refresh can give the entry another one. */
function sameEntry(results: Result[], tapped: Result): Result | undefined {
  const same = results.filter(
    ({ driverId, number }) => driverId === tapped.driverId && number === tapped.number,
  );
  return same.find(({ id }) => id === tapped.id) ?? same[0];
}
