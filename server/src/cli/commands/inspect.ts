import { Command } from 'commander';
import type { Inspection } from '../../import/inspect-file';
import { FileRefusal } from '../../sport/refusal';
import { readResultFile } from '../read-result-file';
import { print, printError, printTable } from '../terminal';

export const inspectCommand = new Command('inspect')
  .description('show what files would import as, without importing them')
  .argument('<file...>')
  .option('--json', 'print one line of JSON a file')
  .action(async (files: string[], { json }: { json?: boolean }) => {
    const { inspectFile } = await import('../../import/inspect-file');
    for (const file of files) {
      try {
        const inspection = await inspectFile(file, await readResultFile(file));
        if (json) print(JSON.stringify({ file, ...inspection }));
        else printInspection(file, inspection);
      } catch (error) {
        if (!(error instanceof FileRefusal)) throw error;
        if (json) print(JSON.stringify({ file, error: error.message }));
        else printError(`${file}: ${error.message}`);
        process.exitCode = 1;
      }
    }
  });

function printInspection(file: string, { event, results, warnings }: Inspection): void {
  const { name, date, region, locationName, format, status } = event;
  print(`${file}: ${format}, ${status}, ${results.length} entries`);
  print([name ?? 'No name', date ?? 'no date', region, locationName].filter(Boolean).join(', '));
  print();
  printTable([
    ['Class', 'Place', 'Trophy', 'Driver', 'No.', 'Time', 'PAX', 'Runs'],
    ...results.map(result => [
      result.classCode,
      result.position ?? '',
      result.trophy ? 'T' : '',
      result.name,
      result.number,
      result.time?.toFixed(3) ?? (result.status === 'finished' ? '' : result.status.toUpperCase()),
      result.paxTime?.toFixed(3) ?? '',
      result.runs
        .map(({ raw, cones, dnf }) => (dnf ? '-' : `${raw?.toFixed(3)}${cones ? `+${cones}` : ''}`))
        .join(' '),
    ]),
  ]);
  print();
  for (const warning of warnings) printError(`${file}: warning: ${warning}`);
}
