import { ownerOf } from '@autocross/rules/account';
import type { NotebookRecord } from '@autocross/rules/notebook';
import type { Units, User } from './session';
import { deviceStore } from './storage';

/** What was typed in a notebook editor or a report, and neither saved nor discarded. */
export interface Draft {
  /** Only the fields that were changed, by path: `{ 'pressuresHot.fl': '34' }`. */
  typed: Record<string, unknown>;
  /** What the figures were typed in. */
  units?: Units;
  /** The stored version that was on screen, if the entry is not a new one. */
  version?: NotebookRecord;
}

/** One user's, by what was being edited. */
type Drafts = Record<string, Draft>;

export const useDraftStore = deviceStore<{ byOwner: Record<string, Drafts> }>('drafts', {
  byOwner: {},
});

const draftsOf = (user: User): Drafts => useDraftStore.getState().byOwner[ownerOf(user)] ?? {};

export function draftOf(user: User, name: string): Draft | undefined {
  return draftsOf(user)[name];
}

/** A full disk is not reported here: the editor still holds the text, and saving it will say so. */
function replaceDrafts(owner: string, drafts: Drafts): void {
  const byOwner = { ...useDraftStore.getState().byOwner, [owner]: drafts };
  if (Object.keys(drafts).length === 0) delete byOwner[owner];
  Promise.resolve(useDraftStore.setState({ byOwner })).catch(() => {});
}

/** Null drops the draft. */
export function keepDraft(user: User, name: string, draft: Draft | null): void {
  const { [name]: held, ...others } = draftsOf(user);
  if (draft) replaceDrafts(ownerOf(user), { ...others, [name]: draft });
  else if (held) replaceDrafts(ownerOf(user), others);
}

export function forgetDrafts(owner: string): void {
  replaceDrafts(owner, {});
}

export function ownersOfDrafts(): string[] {
  return Object.keys(useDraftStore.getState().byOwner);
}
