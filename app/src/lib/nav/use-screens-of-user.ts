import { ownerOf } from '@autocross/rules/account';
import type {
  NavigationContainerRefWithCurrent,
  NavigationState,
  PartialState,
} from '@react-navigation/native';
import { useEffect, useLayoutEffect } from 'react';
import { forgetExpiredSession, useExpiredSession } from '~/store/expired-session';
import { useSessionStore } from '~/store/session';
import { guardHistory } from './own-history';
import type { StackRoutes } from './routes';

type Container = NavigationContainerRefWithCurrent<StackRoutes>;

function closeScreensOf(owner: string, container: Container): void {
  const screens = container.getRootState()!;
  const { key, name, params } = screens.routes.at(-1)!;
  const routes: PartialState<NavigationState>['routes'] = [{ name: 'Tabs' }];
  if (name === 'MagicLink') {
    // A link that is signing someone in carries on.
    routes.push({ key, name, params });
    forgetExpiredSession();
  } else if (useExpiredSession.getState()?.owner === owner) {
    routes.push({ name: 'SignIn', params: { reason: 'expired' } });
    useExpiredSession.setState({ screens });
  }
  container.resetRoot({ routes });
}

function reopenScreensOf(owner: string, container: Container): void {
  const expired = useExpiredSession.getState();
  const isBack = expired?.owner === owner && container.getCurrentRoute()?.name === 'SignIn';
  if (isBack && expired.screens) container.resetRoot(expired.screens);
}

/**
 * Starts every screen afresh when a user leaves, here or in another browser tab. An expired session
 * opens Sign in, from which the same user returns to where they were.
 */
export function useScreensOfUser(container: Container): void {
  useLayoutEffect(() => guardHistory(container), [container]);
  useEffect(() => {
    let stopWaiting = (): void => {};
    const stop = useSessionStore.subscribe((now, before) => {
      const [arriving, leaving] = [now, before].map(({ user }) => user && ownerOf(user));
      if (arriving === leaving) return;
      const follow = (): void =>
        leaving ? closeScreensOf(leaving, container) : reopenScreensOf(arriving!, container);
      if (container.isReady()) follow();
      else stopWaiting = container.addListener('ready', follow);
    });
    return () => {
      stop();
      stopWaiting();
    };
  }, [container]);
}
