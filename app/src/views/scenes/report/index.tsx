import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDriverProfile } from '~/hooks/use-driver-profile';
import { useResult } from '~/hooks/use-result';
import type { ScreenProps } from '~/lib/nav/routes';
import { useUser } from '~/store/session';
import { NotFoundState } from '~/views/components/not-found-state';
import { OperatorCard } from '~/views/components/operator-card';
import { Page } from '~/views/components/page';
import { QueryState } from '~/views/components/query-state';
import { SignInPrompt } from '~/views/components/sign-in-gate';
import { Text } from '~/views/components/text';
import { ReportForm } from './report-form';
import { type Subject, subjectLine } from './subject';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactElement {
  const { resultId, driverId } = route.params ?? {};
  if (resultId) return <OnResult key={resultId} id={resultId} />;
  return driverId ? <OnProfile key={driverId} id={driverId} /> : <NotFoundState />;
}

function OnResult({ id }: { id: string }): ReactElement {
  return (
    <QueryState query={useResult(id)}>
      {({ driver, event, classCode }) => {
        const result = {
          id,
          eventId: event.id,
          eventName: event.name,
          date: event.date,
          classCode,
        };
        return <ReportPage subject={{ driver, result }} />;
      }}
    </QueryState>
  );
}

function OnProfile({ id }: { id: string }): ReactElement {
  return (
    <QueryState query={useDriverProfile(id)}>
      {driver => <ReportPage subject={{ driver, result: null }} />}
    </QueryState>
  );
}

function ReportPage({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <Page>
      <Text heading>{subjectLine(subject)}</Text>
      {user ? (
        <ReportForm subject={subject} />
      ) : (
        <>
          <SignInPrompt reason="report" />
          <OperatorCard title={t('common.operator.orContact')} />
        </>
      )}
    </Page>
  );
}
