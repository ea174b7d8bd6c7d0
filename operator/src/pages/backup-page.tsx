import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { client } from '../api/client';
import { saveFile } from '../lib/save-file';
import { Form } from '../parts/form';
import { Page } from '../parts/page';

/** A proxy can end a broken download cleanly, so it is unpacked once to see that it is whole. */
async function wholeGzip(response: Response): Promise<Blob> {
  const content = await response.blob();
  await content.stream().pipeThrough(new DecompressionStream('gzip')).pipeTo(new WritableStream());
  return content;
}

async function download(): Promise<string> {
  const { response } = await client.GET('/operator/backup', { parseAs: 'stream' });
  const content = await wholeGzip(response).catch(() => {
    throw new Error('The backup was cut off, so nothing was saved. Try again.');
  });
  const name = `autocross-${format(new Date(), 'yyyy-MM-dd')}.backup.gz`;
  saveFile(name, content);
  return `${name} is in your downloads.`;
}

export function BackupPage(): ReactNode {
  return (
    <Page title="Backup">
      <div className="card narrow">
        <Form label="Download a backup" onSend={download}>
          <p>
            One file holds everything: results, original files, corrections, accounts and notebooks.
            Keep it somewhere private, away from the server.
          </p>
          <p className="quiet">
            The site goes on working while it is made. To put one back, run{' '}
            <code>autocross restore FILE</code>.
          </p>
        </Form>
      </div>
    </Page>
  );
}
