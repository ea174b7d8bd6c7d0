import type { ReactElement } from 'react';
import { NotFoundState } from '~/views/components/error-state';

export function NotFoundScreen(): ReactElement {
  return <NotFoundState />;
}
