import type { QueryKey } from '@tanstack/react-query';
import { DRAWN_PAGE_ID, REPLIES_ID } from './drawn-page-ids';
import { queryClient } from './query/query-client';

/** A screen is built over several frames. It is whole once nothing has changed for this long. */
const SETTLED_MS = 150;
const LONGEST_MS = 2000;

/** Starts the app on the replies that the server's page shows, so that it draws the same. */
export function takeDrawnReplies(): void {
  const script = document.getElementById(REPLIES_ID);
  const replies = JSON.parse(script?.textContent ?? '[]') as [QueryKey, unknown][];
  script?.remove();
  for (const [queryKey, data] of replies) {
    queryClient.setQueryData(queryKey, data);
    // The browser may have kept the page, so they are checked as their screen opens.
    void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}

export const isUnderDrawnPage = (): boolean => document.getElementById(DRAWN_PAGE_ID) !== null;

function scrollerIn(root: Element): Element | undefined {
  return Array.from(root.querySelectorAll('div')).find(
    box => box.scrollHeight > box.clientHeight && getComputedStyle(box).overflowY === 'auto',
  );
}

/** Takes the server's page away once the app has drawn itself underneath. Returns the cancel. */
export function replaceDrawnPage(): () => void {
  const drawn = document.getElementById(DRAWN_PAGE_ID);
  const root = document.getElementById('root');
  if (!drawn || !root) return () => {};

  const changes = new MutationObserver(() => {
    clearTimeout(settled);
    settled = setTimeout(replace, SETTLED_MS);
  });
  let settled = setTimeout(replace, SETTLED_MS);
  const deadline = setTimeout(replace, LONGEST_MS);
  changes.observe(root, { childList: true, subtree: true });

  function stop(): void {
    changes.disconnect();
    [settled, deadline].forEach(clearTimeout);
  }

  function replace(): void {
    stop();
    const top = scrollerIn(drawn!)?.scrollTop;
    if (top) scrollerIn(root!)?.scrollTo({ top });
    drawn!.remove();
  }
  return stop;
}
