import type { NavigationContainerRef } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** A phone's history is its stack of screens, which is closed when a user leaves. */
export function guardHistory(_container: NavigationContainerRef<StackRoutes>): () => void {
  return () => {};
}

export function dropOthersAddress(): void {}
