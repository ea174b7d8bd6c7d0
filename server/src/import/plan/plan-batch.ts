import { and, inArray } from 'drizzle-orm';
import { originals } from '../../db/schema/originals';
import { timeSlicer } from '../../give-way';
import { asRefusal, FileRefusal } from '../../sport/refusal';
import { readEventRecord } from '../../store/event-record';
import type { ResultStore } from '../../store/result-store';
import type { Services } from '../../services';
import type { Batch } from '../batch';
import { dateOfFile } from '../event-details';
import { isNamedBy } from '../file-name';
import { listOriginals, type Original } from '../originals';
import { type Reading, Upload } from '../upload';
import { arrive } from './arrive';
import { Calendar } from './calendar';
import { type Arrival, type Draft, isChanged } from './draft';
import { type Instructions, type Word, wordsFor } from './instructions';
import { overlapOf } from './overlap';
import type { OwnClub } from './own-club';
import { EventDoubt, placeFile, type Placing } from './place-file';

/** A file's part in a plan: its place in an event, or what stops it. */
export type Step = { path: string } & (
  | ({ arrival: Arrival; stopped?: never } & Placing)
  | { arrival?: Arrival; stopped: FileRefusal; draft?: never }
);

interface ReadFile {
  upload: Upload;
  reading: Reading;
  forAll: Word;
  own: Word;
  /** The same bytes, as they were last imported. */
  earlier?: Original;
}

export type ReadBatch = Map<string, ReadFile | FileRefusal>;

/** Reads every file, which needs no lock. The answers given for a file before still hold. */
export async function readBatch(
  { db }: Pick<Services, 'db'>,
  batch: Batch,
  instructions: Instructions,
  club: OwnClub | null,
): Promise<ReadBatch> {
  const digests = [...batch.files.values()].flatMap(file =>
    file instanceof Upload ? file.digest : [],
  );
  const theirs = club ? inArray(originals.eventId, club.eventIds) : undefined;
  const kept = await listOriginals(db, and(inArray(originals.digest, digests), theirs));
  const keptByDigest = new Map(kept.map(original => [original.digest, original]));
  const files: ReadBatch = new Map();
  for (const [path, upload] of batch.files) {
    batch.progress.read = files.size;
    const words = wordsFor(path, instructions, batch.files);
    if (upload instanceof FileRefusal || words.own.use === 'never') {
      files.set(path, upload instanceof FileRefusal ? upload : new FileRefusal('You left it out.'));
      continue;
    }
    const earlier = keptByDigest.get(upload.digest);
    const answers = { ...earlier?.answers, ...words.forAll.answers, ...words.own.answers };
    files.set(
      path,
      await upload
        .read(db, answers, batch.sender.club)
        .then(reading => ({ upload, reading, earlier, ...words }), asRefusal),
    );
  }
  batch.progress.read = files.size;
  return files;
}

/** An answer for every file names a version of only one of their events. */
function chosenVersion(name: string, file: ReadFile, files: readonly ReadFile[]): string {
  const dayOf = ({ reading, upload }: ReadFile): unknown => dateOfFile(reading.parsed, upload.path);
  const { classes } = file.reading.parsed;
  const chosen = files.find(
    other =>
      isNamedBy(other.upload.path, name) &&
      (dayOf(other) === dayOf(file) ||
        overlapOf(classes, other.reading.parsed.classes).timeShare >= 0.5),
  );
  return chosen?.upload.path ?? '';
}

interface Setting {
  now: Date;
  club: OwnClub | null;
}

async function placeAll(
  store: ResultStore,
  files: ReadBatch,
  { replace, event, underWay }: Instructions,
  { now, club, dateInDoubt }: Setting & { dateInDoubt: boolean },
): Promise<Step[]> {
  const calendar = new Calendar(store, club?.name ?? null);
  const pin = replace ?? event;
  const read = [...files.values()].filter(file => 'upload' in file);
  const terms = {
    calendar,
    underWay,
    pinned: pin === undefined ? undefined : await calendar.event(pin),
    order: replace === undefined ? undefined : ('replace' as const),
    batch: new Map(read.map(({ upload }) => [upload.digest, upload.path])),
  };
  const awaited = [...store.events.values()].filter(({ status }) => status !== 'final');
  const awaitedDays = new Set(awaited.map(({ date }) => date));
  const giveWayIfDue = timeSlicer();
  const steps: Step[] = [];
  for (const [path, file] of files) {
    if (file instanceof FileRefusal) {
      steps.push({ path, stopped: file });
      continue;
    }
    const { upload, reading, forAll, own, earlier } = file;
    const { answers: said, use, ...told } = { ...forAll, ...own };
    const answers = { ...forAll.answers, ...said };
    if (answers.version) answers.version = chosenVersion(answers.version, file, read);
    const known =
      terms.pinned?.record ??
      (earlier && store.events.has(earlier.eventId)
        ? await readEventRecord(store.db, earlier.eventId)
        : undefined);
    let arrival;
    try {
      const facts = {
        earlier,
        told,
        answers,
        known,
        now,
        awaitedDays,
        club,
        underWay,
        dateInDoubt: dateInDoubt && !own.date,
      };
      arrival = arrive(upload, reading, facts);
      const placing = await placeFile(arrival, { ...terms, anyway: use === 'anyway' });
      steps.push({ path, arrival, ...placing });
    } catch (error) {
      steps.push({ path, arrival, stopped: asRefusal(error) });
    }
    await giveWayIfDue();
  }
  return steps;
}

function holdsSeveralEvents(steps: readonly Step[]): boolean {
  const mayBeAnother = steps.some(
    ({ stopped }) => stopped instanceof EventDoubt && stopped.questions[0]?.code === 'same-event',
  );
  return draftsOf(steps).length + Number(mayBeAnother) > 1;
}

export function draftsOf(steps: readonly Step[]): Draft[] {
  return [...new Set(steps.flatMap(({ draft }) => draft ?? []))];
}

/** Works out what becomes of each file, and writes nothing. */
export async function planBatch(
  store: ResultStore,
  files: ReadBatch,
  instructions: Instructions,
  setting: Setting,
): Promise<Step[]> {
  const place = (dateInDoubt: boolean): Promise<Step[]> =>
    placeAll(store, files, instructions, { ...setting, dateInDoubt });
  let steps = await place(false);
  if (instructions.date && holdsSeveralEvents(steps)) steps = await place(true);

  for (const { stopped } of steps) {
    // Otherwise whichever file came first would be published while the question is open.
    if (stopped instanceof EventDoubt && isChanged(stopped.draft)) stopped.draft.waiting = true;
  }
  let lastId = store.lastEventId;
  for (const draft of draftsOf(steps)) {
    if (!draft.record.id && !draft.waiting) draft.record.id = ++lastId;
  }
  return steps;
}
