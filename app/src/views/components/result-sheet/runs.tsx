import { groupBy } from '@autocross/rules/collections';
import { penalisedMs } from '@autocross/rules/run';
import { formatTime, toMs } from '@autocross/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Result } from '~/lib/api/events';
import { space } from '~/lib/theme';
import { Card } from '../card';
import { Row } from '../row';
import { Tag } from '../tag';
import { Text } from '../text';

/** A ProSolo's two courses mirror each other, and its results give the left first. */
const SIDES = ['left', 'right'] as const;

export function Runs({ result, isProSolo }: { result: Result; isProSolo: boolean }): ReactElement {
  const { t } = useTranslation();
  if (result.runs.length === 0) {
    return (
      <Card title={t('result.runs')} padded>
        <Text size={14} color="quiet">
          {t(result.status === 'dns' ? 'result.noRuns' : 'result.totalsOnly')}
        </Text>
      </Card>
    );
  }
  const courses = [...groupBy(result.runs, run => run.course)];
  function titleOf(course: number): string {
    const side = isProSolo && courses.length === SIDES.length && SIDES[course - 1];
    if (side) return t(`result.sides.${side}`);
    return courses.length > 1 ? t('result.course', { course }) : t('result.runs');
  }
  return (
    <>
      {courses.map(([course, runs]) => (
        <Card key={course} title={titleOf(course)}>
          {runs.map((run, index) => (
            <RunRow key={index} run={run} number={index + 1} />
          ))}
        </Card>
      ))}
    </>
  );
}

function RunRow({ run, number }: { run: Result['runs'][number]; number: number }): ReactElement {
  const { t } = useTranslation();
  const rawMs = toMs(run.raw);
  const timed = run.status === 'timed' && rawMs !== null;
  const raw = rawMs === null ? '' : formatTime(rawMs);
  const withCones = run.cones > 0 ? t('result.withCones', { raw, count: run.cones }).trim() : '';

  return (
    <Row
      testID="run"
      tinted={run.counts}
      title={
        <View style={styles.title}>
          <Text bold={run.counts}>{t('result.run', { number })}</Text>
          {run.counts && <Tag label={t('result.counts')} color="accent" />}
        </View>
      }
      value={
        timed ? (
          <Text bold={run.counts} color={run.counts ? 'accent' : 'text'}>
            {formatTime(penalisedMs(rawMs, run.cones))}
          </Text>
        ) : (
          <Text bold color={run.status === 'dnf' || run.status === 'dsq' ? 'fall' : 'quiet'}>
            {t(`result.runStatus.${run.status}`)}
          </Text>
        )
      }
      subvalue={withCones || (timed ? '' : raw)}
    />
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
