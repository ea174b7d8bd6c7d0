import { PRESSURE_SCALES, type Scales, TEMP_SCALES } from '@autocross/rules/units';
import { useMemo, useState } from 'react';
import { type EventLog, eventLog, eventLogs } from '~/lib/notebook/event-logs';
import { useNotebookStore } from '~/store/notebook';
import { useUser } from '~/store/session';

export function useEventLogs(): EventLog[] {
  const entries = useNotebookStore(notebook => notebook.entries);
  return useMemo(() => eventLogs(entries), [entries]);
}

export function useEventLog(id: string | undefined): EventLog | undefined {
  const entries = useNotebookStore(notebook => notebook.entries);
  return useMemo(() => (id ? eventLog(entries, id) : undefined), [entries, id]);
}

/** Keeps an editor open on an entry that another device deletes meanwhile. */
export function useLastSeen<T>(record: T | undefined): T | undefined {
  const [seen, setSeen] = useState(record);
  if (record && record !== seen) setSeen(record);
  return record ?? seen;
}

/** The units that the driver reads and types. */
export function useScales(): Scales {
  const { pressureUnit = 'psi', tempUnit = 'F' } = useUser() ?? {};
  return { pressure: PRESSURE_SCALES[pressureUnit], temperature: TEMP_SCALES[tempUnit] };
}
