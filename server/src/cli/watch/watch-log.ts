import { counted } from '@autocross/rules/words';
import { sumOf } from '@autocross/rules/collections';
import { format } from 'date-fns/format';
import type { FilePlan } from '../../import/plan/file-plan';
import { printQuestions } from '../import-log';
import { print, printError } from '../terminal';
import { isLeftOut } from './live-event';

const REMIND_MS = 30_000;

const timeOf = (moment: number): string => format(moment, 'HH:mm:ss');

/** What the person at the timing laptop sees. A message that every save would bring is shown once. */
export class WatchLog {
  private readonly shown = new Set<string>();
  /** By file, until it gets through. */
  private readonly faults = new Map<string, string>();
  private throughAt?: number;
  private lostShownAt?: number;

  say(text: string): void {
    print(`${timeOf(Date.now())} ${text}`);
  }

  warn(text: string): void {
    printError(`${timeOf(Date.now())} ${text}`);
  }

  once(text: string): void {
    if (!this.shown.has(text)) this.warn(text);
    this.shown.add(text);
  }

  reached(): void {
    if (this.lostShownAt) this.say('Connected again.');
    this.lostShownAt = undefined;
  }

  lost(cause: string): void {
    if (this.lostShownAt && Date.now() < this.lostShownAt + REMIND_MS) return;
    this.lostShownAt = Date.now();
    const last = this.throughAt
      ? `A save last got through at ${timeOf(this.throughAt)}.`
      : 'No save has got through yet.';
    this.warn(`${cause.replace(/\.?$/, '.')} ${last} Still trying.`);
  }

  sent(plans: readonly FilePlan[]): void {
    for (const plan of plans) this.fault(plan);
    const placed = plans.filter(({ outcome }) => outcome !== 'refused' && outcome !== 'waiting');
    const { eventId, event } = placed.at(-1) ?? {};
    if (!event) return;
    this.throughAt = Date.now();
    const changed = placed.filter(({ outcome }) => outcome !== 'unchanged');
    const results = sumOf(changed, plan => plan.results);
    const what = changed.length ? `Sent ${counted(results, 'result')} to` : 'Nothing new for';
    this.say(`${what} event ${eventId}, ${event.name} (${event.status}).`);
    for (const plan of placed) {
      if (isLeftOut(plan)) this.warn(`${plan.file} is behind the event's results, which stay.`);
      else for (const warning of plan.warnings) this.once(warning);
    }
  }

  private fault({ file, outcome, message, questions }: FilePlan): void {
    if (outcome !== 'refused' && !questions.length) return void this.faults.delete(file);
    if (this.faults.get(file) === message) return;
    this.faults.set(file, message!);
    this.warn(
      `${file} is not in the results. ${questions.length ? 'It needs an answer.' : message}`,
    );
    printQuestions(questions);
    if (questions.length) printError(`    Or type it here, like ${questions[0]!.id}=ANSWER.`);
  }
}
