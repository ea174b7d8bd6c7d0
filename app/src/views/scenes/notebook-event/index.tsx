import { groupBy } from '@autocross/rules/collections';
import { bestEntry } from '@autocross/rules/notebook';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventLog } from '~/hooks/use-notebook';
import { formatDate } from '~/lib/format';
import type { ScreenProps } from '~/lib/nav/routes';
import type { EventLog } from '~/lib/notebook/event-logs';
import { refreshNotebook } from '~/store/notebook';
import { ADD_BUTTON_CLEARANCE, AddButton } from '~/views/components/add-button';
import { Button } from '~/views/components/button';
import { EmptyState } from '~/views/components/empty-state';
import { LinkRow } from '~/views/components/link-row';
import { List } from '~/views/components/list';
import { MissingEntry, NotebookGate } from '~/views/components/notebook/notebook-gate';
import { PendingMark, SyncBanner } from '~/views/components/notebook/sync-status';
import { Row } from '~/views/components/row';
import { SectionHeader } from '~/views/components/section-header';
import { Text } from '~/views/components/text';
import { RunRow } from './run-row';
import { useSavedRunInView } from './use-saved-run-in-view';

export function NotebookEventScreen({ route }: ScreenProps<'NotebookEvent'>): ReactElement {
  const log = useEventLog(route.params.notebookEventId);
  return <NotebookGate>{log ? <Runs log={log} /> : <MissingEntry />}</NotebookGate>;
}

function Runs({ log }: { log: EventLog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const best = bestEntry(log.runs.map(run => run.record));
  const byNumber = groupBy(log.runs, run => run.record.runNumber);
  const list = useSavedRunInView(log.runs);
  return (
    <>
      <SyncBanner />
      <List
        ref={list}
        data={log.runs}
        keyExtractor={run => run.record.id}
        renderItem={({ item }) => (
          <RunRow
            entry={item}
            isBest={item.record === best}
            sharesNumber={byNumber.get(item.record.runNumber)!.length > 1}
          />
        )}
        onRefresh={refreshNotebook}
        clearance={ADD_BUTTON_CLEARANCE}
        ListHeaderComponent={<EventHeading log={log} />}
        ListEmptyComponent={
          <EmptyState
            icon="stopwatch-outline"
            title={t('notebook.empty.runsTitle')}
            message={t('notebook.empty.runsMessage')}
          />
        }
      />
      <AddButton
        label={t('notebook.addRun')}
        onPress={() => navigation.navigate('RunEditor', { notebookEventId: log.event.record.id })}
      />
    </>
  );
}

function EventHeading({ log: { event, runs } }: { log: EventLog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, date, eventId } = event.record;
  return (
    <>
      <Row
        title={
          <Text heading size={20}>
            {title}
          </Text>
        }
        subtitle={
          <>
            <Text size={14} color="quiet">
              {formatDate(date)}
            </Text>
            <PendingMark entries={[event]} />
          </>
        }
        right={
          <Button
            variant="link"
            label={t('notebook.edit')}
            spokenLabel={t('notebook.editEvent')}
            onPress={() => navigation.navigate('NotebookEventEditor', { notebookEventId: id })}
          />
        }
      />
      {!!eventId && (
        <LinkRow
          label={t('notebook.results')}
          onPress={() => navigation.navigate('EventResults', { eventId })}
        />
      )}
      {runs.length > 0 && <SectionHeader title={t('notebook.runs', { count: runs.length })} />}
    </>
  );
}
