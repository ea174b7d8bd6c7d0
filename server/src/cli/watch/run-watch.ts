import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { parseAnswer } from '../answers';
import { type OperatorClient, ServerRefusal, Unreachable } from '../operator-client';
import type { DataOptions } from '../options';
import { withOperator } from '../with-operator';
import type { LiveEvent } from './live-event';
import { Saves } from './saves';
import { WatchLog } from './watch-log';

const LOOK_MS = 100;
const RETRY_MS = 1000;
/** Between saves, this is how soon a lost line, or an event made final elsewhere, is noticed. */
const CHECK_MS = 10_000;
const PATIENCE_MS = 30_000;
/** How long `final` waits for a save that is under way. */
const LAST_SAVE_MS = 2000;

function willPass(error: unknown): error is Error {
  if (!(error instanceof ServerRefusal)) return error instanceof Unreachable;
  return error.status >= 500 || [408, 409, 429].includes(error.status);
}

/** Sends each save to one event, until that is final. */
export class Watch {
  private readonly log = new WatchLog();
  private readonly saves: Saves;
  private readonly typed: string[] = [];
  private checkAt = 0;
  private finalAskedAt?: number;
  /** The files that `final` was last refused over. */
  private warnedOf = '';
  private over = false;

  constructor(
    private readonly path: string,
    private readonly event: LiveEvent,
    private readonly where: DataOptions,
  ) {
    this.saves = new Saves(path, (file, cause) =>
      this.log.once(`${file} cannot be read. ${cause}`),
    );
  }

  async run(): Promise<void> {
    const keyboard = createInterface(process.stdin).on('line', line =>
      this.typed.push(line.trim()),
    );
    this.log.say(`Watching ${this.path}. When the event is over, type final and press Enter.`);
    try {
      while (!this.over) {
        for (const line of this.typed.splice(0)) this.obey(line);
        for (const save of await this.saves.look()) this.event.add(save);
        await setTimeout(await this.step());
      }
    } finally {
      keyboard.close();
      process.stdin.destroy();
    }
  }

  private obey(line: string): void {
    const answer = parseAnswer(line);
    if (answer) this.event.answer(answer);
    else if (/^final$/i.test(line)) this.finalAskedAt = Date.now();
    else if (line) this.log.warn('Type final, or an answer like date=2026-05-17.');
  }

  private nextCall(): ((operator: OperatorClient) => Promise<void>) | undefined {
    if (this.event.id && !this.checkAt) return operator => this.check(operator);
    if (this.event.hasUnsent) return operator => this.send(operator);
    if (this.mayFinish()) return operator => this.finish(operator);
    return this.event.id && Date.now() > this.checkAt
      ? operator => this.check(operator)
      : undefined;
  }

  /** Returns how long to rest. The server is found afresh each time, since it may be restarted. */
  private async step(): Promise<number> {
    const call = this.nextCall();
    if (!call) return LOOK_MS;
    try {
      await withOperator(this.where, operator => call(operator.impatient(PATIENCE_MS)));
      return 0;
    } catch (error) {
      if (!willPass(error)) throw error;
      this.log.lost(error.message);
      return RETRY_MS;
    }
  }

  private async send(operator: OperatorClient): Promise<void> {
    const plans = await this.event.send(operator);
    this.log.reached();
    this.log.sent(plans);
    if (
      !plans.some(
        plan => plan.outcome !== 'waiting' && plan.eventId && plan.event?.status === 'final',
      )
    )
      return;
    if (this.event.id) this.checkAt = 0;
    else this.log.warn("That event is final. Waiting for another event's file.");
  }

  private async check(operator: OperatorClient): Promise<void> {
    const { id, status } = await this.event.summary(operator);
    this.log.reached();
    this.checkAt = Date.now() + CHECK_MS;
    if (status !== 'final') return;
    this.over = true;
    this.log.say(
      `Event ${id} is final, so nothing more is sent. To open it again: autocross events edit ${id} --status live`,
    );
  }

  /** Results must not be rated without their last save, unless the operator insists. */
  private mayFinish(): boolean {
    if (!this.finalAskedAt) return false;
    const { unfinished } = this.saves;
    if (unfinished.length && Date.now() < this.finalAskedAt + LAST_SAVE_MS) return false;
    const missing = [...new Set([...unfinished, ...this.event.behind])].join(', ');
    if (this.event.id && (!missing || missing === this.warnedOf)) return true;
    this.finalAskedAt = undefined;
    this.warnedOf = missing;
    this.log.warn(
      this.event.id
        ? `Not final: the last save of ${missing} is not in the results. Save it again, or type final again to end without it.`
        : 'No event has been sent yet.',
    );
    return false;
  }

  private async finish(operator: OperatorClient): Promise<void> {
    try {
      const { id, name } = await this.event.finish(operator);
      this.over = true;
      this.log.say(`Event ${id}, ${name}, is final.`);
    } catch (error) {
      if (!(error instanceof ServerRefusal) || error.status !== 422) throw error;
      this.finalAskedAt = undefined;
      this.log.warn(error.message);
    }
  }
}
