// A browser keeps a tab's addresses for Back, with what was searched for and who was looked at.
// Each is marked with its user, and leads to Home for anyone else.
import type { NavigationContainerRef } from '@react-navigation/native';
import { signedInOwner } from '~/store/session';
import type { StackRoutes } from './routes';

function isAnothersAddress(): boolean {
  const owner: string | undefined = history.state?.owner;
  return owner !== undefined && owner !== signedInOwner();
}

/** Also for a launch, since Back loads the app afresh at an address from before a reload. */
export function dropOthersAddress(): void {
  if (isAnothersAddress()) history.replaceState(null, '', '/');
}

function markAddress(): void {
  const owner = signedInOwner();
  if (owner && !history.state?.owner) history.replaceState({ ...history.state, owner }, '');
}

/** Must start listening before the navigator does. Returns the stop. */
export function guardHistory(container: NavigationContainerRef<StackRoutes>): () => void {
  function turnAway(event: PopStateEvent): void {
    if (!isAnothersAddress()) return;
    // The navigator would bring back every screen that was open at that address.
    event.stopImmediatePropagation();
    dropOthersAddress();
    container.resetRoot({ routes: [{ name: 'Tabs' }] });
  }
  // The navigator writes each address just after it tells of the change.
  const markSoon = (): void => void setTimeout(markAddress);
  const stopMarking = container.addListener('state', markSoon);
  addEventListener('popstate', turnAway);
  return () => {
    stopMarking();
    removeEventListener('popstate', turnAway);
  };
}
