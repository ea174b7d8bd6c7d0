import { penalisedMsOf, type RunEntry } from '@autocross/rules/notebook';
import { formatTime } from '@autocross/rules/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatSeconds } from '~/lib/format';
import type { Entry } from '~/lib/notebook/entries';
import { scalesOf } from '~/lib/notebook/scales';
import { space } from '~/lib/theme';
import { useUser } from '~/store/session';
import { PendingMark } from '~/views/components/notebook/sync-status';
import { PositionBadge } from '~/views/components/position-badge';
import { Row } from '~/views/components/row';
import { Tag } from '~/views/components/tag';
import { Text } from '~/views/components/text';
import { setupLines } from './setup-lines';

interface Props {
  entry: Entry<RunEntry>;
  isBest: boolean;
  /** Two devices can each add a run with the same number. */
  sharesNumber: boolean;
}

export function RunRow(props: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const run = props.entry.record;
  const { id, notebookEventId, runNumber } = run;
  return (
    <Row
      chevron
      testID={`run-${runNumber}`}
      tinted={props.isBest}
      left={
        <PositionBadge
          position={runNumber}
          spokenLabel={t('notebook.run', { number: runNumber })}
        />
      }
      title={<RunTime run={run} isBest={props.isBest} />}
      subtitle={
        <>
          {user &&
            setupLines(run, scalesOf(user)).map(line => (
              <Text key={line} size={14} color="quiet">
                {line}
              </Text>
            ))}
          {!!run.notes && (
            <Text size={14} numberOfLines={2}>
              {run.notes}
            </Text>
          )}
          {props.sharesNumber && (
            <Text size={14} color="fall">
              {t('notebook.sharedNumber', { number: runNumber })}
            </Text>
          )}
          <PendingMark entries={[props.entry]} />
        </>
      }
      onPress={() => navigation.navigate('RunEditor', { notebookEventId, runId: id })}
    />
  );
}

function RunTime({ run, isBest }: { run: RunEntry; isBest: boolean }): ReactElement {
  const { t } = useTranslation();
  const timeMs = penalisedMsOf(run);
  const raw = run.rawTime !== null && (run.dnf || run.cones > 0) && formatSeconds(run.rawTime);
  const cones = run.cones > 0 && t('common.cones', { count: run.cones });
  const untimed = t(run.dnf ? 'notebook.dnf' : 'notebook.noTime');
  return (
    <View style={styles.line}>
      <Text bold size={20} color={run.dnf ? 'fall' : 'text'}>
        {timeMs === null ? untimed : formatTime(timeMs)}
      </Text>
      {(raw || cones) && (
        <Text size={14} color="quiet">
          {[raw, cones].filter(Boolean).join(' + ')}
        </Text>
      )}
      {isBest && <Tag label={t('notebook.best')} color="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
