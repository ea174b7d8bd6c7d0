import type { ClassField, ClassPick, Contest } from '~/lib/api/contests';
import { joinFacts } from '~/lib/format';

export interface ContestClass extends ClassField {
  pick?: ClassPick;
}

/** Each class with the user's pick. One that has emptied stays while it holds a pick to mark. */
export function classesOf({ fields, picks }: Contest): ContestClass[] {
  const emptied = picks.filter(pick => !fields.some(({ code }) => code === pick.classCode));
  return [
    ...fields.map(field => ({ ...field, pick: picks.find(pick => pick.classCode === field.code) })),
    ...emptied.map(pick => ({ code: pick.classCode, name: '', entrants: [], leaders: [], pick })),
  ];
}

/** "AS · A Street" */
export function classTitle({ code, name }: ClassField): string {
  return joinFacts([code, name !== code && name]);
}
