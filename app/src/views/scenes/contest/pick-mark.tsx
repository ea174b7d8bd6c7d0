import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassPick } from '~/lib/api/contests';
import { Tag } from '~/views/components/tag';

/** The point that a pick earns, or why it cannot earn one. */
export function PickMark({ state }: Pick<ClassPick, 'state'>): ReactElement | null {
  const { t } = useTranslation();
  if (state === 'entered') return null;
  return <Tag label={t(`contests.state.${state}`)} color={state === 'first' ? 'rise' : 'fall'} />;
}
