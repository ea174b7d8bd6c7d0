import { bestEntry, penalisedMsOf } from '@autocross/rules/notebook';
import { formatTime } from '@autocross/rules/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '~/lib/format';
import type { EventLog } from '~/lib/notebook/event-logs';
import { space } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { PendingMark } from '~/views/components/notebook/sync-status';
import { Row } from '~/views/components/row';
import { Text } from '~/views/components/text';

export function EventCard({ log: { event, runs } }: { log: EventLog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, title, date } = event.record;
  const best = bestEntry(runs.map(run => run.record));
  const bestMs = best ? penalisedMsOf(best) : null;
  return (
    <Card style={{ marginTop: space.md }}>
      <Row
        chevron
        title={<Text bold>{title}</Text>}
        subtitle={
          <>
            <Text size={14} color="quiet">
              {formatDate(date)} · {t('notebook.runs', { count: runs.length })}
            </Text>
            <PendingMark entries={[event, ...runs]} />
          </>
        }
        value={bestMs && formatTime(bestMs)}
        subvalue={best && t('notebook.best')}
        onPress={() => navigation.navigate('NotebookEvent', { notebookEventId: id })}
      />
    </Card>
  );
}
