import createHttpError from 'http-errors';
import { nextEditions } from '../corrections/save-event';
import type { Database } from '../db/database';
import type { Batch } from './batch';
import { type ResultLine, resultLines } from './result-lines';

/** The results of a file's event as the last plan would leave them, with the operator's edits. */
export async function previewResults(
  db: Database,
  batch: Batch,
  path: string,
): Promise<ResultLine[]> {
  const draft = batch.planned.get(path);
  if (!draft) throw createHttpError(404, 'The last plan has no event for that file.');
  const [edition] = await nextEditions(db, [draft]);
  return resultLines(edition!.classes);
}
