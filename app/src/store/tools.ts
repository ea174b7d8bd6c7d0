import { ownerOf } from '@autocross/rules/account';
import type { User } from './session';
import { deviceStore } from './storage';

export interface OwnClass {
  classCode: string;
  index: number;
}

interface Tools {
  ownClasses: OwnClass[];
  /** The class last chosen for the driver's own run. */
  classId: string;
}

const UNUSED: Tools = { ownClasses: [], classId: '' };

/** The tools of whoever is at the device. `away` has those of users who left, by owner. */
export const useToolsStore = deviceStore<Tools & { away: Record<string, Tools> }>('tools', {
  ...UNUSED,
  away: {},
});

function without(classCode: string): OwnClass[] {
  return useToolsStore.getState().ownClasses.filter(held => held.classCode !== classCode);
}

/** Adding a class again changes its index. */
export function addOwnClass(added: OwnClass): void {
  useToolsStore.setState({ ownClasses: [...without(added.classCode), added] });
}

export function removeOwnClass(classCode: string): void {
  useToolsStore.setState({ ownClasses: without(classCode) });
}

export function rememberClass(classId: string): void {
  useToolsStore.setState({ classId });
}

export function putToolsAway(owner: string): void {
  useToolsStore.setState(({ ownClasses, classId, away }) => ({
    ...UNUSED,
    away: ownClasses.length > 0 || classId ? { ...away, [owner]: { ownClasses, classId } } : away,
  }));
}

/** Classes that the user added as a guest, just before signing in, stay with them. */
export function takeToolsOut(user: User): void {
  const { ownClasses, classId, away } = useToolsStore.getState();
  const theirs = away[ownerOf(user)];
  if (!theirs) return;
  useToolsStore.setState({ ownClasses: theirs.ownClasses, classId: classId || theirs.classId });
  ownClasses.forEach(addOwnClass);
  forgetTools(ownerOf(user));
}

export function forgetTools(owner: string): void {
  const { [owner]: _theirs, ...away } = useToolsStore.getState().away;
  useToolsStore.setState({ away });
}

export function ownersOfTools(): string[] {
  return Object.keys(useToolsStore.getState().away);
}
