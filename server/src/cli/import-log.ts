import { counted } from '@autocross/rules/words';
import type { FilePlan } from '../import/plan/file-plan';
import { howToAnswer } from '../import/question-text';
import type { Question } from '../sport/question';
import { print, printError } from './terminal';

const LINES_SHOWN = 5;

export interface LogOptions {
  verbose?: boolean;
  dryRun?: boolean;
}

export function printNotes(
  { changes, warnings }: Pick<FilePlan, 'changes' | 'warnings'>,
  verbose = false,
): void {
  const list = (lines: string[], label: string, show: (line: string) => void): void => {
    const shown = verbose ? lines : lines.slice(0, LINES_SHOWN);
    for (const line of shown) show(`  ${label}: ${line}`);
    if (lines.length > shown.length) {
      show(`  and ${lines.length - shown.length} more: --verbose shows them`);
    }
  };
  list(changes, 'change', print);
  list(warnings, 'warning', printError);
}

export function printQuestions(questions: readonly Question[], eventId?: string | null): void {
  for (const question of questions) {
    printError(`  question: ${question.message}`);
    if (question.samples?.length) printError(`    For example: ${question.samples.join(' | ')}`);
    printError(`    ${howToAnswer(question, eventId)}`);
  }
}

/** Prints what became of each file of one import, and the totals. */
export class ImportLog {
  private readonly events = { added: new Set(), replaced: new Set() };
  private readonly totals = { unchanged: 0, refused: 0, results: 0, warnings: 0, newDrivers: 0 };

  constructor(private readonly options: LogOptions) {}

  get complete(): boolean {
    return this.totals.refused === 0;
  }

  refused(file: string, cause: string): void {
    printError(`${file}: refused. ${cause}`);
    this.totals.refused++;
  }

  planned(plans: readonly FilePlan[], newDrivers = 0): void {
    this.totals.newDrivers += newDrivers;
    const undated = plans.filter(({ questions }) => questions[0]?.code === 'date');
    const together = new Set(undated.length > 1 ? undated : []);
    plans.forEach((plan, at) => {
      if (!together.has(plan)) this.printPlan(`[${at + 1}/${plans.length}] ${plan.file}`, plan);
    });
    if (together.size) this.printUndated(undated);
  }

  summary(): void {
    const { unchanged, refused, results, warnings, newDrivers } = this.totals;
    const { added, replaced } = this.events;
    const { dryRun } = this.options;
    print(
      `${dryRun ? 'Nothing was changed. The plan: ' : ''}` +
        `${counted(added.size, 'event')} added, ${replaced.size} replaced, ${unchanged} unchanged; ` +
        `${counted(results, 'result')}, ${dryRun ? '' : `${counted(newDrivers, 'new driver')}, `}` +
        `${counted(warnings, 'warning')}, ${counted(refused, 'file')} refused.`,
    );
  }

  private printPlan(heading: string, plan: FilePlan): void {
    const { outcome, eventId, event, results, questions } = plan;
    if (outcome === 'refused') return this.refused(heading, plan.message!);
    if (outcome === 'waiting') {
      this.refused(heading, questions.length ? 'It needs an answer.' : plan.message!);
      return printQuestions(questions, eventId);
    }
    const { name, date, status } = event!;
    const would = { added: 'would add', replaced: 'would replace', unchanged: 'unchanged' };
    const done = this.options.dryRun ? would[outcome] : outcome;
    const live = status === 'live' ? '; live, so not rated until final' : '';
    print(
      `${heading}: ${done} event ${eventId}, ${name}, ${date}, ${counted(results, 'result')}${live}`,
    );
    printNotes(plan, this.options.verbose);
    this.totals.warnings += plan.warnings.length;
    if (outcome === 'unchanged') return void this.totals.unchanged++;
    this.events[outcome].add(eventId);
    this.totals.results += results;
  }

  private printUndated(plans: readonly FilePlan[]): void {
    for (const message of new Set(plans.map(plan => plan.message))) {
      const alike = plans.filter(plan => plan.message === message);
      printError(`${counted(alike.length, 'file')} refused for want of a date. ${message}`);
      for (const { file, questions } of alike) {
        const dates = questions[0]!.choices.map(({ answer }) => answer);
        printError(`  ${file}${dates.length ? ` (${dates.join(' or ')}?)` : ''}`);
      }
    }
    printError(
      "Run this at a terminal to be asked, give --answer 'FILE#date=2026-05-17' for each, or put " +
        "the date in each file's name. --date is for the files of one event.",
    );
    this.totals.refused += plans.length;
  }
}
