import { sumOf } from '@autocross/rules/collections';
import { countingRuns } from '@autocross/rules/counting-runs';
import { isTimed, totalMs } from '@autocross/rules/run';
import { eq, inArray } from 'drizzle-orm';
import createHttpError from 'http-errors';
import { parseResultId } from '../archive/result-id';
import { resultEdits } from '../db/schema/result-edits';
import type { Services } from '../services';
import { LIMITS } from '../sport/limits';
import type { ResultChange, ResultEdit } from '../sport/result-edit';
import { type EventSheets, type NumberedEntry, readEventSheets } from '../store/class-sheets';
import { readEventRecord } from '../store/event-record';
import type { ResultStore } from '../store/result-store';
import { applyEdits, findResult } from './apply-edits';
import { nextResultNumber } from './number-results';
import { type Reprint, saveReprint } from './save-event';
import { readEdits, type StoredEdit } from './stored-edits';

export interface WantedChange extends ResultChange {
  /** On the run that counts. */
  cones?: number;
}

export interface EditOutcome {
  edit: StoredEdit;
  /** The classes that the result was in and is in. */
  classCodes: string[];
  warnings: string[];
}

const noSuchResult = (): Error => createHttpError(404, 'There is no such result.');

/** Stored as a change to that run, so that the cones stay on it when another becomes the best. */
function withConesOnRun({ cones, ...change }: WantedChange, entry?: NumberedEntry): ResultChange {
  if (cones === undefined) return change;
  const { runs = [], timeMs = null } = entry ?? {};
  const counting = countingRuns(runs, timeMs ?? totalMs(runs))?.runs ?? [];
  if (counting.length !== 1 || change.runs) {
    throw createHttpError(
      400,
      runs.length || change.runs
        ? 'Say which run the cones were on.'
        : 'The result has no runs. Give its time with the cones added.',
    );
  }
  return { ...change, runs: [{ run: runs.indexOf(counting[0]!) + 1, cones }] };
}

function refuseUnsound(
  { change }: ResultEdit,
  before: NumberedEntry | undefined,
  after: NumberedEntry,
): void {
  let runCount = before?.runs.length ?? 0;
  for (const { run } of change.runs ?? []) {
    if (run > runCount + 1 || !after.runs[run - 1]) {
      throw createHttpError(
        400,
        `There is no run ${run}. To add one, give run ${runCount + 1} a time.`,
      );
    }
    runCount = Math.max(runCount, run);
    if (after.runs[run - 1]!.status === 'timed' && !isTimed(after.runs[run - 1]!)) {
      throw createHttpError(400, `Run ${run} needs a time.`);
    }
  }
  if (change.status === 'finished' && !(after.timeMs ?? after.paxMs ?? totalMs(after.runs))) {
    throw createHttpError(400, 'A finished result needs a time.');
  }
}

async function revise(
  store: ResultStore,
  eventId: number,
  decide: (reprint: Omit<Reprint, 'edits'> & { edits: StoredEdit[] }) => {
    edits: readonly ResultEdit[];
    resultNumber: number;
    write: (tx: ResultStore['db']) => Promise<StoredEdit[]>;
  },
): Promise<EditOutcome> {
  const record = await readEventRecord(store.db, eventId);
  const before = await readEventSheets(store.db, record);
  const { printed } = before;
  const { edits, resultNumber, write } = decide({
    before,
    printed,
    edits: await readEdits(store.db, eventId),
  });
  const { sheets } = applyEdits(printed, edits);
  const count = sumOf(sheets, ({ entries }) => entries.length);
  if (!count) throw createHttpError(409, 'That is the last result. Delete the event instead.');
  if (count > LIMITS.entries) throw createHttpError(409, 'The event has no room for more results.');

  let written: StoredEdit[] = [];
  const next = { ...record, edition: record.edition + 1 };
  const warnings = await saveReprint(
    store,
    next,
    { before, printed, edits },
    async tx => (written = await write(tx)),
  );
  const codes = [before.shown, sheets].flatMap(
    all => findResult(all, resultNumber)?.sheet.code ?? [],
  );
  return {
    edit: written.sort((a, b) => a.id - b.id)[0]!,
    classCodes: [...new Set(codes)],
    warnings,
  };
}

async function makeEdit(
  { publisher, clock }: Services,
  eventId: number,
  draft: (before: EventSheets) => ResultEdit,
): Promise<EditOutcome> {
  const outcome = await publisher.write(store =>
    revise(store, eventId, ({ before, printed, edits: earlier }) => {
      const edit = draft(before);
      const { resultNumber } = edit;
      const edits = [...earlier, edit];
      const was = findResult(before.shown, resultNumber);
      const is = findResult(applyEdits(printed, edits).sheets, resultNumber);
      if (!was && edit.kind !== 'add') throw noSuchResult();
      if (is) refuseUnsound(edit, was?.entry, is.entry);
      const { entry, sheet } = (was ?? is)!;
      const row = {
        ...edit,
        eventId,
        subject: `${entry.name} (${sheet.code})`,
        createdAt: clock.now(),
      };
      return { edits, resultNumber, write: tx => tx.insert(resultEdits).values(row).returning() };
    }),
  );
  await publisher.publish();
  return outcome;
}

export function changeResult(
  services: Services,
  id: string,
  wanted: WantedChange,
): Promise<EditOutcome> {
  const { eventId, resultNumber } = parseResultId(id);
  if (!eventId) throw noSuchResult();
  return makeEdit(services, eventId, ({ shown }) => {
    const found = findResult(shown, resultNumber);
    if (!found) throw noSuchResult();
    return { kind: 'change', resultNumber, change: withConesOnRun(wanted, found.entry) };
  });
}

export function addResult(
  services: Services,
  eventId: number,
  wanted: WantedChange,
): Promise<EditOutcome> {
  return makeEdit(services, eventId, before => ({
    kind: 'add',
    resultNumber: nextResultNumber(before),
    change: withConesOnRun(wanted),
  }));
}

export function removeResult(services: Services, id: string): Promise<EditOutcome> {
  const { eventId, resultNumber } = parseResultId(id);
  if (!eventId) throw noSuchResult();
  return makeEdit(services, eventId, () => ({ kind: 'remove', resultNumber, change: {} }));
}

/** Undoing the edit that added a result also undoes the later edits to it. */
export async function undoEdit({ publisher }: Services, id: number): Promise<EditOutcome> {
  const outcome = await publisher.write(async store => {
    const [edit] = await store.db.select().from(resultEdits).where(eq(resultEdits.id, id));
    if (!edit) throw createHttpError(404, 'There is no edit with that ID.');
    const { eventId, resultNumber, kind } = edit;
    return revise(store, eventId, ({ printed, edits }) => {
      const leaves = kind === 'add' && !findResult(printed, resultNumber);
      const undone = edits.filter(
        each => each.id === id || (leaves && each.resultNumber === resultNumber),
      );
      const ids = undone.map(each => each.id);
      return {
        edits: edits.filter(each => !undone.includes(each)),
        resultNumber,
        write: tx => tx.delete(resultEdits).where(inArray(resultEdits.id, ids)).returning(),
      };
    });
  });
  await publisher.publish();
  return outcome;
}
