import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContestSummary } from '~/lib/api/contests';
import { Tag } from './tag';

const colors = { open: 'accent', locked: 'quiet', live: 'rise', final: 'quiet' } as const;

export function ContestStatus({ status }: Pick<ContestSummary, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`contests.status.${status}`)} color={colors[status]} />;
}
