import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEventLogs } from '~/hooks/use-notebook';
import { space } from '~/lib/theme';
import { refreshNotebook } from '~/store/notebook';
import { ADD_BUTTON_CLEARANCE, AddButton } from '~/views/components/add-button';
import { EmptyState } from '~/views/components/empty-state';
import { List } from '~/views/components/list';
import { NotebookGate, OnceSynced } from '~/views/components/notebook/notebook-gate';
import { SyncBanner } from '~/views/components/notebook/sync-status';
import { EventCard } from './event-card';

export function NotebookScreen(): ReactElement {
  return (
    <NotebookGate>
      <EventLogs />
    </NotebookGate>
  );
}

function EventLogs(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logs = useEventLogs();
  return (
    <>
      <SyncBanner />
      <List
        data={logs}
        keyExtractor={log => log.event.record.id}
        renderItem={({ item }) => <EventCard log={item} />}
        onRefresh={refreshNotebook}
        clearance={ADD_BUTTON_CLEARANCE}
        contentContainerStyle={{ paddingHorizontal: space.md }}
        ListEmptyComponent={
          <OnceSynced>
            <EmptyState
              icon="book-outline"
              title={t('notebook.empty.title')}
              message={t('notebook.empty.message')}
            />
          </OnceSynced>
        }
      />
      <AddButton
        label={t('notebook.addEvent')}
        onPress={() => navigation.navigate('NotebookEventEditor')}
      />
    </>
  );
}
