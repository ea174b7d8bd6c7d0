import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { type Later, loadedLater, loadLater } from '~/lib/load-later';
import { ListSkeleton } from '~/views/components/skeleton';

/** A screen whose code may still be on its way. */
export function laterScene(name: Exclude<keyof Later, 'notebook'>): ComponentType {
  return function LaterScene(props): ReactElement {
    const [later, setLater] = useState(loadedLater);
    useEffect(() => {
      if (!later) void loadLater().then(setLater);
    }, [later]);
    const Scene = later?.[name] as ComponentType | undefined;
    return Scene ? <Scene {...props} /> : <ListSkeleton />;
  };
}
