import { z } from 'zod';
import type { Operator } from '../operators/operator';
import { isWithin } from '../sport/club';
import type { ParsedClass } from '../sport/parsed-event';
import { type Answers, OpenQuestions, questionSchema } from '../sport/question';
import { FileRefusal } from '../sport/refusal';
import { eventDetails } from './event-details';
import type { ImportServices } from './import-batch';
import { readOriginal, stands } from './originals';
import { applyDrafts } from './plan/apply-drafts';
import { Calendar } from './plan/calendar';
import { describeDrafts } from './plan/changes';
import type { Draft } from './plan/draft';
import { fingerprintOf, sameResults } from './plan/overlap';
import { withPages } from './plan/parts';
import { sameDetails } from './plan/titles';
import { Upload } from './upload';
import type { Database } from '../db/database';

export const rereadingSchema = z.object({
  outcome: z.enum(['replaced', 'unchanged', 'waiting', 'refused']),
  message: z
    .string()
    .nullable()
    .describe('Why it is refused or waiting. The event stays as it is.'),
  name: z.string(),
  date: z.string(),
  changes: z.array(z.string()),
  warnings: z.array(z.string()),
  questions: z.array(questionSchema),
});

export type Rereading = z.infer<typeof rereadingSchema>;

/** Builds an event again from the files that stand. Returns their warnings. */
async function redraft(
  db: Database,
  draft: Draft,
  answers: Answers,
  club: string | null,
): Promise<string[]> {
  const files = draft.sources.filter(stands);
  if (!files.length) throw new FileRefusal('It was imported before files were kept.');
  const supplied = new Set(files.flatMap(({ classCodes }) => classCodes));
  // These came before files were kept.
  let classes: ParsedClass[] = draft.classes.filter(({ code }) => !supplied.has(code));
  const { record } = draft;
  let title = record;
  const warnings = [];
  // A page that only filled gaps is older than the one whose other classes it must not replace.
  files.sort((a, b) => (a.writtenAt ?? '').localeCompare(b.writtenAt ?? ''));
  for (const file of files) {
    const upload = new Upload(file.fileName, await readOriginal(db, file.id!));
    const reading = await upload.read(db, { ...file.answers, ...answers }, club);
    const { parsed } = reading;
    const own = parsed.classes.filter(
      ({ code }) => file.classCodes.includes(code) || !supplied.has(code),
    );
    classes = classes.length ? withPages(classes, own) : own;
    file.classCodes = own.map(({ code }) => code);
    file.answers = { ...file.answers, ...reading.answers };
    file.lessons = reading.lessons;
    warnings.push(...parsed.warnings);
    if (files.length > 1 && file.fileName !== record.sourceFile) continue;
    title = {
      ...record,
      ...eventDetails(parsed, file.fileName, record.given, record),
      // The operator may have marked it since, unless it was taken for an entry list.
      status: files.length === 1 && record.status === 'scheduled' ? parsed.status : record.status,
      sourceFormat: parsed.format,
      sourceName: parsed.name,
      sourceDate: parsed.date,
    };
  }
  if (!isWithin(club, title)) throw new FileRefusal('Its file now names another club.');
  if (!sameResults(classes, draft.classes) || !sameDetails(title, record)) {
    draft.record = { ...title, fingerprint: fingerprintOf(classes) };
    draft.classes = classes;
  }
  return warnings;
}

/** Runs today's readers over an event's kept files, and stores what they give if told to. */
export function rereadEvent(
  { clock, publisher }: ImportServices,
  { club }: Operator,
  eventId: number,
  { answers = {}, apply = false }: { answers?: Answers; apply?: boolean },
): Promise<Rereading> {
  return publisher.write(async store => {
    const draft = await new Calendar(store, club).event(eventId);
    const { name, date } = draft.record;
    const nothing = { name, date, message: null, changes: [], warnings: [], questions: [] };
    try {
      const read = await redraft(store.db, draft, answers, club);
      const notes = await (apply
        ? applyDrafts(store, [draft], clock.now())
        : describeDrafts(store.db, [draft]));
      const noted = notes.get(draft);
      if (!noted) return { ...nothing, outcome: 'unchanged' };
      return { ...nothing, ...noted, outcome: 'replaced', warnings: [...read, ...noted.warnings] };
    } catch (error) {
      if (!(error instanceof FileRefusal)) throw error;
      const questions = error instanceof OpenQuestions ? [...error.questions] : [];
      const outcome = questions.length ? 'waiting' : 'refused';
      return { ...nothing, outcome, message: error.message, questions };
    }
  });
}
