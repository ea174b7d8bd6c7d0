import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSessionStore } from '~/store/session';
import type { StackRoutes } from './routes';

/** Opens Sign in, over whatever the user was doing, when the server refuses their session. */
export function useSignInOnExpiry(container: NavigationContainerRefWithCurrent<StackRoutes>): void {
  useEffect(() => {
    let stopWaiting = (): void => {};
    const openSignIn = (): void => {
      const signingIn = container.getCurrentRoute()?.name === 'MagicLink';
      if (!signingIn) container.navigate('SignIn', { reason: 'expired' });
    };
    const stop = useSessionStore.subscribe(({ expired }, before) => {
      if (!expired || before.expired) return;
      if (container.isReady()) openSignIn();
      else stopWaiting = container.addListener('ready', openSignIn);
    });
    return () => {
      stop();
      stopWaiting();
    };
  }, [container]);
}
