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

export const useToolsStore = deviceStore<Tools>('tools', 1, { ownClasses: [], classId: '' });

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
