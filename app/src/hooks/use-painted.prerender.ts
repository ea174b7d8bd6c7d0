import type { ReactNode } from 'react';

/** The server draws a screen once, whole. */
export const usePainted = (): boolean => true;

export const Later = ({ children }: { children: ReactNode }): ReactNode => children;
