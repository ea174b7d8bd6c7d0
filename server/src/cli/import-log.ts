import type { ImportReport } from '../import/import-file';
import { print, printError } from './terminal';

const WARNINGS_SHOWN = 5;

function counted(count: number, thing: string): string {
  return `${count.toLocaleString('en-US')} ${thing}${count === 1 ? '' : 's'}`;
}

/** Prints what became of each file of one import, and the totals. Files go by their place in the list. */
export class ImportLog {
  private readonly outcomes = { added: 0, replaced: 0, unchanged: 0, held: 0, refused: 0 };
  private readonly totals = { results: 0, warnings: 0 };
  private readonly fileOfEvent = new Map<ImportReport['eventId'], string | undefined>();

  constructor(
    private readonly files: readonly string[],
    private readonly verbose = false,
  ) {}

  get complete(): boolean {
    return this.outcomes.refused === 0;
  }

  imported(at: number, report: ImportReport): void {
    const { outcome, eventId, name, date, status, results } = report;
    const live = status === 'live' ? '; live, so not rated until final' : '';
    print(
      `${this.progress(at)}: ${outcome} event ${eventId}, ${name}, ${date}, ${counted(results, 'result')}${live}`,
    );
    const earlier = outcome === 'replaced' && this.fileOfEvent.get(eventId);
    this.fileOfEvent.set(eventId, this.files[at]);
    const twin = earlier ? [`${earlier} is the same event. This file takes its place.`] : [];
    this.warn([...twin, ...report.warnings]);
    this.outcomes[outcome]++;
    if (outcome !== 'unchanged') this.totals.results += results;
  }

  superseded(at: number, report: ImportReport, by: number): void {
    const warnings = [`${this.files[by]} is the same event. This file is left out.`];
    this.imported(at, { ...report, outcome: 'unchanged', warnings });
    this.fileOfEvent.delete(report.eventId);
  }

  refused(at: number, cause: string): void {
    printError(`${this.progress(at)}: refused. ${cause}`);
    this.outcomes.refused++;
  }

  summary(newDrivers: number): void {
    const { added, replaced, unchanged, refused } = this.outcomes;
    const { results, warnings } = this.totals;
    print(
      `${counted(added, 'event')} added, ${replaced} replaced, ${unchanged} unchanged; ` +
        `${counted(results, 'result')}, ${counted(newDrivers, 'new driver')}, ` +
        `${counted(warnings, 'warning')}, ${counted(refused, 'file')} refused.`,
    );
  }

  private progress(at: number): string {
    return `[${at + 1}/${this.files.length}] ${this.files[at]}`;
  }

  private warn(warnings: readonly string[]): void {
    const shown = this.verbose ? warnings : warnings.slice(0, WARNINGS_SHOWN);
    for (const warning of shown) printError(`  warning: ${warning}`);
    const hidden = warnings.length - shown.length;
    if (hidden > 0) printError(`  and ${hidden} more: --verbose shows them`);
    this.totals.warnings += warnings.length;
  }
}
