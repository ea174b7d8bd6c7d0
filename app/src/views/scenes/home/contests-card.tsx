import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContests } from '~/hooks/use-contests';
import { Card } from '~/views/components/card';
import { ContestRow } from '~/views/components/contest-row';
import { LinkRow } from '~/views/components/link-row';

/** The next contest to lock, one that waits for its first times, and one that is live. */
export function ContestsCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contests = useContests().data?.items ?? [];
  const shown = ['open', 'locked', 'live'].flatMap(
    wanted => contests.find(({ status }) => status === wanted) ?? [],
  );
  return (
    <Card title={t('contests.homeTitle')}>
      {shown.map(contest => (
        <ContestRow key={contest.id} contest={contest} />
      ))}
      <LinkRow label={t('contests.all')} onPress={() => navigation.navigate('Contests')} />
    </Card>
  );
}
