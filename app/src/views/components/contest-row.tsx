import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContestSummary } from '~/lib/api/contests';
import { whenAndWhere } from '~/lib/event-text';
import { formatMoment } from '~/lib/format';
import { ContestStatus } from './contest-status';
import { Row } from './row';

export function ContestRow({ contest }: { contest: ContestSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, event, status, lockAt } = contest;
  return (
    <Row
      chevron
      title={event.name}
      subtitle={
        status === 'open'
          ? t('contests.locksAt', { time: formatMoment(lockAt) })
          : whenAndWhere(event)
      }
      right={<ContestStatus status={status} />}
      onPress={() => navigation.navigate('Contest', { contestId: id })}
    />
  );
}
