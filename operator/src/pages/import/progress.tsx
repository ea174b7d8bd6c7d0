import { counted } from '@autocross/rules/words';
import type { ReactNode } from 'react';
import { api, byId } from '../../api/client';
import { useImport } from './import-store';

export function Progress(): ReactNode {
  const { step, sending, batchId } = useImport();
  const { data } = api.useQuery('get', '/operator/imports/{id}', byId(batchId ?? ''), {
    enabled: step !== 'sending' && !!batchId,
    refetchInterval: 400,
    gcTime: 0,
  });
  const bar = (label: string, done?: number, total?: number): ReactNode => (
    <label className="progress">
      {label}
      <progress value={done} max={total} />
    </label>
  );
  if (step === 'sending') {
    return bar(
      `Sent ${sending.done} of ${counted(sending.total, 'file')}`,
      sending.done,
      sending.total,
    );
  }
  if (data && data.read < data.files) {
    return bar(`Read ${data.read} of ${counted(data.files, 'file')}`, data.read, data.files);
  }
  if (step === 'planning') return bar('Checking');
  return bar(data?.stored ? `Publishing: ${counted(data.stored, 'event')} stored` : 'Publishing');
}
