import { randomUUID } from 'node:crypto';
import { sumOf } from '@autocross/rules/collections';
import createHttpError from 'http-errors';
import { LRUCache } from 'lru-cache';
import type { Database } from '../db/database';
import type { Operator } from '../operators/operator';
import { printable } from '../sport/printable';
import { FileRefusal } from '../sport/refusal';
import type { Draft } from './plan/draft';
import { unzipped } from './unzip';
import { Upload } from './upload';

const MOST_FILES = 5000;
const MOST_BYTES = 128 * 2 ** 20;
const LONGEST_PATH = 1000;
/** So that one club cannot crowd out another's. */
const BATCHES_EACH = 4;
const OPEN_BATCHES = { max: 16, ttl: 60 * 60_000, ttlAutopurge: true, updateAgeOnGet: true };

/** Files that are planned together. They are only in memory until they are published. */
export class Batch {
  readonly id = randomUUID();
  /** By path. */
  readonly files = new Map<string, Upload | FileRefusal>();
  /** Each file's event as the last plan would leave it. */
  readonly planned = new Map<string, Draft>();
  /** Of the plan or the publication that is under way. */
  readonly progress = { read: 0, stored: 0 };

  constructor(readonly sender: Operator) {}

  /** Takes a file, or a zip of them. Another with the same path takes its place. */
  async add(sentPath: string, bytes: Buffer): Promise<void> {
    const path = printable(sentPath, LONGEST_PATH);
    try {
      const files = await unzipped({ path, bytes });
      const held = [...this.files.values()].filter(file => file instanceof Upload);
      const size = sumOf([...held, ...files], file => file.bytes.length);
      if (size > MOST_BYTES || this.files.size + files.length > MOST_FILES) {
        throw createHttpError(
          413,
          `An import holds ${MOST_FILES} files and ${MOST_BYTES / 2 ** 20} MB. Publish it, and start another.`,
        );
      }
      for (const file of files) {
        const upload = new Upload(printable(file.path, LONGEST_PATH), file.bytes);
        this.files.set(upload.path, upload);
        upload.prepare();
      }
    } catch (error) {
      if (!(error instanceof FileRefusal)) throw error;
      this.files.set(path, error);
    }
  }
}

const batchesByDatabase = new WeakMap<Database, LRUCache<string, Batch>>();

function openBatches(db: Database): LRUCache<string, Batch> {
  if (!batchesByDatabase.has(db)) batchesByDatabase.set(db, new LRUCache(OPEN_BATCHES));
  return batchesByDatabase.get(db)!;
}

export function openBatch(db: Database, sender: Operator): Batch {
  const theirs = [...openBatches(db).values()].filter(open => open.sender.id === sender.id);
  if (sender.club !== null && theirs.length >= BATCHES_EACH) {
    openBatches(db).delete(theirs.at(-1)!.id);
  }
  const batch = new Batch(sender);
  openBatches(db).set(batch.id, batch);
  return batch;
}

export function requireBatch(db: Database, caller: Operator, id: string): Batch {
  const batch = openBatches(db).get(id);
  if (batch?.sender.id !== caller.id) {
    throw createHttpError(404, 'That import has lapsed. Send its files again.');
  }
  return batch;
}

export function closeBatch(db: Database, caller: Operator, id: string): void {
  openBatches(db).delete(requireBatch(db, caller, id).id);
}
