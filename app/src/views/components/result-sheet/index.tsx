import type { EventStatus } from '@autocross/rules/event';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResult } from '~/hooks/use-result';
import type { Result } from '~/lib/api/events';
import { Card } from '../card';
import { EmptyState } from '../empty-state';
import { QueryState } from '../query-state';
import { ReportLink } from '../report-link';
import { Sheet } from '../sheet';
import { ListSkeleton } from '../skeleton';
import { Text } from '../text';
import { Drive } from './drive';
import { RatingChange } from './rating-change';
import { Runs } from './runs';
import { Summary } from './summary';
import { Times } from './times';

interface Props {
  /** The sheet is closed while there is none. */
  resultId: string | null | undefined;
  /** The row that was tapped. With it the runs show at once, and with no signal. */
  row?: Result & { eventStatus: EventStatus };
  onClose: () => void;
}

export function ResultSheet({ resultId, ...rest }: Props): ReactElement | null {
  return resultId ? <OpenSheet resultId={resultId} {...rest} /> : null;
}

function OpenSheet({ resultId, row, onClose }: Props & { resultId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useResult(resultId);
  // A saved copy under this ID may be of whoever held the place before.
  const detail = row && query.data?.driverId !== row.driverId ? undefined : query.data;
  const result = detail ?? row;
  const eventStatus = detail?.event.status ?? row?.eventStatus ?? 'final';

  const loading = (
    <Card>
      <ListSkeleton rows={result ? 3 : 8} />
    </Card>
  );
  const gone = (
    <EmptyState
      icon="help-circle-outline"
      title={t('result.gone.title')}
      message={t('result.gone.message')}
    />
  );

  return (
    <Sheet visible title={result?.driverName || t('result.title')} onClose={onClose}>
      {result && (
        <>
          <Summary result={result} detail={detail} eventStatus={eventStatus} onLeave={onClose} />
          {eventStatus !== 'scheduled' && (
            <Runs result={result} isProSolo={detail?.event.level === 'prosolo'} />
          )}
          <Times result={result} detail={detail} onLeave={onClose} />
        </>
      )}
      <QueryState
        query={{ ...query, data: detail }}
        skeleton={query.isFetching ? loading : null}
        notFound={gone}
      >
        {shown => (
          <>
            <Drive detail={shown} />
            <RatingChange detail={shown} onLeave={onClose} />
            <Text size={12} color="quiet">
              {shown.corrected && `${t('result.corrected')}\n`}
              {t('result.source', shown.source)}
            </Text>
            <ReportLink resultId={resultId} onLeave={onClose} />
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
