import { basename } from 'node:path';
import type { GivenDetails } from '../sport/given-details';
import type { ImportReport } from '../import/import-file';
import { FileRefusal } from '../sport/refusal';
import { ImportLog } from './import-log';
import { type OperatorClient, ServerRefusal } from './operator-client';
import { readResultFile } from './read-result-file';

export interface ImportOptions {
  given: GivenDetails;
  replace?: string;
  verbose?: boolean;
}

/** A fault of one file, as against one of the options or the server, which would fail them all. */
function isRefusal(error: unknown): error is Error {
  return error instanceof FileRefusal || (error instanceof ServerRefusal && error.status === 422);
}

/**
 * Carries on past a bad file, and rates once at the end. Returns whether every file went in.
 *
 * Of two versions of one event, the later file stands. So a file that would replace an event is held
 * until the end, and left out if a later file proves to be the version that is stored already.
 */
export async function importFiles(
  operator: OperatorClient,
  files: readonly string[],
  { given, replace, verbose }: ImportOptions,
): Promise<boolean> {
  const publish = (): Promise<{ drivers: number }> => operator.post('/operator/publish');
  const before = await publish();
  const log = new ImportLog(files, verbose);
  const held = new Map<number, ImportReport>();

  async function send(at: number, hold: boolean): Promise<ImportReport | null> {
    const file = files[at]!;
    const query = { ...given, replace, hold, file: basename(file), defer: true };
    try {
      return await operator.upload('/operator/events', await readResultFile(file), query);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      log.refused(at, error.message);
      return null;
    }
  }

  for (const at of files.keys()) {
    const report = await send(at, files.length > 1);
    if (report?.outcome === 'held') held.set(at, report);
    else if (report) {
      for (const [earlier, version] of held) {
        if (version.eventId !== report.eventId) continue;
        log.superseded(earlier, version, at);
        held.delete(earlier);
      }
      log.imported(at, report);
    }
  }
  for (const at of held.keys()) {
    const report = await send(at, false);
    if (report) log.imported(at, report);
  }

  log.summary(Math.max(0, (await publish()).drivers - before.drivers));
  return log.complete;
}
