import { create } from 'zustand';
import { asUpload, byId, client, refresh, Refusal } from '../../api/client';
import { useSession } from '../../api/session';
import type { Details, Event, FilePlan, Instructions, Question } from '../../api/types';

/** One question, and every file that raised it. */
export interface Doubt {
  key: string;
  question: Question;
  files: string[];
  /** The published event that it asks about. */
  eventId: string | null;
}

export interface Answer extends Doubt {
  answer: string;
}

type OwnWord = NonNullable<Instructions['files']>[string];

/** An import under way. It is kept while the operator looks at other pages. */
export interface Import {
  batchId: string | null;
  /** What was dropped, by path, to be sent again if the server's import lapses. */
  sent: ReadonlyMap<string, File>;
  unsent: { file: string; cause: string }[];
  /** The event whose results these files replace, whatever they look like. */
  replacing: Pick<Event, 'id' | 'name'> | null;
  forAll: Details;
  own: Record<string, OwnWord>;
  answers: Answer[];
  plans: FilePlan[];
  /** Goes up with each plan, whose previews are then stale. */
  edition: number;
  /** The plans are what a publication did. */
  isPublished: boolean;
  step: 'sending' | 'planning' | 'publishing' | null;
  sending: { done: number; total: number };
  failure: string | null;
}

export const useImport = create<Import>(() => ({
  batchId: null,
  sent: new Map(),
  unsent: [],
  replacing: null,
  forAll: {},
  own: {},
  answers: [],
  plans: [],
  edition: 0,
  isPublished: false,
  step: null,
  sending: { done: 0, total: 0 },
  failure: null,
}));

const { getState, setState, getInitialState } = useImport;

useSession.subscribe((now, before) => now.token !== before.token && setState(getInitialState()));

function instructions({ replacing, forAll, own, answers }: Import): Instructions {
  const files = new Map(Object.entries(own));
  for (const { question, answer, files: paths } of answers) {
    for (const path of paths) {
      const word = files.get(path);
      files.set(path, { ...word, answers: { ...word?.answers, [question.id]: answer } });
    }
  }
  return { ...forAll, replace: replacing?.id, files: Object.fromEntries(files) };
}

async function upload(files: ReadonlyMap<string, File>): Promise<void> {
  setState(({ unsent }) => ({
    step: 'sending',
    sending: { done: 0, total: files.size },
    unsent: unsent.filter(({ file }) => !files.has(file)),
  }));
  const id = getState().batchId ?? (await client.POST('/operator/imports')).data!.id;
  setState({ batchId: id });
  for (const [file, bytes] of files) {
    try {
      const params = { path: { id }, query: { file } };
      await client.POST('/operator/imports/{id}/files', { params, ...asUpload(bytes) });
    } catch (error) {
      if (error instanceof Refusal && [401, 404].includes(error.status)) throw error;
      setState(({ unsent }) => ({
        unsent: [...unsent, { file, cause: (error as Error).message }],
      }));
    }
    setState(({ sending }) => ({ sending: { ...sending, done: sending.done + 1 } }));
  }
}

async function fetchPlans(step: 'planning' | 'publishing'): Promise<void> {
  setState({ step });
  const isPublished = step === 'publishing';
  const request = { ...byId(getState().batchId!), body: instructions(getState()) };
  const { data } = await (isPublished
    ? client.POST('/operator/imports/{id}/publish', request)
    : client.POST('/operator/imports/{id}/plan', request));
  setState(({ edition }) => ({ plans: data!.items, isPublished, edition: edition + 1 }));
  if (isPublished) void refresh();
}

/** Takes one step at a time. An import that has lapsed on the server is sent again, and planned. */
async function advance(work: () => Promise<void>): Promise<void> {
  if (getState().step) return;
  setState({ step: 'planning', failure: null });
  try {
    await work().catch(async error => {
      if (!(error instanceof Refusal && error.status === 404)) throw error;
      setState({ batchId: null });
      await upload(getState().sent);
      await fetchPlans('planning');
    });
  } catch (error) {
    setState({ failure: (error as Error).message });
  } finally {
    setState({ step: null });
  }
}

export function addFiles(files: ReadonlyMap<string, File>): Promise<void> {
  if (isFinished(getState())) startOver();
  return advance(async () => {
    // What was said of a file need not hold for another of its name.
    const isKept = (path: string): boolean => !files.has(path);
    setState(({ sent, own, answers }) => ({
      sent: new Map([...sent, ...files]),
      own: Object.fromEntries(Object.entries(own).filter(([path]) => isKept(path))),
      answers: answers
        .map(answer => ({ ...answer, files: answer.files.filter(isKept) }))
        .filter(answer => answer.files.length),
    }));
    await upload(files);
    await fetchPlans('planning');
  });
}

/** Notes what the operator says, and plans again. */
export function replan(said: (now: Import) => Partial<Import>): Promise<void> {
  return advance(async () => {
    setState(said);
    await fetchPlans('planning');
  });
}

/** Sends what did not arrive, and plans again. */
export function tryAgain(): Promise<void> {
  return advance(async () => {
    const { batchId, sent, unsent } = getState();
    await upload(batchId ? new Map(unsent.map(({ file }) => [file, sent.get(file)!])) : sent);
    await fetchPlans('planning');
  });
}

export function sayOf(files: readonly string[], word: OwnWord): Promise<void> {
  return replan(({ own }) => ({
    own: { ...own, ...Object.fromEntries(files.map(file => [file, { ...own[file], ...word }])) },
  }));
}

export function publish(): Promise<void> {
  return advance(() => fetchPlans('publishing'));
}

export function isFinished({ isPublished, plans }: Import): boolean {
  return isPublished && plans.every(({ outcome }) => outcome !== 'waiting');
}

export function startOver(): void {
  const { batchId, step } = getState();
  if (step) return;
  // It lapses by itself if the server cannot be told.
  if (batchId) client.DELETE('/operator/imports/{id}', byId(batchId)).catch(() => {});
  setState(getInitialState());
}

export function startReplacing(event: Event): void {
  const now = getState();
  if (now.step || (now.sent.size > 0 && !isFinished(now))) {
    throw new Error('Another import is under way. Publish it, or start over, on the Import page.');
  }
  startOver();
  setState({ replacing: event });
}
