import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContests } from '~/hooks/use-contests';
import { Card } from '~/views/components/card';
import { ContestRow } from '~/views/components/contest-row';
import { LinkRow } from '~/views/components/link-row';

/** The next contest to lock, and the latest that are locked and live. */
export function ContestsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contests = useContests().data?.items ?? [];
  // They come in order of lock time. One whose event was never finished must not hide today's.
  const shown = (['open', 'locked', 'live'] as const).flatMap(wanted => {
    const found = contests.filter(({ status }) => status === wanted);
    return wanted === 'open' ? found.slice(0, 1) : found.slice(-1);
  });
  return (
    <Card title={t('contests.homeTitle')}>
      {shown.map(contest => (
        <ContestRow key={contest.id} contest={contest} />
      ))}
      <LinkRow label={t('contests.all')} onPress={() => navigation.navigate('Contests')} />
    </Card>
  );
}
