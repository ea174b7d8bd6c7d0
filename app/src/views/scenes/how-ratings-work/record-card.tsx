import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type RatingRecord, useRatingRecord } from '~/hooks/use-rating-record';
import { formatCount, formatPercent } from '~/lib/format';
import { space } from '~/lib/theme';
import { Card } from '~/views/components/card';
import { QueryState } from '~/views/components/query-state';
import { Bone } from '~/views/components/skeleton';
import { Text } from '~/views/components/text';

/** How well both measures have foretold this server's own results. */
export function RecordCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('howRatingsWork.record.title')} padded>
      <QueryState query={useRatingRecord()} skeleton={<Bone height={96} />}>
        {record => <Record record={record} />}
      </QueryState>
    </Card>
  );
}

function Record({ record }: { record: RatingRecord }): ReactElement {
  const { t } = useTranslation();
  const { accuracy, correct, pairs, since, onPax = [], calibration = [] } = record;
  if (accuracy === null && onPax.length === 0)
    return <Text>{t('howRatingsWork.record.tooFew')}</Text>;
  const among = (count: number): string =>
    t('howRatingsWork.record.pairs', { count, shown: formatCount(count) });

  return (
    <>
      {accuracy !== null && (
        <>
          <Text size={40} bold color="accent">
            {formatPercent(accuracy, 1)}
          </Text>
          <Text>
            {t('howRatingsWork.record.result', {
              correct: formatCount(correct),
              pairs: formatCount(pairs),
              since,
            })}
          </Text>
        </>
      )}
      <Table
        headings={[t('howRatingsWork.record.onPax'), t('pace.rating'), t('pace.title')]}
        rows={onPax.map(row => ({
          label: t(`howRatingsWork.record.pairings.${row.pairing}`),
          note: among(row.pairs),
          shares: [row.rating, row.pace],
        }))}
      />
      <Table
        headings={[
          t('howRatingsWork.record.chance'),
          t('howRatingsWork.record.said'),
          t('howRatingsWork.record.won'),
        ]}
        rows={calibration.map(row => ({
          label: t('howRatingsWork.record.tenth', {
            from: row.tenth * 10,
            to: row.tenth * 10 + 10,
          }),
          note: among(row.pairs),
          shares: [row.foretold, row.happened],
        }))}
      />
      <Text size={14} color="quiet">
        {t('howRatingsWork.record.method')}
      </Text>
    </>
  );
}

interface TableProps {
  headings: [string, string, string];
  rows: { label: string; note: string; shares: [number, number] }[];
}

function Table({ headings: [title, ...columns], rows }: TableProps): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <View style={styles.table}>
      <View style={styles.row}>
        <Text heading size={14} style={styles.label}>
          {title}
        </Text>
        {columns.map(column => (
          <Text key={column} size={14} bold align="right" style={styles.figure}>
            {column}
          </Text>
        ))}
      </View>
      {rows.map(({ label, note, shares }) => (
        <View key={label} accessible style={styles.row}>
          <View style={styles.label}>
            <Text size={14}>{label}</Text>
            <Text size={12} color="quiet">
              {note}
            </Text>
          </View>
          {shares.map((share, column) => (
            <Text
              key={column}
              size={14}
              bold={column > 0}
              color={column > 0 ? 'accent' : 'text'}
              align="right"
              style={styles.figure}
            >
              {formatPercent(share, 1)}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.sm, marginTop: space.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.xs },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  figure: { minWidth: 54 },
});
