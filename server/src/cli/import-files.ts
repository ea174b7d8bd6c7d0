import { basename } from 'node:path';
import type { GivenDetails } from '../import/given-details';
import type { ImportReport } from '../import/import-file';
import { FileRefusal } from '../import/refusal';
import { type OperatorClient, ServerRefusal } from './operator-client';
import { readResultFile } from './read-result-file';
import { print, printError } from './terminal';

const WARNINGS_SHOWN = 5;

export interface ImportOptions {
  given: GivenDetails;
  replace?: string;
  verbose?: boolean;
}

function counted(count: number, thing: string): string {
  return `${count.toLocaleString('en-US')} ${thing}${count === 1 ? '' : 's'}`;
}

/** A fault of one file, as against one of the options or the server, which would fail them all. */
function isRefusal(error: unknown): error is Error {
  return error instanceof FileRefusal || (error instanceof ServerRefusal && error.status === 422);
}

/** Carries on past a bad file, and rates once at the end. Returns whether every file went in. */
export async function importFiles(
  operator: OperatorClient,
  files: readonly string[],
  { given, replace, verbose }: ImportOptions,
): Promise<boolean> {
  const publish = (): Promise<{ drivers: number }> => operator.post('/operator/publish');
  const before = await publish();
  const totals = { added: 0, replaced: 0, unchanged: 0, results: 0, warnings: 0, refused: 0 };
  const fileOfEvent = new Map<number | string, string>();

  for (const [index, file] of files.entries()) {
    const progress = `[${index + 1}/${files.length}] ${file}`;
    try {
      const query = { ...given, replace, file: basename(file), defer: true };
      const { outcome, eventId, name, date, results, warnings } =
        await operator.upload<ImportReport>('/operator/events', await readResultFile(file), query);
      print(
        `${progress}: ${outcome} event ${eventId}, ${name}, ${date}, ${counted(results, 'result')}`,
      );
      const earlier = fileOfEvent.get(eventId);
      if (earlier && outcome === 'replaced')
        warnings.unshift(`${earlier} is the same event. This file takes its place.`);
      fileOfEvent.set(eventId, file);
      const shown = verbose ? warnings : warnings.slice(0, WARNINGS_SHOWN);
      for (const warning of shown) printError(`  warning: ${warning}`);
      if (shown.length < warnings.length)
        printError(`  and ${warnings.length - shown.length} more: --verbose shows them`);
      totals[outcome]++;
      totals.warnings += warnings.length;
      if (outcome !== 'unchanged') totals.results += results;
    } catch (error) {
      if (!isRefusal(error)) throw error;
      printError(`${progress}: refused. ${error.message}`);
      totals.refused++;
    }
  }

  const newDrivers = Math.max(0, (await publish()).drivers - before.drivers);
  print(
    `${counted(totals.added, 'event')} added, ${totals.replaced} replaced, ${totals.unchanged} unchanged; ` +
      `${counted(totals.results, 'result')}, ${counted(newDrivers, 'new driver')}, ` +
      `${counted(totals.warnings, 'warning')}, ${counted(totals.refused, 'file')} refused.`,
  );
  return totals.refused === 0;
}
