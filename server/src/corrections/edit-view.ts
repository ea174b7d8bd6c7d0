import { formatTime } from '@autocross/rules/time';
import { z } from 'zod';
import { formatResultId } from '../archive/result-id';
import { classResults, resultSchema } from '../events/class-results';
import type { Services } from '../services';
import type { ResultChange, RunChange } from '../sport/result-edit';
import type { EditOutcome } from './edit-results';
import { readEdits, type StoredEdit } from './stored-edits';

export const editSchema = z.object({
  id: z.string(),
  eventId: z.string(),
  resultId: z.string(),
  kind: z.enum(['change', 'add', 'remove']),
  subject: z.string().describe('The printed name and the class, when the edit was made.'),
  description: z.string().describe('What the edit sets, like "run 2: 45.123, 1 cone".'),
  createdAt: z.string(),
});
export type EditView = z.infer<typeof editSchema>;

export const editReplySchema = z.object({
  edit: editSchema,
  results: z.array(resultSchema).describe('The classes that the edit touched, as they now are.'),
  warnings: z.array(z.string()).describe('About those classes, such as one with no index.'),
});
export type EditReply = z.infer<typeof editReplySchema>;

function describeRun({ run, course, rawMs, cones, status }: RunChange): string {
  const parts = [
    course && `course ${course}`,
    rawMs && formatTime(rawMs),
    cones !== undefined && `${cones} ${cones === 1 ? 'cone' : 'cones'}`,
    status,
  ];
  return `run ${run}: ${parts.filter(Boolean).join(', ')}`;
}

function describeChange({ classCode, carClass, timeMs, runs = [], ...rest }: ResultChange): string {
  const fields = {
    ...rest,
    class: classCode,
    "car's class": carClass,
    time: timeMs && formatTime(timeMs),
  };
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  return [...given.map(([field, value]) => `${field}: ${value}`), ...runs.map(describeRun)].join(
    '; ',
  );
}

function editView({
  id,
  eventId,
  resultNumber,
  kind,
  subject,
  change,
  createdAt,
}: StoredEdit): EditView {
  return {
    id: String(id),
    eventId: String(eventId),
    resultId: formatResultId(eventId, resultNumber),
    kind,
    subject,
    description: describeChange(change),
    createdAt: createdAt.toISOString(),
  };
}

/** Oldest first. A deleted event's edits wait for it out of sight. */
export async function listEdits(services: Services, eventId?: number): Promise<EditView[]> {
  const archive = await services.publisher.archive();
  const edits = await readEdits(services.db, eventId);
  return edits.filter(edit => archive.event(edit.eventId)).map(editView);
}

export async function editReply(
  services: Services,
  { edit, classCodes, warnings }: EditOutcome,
): Promise<EditReply> {
  const classes = await Promise.all(
    classCodes.map(code => classResults(services, edit.eventId, code)),
  );
  const aboutThem = warnings.filter(text =>
    text.split(/[\s,.:]+/).some(word => classCodes.includes(word)),
  );
  return { edit: editView(edit), results: classes.flat(), warnings: aboutThem };
}
