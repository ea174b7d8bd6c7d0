import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EventSummary } from '~/lib/api/events';
import { Tag } from './tag';

/** Marks an event that is scheduled or live. A final one needs no mark. */
export function EventStatus({ status }: Pick<EventSummary, 'status'>): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'final') return null;
  return <Tag label={t(`events.status.${status}`)} color={status === 'live' ? 'rise' : 'quiet'} />;
}
