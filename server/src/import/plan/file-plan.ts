import { z } from 'zod';
import { eventSummarySchema } from '../../events/event-summary';
import { OpenQuestions, questionSchema } from '../../sport/question';
import { soundsLikePractice } from '../../sport/given-details';
import { stands } from '../originals';
import type { EventNotes } from './changes';
import { type Draft, isChanged, labelOf } from './draft';
import { entriesOf } from './overlap';
import { EventDoubt } from './place-file';
import type { Step } from './plan-batch';
import type { LeftOut } from './weigh-file';

const plannedEventSchema = eventSummarySchema.omit({ id: true, endDate: true, entrantCount: true });

export const filePlanSchema = z
  .object({
    file: z.string(),
    outcome: z
      .enum(['added', 'replaced', 'unchanged', 'waiting', 'refused'])
      .describe(
        'For its event. It is `waiting` on its own questions, or on those of another file.',
      ),
    because: z
      .string()
      .nullable()
      .describe('The case that ties it to its event, or leaves it out.'),
    message: z.string().nullable().describe('Why it is refused or waiting.'),
    eventId: z.string().nullable().describe('Of its event, or of the one that it is asked about.'),
    event: z.union([plannedEventSchema, z.null()]),
    results: z.int().describe('In the file.'),
    changes: z.array(z.string()).describe('To a replaced event, on the last of its files.'),
    warnings: z.array(z.string()),
    questions: z.array(questionSchema),
  })
  .meta({ id: 'FilePlan' });

export type FilePlan = z.infer<typeof filePlanSchema>;

function whyLeftOut(reason: LeftOut, draft: Draft): string[] {
  const { id, status } = draft.record;
  const insist = `You can use this file all the same (--replace ${id}).`;
  const others = draft.sources.filter(stands).map(({ fileName }) => fileName);
  const standing = others.length === 1 ? others[0] : `Another file of event ${id}`;
  return {
    'earlier-stage': [`Event ${id} already has ${status} results, which stay. ${insist}`],
    thinner: [`Event ${id} has the same results in more detail, which stay. ${insist}`],
    older: [`Event ${id} has newer results, which stay. ${insist}`],
    superseded: [`${standing} is the same event, and stands. This file is left out.`],
    skipped: [],
  }[reason];
}

function notices({ arrival, draft, namesake }: Step & { draft: Draft }): string[] {
  const { given, name } = draft.record;
  return [
    ...arrival.warnings,
    namesake &&
      `It has the name and date of ${labelOf(namesake)} but other results. Both are kept.`,
    given.rated === undefined &&
      soundsLikePractice(name) &&
      'Its name says that it is practice, so it is not rated. Mark it as rated (--rated) if it should be.',
  ].filter(notice => typeof notice === 'string');
}

export function filePlanOf(step: Step, notes: ReadonlyMap<Draft, EventNotes>): FilePlan {
  const { path, arrival, stopped } = step;
  const described = step.draft?.record ?? arrival?.title;
  const plan: FilePlan = {
    file: path,
    outcome: 'waiting',
    because: null,
    message: null,
    eventId: null,
    event: described ? plannedEventSchema.parse(described) : null,
    results: entriesOf(arrival?.parsed.classes ?? []).length,
    changes: [],
    warnings: [],
    questions: [],
  };
  if (stopped) {
    const doubted = stopped instanceof EventDoubt ? stopped.draft.stored : undefined;
    const questions = stopped instanceof OpenQuestions ? [...stopped.questions] : [];
    const outcome = questions.length ? 'waiting' : 'refused';
    const eventId = doubted ? String(doubted.record.id) : null;
    return { ...plan, outcome, message: stopped.message, eventId, questions };
  }

  const { draft, because, leftOut } = step;
  plan.eventId = draft.record.id ? String(draft.record.id) : null;
  if (draft.waiting) {
    return { ...plan, because, message: 'A question about another file of its event is open.' };
  }
  const standing = draft.sources.filter(source => source.arrival && stands(source));
  if (!standing.some(source => source.arrival === arrival)) {
    const reason = leftOut ?? 'superseded';
    const isCopy = standing.some(({ digest }) => digest === arrival.upload.digest);
    const warnings = isCopy ? [] : whyLeftOut(reason, draft);
    return { ...plan, outcome: 'unchanged', because: reason, warnings };
  }
  if (!isChanged(draft)) return { ...plan, outcome: 'unchanged', because };
  const { changes = [], warnings = [] } =
    (standing.at(-1)?.arrival === arrival && notes.get(draft)) || {};
  const outcome = draft.stored ? 'replaced' : 'added';
  return { ...plan, outcome, because, changes, warnings: [...notices(step), ...warnings] };
}
