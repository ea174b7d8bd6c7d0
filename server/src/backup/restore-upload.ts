import { randomUUID } from 'node:crypto';
import { open, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { Services } from '../services';
import { CHUNK_BYTES } from './format';
import { restoreBackup, type RestoreOptions } from './restore-backup';

/** Takes the whole upload in first, so that a slow sender holds no lock and meets no time limit. */
export async function restoreUpload(
  services: Services,
  upload: Readable,
  options: RestoreOptions,
): Promise<number> {
  const path = join(services.settings.dataDir, `restore-${randomUUID()}`);
  const copy = await open(path, 'wx+', 0o600);
  try {
    // An open file outlives its name, and then goes however the process ends.
    await rm(path);
    await writeFile(copy, upload.iterator({ destroyOnReturn: false }));
    return await restoreBackup(
      services,
      copy.createReadStream({ start: 0, highWaterMark: CHUNK_BYTES }),
      options,
    );
  } finally {
    await copy.close();
  }
}
