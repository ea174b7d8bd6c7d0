import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import split from 'split2';
import type { z } from 'zod';
import { OperatorError } from '../operator-error';
import {
  BACKUP_VERSION,
  batchSchema,
  type Header,
  headerSchema,
  type Trailer,
  trailerSchema,
} from './format';

const MOST_LINE_LENGTH = 256 * 2 ** 20;

export interface BackupReader {
  header(header: Header): Promise<void>;
  batch(batch: z.infer<typeof batchSchema>): Promise<void>;
}

async function* jsonLines(file: string, damaged: Error): AsyncGenerator<unknown> {
  const lines = split({ maxLength: MOST_LINE_LENGTH, readableHighWaterMark: 1 });
  pipeline(createReadStream(file), createGunzip(), lines, () => {});
  try {
    for await (const line of lines) yield JSON.parse(line as string);
  } catch (error) {
    throw 'syscall' in (error as Error) ? error : damaged;
  }
}

/** Hands a backup's parts to `reader`, and returns its trailer only if the file is whole. */
export async function readBackup(file: string, reader?: BackupReader): Promise<Trailer> {
  const damaged = new OperatorError(`${file} is not a backup, or is damaged or cut short.`);
  let header: Header | undefined;
  let trailer: Trailer | undefined;
  let rowCount = 0;

  for await (const line of jsonLines(file, damaged)) {
    if (trailer) throw damaged;
    if (!header) {
      header = headerSchema.safeParse(line).data;
      if (!header) throw damaged;
      if (header.version > BACKUP_VERSION) {
        throw new OperatorError(`${file} is from a newer release. Upgrade, then restore it.`);
      }
      await reader?.header(header);
      continue;
    }
    const batch = batchSchema.safeParse(line).data;
    if (batch) {
      rowCount += batch.rows.length;
      await reader?.batch(batch);
    } else {
      trailer = trailerSchema.safeParse(line).data;
      if (!trailer) throw damaged;
    }
  }
  if (trailer?.rowCount !== rowCount) throw damaged;
  return trailer;
}
