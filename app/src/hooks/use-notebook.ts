import { useMemo, useState } from 'react';
import { type EventLog, eventLog, eventLogs } from '~/lib/notebook/event-logs';
import { type OpenOffer, openOffers } from '~/lib/notebook/offers';
import { useNotebookStore } from '~/store/notebook';

export function useEventLogs(): EventLog[] {
  const entries = useNotebookStore(notebook => notebook.entries);
  return useMemo(() => eventLogs(entries), [entries]);
}

export function useEventLog(id: string | undefined): EventLog | undefined {
  const entries = useNotebookStore(notebook => notebook.entries);
  return useMemo(() => (id ? eventLog(entries, id) : undefined), [entries, id]);
}

export function useOpenOffers(): OpenOffer[] {
  const entries = useNotebookStore(notebook => notebook.entries);
  return useMemo(() => openOffers(entries), [entries]);
}

/** Keeps an editor open on an entry that another device deletes meanwhile. */
export function useLastSeen<T>(record: T | undefined): T | undefined {
  const [seen, setSeen] = useState(record);
  if (record && record !== seen) setSeen(record);
  return record ?? seen;
}
