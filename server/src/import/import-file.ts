import { sumOf } from '@autocross/rules/collections';
import type { EventStatus } from '@autocross/rules/event';
import { FOLDER_OWNER, type Operator } from '../operators/operator';
import { FileRefusal } from '../sport/refusal';
import { Batch } from './batch';
import { importBatch, type ImportServices } from './import-batch';
import { isChanged } from './plan/draft';
import type { Instructions } from './plan/instructions';
import { draftsOf, type Step } from './plan/plan-batch';
import { stageOf } from './plan/versions';
import { questionText } from './question-text';

export interface OneFile extends Instructions {
  fileName: string;
  bytes: Buffer;
  /** Stores nothing where the file is another version of a stored event, and reports it `held`. */
  hold?: boolean;
}

export const IMPORT_OUTCOMES = ['added', 'replaced', 'unchanged', 'held'] as const;

export interface ImportReport {
  outcome: (typeof IMPORT_OUTCOMES)[number];
  eventId: number;
  name: string;
  date: string;
  status: EventStatus;
  results: number;
  warnings: string[];
}

/**
 * Stores one event from a file, or from a zip of its pages. Readers see it after
 * `publisher.publish()`. Throws `FileRefusal`, with the questions if there are any.
 */
export async function importFile(
  services: ImportServices,
  { fileName, bytes, hold, ...instructions }: OneFile,
  sender: Operator = FOLDER_OWNER,
): Promise<ImportReport> {
  const batch = new Batch(sender);
  await batch.add(fileName, bytes);
  let held = false;
  const isOneEvent = (steps: readonly Step[]): boolean => {
    if (steps.some(({ stopped }) => stopped)) return false;
    const [draft, another] = draftsOf(steps);
    if (another) {
      throw new FileRefusal('The zip holds several events. Send it through /operator/imports.');
    }
    const { stored, record } = draft!;
    const furthered = !stored || stageOf(record.status) > stageOf(stored.record.status);
    held = !!hold && isChanged(draft!) && !furthered;
    return !held;
  };
  const plans = await importBatch(services, batch, instructions, isOneEvent);

  const stopped = plans.find(({ outcome, questions }) => outcome === 'refused' || questions.length);
  if (stopped) {
    const { file, message, questions, eventId } = stopped;
    const cause = questions.map(question => questionText(question, eventId)).join(' ') || message!;
    throw new FileRefusal(plans.length > 1 ? `${file}: ${cause}` : cause);
  }
  const { outcome, eventId, event } = plans.find(plan => plan.outcome !== 'unchanged') ?? plans[0]!;
  return {
    outcome: held ? 'held' : (outcome as ImportReport['outcome']),
    eventId: Number(eventId),
    ...event!,
    results: sumOf(plans, ({ results }) => results),
    warnings: plans.flatMap(({ warnings }) => warnings),
  };
}
