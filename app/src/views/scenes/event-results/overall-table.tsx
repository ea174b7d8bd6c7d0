import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverall } from '~/hooks/use-events';
import { useLargeText } from '~/hooks/use-theme';
import type { OverallRow } from '~/lib/api/events';
import { entrantsText } from '~/lib/event-text';
import { formatSeconds, formatSigned } from '~/lib/format';
import { refreshReplies } from '~/lib/query/revision';
import { Banner } from '~/views/components/banner';
import { EmptyState } from '~/views/components/empty-state';
import { List } from '~/views/components/list';
import { QueryState } from '~/views/components/query-state';
import { RankBadge } from '~/views/components/rank-badge';
import { ResultSheet } from '~/views/components/result-sheet';
import { Row } from '~/views/components/row';
import { SectionHeader } from '~/views/components/section-header';
import { ListSkeleton } from '~/views/components/skeleton';
import { Text } from '~/views/components/text';
import { EntrantName, useRelations } from './entrant-name';
import { classAndCar, findEntrants } from './entrants';
import { NobodyFound } from './nobody-found';

/** A table that opens at a result shows this many of those just ahead, if they fit. */
const ROWS_ABOVE = 3;
const FIELDS = {
  pax: { place: 'overallPosition', time: 'paxTime', label: 'eventResults.paxTime' },
  raw: { place: 'rawPosition', time: 'time', label: 'eventResults.time' },
} as const;

interface Props {
  eventId: string;
  by: keyof typeof FIELDS;
  /** Narrows the table to those found, with or without a place in it. */
  typed: string;
  /** The result to open at, and to tint. */
  resultId?: string;
}

/** Every class in one table. */
export function OverallTable({ eventId, ...rest }: Props): ReactElement {
  const query = useOverall(eventId);
  return (
    <QueryState query={{ ...query, refetch: refreshReplies }} skeleton={<ListSkeleton badge />}>
      {({ items }) => <Table everyone={items} {...rest} />}
    </QueryState>
  );
}

function Table(props: Omit<Props, 'eventId'> & { everyone: OverallRow[] }): ReactElement {
  const { everyone, by, typed, resultId } = props;
  const { place, time, label } = FIELDS[by];
  const { t } = useTranslation();
  const relationTo = useRelations();
  const isLarge = useLargeText();
  const [openId, open] = useState<string>();

  const ordered = useMemo(
    () =>
      [...everyone].sort(
        (a, b) => (a[place] ?? everyone.length + 1) - (b[place] ?? everyone.length + 1),
      ),
    [everyone, place],
  );
  const rows = useMemo(
    () => (typed ? findEntrants(ordered, typed) : ordered.filter(row => row[place] !== null)),
    [ordered, typed, place],
  );
  const topTime = ordered[0]?.[time] ?? 0;
  const opensAt = rows.findIndex(({ id }) => id === resultId) - (isLarge ? 0 : ROWS_ABOVE);
  const unplaced = everyone.filter(row => row.status === 'finished' && row[place] === null).length;

  function renderRow({ item }: { item: OverallRow }): ReactElement {
    const [rank, seconds] = [item[place], item[time]];
    const relation = relationTo(item.driverId);
    return (
      <Row
        testID="overall-row"
        tinted={resultId ? item.id === resultId : !!relation}
        onPress={() => open(item.id)}
        left={<RankBadge rank={rank} noneLabel={t('result.status.finished')} />}
        title={<EntrantName name={item.driverName} relation={relation} />}
        subtitle={
          <Text size={14} color="quiet" numberOfLines={isLarge ? undefined : 1}>
            {classAndCar(item)}
          </Text>
        }
        value={seconds === null ? '–' : formatSeconds(seconds)}
        subvalue={rank && rank > 1 && seconds ? formatSigned(seconds - topTime, 3) : undefined}
      />
    );
  }

  return (
    <>
      {rows.length > 0 && <SectionHeader title={entrantsText(t, rows.length)} detail={t(label)} />}
      <List
        key={[by, typed, resultId].join()}
        data={rows}
        keyExtractor={row => row.id}
        initialScrollIndex={opensAt > 0 ? opensAt : undefined}
        onRefresh={refreshReplies}
        renderItem={renderRow}
        ListEmptyComponent={
          typed ? (
            <NobodyFound typed={typed} />
          ) : (
            <EmptyState
              icon="stopwatch-outline"
              title={t(`eventResults.noTimes.${unplaced > 0 ? by : 'raw'}`)}
            />
          )
        }
        ListFooterComponent={
          !typed && rows.length > 0 && unplaced > 0 ? (
            <Banner
              icon="information-circle-outline"
              message={t(`eventResults.unplaced.${by}`, { count: unplaced })}
            />
          ) : null
        }
      />
      <ResultSheet resultId={openId} onClose={() => open(undefined)} />
    </>
  );
}
