import type { ReactElement } from 'react';
import { NotFoundState } from '~/views/components/not-found-state';

export function NotFoundScreen(): ReactElement {
  return <NotFoundState />;
}
