import { api } from '~/lib/api/client';
import type { DriverSummary } from '~/lib/api/drivers';
import type { EventSummary } from '~/lib/api/events';
import { i18n } from '~/lib/i18n';
import { queryClient } from '~/lib/query/query-client';

export function driverWithId(id: string): Promise<DriverSummary> {
  const params = { path: { id } };
  return queryClient.ensureQueryData(api.queryOptions('get', '/drivers/{id}', { params }));
}

export function eventWithId(id: string): Promise<EventSummary> {
  const params = { path: { id } };
  return queryClient.ensureQueryData(api.queryOptions('get', '/events/{id}', { params }));
}

/** A preview travels without its page, so the demo's must say what it is. */
export async function demoLabel(): Promise<string | false> {
  const { demo } = await queryClient.ensureQueryData(api.queryOptions('get', '/server'));
  return demo && i18n.t('common.demo');
}
