import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useComparison } from '~/hooks/use-driver-profile';
import { usePageTitle } from '~/hooks/use-page-title';
import { messageOf, statusOf } from '~/lib/api/error';
import type { Comparison } from '~/lib/api/profiles';
import { Button } from '~/views/components/button';
import { Card } from '~/views/components/card';
import { DriverNotFound } from '~/views/components/driver-not-found';
import { EmptyState } from '~/views/components/empty-state';
import { List } from '~/views/components/list';
import { QueryState } from '~/views/components/query-state';
import { HistoryChart } from '~/views/components/rating-chart';
import { ratingPoints } from '~/views/components/rating-chart/lines';
import { ResultSheet } from '~/views/components/result-sheet';
import { SectionHeader } from '~/views/components/section-header';
import { ShareButton } from '~/views/components/share-button';
import { Cards } from '../driver-profile/cards';
import { ChanceCard } from './chance-card';
import { Figures } from './figures';
import { MeetingRow } from './meeting-row';
import { Scoreboard } from './scoreboard';

interface Props {
  driverId: string;
  otherId: string;
  /** Asks for another second driver. */
  onChange: () => void;
}

export function SideBySide({ driverId, otherId, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const query = useComparison(driverId, otherId);
  // Two old links that a merge has made one driver.
  if (statusOf(query.error) === 400) {
    const action = { label: t('compare.change'), onPress: onChange };
    return <EmptyState icon="people-outline" title={messageOf(query.error)} action={action} />;
  }
  return (
    <QueryState query={query} notFound={<DriverNotFound />}>
      {comparison => (
        <Loaded comparison={comparison} onChange={onChange} onRefresh={query.refetch} />
      )}
    </QueryState>
  );
}

function Loaded(props: {
  comparison: Comparison;
  onChange: () => void;
  onRefresh: () => unknown;
}): ReactElement {
  const { comparison, onChange, onRefresh } = props;
  const { first, second, meetings } = comparison;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [resultId, openResult] = useState<string | null>(null);
  const lines = useMemo(
    () =>
      [first, second].map(({ name, ratingHistory }) => ({
        name,
        points: ratingPoints(ratingHistory),
      })),
    [first, second],
  );

  const title = t('compare.title', { first: first.name, second: second.name });
  usePageTitle(title);
  useLayoutEffect(() => {
    // Both names are just below, where they have room.
    navigation.setOptions({ headerTitle: t('titles.Compare') });
    return () => navigation.setOptions({ headerTitle: undefined });
  }, [navigation, t]);

  return (
    <>
      <ShareButton
        title={title}
        label={t('compare.share')}
        path={`/drivers/${first.id}/compare/${second.id}`}
      />
      <List
        testID="comparison"
        data={meetings}
        keyExtractor={meeting => meeting.eventId}
        renderItem={({ item }) => (
          <MeetingRow meeting={item} names={[first.name, second.name]} onOpen={openResult} />
        )}
        onRefresh={onRefresh}
        ListHeaderComponent={
          <>
            <Scoreboard comparison={comparison} />
            <Cards>
              <ChanceCard comparison={comparison} />
              <Figures comparison={comparison} />
              <Card title={t('profile.ratingHistory')} padded>
                <HistoryChart measure="rating" lines={lines} onOpen={openResult} />
              </Card>
              <Button variant="secondary" label={t('compare.change')} onPress={onChange} />
            </Cards>
            {meetings.length > 0 && (
              <SectionHeader
                title={t('compare.shared', { count: meetings.length })}
                detail={t('compare.byPax')}
              />
            )}
          </>
        }
      />
      <ResultSheet resultId={resultId} onClose={() => openResult(null)} />
    </>
  );
}
