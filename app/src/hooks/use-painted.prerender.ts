/** The server draws a screen once, whole. */
export const usePainted = (): boolean => true;
