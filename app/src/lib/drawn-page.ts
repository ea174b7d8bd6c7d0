// Only a browser opens on a page that the server drew.
export function takeDrawnReplies(): void {}

export function replaceDrawnPage(): () => void {
  return () => {};
}

export const isUnderDrawnPage = (): boolean => false;
