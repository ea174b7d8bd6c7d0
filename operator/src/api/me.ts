import { createContext, use } from 'react';
import type { Operator } from './types';

export const Me = createContext<Operator | null>(null);

/** Who is signed in. An owner has no club. */
export function useMe(): Operator {
  return use(Me)!;
}
