import type { ReportKind } from '@autocross/rules/report';
import type { Report } from '~/hooks/use-reports';
import { formatDate, joinFacts } from '~/lib/format';

/** The profile or result that a report is about. */
export type Subject = Pick<Report, 'driver' | 'result'>;

export function subjectLine({ driver, result }: Subject): string {
  return joinFacts([
    driver?.name,
    result?.eventName,
    result?.classCode,
    result && formatDate(result.date),
  ]);
}

/** What can be said about it by a user who has claimed this driver. */
export function kindsFor({ driver, result }: Subject, claimedId: string | null): ReportKind[] {
  const offered: Record<ReportKind, unknown> = {
    'wrong-result': result,
    'not-mine': result && driver,
    'also-me': driver && driver.id !== claimedId,
    withhold: driver,
  };
  return (Object.keys(offered) as ReportKind[]).filter(kind => offered[kind]);
}
