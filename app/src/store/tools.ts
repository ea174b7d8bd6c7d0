import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { storedAs } from './storage';

export interface OwnClass {
  classCode: string;
  index: number;
}

interface Tools {
  ownClasses: OwnClass[];
  /** The class last chosen for the driver's own run. */
  classId: string;
}

export const useToolsStore = create<Tools>()(
  persist((): Tools => ({ ownClasses: [], classId: '' }), storedAs('tools', 1)),
);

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
