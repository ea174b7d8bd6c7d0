import { ownerOf } from '~/lib/owner';
import type { Units, User } from './session';
import { deviceStore } from './storage';

/** What was typed in a notebook editor, and neither saved nor discarded. */
export interface Draft {
  /** Only the fields that were changed, by path: `{ 'pressuresHot.fl': '34' }`. */
  typed: Record<string, unknown>;
  /** What the figures were typed in. */
  units?: Units;
}

/** By owner, and then by what was being edited. */
export const useDraftStore = deviceStore<Record<string, Record<string, Draft>>>('drafts', 1, {});

export function draftOf(user: User, name: string): Draft | undefined {
  return useDraftStore.getState()[ownerOf(user)]?.[name];
}

/** A full disk is not reported here: the editor still holds the text, and saving it will say so. */
function replaceDrafts(user: User, drafts: Record<string, Draft>): void {
  const all = { ...useDraftStore.getState(), [ownerOf(user)]: drafts };
  if (Object.keys(drafts).length === 0) delete all[ownerOf(user)];
  Promise.resolve(useDraftStore.setState(all, true)).catch(() => {});
}

/** Null drops the draft. */
export function keepDraft(user: User, name: string, draft: Draft | null): void {
  const { [name]: held, ...others } = useDraftStore.getState()[ownerOf(user)] ?? {};
  if (draft) replaceDrafts(user, { ...others, [name]: draft });
  else if (held) replaceDrafts(user, others);
}

export function forgetDrafts(user: User): void {
  replaceDrafts(user, {});
}
