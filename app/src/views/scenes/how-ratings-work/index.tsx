import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRatingRecord } from '~/hooks/use-rating-record';
import { formatCount, formatPercent } from '~/lib/format';
import { Card } from '~/views/components/card';
import { Page } from '~/views/components/page';
import { QueryState } from '~/views/components/query-state';
import { Bone } from '~/views/components/skeleton';
import { Text } from '~/views/components/text';

export function HowRatingsWorkScreen(): ReactElement {
  const { t } = useTranslation();
  const record = useRatingRecord();
  const topic = (name: 'rating' | 'counts' | 'rank'): ReactElement => (
    <Card title={t(`howRatingsWork.${name}.title`)} padded>
      <Text>{t(`howRatingsWork.${name}.first`)}</Text>
      <Text>{t(`howRatingsWork.${name}.second`)}</Text>
    </Card>
  );

  return (
    <Page onRefresh={record.refetch}>
      {topic('rating')}
      {topic('rank')}
      <Card title={t('howRatingsWork.record.title')} padded>
        <QueryState query={record} skeleton={<Bone height={96} />}>
          {({ accuracy, correct, pairs, since }) =>
            accuracy === null ? (
              <Text>{t('howRatingsWork.record.tooFew')}</Text>
            ) : (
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
                <Text size={14} color="quiet">
                  {t('howRatingsWork.record.method')}
                </Text>
              </>
            )
          }
        </QueryState>
      </Card>
      {topic('counts')}
    </Page>
  );
}
