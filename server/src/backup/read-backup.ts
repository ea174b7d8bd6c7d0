import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import split from 'split2';
import { OperatorError } from '../operator-error';
import {
  BACKUP_VERSION,
  type TableRows,
  tableRowsSchema,
  CHUNK_BYTES,
  type Header,
  headerSchema,
  type Trailer,
  trailerSchema,
} from './format';

const MOST_LINE_LENGTH = 256 * 2 ** 20;

export class DamagedBackup extends OperatorError {
  override message = 'The file is not a backup, or is damaged or cut short.';
}

export class NewerBackup extends OperatorError {
  override message = 'The backup is from a newer release. Upgrade, then restore it.';
}

interface BackupReader {
  header(header: Header): Promise<void>;
  batch(batch: TableRows): Promise<void>;
}

async function* jsonLines(file: Readable): AsyncGenerator<unknown> {
  const lines = split({ maxLength: MOST_LINE_LENGTH, readableHighWaterMark: 1 });
  pipeline(file, createGunzip({ chunkSize: CHUNK_BYTES }), lines, () => {});
  try {
    for await (const line of lines) yield JSON.parse(line as string);
  } catch (error) {
    throw 'syscall' in (error as Error) ? error : new DamagedBackup();
  }
}

/** Hands a backup's parts to `reader`, and returns its trailer only if the file is whole. */
export async function readBackup(file: Readable, reader?: BackupReader): Promise<Trailer> {
  let header: Header | undefined;
  let trailer: Trailer | undefined;
  let rowCount = 0;

  for await (const line of jsonLines(file)) {
    if (trailer) throw new DamagedBackup();
    if (!header) {
      header = headerSchema.safeParse(line).data;
      if (!header) throw new DamagedBackup();
      if (header.version > BACKUP_VERSION) throw new NewerBackup();
      await reader?.header(header);
      continue;
    }
    const batch = tableRowsSchema.safeParse(line).data;
    if (batch) {
      rowCount += batch.rows.length;
      await reader?.batch(batch);
    } else {
      trailer = trailerSchema.safeParse(line).data;
      if (!trailer) throw new DamagedBackup();
    }
  }
  if (trailer?.rowCount !== rowCount) throw new DamagedBackup();
  return trailer;
}
