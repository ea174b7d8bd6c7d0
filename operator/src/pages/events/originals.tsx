import type { ReactNode } from 'react';
import { api, byId, client } from '../../api/client';
import { saveFile } from '../../lib/save-file';
import { moment } from '../../lib/words';
import { ActionButton } from '../../parts/action-button';
import { LoadedList } from '../../parts/loaded';
import { Table } from '../../parts/table';

async function download(id: string, name: string): Promise<void> {
  const { data } = await client.GET('/operator/originals/{id}', { ...byId(id), parseAs: 'blob' });
  saveFile(name, data!);
}

export function Originals({ eventId }: { eventId: string }): ReactNode {
  const query = api.useQuery('get', '/operator/originals', {
    params: { query: { event: eventId } },
  });
  return (
    <LoadedList query={query} empty="This event was imported before files were kept.">
      {files => (
        <Table
          label="Original files"
          rows={files.toReversed()}
          columns={[
            { title: 'Imported', kind: 'unbroken', cell: ({ importedAt }) => moment(importedAt) },
            {
              title: 'File',
              cell: ({ fileName, stands }) => (
                <>
                  {fileName} {stands && <span className="tag active">In use</span>}
                </>
              ),
            },
            { title: 'Size', kind: 'figure', cell: ({ size }) => `${Math.ceil(size / 1024)} KB` },
            {
              title: 'Actions',
              kind: 'actions',
              cell: ({ id, fileName }) => (
                <ActionButton
                  label="Download"
                  about={fileName}
                  look="link"
                  onPress={() => download(id, fileName)}
                />
              ),
            },
          ]}
        />
      )}
    </LoadedList>
  );
}
