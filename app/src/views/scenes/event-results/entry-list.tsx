import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryList } from '~/hooks/use-events';
import { useLargeText } from '~/hooks/use-theme';
import type { EntryList as Entries } from '~/lib/api/events';
import { entrantsText } from '~/lib/event-text';
import { formatCount } from '~/lib/format';
import { againstText, expectedText, formatPace } from '~/lib/pace-text';
import { refreshReplies } from '~/lib/query/revision';
import { useUser } from '~/store/session';
import { Banner } from '~/views/components/banner';
import { List } from '~/views/components/list';
import { QueryState } from '~/views/components/query-state';
import { ResultSheet } from '~/views/components/result-sheet';
import { Row } from '~/views/components/row';
import { SectionHeader } from '~/views/components/section-header';
import { ListSkeleton } from '~/views/components/skeleton';
import { Text } from '~/views/components/text';
import { EntrantName, useRelations } from './entrant-name';
import { classAndCar, findEntrants } from './entrants';
import { NobodyFound } from './nobody-found';

interface Props {
  eventId: string;
  /** Leave it out for every class. */
  classCode?: string;
  typed: string;
}

/** Who is coming to a scheduled event, quickest first. */
export function EntryList({ eventId, ...filter }: Props): ReactElement {
  const query = useEntryList(eventId, useUser()?.driverId ?? undefined);
  return (
    <QueryState query={{ ...query, refetch: refreshReplies }} skeleton={<ListSkeleton />}>
      {entries => <Listed entries={entries} {...filter} />}
    </QueryState>
  );
}

function Listed({
  entries,
  classCode,
  typed,
}: Omit<Props, 'eventId'> & { entries: Entries }): ReactElement {
  const { t } = useTranslation();
  const [openId, open] = useState<string>();
  const relationTo = useRelations();
  const isLarge = useLargeText();
  const { items, scale, expected } = entries;
  const rows = findEntrants(items, typed).filter(row => !classCode || row.classCode === classCode);

  return (
    <>
      {rows.length > 0 && (
        <SectionHeader
          title={entrantsText(t, rows.length)}
          detail={againstText(t, scale) ?? t('eventResults.quickestFirst')}
        />
      )}
      <List
        key={[classCode, typed].join()}
        data={rows}
        keyExtractor={row => row.id}
        onRefresh={refreshReplies}
        ListHeaderComponent={
          expected && !typed ? (
            <Banner
              icon="flag-outline"
              message={t('pace.expected.yours', { places: expectedText(t, expected) })}
            />
          ) : null
        }
        ListEmptyComponent={typed ? <NobodyFound typed={typed} /> : null}
        renderItem={({ item }) => {
          const { driverId, rank, pace } = item;
          const relation = relationTo(driverId);
          return (
            <Row
              testID="entrant-row"
              tinted={!!relation}
              title={<EntrantName name={item.driverName} relation={relation} />}
              subtitle={
                <Text size={14} color="quiet" numberOfLines={isLarge ? undefined : 1}>
                  {classAndCar(item)}
                </Text>
              }
              value={
                <Text bold={!!pace}>
                  <Text size={12} color="quiet">
                    {pace?.provisional && `${t('pace.provisional')} `}
                    {!pace && t('pace.none')}
                  </Text>
                  {pace && formatPace(pace.percent)}
                </Text>
              }
              subvalue={
                rank ? t('drivers.rank', { rank: formatCount(rank) }) : t('common.unranked')
              }
              onPress={() => open(item.id)}
            />
          );
        }}
      />
      <ResultSheet resultId={openId} onClose={() => open(undefined)} />
    </>
  );
}
