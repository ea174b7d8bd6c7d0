import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Report, useReports } from '~/hooks/use-reports';
import { formatDate, toIsoDate } from '~/lib/format';
import { Card } from '~/views/components/card';
import { EmptyState } from '~/views/components/empty-state';
import { Page } from '~/views/components/page';
import { QueryState } from '~/views/components/query-state';
import { SignInGate } from '~/views/components/sign-in-gate';
import { Text } from '~/views/components/text';
import { subjectLine } from '../report/subject';

export function ReportsScreen(): ReactElement {
  return (
    <SignInGate reason="report">
      <ReportList />
    </SignInGate>
  );
}

function ReportList(): ReactElement {
  const { t } = useTranslation();
  const query = useReports();
  return (
    <QueryState query={query}>
      {({ items }) => (
        <Page onRefresh={query.refetch}>
          {items.length === 0 && (
            <EmptyState icon="flag-outline" title={t('report.none')} message={t('report.how')} />
          )}
          {items.map(report => (
            <ReportCard key={report.id} report={report} />
          ))}
        </Page>
      )}
    </QueryState>
  );
}

function ReportCard({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { kind, words, ruling, reply } = report;
  const date = formatDate(toIsoDate(new Date(report.settledAt ?? report.createdAt)));
  return (
    <Card padded testID="report" title={t(`report.kind.${kind}`)}>
      <Text size={14} color="quiet">
        {subjectLine(report) || t('result.gone.title')}
      </Text>
      {!!words && <Text>{t('report.quoted', { words })}</Text>}
      <Text bold color={!ruling ? 'accent' : ruling === 'decline' ? 'fall' : 'rise'}>
        {t(`report.ruling.${ruling ?? 'open'}`, { date })}
      </Text>
      {!!reply && <Text>{t('report.reply', { reply })}</Text>}
    </Card>
  );
}
