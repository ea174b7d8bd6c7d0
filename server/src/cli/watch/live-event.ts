import { Semaphore } from 'async-mutex';
import { format } from 'date-fns/format';
import type { EventSummary } from '../../events/event-summary';
import type { FilePlan } from '../../import/plan/file-plan';
import type { GivenDetails } from '../../sport/given-details';
import { printable } from '../../sport/printable';
import { answersFor, type GivenAnswer } from '../answers';
import { type OperatorClient, ServerRefusal, Unreachable } from '../operator-client';
import type { Save } from './saves';

const uploads = new Semaphore(6);

export interface Said {
  given: GivenDetails;
  answers: GivenAnswer[];
}

const isStopped = ({ outcome, questions }: FilePlan): boolean =>
  outcome === 'refused' || questions.length > 0;

export const isLeftOut = ({ because }: FilePlan): boolean =>
  ['older', 'thinner', 'earlier-stage'].includes(because ?? '');

/** A zip has a plan for each file in it. */
const isFrom = ({ path }: Save, { file }: FilePlan): boolean =>
  `${file}/`.startsWith(`${printable(path, Infinity)}/`);

/** The one event that a day's saves go to, with those that have not reached it yet. */
export class LiveEvent {
  /** Only a file's latest save is ever sent. */
  private readonly unsent = new Map<string, Save>();
  /** Refused, left out or asked about. They wait for an answer or for their next save. */
  private readonly stopped = new Map<string, Save>();
  private readonly accepted = new Set<string>();

  constructor(
    /** Until it is known, the newest file decides. */
    public id: string | undefined,
    private readonly said: Said,
  ) {}

  get hasUnsent(): boolean {
    return this.unsent.size > 0;
  }

  /** Files of the event whose latest save is not in it. */
  get behind(): string[] {
    return [...this.stopped.keys()].filter(path => this.accepted.has(path));
  }

  add(save: Save): void {
    this.stopped.delete(save.path);
    this.unsent.delete(save.path);
    this.unsent.set(save.path, save);
  }

  answer(given: GivenAnswer): void {
    this.said.answers.push(given);
    for (const save of [...this.stopped.values()]) this.add(save);
  }

  /** Sends what is unsent, or some of it, and says what became of that. */
  async send(operator: OperatorClient): Promise<FilePlan[]> {
    const saves = [...this.unsent.values()].slice(this.id ? 0 : -1);
    const plans = await this.publish(operator, saves);
    for (const save of saves) {
      const own = plans.filter(plan => isFrom(save, plan));
      if (own.some(plan => isStopped(plan) || isLeftOut(plan))) this.stopped.set(save.path, save);
      // It was held up by another file, which the next round leaves out.
      else if (own.some(({ outcome }) => outcome === 'waiting') && plans.some(isStopped)) continue;
      else this.accepted.add(save.path);
      this.unsent.delete(save.path);
    }

    const placed = plans.find(plan => plan.eventId && plan.outcome !== 'waiting');
    if (this.id || !placed) return plans;
    // The newest file is still the last event's, and so is every older one.
    if (placed.event?.status === 'final') this.unsent.clear();
    else this.id = placed.eventId!;
    return plans;
  }

  summary(operator: OperatorClient): Promise<EventSummary> {
    return operator.get(`/events/${encodeURIComponent(this.id!)}`);
  }

  finish(operator: OperatorClient): Promise<EventSummary> {
    return operator.patch(`/operator/events/${encodeURIComponent(this.id!)}`, { status: 'final' });
  }

  private instructions(saves: readonly Save[]): object {
    const { given, answers } = this.said;
    // A live page often has no date, and is saved on its day.
    const date = { id: 'date', answer: format(saves[0]!.savedAt, 'yyyy-MM-dd') };
    const said = this.id
      ? answers.filter(({ answer }) => answer !== 'separate')
      : [date, ...answers];
    return { ...given, ...answersFor(said), event: this.id, underWay: true };
  }

  private async publish(operator: OperatorClient, saves: readonly Save[]): Promise<FilePlan[]> {
    const batch = `/operator/imports/${(await operator.post<{ id: string }>('/operator/imports')).id}`;
    try {
      await Promise.all(
        saves.map(({ path, bytes }) =>
          uploads.runExclusive(() => operator.upload(`${batch}/files`, bytes, { file: path })),
        ),
      );
      const instructions = this.instructions(saves);
      return (await operator.post<{ items: FilePlan[] }>(`${batch}/publish`, instructions)).items;
    } catch (error) {
      if (!(error instanceof ServerRefusal) || error.status !== 404) throw error;
      // Unless the event itself is gone, the server was restarted in the middle.
      if (this.id) await this.summary(operator);
      throw new Unreachable(error.message);
    } finally {
      // It lapses by itself if the server cannot be told.
      await operator
        .impatient(2000)
        .delete(batch)
        .catch(() => {});
    }
  }
}
